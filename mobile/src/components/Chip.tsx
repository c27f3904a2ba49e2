import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

interface Props {
  label: string;
  /** Without it, the chip is a static tag. */
  onPress?: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

const Chip = ({
  label,
  onPress,
  role = 'button',
  accessibilityLabel = label,
  isSelected = false,
  isDisabled,
  icon: Icon,
  trailingIcon: TrailingIcon,
}: Props): ReactElement => {
  const color = isSelected ? 'page' : 'text';
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {Icon && <Icon color={COLORS[color]} size={SIZES.smallIcon} />}
      <AppText variant="secondary" color={color} isBold>
        {label}
      </AppText>
      {TrailingIcon && (
        <TrailingIcon color={COLORS[color]} size={SIZES.smallIcon} />
      )}
    </View>
  );

  if (!onPress) {
    return <View style={styles.target}>{pill}</View>;
  }
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
};

export default Chip;

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: SIZES.smallControl,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.control,
  },
  selected: { backgroundColor: COLORS.selected },
});
