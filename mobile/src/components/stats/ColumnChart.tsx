import { type ReactElement, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import {
  type ColorName,
  COLORS,
  SPACING,
  TYPOGRAPHY,
} from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import type { CountField } from './RankedBar';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 56;
const CHARACTER_WIDTH = TYPOGRAPHY.time.fontSize * 0.6;

interface Column {
  /** Unique in the chart, and read by screen readers. */
  name: string;
  /** The short form of `name` under the column. */
  label: string;
  value: number;
}

interface Props {
  columns: Column[];
  countField: CountField;
  /** The colour of the tallest column. */
  peakColor?: ColorName;
}

/** Columns share the width equally, and scroll sideways if their labels do not fit, starting at the last. */
const ColumnChart = ({
  columns,
  countField,
  peakColor = 'accent',
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const maxValue = Math.max(1, ...columns.map(({ value }) => value));
  // One extra character separates adjacent labels.
  const maxTextLength = Math.max(
    formatNumber(maxValue).length,
    ...columns.map(({ label }) => label.length + 1),
  );
  const width = maxTextLength * CHARACTER_WIDTH * fontScale;

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      onContentSizeChange={() =>
        scrollRef.current?.scrollToEnd({ animated: false })
      }
      indicatorStyle="white"
      contentContainerStyle={styles.plot}
    >
      {columns.map(({ name, label, value }) => {
        const isPeak = value === maxValue;
        const height = Math.max(
          MIN_BAR_HEIGHT,
          (value / maxValue) * MAX_BAR_HEIGHT,
        );
        const backgroundColor = COLORS[isPeak ? peakColor : 'starOutline'];
        return (
          <View
            key={name}
            accessible
            role="img"
            aria-label={`${name}: ${t(`diary.${countField}`, { count: value })}`}
            style={[styles.column, { width }]}
          >
            {value > 0 && (
              <AppText
                variant="time"
                color={isPeak ? 'text' : 'secondary'}
                isCentered
              >
                {formatNumber(value)}
              </AppText>
            )}
            <View style={styles.barSlot}>
              <View
                style={[
                  styles.bar,
                  { height, backgroundColor },
                  value === 0 && styles.emptyBar,
                ]}
              />
            </View>
            <AppText variant="time" color="secondary" isCentered>
              {label}
            </AppText>
          </View>
        );
      })}
    </ScrollView>
  );
};

export default ColumnChart;

const styles = StyleSheet.create({
  plot: { flexGrow: 1 },
  column: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.xs },
  barSlot: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxs,
  },
  bar: { flex: 1, maxWidth: MAX_BAR_WIDTH, borderRadius: SPACING.xs },
  emptyBar: { backgroundColor: COLORS.control },
});
