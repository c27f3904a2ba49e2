import { LIMITS } from '@fullspin/contract/limits';

import { findGraphemeStart } from './excerpts';

// Only known tags are removed, so that other text in square brackets is kept.
const FORMATTING_TAG =
  /\[\/?(b|i|u|s|tt|sub|sup|center|right|left|justify|quote|blockquote|spoiler|color|size|font|url)(=[^\][]*| #\w+)?\]/gi;
const LINK_TAG = /\[url=([^\][]+)\]([^[]*)\[\/url\]/gi;
const LABELLED_SHORTCUT =
  /\[(?:artist|album|genre|label|list)\d+,([^\][]+)\]/gi;
const SPOILER_TAG = /\[spoiler\]/i;

const PART_SEPARATORS = ['\n', ' '];

export const hasSpoilerMarkup = (text: string): boolean =>
  SPOILER_TAG.test(text);

/** Converts RateYourMusic's review markup to plain text. */
export const removeReviewMarkup = (text: string): string =>
  text
    .replace(LINK_TAG, '$2 ($1)')
    .replace(LABELLED_SHORTCUT, '$1')
    .replace(FORMATTING_TAG, '')
    .trim();

/** Prefers a line break, then a space, in the second half of the longest possible part. */
const findPartEnd = (text: string): number => {
  if (text.length <= LIMITS.reviewMaxLength) {
    return text.length;
  }
  const maxEnd = Array.from(text)
    .slice(0, LIMITS.reviewMaxLength)
    .join('').length;
  if (maxEnd === text.length) {
    return maxEnd;
  }
  const candidateEnds = [
    ...PART_SEPARATORS.map(separator => text.lastIndexOf(separator, maxEnd)),
    findGraphemeStart(text, maxEnd),
  ];
  return candidateEnds.find(end => end > maxEnd / 2) ?? maxEnd;
};

/** Splits trimmed `text` into parts that each fit in a review. Empty text has no parts. */
export const splitReview = (text: string): string[] => {
  const parts: string[] = [];
  let remainder = text;
  while (remainder) {
    const end = findPartEnd(remainder);
    parts.push(remainder.slice(0, end).trimEnd());
    remainder = remainder.slice(end).trimStart();
  }
  return parts;
};
