import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { RootStackParams } from '@/shared/routes';
import { StoreProvider } from '@/storage';

import { createFakeStore } from './fake-store';

const ROOT_TEST_ID = 'providers-root';
const DESTINATION_ROUTE_NAMES = ['PatientPicker', 'Settings', 'Article', 'TutorialRunner', 'Compare'] as const;

const Stack = createNativeStackNavigator<RootStackParams>();

function EmptyScreen() {
  return null;
}

/**
 * Renders `element` as the focused Home route, inside the app's providers, and resolves once the preferences are read.
 * The other routes are empty screens, so `navigationRef.getCurrentRoute()` gives the destination of a press.
 */
export async function renderWithProviders(element: ReactElement, { store = createFakeStore() } = {}) {
  const navigationRef = createNavigationContainerRef<RootStackParams>();

  function Providers({ children }: PropsWithChildren) {
    return (
      <StoreProvider store={store}>
        <GestureHandlerRootView testID={ROOT_TEST_ID}>
          <SafeAreaProvider>
            <NavigationContainer ref={navigationRef}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Home">{() => children}</Stack.Screen>
                {DESTINATION_ROUTE_NAMES.map((name) => (
                  <Stack.Screen key={name} name={name} component={EmptyScreen} />
                ))}
              </Stack.Navigator>
            </NavigationContainer>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    );
  }

  render(element, { wrapper: Providers });
  await screen.findByTestId(ROOT_TEST_ID);
  return { store, navigationRef };
}
