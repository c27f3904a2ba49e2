import { Skia } from '@shopify/react-native-skia';

import {
  STORY_COLORS,
  STORY_CONTENT,
  STORY_SPACING,
  STORY_TEXT,
} from '../../constants/storyTheme';
import type { TierListStorySubject } from '../../types/story';
import type { DraftTier } from '../listEdits';
import { getTierColor, isShortTierLabel } from '../tierLabels';
import { stackBlocks } from './blocks';
import { drawCover } from './drawCover';
import { createFill } from './graphics';
import { createTextBlock, layoutParagraph } from './paragraphs';
import { countTierRows, fitTierGrid, type TierGrid } from './tierGrid';
import type { Block, DrawingContext } from './types';

const GAP = STORY_SPACING.xs;
const CORNER_RADIUS = 12;

const createTierBlock = (
  context: DrawingContext,
  { label, albums }: DraftTier,
  color: string,
  { labelWidth, columnCount, cellSize }: TierGrid,
): Block => {
  const { canvas } = context;
  const { left } = STORY_CONTENT;
  const height = countTierRows(albums.length, columnCount) * cellSize - GAP;
  const labelParagraph = layoutParagraph(
    context,
    label,
    isShortTierLabel(label) ? STORY_TEXT.tierGrade : STORY_TEXT.tierLabel,
    labelWidth - GAP * 2,
  );

  const drawPanel = (top: number, width: number, fillColor: string): void =>
    canvas.drawRRect(
      Skia.RRectXY(
        Skia.XYWHRect(left, top, width, height),
        CORNER_RADIUS,
        CORNER_RADIUS,
      ),
      createFill(fillColor),
    );

  return {
    height: height + GAP,
    draw: top => {
      drawPanel(top, STORY_CONTENT.width, STORY_COLORS.well);
      drawPanel(top, labelWidth, color);
      labelParagraph.paint(
        canvas,
        left + GAP,
        top + (height - labelParagraph.getHeight()) / 2,
      );
      albums.forEach((album, index) =>
        drawCover(context, album, {
          left: left + labelWidth + GAP + (index % columnCount) * cellSize,
          top: top + Math.floor(index / columnCount) * cellSize,
          size: cellSize - GAP,
        }),
      );
    },
  };
};

/** Lays out a tier list story within `maxHeight`. */
export const createTierListBlock = (
  context: DrawingContext,
  { title, artistName, tiers }: TierListStorySubject,
  maxHeight: number,
): Block => {
  const heading = stackBlocks([
    createTextBlock(context, title, STORY_TEXT.title),
    { height: STORY_SPACING.sm },
    createTextBlock(context, artistName, STORY_TEXT.credit),
    { height: STORY_SPACING.lg },
  ]);
  const grid = fitTierGrid(tiers, maxHeight - heading.height);
  return stackBlocks([
    heading,
    ...tiers.map((tier, index) =>
      createTierBlock(context, tier, getTierColor(index), grid),
    ),
  ]);
};
