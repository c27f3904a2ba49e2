import { STORY_CONTENT } from '../../constants/storyTheme';

export const TIER_LABEL_WIDTH = 150;
const MIN_COLUMN_COUNT = 3;

export interface TierGrid {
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
  albumCounts: number[],
  maxHeight: number,
): TierGrid => {
  for (let columnCount = MIN_COLUMN_COUNT; ; columnCount++) {
    const cellSize = (STORY_CONTENT.width - TIER_LABEL_WIDTH) / columnCount;
    const rowCount = albumCounts.reduce(
      (sum, albumCount) => sum + countTierRows(albumCount, columnCount),
      0,
    );
    if (rowCount * cellSize <= maxHeight) {
      return { columnCount, cellSize };
    }
  }
};
