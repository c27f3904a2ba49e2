import type { Album } from '@fullspin/contract/albums';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHROME_MAX_FONT_SCALE, SPACING } from '../../constants/theme';
import AppText from '../AppText';
import Cover from '../Cover';

const LINE_HEIGHT = 15;

/** The height of a two-line caption at a font scale of 1. */
export const CAPTION_HEIGHT = (LINE_HEIGHT + SPACING.xs) * 2;

interface Props {
  album: Album;
  size: number;
}

const CaptionedCover = ({ album, size }: Props): ReactElement => (
  <View style={{ width: size }}>
    <Cover album={album} size={size} />
    <AppText
      variant="time"
      numberOfLines={2}
      maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
      style={styles.caption}
    >
      {album.title}
    </AppText>
  </View>
);

export default memo(CaptionedCover);

const styles = StyleSheet.create({
  caption: { lineHeight: LINE_HEIGHT, marginVertical: SPACING.xs },
});
