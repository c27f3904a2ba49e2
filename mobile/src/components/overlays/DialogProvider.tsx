import { nanoid } from '@reduxjs/toolkit';
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useMemo,
  useState,
} from 'react';
import {
  Keyboard,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../../constants/theme';
import {
  DialogContext,
  type DialogRequest,
  type ShowDialog,
} from '../../hooks/useDialog';
import AlertDialog from './AlertDialog';
import DoubleTapGuard from './DoubleTapGuard';
import MenuDialog from './MenuDialog';
import { ModalLockContext } from './useModalLock';

interface QueuedDialog {
  id: string;
  request: DialogRequest<unknown>;
  resolve(value: unknown): void;
}

const isMenu = ({ request }: QueuedDialog): boolean =>
  request.layout === 'menu';

/** Shows dialogs one at a time, in the order requested. */
const DialogProvider = ({ children }: PropsWithChildren): ReactElement => {
  const [queue, setQueue] = useState<QueuedDialog[]>([]);
  const [choice, setChoice] = useState<{ value: unknown } | null>(null);
  const [isLocked, setIsLocked] = useState(false);
  const { width } = useSafeAreaFrame();
  const paddingTop = useSafeAreaInsets().top + SPACING.xxl;
  const dialog = isLocked ? undefined : queue[0];
  const isDialogShown = dialog !== undefined;
  const modalLock = useMemo(
    () => ({ isDialogShown, setIsLocked }),
    [isDialogShown],
  );

  const showDialog = useCallback<ShowDialog>(request => {
    Keyboard.dismiss();
    const id = nanoid();
    return new Promise(resolve =>
      setQueue(dialogs => [...dialogs, { id, request, resolve }]),
    );
  }, []);

  const resolveDialog = (value: unknown): void => {
    // A menu behind the dialog comes from a second tap that preceded the modal.
    const extraMenus = queue.slice(1).filter(isMenu);
    dialog?.resolve(value);
    extraMenus.forEach(menu => menu.resolve(undefined));
    setQueue(dialogs =>
      dialogs.filter(other => other !== dialog && !extraMenus.includes(other)),
    );
    setChoice(null);
  };

  // iOS cannot present a picker or a share sheet until the modal is dismissed.
  const closeDialog = (value?: unknown): void =>
    Platform.OS === 'ios' ? setChoice({ value }) : resolveDialog(value);

  const Content = dialog?.request.layout === 'menu' ? MenuDialog : AlertDialog;
  return (
    <DialogContext value={showDialog}>
      <ModalLockContext value={modalLock}>{children}</ModalLockContext>
      {dialog && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={dialog.request.title}
          visible={!choice}
          onRequestClose={() => closeDialog()}
          onDismiss={() => choice && resolveDialog(choice.value)}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => closeDialog()}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
          <View style={[styles.frame, { width, paddingTop }]}>
            <Content request={dialog.request} onClose={closeDialog} />
          </View>
          <DoubleTapGuard key={dialog.id} />
        </Modal>
      )}
    </DialogContext>
  );
};

export default DialogProvider;

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLORS.backdrop },
  frame: { flex: 1, alignSelf: 'center', pointerEvents: 'box-none' },
});
