import type { Log } from '@fullspin/contract/logs';
import { buildSearchText } from '@fullspin/contract/searchText';

// Every `terms` parameter comes from `getDiarySearchTerms`.

const WORDS_BEFORE_MATCH = 3;
const EXCERPT_WORD_COUNT = 24;

export const matchesDiarySearch = (
  { album, review }: Log,
  terms: string[],
): boolean => {
  if (terms.length === 0) {
    return true;
  }
  const searchText = ` ${buildSearchText(album.artistName, album.title, review?.body ?? '')}`;
  return terms.every(term => searchText.includes(term));
};

/** Returns the part of the review around its first match; null if nothing matches or it has spoilers. */
export const getMatchExcerpt = (
  { review }: Log,
  terms: string[],
): string | null => {
  if (!review || review.hasSpoilers || terms.length === 0) {
    return null;
  }
  const words = review.body.split(/\s+/);
  const matchIndex = words.findIndex(word => {
    const searchText = ` ${buildSearchText(word)}`;
    return terms.some(term => searchText.includes(term));
  });
  if (matchIndex === -1) {
    return null;
  }
  const start = Math.max(0, matchIndex - WORDS_BEFORE_MATCH);
  const excerpt = words.slice(start, start + EXCERPT_WORD_COUNT).join(' ');
  return start > 0 ? `…${excerpt}` : excerpt;
};
