import type { Album } from '@fullspin/contract/albums';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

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

const CoverPlaceholder = ({ album, size }: Props): ReactElement => {
  const { background, foreground } = getArtworkPalette(album.id);
  const { center, vinylRadius, grooveRadii, labelRadius, holeRadius } =
    RECORD_GEOMETRY;
  const isLarge = size >= FULL_TITLE_MIN_SIZE;
  const fontSize = size * (isLarge ? 0.125 : 0.28);
  const getCircleProps = (
    radius: number,
  ): { cx: number; cy: number; r: number } => ({
    cx: center * size,
    cy: center * size,
    r: radius * size,
  });

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: background }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...getCircleProps(vinylRadius)} fill={RECORD_COLORS.vinyl} />
        {isLarge &&
          grooveRadii.map(radius => (
            <Circle
              key={radius}
              {...getCircleProps(radius)}
              fill="none"
              stroke={RECORD_COLORS.groove}
            />
          ))}
        <Circle {...getCircleProps(labelRadius)} fill={foreground} />
        <Circle {...getCircleProps(holeRadius)} fill={background} />
      </Svg>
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
  title: { fontWeight: '800' },
});
