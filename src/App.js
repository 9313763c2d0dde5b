import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Screen } from './components/layout/Screen';
import { ErrorBoundary } from './components/status/ErrorBoundary';
import { ErrorState } from './components/status/ErrorState';
import { usePreference } from './hooks/usePreference';
import { RuntimeContext, useDevice, useRuntime } from './hooks/useRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import { FONT_ASSETS } from './theme/fonts';
import { ThemeProvider, useTheme } from './theme/ThemeProvider';

/** Keeps the splash screen up until the fonts and the local data have loaded. */
function StartupGate({ children }) {
  const { device, start, store } = useRuntime();
  const status = useStore(store, (state) => state.status);
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === 'loading' || !(hasLoadedFonts || fontError);

  useEffect(() => {
    start();
  }, [start]);

  useEffect(() => {
    if (!isLoading) device.system.hideSplashScreen();
  }, [device, isLoading]);

  if (isLoading) return null;
  if (status === 'ready') return children;
  return (
    <Screen>
      <ErrorState
        title="Couldn’t open your library."
        message="Findling couldn’t read this phone’s storage. Nothing has been deleted."
        onRetry={start}
      />
    </Screen>
  );
}

function ThemedStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

function PreferredThemeProvider({ children }) {
  const { system } = useDevice();
  const [appearance] = usePreference('appearance');

  useEffect(() => {
    system.setAppearance(appearance);
  }, [appearance, system]);

  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}

/** The whole UI. An entry point builds `runtime` from its own device adapters and backend. */
export function App({ runtime }) {
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PreferredThemeProvider>
              <ThemedStatusBar />
              <StartupGate>
                {/* Inside the gate, which must stay mounted to hide the splash screen. */}
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </StartupGate>
            </PreferredThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
