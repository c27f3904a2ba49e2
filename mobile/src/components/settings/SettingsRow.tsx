import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

export interface SettingsRowProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** False for a row that acts at once, which has no chevron. */
  opensScreen?: boolean;
  isBusy?: boolean;
  isDestructive?: boolean;
}

const SettingsRow = ({
  icon: Icon,
  label,
  onPress,
  opensScreen = true,
  isBusy,
  isDestructive,
}: SettingsRowProps): ReactElement => {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable aria-busy={isBusy} onPress={() => onPress()} style={styles.row}>
      <Icon color={COLORS[color]} size={SIZES.icon} />
      <AppText variant="row" color={color} style={styles.label}>
        {label}
      </AppText>
      {isBusy && <ActivityIndicator aria-hidden color={COLORS.text} />}
      {opensScreen && <ChevronRight color={COLORS.secondary} size={20} />}
    </Touchable>
  );
};

export default SettingsRow;

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.largeControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  label: { flex: 1 },
});
