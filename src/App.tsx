import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DisclaimerGate } from '@/modules/disclaimer';
import { MainSessionProvider } from '@/modules/simulator';
import { RootNavigator } from '@/navigation/RootNavigator';
import { AppVersionContext } from '@/shared/app-version';
import { colors, fontFamilies } from '@/shared/theme';
import { ErrorBoundary } from '@/shared/ui/ErrorBoundary';
import { StoreProvider, type Store } from '@/storage';

type AppProps = { store: Store; appVersion: string };

const FONT_SOURCES = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.medium]: Inter_500Medium,
  [fontFamilies.semiBold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

void SplashScreen.preventAutoHideAsync();

export function App({ store, appVersion }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // After a font error the app remains usable in the system font.
  const canRenderText = areFontsLoaded || fontError !== null;

  return (
    <StoreProvider store={store}>
      {canRenderText && (
        <GestureHandlerRootView style={styles.root} onLayout={() => SplashScreen.hide()}>
          <StatusBar style="dark" />
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppVersionContext value={appVersion}>
              <ErrorBoundary>
                <DisclaimerGate>
                  <MainSessionProvider>
                    <RootNavigator />
                  </MainSessionProvider>
                </DisclaimerGate>
              </ErrorBoundary>
            </AppVersionContext>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      )}
    </StoreProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
