import type { WordUsage } from './dictionary';
import { joinWithAnd, removePrefixScans } from './tokens';

// Long words that are nevertheless on every compilation.
const COMPILATION_WORDS = ['various', 'artists'];
// Such a word matches as a prefix.
const SHORT_WORD = /^[a-z0-9]{1,4}$/;

/** A word of the query, and the tsquery literal that matches it. */
export interface WordQuery {
  word: string;
  tokenQuery: string;
  /** Absent in the literal search, which runs before it is loaded. */
  usage?: WordUsage;
}

/**
 * A row matches if it satisfies `tokenQuery`. The index is given `leadQuery` and `otherQuery` as
 * separate conditions, so that it skips to the next match of whichever is rarer. Each matches a
 * superset of `tokenQuery`. All three are tsquery literals.
 */
export interface TokenSearch {
  tokenQuery: string;
  leadQuery: string;
  otherQuery: string;
  /** False if the words are so common that the search would read much of the largest index. */
  readsLastTier: boolean;
}

export const isLikelyCommon = (word: string): boolean =>
  SHORT_WORD.test(word) || COMPILATION_WORDS.includes(word);

export const isRare = (usage: WordUsage): boolean =>
  !usage.is_common && !isLikelyCommon(usage.word);

const estimateRarity = (word: string): number =>
  COMPILATION_WORDS.includes(word) ? 0 : word.length;

/** Builds the search that requires all of `wordQueries`. */
export const createTokenSearch = (
  wordQueries: WordQuery[],
  readsLastTier: boolean,
): TokenSearch => {
  // Two rare words leave so few rows that filtering them is faster than reading the other words' index entries.
  const rareQueries = wordQueries.filter(({ usage }) => usage && isRare(usage));
  const indexedQueries = rareQueries.length >= 2 ? rareQueries : wordQueries;
  const [leadQuery = '', ...otherQueries] = indexedQueries
    .toSorted(
      (first, second) =>
        estimateRarity(second.word) - estimateRarity(first.word),
    )
    // GIN reads all matches of a prefix scan, however rare the other words are.
    .map(({ tokenQuery, usage }, index) =>
      (usage ? isRare(usage) : index === 0)
        ? tokenQuery
        : removePrefixScans(tokenQuery),
    );
  return {
    tokenQuery: joinWithAnd(wordQueries.map(wordQuery => wordQuery.tokenQuery)),
    leadQuery,
    otherQuery: otherQueries.length > 0 ? joinWithAnd(otherQueries) : leadQuery,
    readsLastTier,
  };
};
