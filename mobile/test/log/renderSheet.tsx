import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Provider } from 'react-redux';

import LogButton from '../../src/components/log/LogButton';
import LogSheetProvider from '../../src/components/log/LogSheetProvider';
import DialogProvider from '../../src/components/overlays/DialogProvider';
import ToastProvider from '../../src/components/overlays/ToastProvider';
import TranslationProvider from '../../src/components/TranslationProvider';
import { DeviceContext } from '../../src/hooks/useDevice';
import {
  advanceTime,
  ALBUM,
  NO_RESPONSE,
  startTestApp,
} from '../support/testStore';

export const finishAnimations = () => act(() => advanceTime(500));

export const fireModalEvent = async eventName => {
  fireEvent(screen.UNSAFE_getByType(Modal), eventName);
  await finishAnimations();
};

/** Opens the Log sheet, offline, for an album that is in Listen Later. */
export const renderSheet = async (sibling = null) => {
  const app = await startTestApp();
  app.server.respond = app.server.respondToRead = () => NO_RESPONSE;
  await app.queueWrites({
    type: 'saveListenLater',
    item: { album: ALBUM, note: null, addedAt: '2026-06-15T12:00:00.000Z' },
  });
  render(
    <DeviceContext value={{ SheetTextInput: BottomSheetTextInput }}>
      <TranslationProvider>
        <Provider store={app.store}>
          <DialogProvider>
            <ToastProvider>
              <NavigationContainer>
                <LogSheetProvider>
                  <LogButton album={ALBUM} />
                  {sibling}
                </LogSheetProvider>
              </NavigationContainer>
            </ToastProvider>
          </DialogProvider>
        </Provider>
      </TranslationProvider>
    </DeviceContext>,
  );
  await finishAnimations();
  fireEvent.press(screen.getByText('Log'));
  await finishAnimations();
  return app;
};
