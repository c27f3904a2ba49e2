import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

interface Props {
  icon?: LucideIcon;
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A labelled switch. The whole row is the control, so it is one large target. */
const SwitchRow = ({
  icon: Icon,
  label,
  description,
  value,
  onChange,
}: Props): ReactElement => (
  <Touchable
    role="switch"
    aria-label={label}
    aria-checked={value}
    accessibilityHint={description}
    onPress={() => onChange(!value)}
    style={styles.row}
  >
    {Icon && <Icon color={COLORS.text} size={SIZES.icon} />}
    <View style={styles.text}>
      <AppText variant="row">{label}</AppText>
      {description !== undefined && (
        <AppText variant="label" color="secondary">
          {description}
        </AppText>
      )}
    </View>
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  </Touchable>
);

export default SwitchRow;

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.largeControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.row,
  },
  text: { flex: 1, gap: SPACING.xxs },
  track: {
    width: 48,
    padding: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: COLORS.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.text,
  },
});
