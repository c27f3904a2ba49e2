import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import LogSheetProvider from './src/components/log/LogSheetProvider';
import DialogProvider from './src/components/overlays/DialogProvider';
import ToastProvider from './src/components/overlays/ToastProvider';
import StoreProvider from './src/components/StoreProvider';
import TranslationProvider from './src/components/TranslationProvider';
import { COLORS } from './src/constants/theme';
import type { Device } from './src/device/types';
import { DeviceContext } from './src/hooks/useDevice';
import Navigation from './src/navigations/Navigation';
import RootStack from './src/navigations/RootStack';

interface Props {
  device: Device;
}

const App = ({ device }: Props): ReactElement => (
  <GestureHandlerRootView style={styles.root}>
    <StatusBar barStyle="light-content" />
    <DeviceContext value={device}>
      <TranslationProvider>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StoreProvider>
              <DialogProvider>
                <ToastProvider>
                  <Navigation>
                    <LogSheetProvider>
                      <RootStack />
                    </LogSheetProvider>
                  </Navigation>
                </ToastProvider>
              </DialogProvider>
            </StoreProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </TranslationProvider>
    </DeviceContext>
  </GestureHandlerRootView>
);

export default App;

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.page },
});
