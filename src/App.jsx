import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { AudioPlayerProvider } from './context/AudioPlayerContext';
import { ServicesContext, useServices } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import { i18n } from './localization/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { AppErrorScreen } from './screens/errors/AppErrorScreen';
import { createStore } from './store/createStore';
import { selectSettings } from './store/recordsSlice';

function StoreProvider({ children }) {
  const services = useServices();
  const [store] = useState(() => createStore(services));
  return <Provider store={store}>{children}</Provider>;
}

function StoredThemeProvider({ children }) {
  const { highContrast, reduceMotion } = useSelector(selectSettings);
  return (
    <ThemeProvider highContrast={highContrast} reduceMotion={reduceMotion}>
      {/* The system's switch would skip animations; the app's own setting slows them. */}
      <ReducedMotionConfig mode={ReduceMotion.Never} />
      {children}
    </ThemeProvider>
  );
}

export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <AudioPlayerProvider>
              <ErrorBoundary FallbackComponent={AppErrorScreen}>
                <StoreProvider>
                  <StoredThemeProvider>
                    <RootNavigator />
                  </StoredThemeProvider>
                </StoreProvider>
              </ErrorBoundary>
            </AudioPlayerProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
