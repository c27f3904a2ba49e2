import { LIMITS } from '@fullspin/contract/limits';
import type { ReviewContent } from '@fullspin/contract/reviews';
import { countCharacters } from '@fullspin/contract/text';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

// Bounded, because Japanese and Chinese text has few spaces.
const PARTIAL_WORD = /\s\S{0,20}$/u;

/** Shortens `text` to `maxLength` code points, ellipsis included, without splitting a grapheme cluster. */
export const truncateText = (text: string, maxLength: number): string => {
  if (countCharacters(text) <= maxLength) {
    return text;
  }
  let prefix = '';
  let length = 0;
  for (const grapheme of splitGraphemes(text)) {
    length += countCharacters(grapheme);
    if (length >= maxLength) {
      break;
    }
    prefix += grapheme;
  }
  return `${prefix.replace(PARTIAL_WORD, '')}…`;
};

/** Returns `text` as one paragraph within the story's limit. */
export const formatExcerpt = (text: string): string =>
  truncateText(text.trim().replace(/\s+/g, ' '), LIMITS.storyExcerptMaxLength);

/** Returns the excerpt that a story starts with. Spoiler text is left out. */
export const getDefaultExcerpt = (review: ReviewContent | null): string =>
  review && !review.hasSpoilers ? formatExcerpt(review.body) : '';
