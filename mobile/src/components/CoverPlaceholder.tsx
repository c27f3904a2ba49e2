import type { Album } from '@fullspin/contract/albums';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { RECORD_COLORS } from '../constants/theme';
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
  const { center, vinylRadius, grooveRadii, labelRadius, holeRadius } =
    RECORD_GEOMETRY;
  const isLarge = size >= FULL_TITLE_MIN_SIZE;
  const fontSize = size * (isLarge ? 0.125 : 0.28);
  const getCircleStyle = (
    radius: number,
    backgroundColor?: string,
  ): ViewStyle => ({
    position: 'absolute',
    left: (center - radius) * size,
    top: (center - radius) * size,
    width: 2 * radius * size,
    height: 2 * radius * size,
    borderRadius: radius * size,
    backgroundColor,
  });

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: background }]}>
      <View style={getCircleStyle(vinylRadius, RECORD_COLORS.vinyl)} />
      {isLarge &&
        grooveRadii.map(radius => (
          <View key={radius} style={[getCircleStyle(radius), styles.groove]} />
        ))}
      <View style={getCircleStyle(labelRadius, foreground)} />
      <View style={getCircleStyle(holeRadius, background)} />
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

const styles = StyleSheet.create({
  groove: { borderWidth: 1, borderColor: RECORD_COLORS.groove },
  title: { fontWeight: '800' },
});
