import { STORY_CONTENT } from '../../constants/storyTheme';
import type { DraftTier } from '../listEdits';
import { sumBy } from '../sumBy';
import { hasLongTierLabel } from '../tierLabels';

const LABEL_WIDTH = 150;
const LONG_LABEL_WIDTH = 230;
const MIN_COLUMN_COUNT = 3;

export interface TierGrid {
  labelWidth: number;
  columnCount: number;
  /** The edge of a cover plus the gap to the next. */
  cellSize: number;
}

/** An empty tier still takes one row. */
export const countTierRows = (
  albumCount: number,
  columnCount: number,
): number => Math.max(1, Math.ceil(albumCount / columnCount));

/** Returns the grid with the largest covers at which every tier fits in `maxHeight`. */
export const fitTierGrid = (
  tiers: DraftTier[],
  maxHeight: number,
): TierGrid => {
  const labelWidth = hasLongTierLabel(tiers) ? LONG_LABEL_WIDTH : LABEL_WIDTH;
  for (let columnCount = MIN_COLUMN_COUNT; ; columnCount++) {
    const cellSize = (STORY_CONTENT.width - labelWidth) / columnCount;
    const rowCount = sumBy(tiers, tier =>
      countTierRows(tier.albums.length, columnCount),
    );
    if (rowCount * cellSize <= maxHeight) {
      return { labelWidth, columnCount, cellSize };
    }
  }
};
