import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import {
  type ShowToast,
  type ToastAction,
  ToastContext,
} from '../../hooks/useToast';
import AppText from '../AppText';
import Button from '../Button';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;

const ToastProvider = ({ children }: PropsWithChildren): ReactElement => {
  const [toast, setToast] = useState<{
    message: string;
    action?: ToastAction;
  } | null>(null);
  const bottom = useSafeAreaInsets().bottom + SIZES.tabBar + SPACING.xl;
  const showToast = useCallback<ShowToast>(
    (message, action) => setToast({ message, action }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const runAction = (): void => {
    setToast(null);
    toast?.action?.onPress();
  };

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: bottom - SPACING.md }}
          style={[
            styles.position,
            { bottom },
            !toast.action && styles.passThrough,
          ]}
        >
          <View role="status" style={styles.toast}>
            <AppText
              variant="secondary"
              numberOfLines={3}
              style={styles.message}
            >
              {toast.message}
            </AppText>
            {toast.action && (
              <Button
                label={toast.action.label}
                variant="link"
                size="small"
                onPress={runAction}
              />
            )}
          </View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
};

export default ToastProvider;

const styles = StyleSheet.create({
  position: { position: 'absolute', left: SPACING.xl, right: SPACING.xl },
  passThrough: { pointerEvents: 'none' },
  toast: {
    minHeight: SIZES.largeControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.xl,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.control,
  },
  message: { flex: 1, marginVertical: SPACING.row },
});
