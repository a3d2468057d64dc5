import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CompareScreen } from '@/modules/compare';
import { ArticleScreen } from '@/modules/learn';
import { PatientPickerScreen } from '@/modules/patients';
import { SettingsScreen } from '@/modules/settings';
import { TutorialRunnerScreen } from '@/modules/tutorials';
import type { RootStackParams } from '@/shared/routes';
import { colors } from '@/shared/theme';
import { DoubleTapGuard } from '@/shared/ui/DoubleTapGuard';

import { HomeTabs } from './HomeTabs';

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
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        layout={({ state, children }) => (
          <>
            {children}
            <DoubleTapGuard key={state.routes[state.index]?.key} />
          </>
        )}
      >
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="PatientPicker" component={PatientPickerScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="TutorialRunner" component={TutorialRunnerScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
