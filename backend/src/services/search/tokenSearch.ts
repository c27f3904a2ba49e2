import { joinWithAnd, removePrefixScans } from './tokens';

// Long words that are nevertheless on every compilation.
const COMPILATION_WORDS = ['various', 'artists'];
// Such a word matches as a prefix.
const SHORT_WORD = /^[a-z0-9]{1,4}$/;

/** A word of the query, and the tsquery literal that matches it. */
export interface WordQuery {
  word: string;
  tokenQuery: string;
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

const estimateRarity = (word: string): number =>
  COMPILATION_WORDS.includes(word) ? 0 : word.length;

/** Builds the search that requires all of `wordQueries`. */
export const createTokenSearch = (
  wordQueries: WordQuery[],
  readsLastTier: boolean,
): TokenSearch => {
  const tokenQueries = wordQueries
    .toSorted(
      (first, second) =>
        estimateRarity(second.word) - estimateRarity(first.word),
    )
    .map(wordQuery => wordQuery.tokenQuery);
  const [leadQuery = '', ...otherQueries] = tokenQueries;
  return {
    tokenQuery: joinWithAnd(tokenQueries),
    leadQuery,
    // GIN reads all matches of a prefix scan, however rare the other words are.
    otherQuery:
      otherQueries.length > 0
        ? removePrefixScans(joinWithAnd(otherQueries))
        : leadQuery,
    readsLastTier,
  };
};
