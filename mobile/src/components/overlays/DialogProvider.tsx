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
import MenuDialog from './MenuDialog';
import { ModalLockContext } from './useModalLock';

interface QueuedDialog {
  request: DialogRequest<unknown>;
  resolve(value: unknown): void;
}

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
    return new Promise(resolve =>
      setQueue(dialogs => [...dialogs, { request, resolve }]),
    );
  }, []);

  const resolveDialog = (value: unknown): void => {
    dialog?.resolve(value);
    setQueue(dialogs => dialogs.filter(other => other !== dialog));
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
