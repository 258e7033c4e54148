import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {getAppServices} from './appServices';
import {ConfirmProvider} from './components/dialogs/ConfirmProvider';
import {ToastProvider} from './components/dialogs/ToastProvider';
import type {DeviceServices} from './device/deviceServices';
import {DeviceContext} from './device/useDevice';
import {LocaleProvider} from './i18n/LocaleProvider';
import {IncomingLinkProvider} from './navigation/IncomingLinkProvider';
import {SessionGate} from './navigation/SessionGate';
import {SessionProvider} from './session/SessionProvider';

interface AppProps {
  device: DeviceServices;
}

export const App = ({device}: AppProps) => {
  const {session, store, persistor} = getAppServices(device);

  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <StoreProvider store={store}>
            <SessionProvider session={session}>
              <PersistGate persistor={persistor}>
                <LocaleProvider>
                  <ToastProvider>
                    <ConfirmProvider>
                      <IncomingLinkProvider>
                        <SessionGate />
                      </IncomingLinkProvider>
                    </ConfirmProvider>
                  </ToastProvider>
                </LocaleProvider>
              </PersistGate>
            </SessionProvider>
          </StoreProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
