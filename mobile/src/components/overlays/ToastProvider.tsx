import {
  type PropsWithChildren,
  type ReactElement,
  startTransition,
  useCallback,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../constants/theme';
import { type ShowToast, ToastContext } from '../../hooks/useToast';
import Toast, { type ToastContent } from './Toast';

/** The two positions are independent, so that a notification never replaces an Undo. */
const ToastProvider = ({ children }: PropsWithChildren): ReactElement => {
  const [topToast, setTopToast] = useState<ToastContent | null>(null);
  const [bottomToast, setBottomToast] = useState<ToastContent | null>(null);
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + SIZES.tabBar + SPACING.xl;

  const showToast = useCallback<ShowToast>(
    (message, action, position = 'bottom') => {
      const setToast = position === 'top' ? setTopToast : setBottomToast;
      // The control that was tapped responds first.
      startTransition(() => setToast({ message, action }));
    },
    [],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      {topToast && (
        <View style={[styles.position, { top: insets.top + SIZES.header }]}>
          <Toast content={topToast} onDismiss={() => setTopToast(null)} />
        </View>
      )}
      {bottomToast && (
        <KeyboardStickyView
          pointerEvents="box-none"
          offset={{ opened: bottom - SPACING.md }}
          style={[styles.position, { bottom }]}
        >
          <Toast content={bottomToast} onDismiss={() => setBottomToast(null)} />
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
};

export default ToastProvider;

const styles = StyleSheet.create({
  position: { position: 'absolute', left: SPACING.xl, right: SPACING.xl },
});
