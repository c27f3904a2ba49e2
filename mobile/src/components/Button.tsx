import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive' | 'link';
  size?: 'large' | 'small';
  icon?: LucideIcon;
  /** Replaces `label` for screen readers, where the label needs its row for context. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Button = ({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  accessibilityLabel = label,
  isDisabled,
  isLoading,
  style,
}: Props): ReactElement => {
  const color = variant === 'link' ? 'link' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.surface,
          styles[size],
          styles[variant],
          Icon && size === 'large' && styles.largeWithIcon,
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={COLORS[color]} />}
        {Icon && !isLoading && (
          <Icon
            color={COLORS[color]}
            size={size === 'large' ? 20 : SIZES.smallIcon}
          />
        )}
        <AppText
          variant={size === 'large' ? 'row' : 'secondary'}
          color={color}
          isBold
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

export default Button;

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    justifyContent: 'center',
  },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  large: {
    minHeight: SIZES.largeControl,
    borderRadius: RADII.lg,
    paddingHorizontal: SPACING.md,
  },
  largeWithIcon: { paddingHorizontal: SPACING.sm },
  small: {
    minHeight: SIZES.smallControl,
    borderRadius: RADII.md,
    paddingHorizontal: SPACING.md,
  },
  primary: { backgroundColor: COLORS.accent },
  secondary: { backgroundColor: COLORS.control },
  destructive: { backgroundColor: COLORS.dangerSurface },
  link: { paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
});
