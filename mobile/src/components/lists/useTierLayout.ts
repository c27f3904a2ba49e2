import { SPACING } from '../../constants/theme';
import { useTileSize } from '../../hooks/useTileSize';
import { hasLongTierLabel } from '../../utils/tierLabels';

const LONG_LABEL_WIDTH = 96;

export interface TierLayout {
  labelWidth: number;
  coverSize: number;
  columnCount: number;
}

/** Sizes tier rows. A label is as wide as a cover, unless a long one takes a column from the covers. */
export const useTierLayout = (
  tiers: { label: string }[],
  maxColumnCount: number,
): TierLayout => {
  const tileSize = useTileSize(maxColumnCount + 1);
  const columnCount = maxColumnCount - 1;
  const coverSize = useTileSize(columnCount, LONG_LABEL_WIDTH + SPACING.xs);
  return hasLongTierLabel(tiers)
    ? { labelWidth: LONG_LABEL_WIDTH, coverSize, columnCount }
    : {
        labelWidth: tileSize,
        coverSize: tileSize,
        columnCount: maxColumnCount,
      };
};
