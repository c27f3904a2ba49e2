import type { Log } from '@fullspin/contract/logs';
import { STAR_VALUES } from '@fullspin/contract/stars';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';

const MAX_POINT_COUNT = 24;
const ROW_HEIGHT = 20;
const POINT_RADIUS = 4;

const getY = (stars: number): number =>
  (STAR_VALUES.length - stars + 0.5) * ROW_HEIGHT;

interface Props {
  /** Latest listen first. */
  logs: Log[];
}

/** A line through the stars of the latest listens. It renders nothing for fewer than two. */
const StarTrend = ({ logs }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [width, setWidth] = useState(0);
  const listens = logs
    .flatMap(({ stars, listenedOn }) =>
      stars === null ? [] : { stars, listenedOn },
    )
    .slice(0, MAX_POINT_COUNT)
    .reverse();
  const [firstListen, ...laterListens] = listens;
  const lastListen = laterListens.pop();
  if (!firstListen || !lastListen) {
    return null;
  }

  const step = (width - POINT_RADIUS * 2) / (listens.length - 1);
  const points = listens.map(({ stars }, index) => ({
    cx: POINT_RADIUS + index * step,
    cy: getY(stars),
  }));
  const title = t('album.starTrend');

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${listens.map(({ stars }) => stars).join(', ')}`}
      style={styles.card}
    >
      <AppText isBold>{title}</AppText>
      <View style={styles.row}>
        <View style={styles.axis}>
          {STAR_VALUES.map(stars => (
            <AppText
              key={stars}
              variant="time"
              color="secondary"
              allowFontScaling={false}
              style={styles.tick}
            >
              {stars}
            </AppText>
          ))}
        </View>
        <View
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.plot}
        >
          <Svg width={width} height={ROW_HEIGHT * STAR_VALUES.length}>
            {STAR_VALUES.map(stars => (
              <Line
                key={stars}
                x2={width}
                y1={getY(stars)}
                y2={getY(stars)}
                stroke={COLORS.control}
              />
            ))}
            <Polyline
              points={points.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
              fill="none"
              stroke={COLORS.star}
              strokeWidth={2}
            />
            {points.map((point, index) => (
              <Circle
                key={index}
                {...point}
                r={POINT_RADIUS}
                fill={COLORS.star}
              />
            ))}
          </Svg>
        </View>
      </View>
      <View style={styles.row}>
        <AppText variant="time" color="secondary">
          {formatDate(firstListen.listenedOn)}
        </AppText>
        <AppText variant="time" color="secondary">
          {formatDate(lastListen.listenedOn)}
        </AppText>
      </View>
    </View>
  );
};

export default StarTrend;

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    margin: SPACING.lg,
    marginTop: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.xl,
    backgroundColor: COLORS.well,
  },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  axis: { flexDirection: 'column-reverse' },
  tick: { lineHeight: ROW_HEIGHT },
  plot: { flex: 1 },
});
