import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import ProportionBar from '../ProportionBar';

const BAR_HEIGHT = 14;

interface Props {
  firstListenCount: number;
  relistenCount: number;
}

const RelistenChart = ({
  firstListenCount,
  relistenCount,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const listenCount = firstListenCount + relistenCount;
  const legend = [
    {
      color: COLORS.accent,
      label: t('diary.stats.firstListenCount', { count: firstListenCount }),
    },
    {
      color: COLORS.selected,
      label: t('diary.stats.relistenCount', { count: relistenCount }),
    },
  ];

  return (
    <>
      <ProportionBar
        fraction={firstListenCount / listenCount}
        height={BAR_HEIGHT}
        trackColor="selected"
      />
      <View style={styles.legend}>
        {legend.map(({ color, label }) => (
          <View key={color} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText variant="secondary">{label}</AppText>
          </View>
        ))}
      </View>
    </>
  );
};

export default RelistenChart;

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    marginTop: SPACING.row,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: SPACING.row, height: SPACING.row, borderRadius: RADII.pill },
});
