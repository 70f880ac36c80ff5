import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';
import { type AppStore, createStore } from '@/store/createStore';
import { restoreSession } from '@/store/sessionThunks';

import { AppRoot, type AppRootProps } from './AppRoot';

/** Returns the root component. Each entry point calls it once with its own `services`. */
export function createApp(services: Services, store: AppStore = createStore(services)): ComponentType<AppRootProps> {
  void preventAutoHideAsync();
  void store.dispatch(restoreSession());

  return function App(props) {
    return (
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <I18nextProvider i18n={services.i18n}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StatusBar style="auto" />
                <AppRoot {...props} />
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </StoreProvider>
      </ServicesContext>
    );
  };
}
