import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import type { ToastAction } from '../../hooks/useToast';
import AppText from '../AppText';
import Button from '../Button';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;

export interface ToastContent {
  message: string;
  action?: ToastAction;
}

interface Props {
  content: ToastContent;
  onDismiss: () => void;
}

const Toast = ({ content, onDismiss }: Props): ReactElement => {
  const { message, action } = content;
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(
      () => handleTimeout(),
      content.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [content]);

  const runAction = (): void => {
    onDismiss();
    action?.onPress();
  };

  return (
    <View role="status" style={[styles.toast, !action && styles.passThrough]}>
      <AppText variant="secondary" numberOfLines={3} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="link"
          size="small"
          onPress={runAction}
        />
      )}
    </View>
  );
};

export default Toast;

const styles = StyleSheet.create({
  toast: {
    minHeight: SIZES.largeControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.xl,
    borderWidth: 1,
    borderColor: COLORS.secondary,
    backgroundColor: COLORS.control,
    boxShadow: `0 0 ${SPACING.lg}px ${SPACING.sm}px ${COLORS.backdrop}`,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, marginVertical: SPACING.row },
});
