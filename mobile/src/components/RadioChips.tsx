import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import Chip from './Chip';

export interface RadioChipsProps<Value> {
  /** The name of the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

const RadioChips = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: RadioChipsProps<Value>): ReactElement => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map(option => (
      <Chip
        key={option.value}
        role="radio"
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

export default RadioChips;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
