import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, SIZES, SPACING } from '../constants/theme';
import type { DialogOption } from '../hooks/useDialog';
import AppText from './AppText';
import Touchable from './Touchable';

interface Props extends Omit<DialogOption<unknown>, 'value'> {
  onPress: () => void;
}

const OptionRow = ({
  label,
  icon: Icon,
  isDestructive,
  isSelected,
  onPress,
}: Props): ReactElement => {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {Icon && <Icon color={COLORS[color]} size={SIZES.icon} />}
      <AppText variant="row" color={color} style={styles.label}>
        {label}
      </AppText>
      {isSelected && <Check color={COLORS.text} size={SIZES.icon} />}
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
