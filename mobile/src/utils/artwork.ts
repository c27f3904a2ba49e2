import { ARTWORK_PALETTES, type ArtworkPalette } from '../constants/theme';

/** The record on a drawn sleeve, in fractions of the sleeve's edge. */
export const RECORD_GEOMETRY = {
  center: 0.83,
  vinylRadius: 0.39,
  grooveRadii: [0.31, 0.23],
  labelRadius: 0.115,
  holeRadius: 0.018,
} as const;

export const STAR_BOX_SIZE = 24;

/** Returns a five-pointed star in the square box at `index` of a row. */
export const getStarPath = (index: number): string =>
  `M${(index + 0.5) * STAR_BOX_SIZE} 2.5l2.94 5.95 6.56.96-4.75 4.63 1.12 6.54-5.87-3.09-5.87 3.09 1.12-6.54-4.75-4.63 6.56-.96z`;

/** Returns the same palette for the same album or user id on every device. */
export const getArtworkPalette = (id: string): ArtworkPalette => {
  let index = 0;
  for (const character of id) {
    index = (index * 31 + character.charCodeAt(0)) % ARTWORK_PALETTES.length;
  }
  return ARTWORK_PALETTES[index] ?? ARTWORK_PALETTES[0];
};

/** Returns the first characters of the first and last words: "KB" for "Kind of Blue". */
export const getInitials = (name: string): string => {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [name];
  const outerWords =
    words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map((word = '') => Array.from(word)[0])
    .join('')
    .toUpperCase();
};
