import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHROME_MAX_FONT_SCALE, RADII, SPACING } from '../../constants/theme';
import { getTierColor, isShortTierLabel } from '../../utils/tierLabels';
import AppText from '../AppText';

interface Props {
  label: string;
  tierIndex: number;
  width: number;
}

const TierLabel = ({ label, tierIndex, width }: Props): ReactElement => (
  <View
    style={[styles.tile, { width, backgroundColor: getTierColor(tierIndex) }]}
  >
    <AppText
      variant={isShortTierLabel(label) ? 'title' : 'time'}
      color="page"
      maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
      isCentered
      style={styles.label}
    >
      {label}
    </AppText>
  </View>
);

export default TierLabel;

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'center',
    padding: SPACING.xxs,
    borderRadius: RADII.sm,
  },
  label: { fontWeight: '700' },
});
