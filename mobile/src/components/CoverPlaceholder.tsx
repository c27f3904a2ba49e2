import type { Album } from '@fullspin/contract/albums';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { RADII, RECORD_COLORS } from '../constants/theme';
import {
  getArtworkPalette,
  getInitials,
  RECORD_GEOMETRY,
} from '../utils/artwork';

/** Below this size, the sleeve shows initials in place of the title. */
const FULL_TITLE_MIN_SIZE = 100;

interface Props {
  album: Pick<Album, 'id' | 'title'>;
  size: number;
}

/** Drawn with views: on Android, an SVG allocates and redraws a bitmap each time its row is recycled. */
const CoverPlaceholder = ({ album, size }: Props): ReactElement => {
  const { background, foreground } = getArtworkPalette(album.id);
  const isLarge = size >= FULL_TITLE_MIN_SIZE;
  const fontSize = size * (isLarge ? 0.125 : 0.28);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: background }]}>
      <View style={styles.vinyl} />
      {isLarge && (
        <>
          <View style={[styles.groove, styles.outerGroove]} />
          <View style={[styles.groove, styles.innerGroove]} />
        </>
      )}
      <View style={[styles.label, { backgroundColor: foreground }]} />
      <View style={[styles.hole, { backgroundColor: background }]} />
      <Text
        allowFontScaling={false}
        numberOfLines={3}
        style={[
          styles.title,
          {
            color: foreground,
            fontSize,
            lineHeight: fontSize * 1.2,
            margin: size * 0.08,
          },
        ]}
      >
        {isLarge ? album.title : getInitials(album.title)}
      </Text>
    </View>
  );
};

export default CoverPlaceholder;

const getCircleStyle = (radius: number): ViewStyle => ({
  position: 'absolute',
  left: `${(RECORD_GEOMETRY.center - radius) * 100}%`,
  top: `${(RECORD_GEOMETRY.center - radius) * 100}%`,
  width: `${2 * radius * 100}%`,
  height: `${2 * radius * 100}%`,
  borderRadius: RADII.pill,
});

const styles = StyleSheet.create({
  vinyl: {
    ...getCircleStyle(RECORD_GEOMETRY.vinylRadius),
    backgroundColor: RECORD_COLORS.vinyl,
  },
  label: getCircleStyle(RECORD_GEOMETRY.labelRadius),
  hole: getCircleStyle(RECORD_GEOMETRY.holeRadius),
  outerGroove: getCircleStyle(RECORD_GEOMETRY.grooveRadii[0]),
  innerGroove: getCircleStyle(RECORD_GEOMETRY.grooveRadii[1]),
  groove: { borderWidth: 1, borderColor: RECORD_COLORS.groove },
  title: { fontWeight: '800' },
});
