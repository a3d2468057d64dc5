import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import type { RootStackParams } from '@/shared/routes';
import { colors } from '@/shared/theme';

import { HomeTabs } from './HomeTabs';
import { STACK_ROUTES } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a back swipe can start anywhere, where it would compete with the sliders and the freeze cursor.
  fullScreenGestureEnabled: false,
};

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeTabs} />
        {STACK_ROUTES.map(({ name, component }) => (
          // StackEntry has already matched each component to its route; the union loses that pairing.
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
