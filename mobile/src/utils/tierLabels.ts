import { countCharacters } from '@fullspin/contract/text';

import { ARTWORK_PALETTES, COLORS } from '../constants/theme';

const [blue, violet, teal, yellow, orange, pink, green] = ARTWORK_PALETTES;
const TIER_PALETTES = [orange, yellow, green, teal, blue, violet, pink];

export const getTierColor = (tierIndex: number): string =>
  TIER_PALETTES[tierIndex]?.foreground ?? COLORS.selected;

/** True for a grade such as "S" or "A+", which is drawn larger than a word. */
export const isShortTierLabel = (label: string): boolean =>
  countCharacters(label) <= 2;

/** True if a label would break inside a word on a square tile. */
export const hasLongTierLabel = (tiers: { label: string }[]): boolean =>
  tiers.some(({ label }) => countCharacters(label) > 5);
