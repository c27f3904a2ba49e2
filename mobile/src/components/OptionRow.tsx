import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS, SIZES, SPACING } from '../constants/theme';
import type { DialogOption } from '../hooks/useDialog';
import AppText from './AppText';
import Touchable from './Touchable';

export interface OptionRowProps extends Omit<DialogOption<unknown>, 'value'> {
  onPress: () => void;
  /** Adds a chevron. */
  opensScreen?: boolean;
  isBusy?: boolean;
}

/** A row of a menu or of Settings. */
const OptionRow = ({
  label,
  icon: Icon,
  isDestructive,
  isSelected,
  opensScreen,
  isBusy,
  onPress,
}: OptionRowProps): ReactElement => {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={styles.row}
    >
      {Icon && <Icon color={COLORS[color]} size={SIZES.icon} />}
      <AppText variant="row" color={color} style={styles.label}>
        {label}
      </AppText>
      {isSelected && <Check color={COLORS.text} size={SIZES.icon} />}
      {isBusy && <ActivityIndicator aria-hidden color={COLORS.text} />}
      {opensScreen && <ChevronRight color={COLORS.secondary} size={20} />}
    </Touchable>
  );
};

export default OptionRow;

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.largeControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  label: { flex: 1 },
});
