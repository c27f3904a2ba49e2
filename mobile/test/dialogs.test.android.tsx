import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';

import DialogProvider from '../src/components/overlays/DialogProvider';
import TranslationProvider from '../src/components/TranslationProvider';
import { useDialog } from '../src/hooks/useDialog';

const Providers = ({ children }) => (
  <TranslationProvider>
    <DialogProvider>{children}</DialogProvider>
  </TranslationProvider>
);

test('a menu requested twice before its modal appears is shown once', () => {
  jest.useFakeTimers();
  const { result } = renderHook(useDialog, { wrapper: Providers });
  const showMenu = () =>
    result.current.showMenu('Karma', [{ label: 'Edit log', value: true }]);
  act(() => {
    showMenu();
    showMenu();
  });

  fireEvent.press(screen.getByText('Edit log'));

  expect(screen.queryByText('Edit log')).toBeNull();
});
