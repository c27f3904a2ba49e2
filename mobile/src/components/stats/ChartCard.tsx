import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from '../AppText';

interface Props {
  title: string;
  /** What the chart's numbers count. */
  unit?: string;
  children: ReactNode;
}

const ChartCard = ({ title, unit, children }: Props): ReactElement => (
  <View style={styles.card}>
    <View style={styles.heading}>
      <AppText role="heading" isBold style={styles.title}>
        {title}
      </AppText>
      {unit !== undefined && (
        <AppText variant="label" color="secondary">
          {unit}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

export default ChartCard;

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.xl,
    backgroundColor: COLORS.well,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
  },
  title: { flex: 1 },
});
