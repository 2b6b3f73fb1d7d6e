import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { DialogProvider } from './components/Dialog';
import { ToastProvider } from './components/Toast';
import { i18n } from './i18n';
import type { Services } from './services';
import { ServicesContext } from './services/ServicesContext';
import type { AppStore } from './store';
import { useAppSelector } from './store/hooks';
import { selectPreferences } from './store/preferencesSlice';
import { ThemeProvider } from './theme';

function UiProviders({ children }: PropsWithChildren) {
  const { appearance } = useAppSelector(selectPreferences);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider appearance={appearance}>
          <ToastProvider>
            <DialogProvider>{children}</DialogProvider>
          </ToastProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

interface Props extends PropsWithChildren {
  services: Services;
  store: AppStore;
}

export function AppProviders({ services, store, children }: Props) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <UiProviders>{children}</UiProviders>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
