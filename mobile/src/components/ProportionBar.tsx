import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, COLORS, RADII } from '../constants/theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  height?: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** A decorative bar: its parent states the value for screen readers. */
const ProportionBar = ({
  fraction,
  height = 6,
  color = 'accent',
  trackColor = 'control',
}: Props): ReactElement => (
  <View style={[styles.track, { backgroundColor: COLORS[trackColor] }]}>
    <View
      style={{
        height,
        width: `${fraction * 100}%`,
        backgroundColor: COLORS[color],
      }}
    />
  </View>
);

export default ProportionBar;

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill, overflow: 'hidden' },
});
