import { STAR_VALUES } from '@fullspin/contract/stars';
import { Skia } from '@shopify/react-native-skia';

import {
  STORY_CONTENT,
  STORY_SIZE,
  STORY_SPACING,
  STORY_TEXT,
} from '../../constants/storyTheme';
import { COLORS } from '../../constants/theme';
import type { AlbumStorySubject } from '../../types/story';
import { formatAlbumCredit } from '../albums';
import { getStarPath, STAR_BOX_SIZE } from '../artwork';
import { stackBlocks } from './blocks';
import { drawCover } from './drawCover';
import { createFill, createStroke } from './graphics';
import { createTextBlock } from './paragraphs';
import type { Block, DrawingContext } from './types';

const STAR_SIZE = 84;

const createStarsBlock = (
  { canvas }: DrawingContext,
  stars: number,
): Block => ({
  height: STAR_SIZE,
  draw: top => {
    const path = Skia.Path.MakeFromSVGString(getStarPath(0));
    if (!path) {
      throw new Error('getStarPath returned an invalid SVG path');
    }
    canvas.save();
    canvas.translate(
      (STORY_SIZE.width - STAR_SIZE * STAR_VALUES.length) / 2,
      top,
    );
    canvas.scale(STAR_SIZE / STAR_BOX_SIZE, STAR_SIZE / STAR_BOX_SIZE);
    for (const value of STAR_VALUES) {
      const color = value <= stars ? COLORS.star : COLORS.starOutline;
      if (value <= stars) {
        canvas.drawPath(path, createFill(color));
      }
      canvas.drawPath(path, createStroke(color, 1.4));
      canvas.translate(STAR_BOX_SIZE, 0);
    }
    canvas.restore();
  },
});

/** Lays out an album story within `maxHeight`. The cover takes the height that the text leaves. */
export const createAlbumBlock = (
  context: DrawingContext,
  { album, stars }: AlbumStorySubject,
  excerpt: string,
  maxHeight: number,
): Block => {
  const detailBlocks: Block[] = [
    { height: STORY_SPACING.lg },
    createTextBlock(context, album.title, STORY_TEXT.title),
    { height: STORY_SPACING.sm },
    createTextBlock(context, formatAlbumCredit(album), STORY_TEXT.credit),
  ];
  if (stars !== null) {
    detailBlocks.push(
      { height: STORY_SPACING.md },
      createStarsBlock(context, stars),
    );
  }
  if (excerpt !== '') {
    detailBlocks.push(
      { height: STORY_SPACING.md },
      createTextBlock(context, `“${excerpt}”`, STORY_TEXT.excerpt),
    );
  }
  const details = stackBlocks(detailBlocks);

  const size = Math.min(STORY_CONTENT.width, maxHeight - details.height);
  const left = (STORY_SIZE.width - size) / 2;
  return stackBlocks([
    {
      height: size,
      draw: top => drawCover(context, album, { left, top, size }),
    },
    details,
  ]);
};
