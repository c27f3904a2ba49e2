import type { Album } from '@fullspin/contract/albums';
import { Skia, TileMode } from '@shopify/react-native-skia';

import { STORY_COLORS, STORY_SIZE } from '../../constants/storyTheme';
import { COLORS } from '../../constants/theme';
import { getArtworkPalette } from '../artwork';
import { createFill, drawScaledImage, rasterize } from './graphics';
import type { DrawingContext } from './types';

/** Fills the image with the colour of the album's cover, or else the accent, fading towards black. */
export const drawBackground = (
  { canvas, coversByAlbumId }: DrawingContext,
  album: Album | undefined,
): void => {
  const { height } = STORY_SIZE;
  const cover = album && coversByAlbumId.get(album.id);
  if (cover) {
    const averagePixel = rasterize(1, 1, pixelCanvas =>
      drawScaledImage(pixelCanvas, cover, 1),
    );
    drawScaledImage(canvas, averagePixel, height);
  } else {
    canvas.drawPaint(
      createFill(
        album ? getArtworkPalette(album.id).background : COLORS.accent,
      ),
    );
  }

  const scrim = Skia.Paint();
  scrim.setShader(
    Skia.Shader.MakeLinearGradient(
      Skia.Point(0, 0),
      Skia.Point(0, height),
      STORY_COLORS.scrim.map(color => Skia.Color(color)),
      null,
      TileMode.Clamp,
    ),
  );
  canvas.drawPaint(scrim);
};
