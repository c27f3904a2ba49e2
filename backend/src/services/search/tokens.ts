// Tokens are cast straight to tsvector and tsquery, because PostgreSQL's own
// parser depends on the locale and drops names such as "!!!".

/** Prefixes of these lengths are tokens, because a GIN prefix scan for them would read most of the index. */
const INDEXED_PREFIX_LENGTHS = [1, 2, 3, 4];
const INDEXED_PREFIX_MAX_LENGTH = Math.max(...INDEXED_PREFIX_LENGTHS);
const ASCII_WORD = /^[a-z0-9]+$/;
const TOKEN_MAX_LENGTH = 40;
const TOKEN_LENGTHS = [...INDEXED_PREFIX_LENGTHS, TOKEN_MAX_LENGTH];

// Scripts that are written without spaces. The capture group makes `split` keep each run.
const UNSPACED_RUN =
  /([\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}]+)/u;

interface Segment {
  characters: string[];
  isUnspaced: boolean;
}

const splitSegments = (word: string): Segment[] =>
  word
    .split(UNSPACED_RUN)
    .map((text, index) => ({
      characters: Array.from(text).slice(0, TOKEN_MAX_LENGTH),
      isUnspaced: index % 2 === 1,
    }))
    .filter(({ characters }) => characters.length > 0);

const listTokenLengths = (wordLength: number): number[] =>
  wordLength < TOKEN_LENGTHS.length
    ? TOKEN_LENGTHS.slice(0, wordLength)
    : TOKEN_LENGTHS;

const listBigrams = (characters: string[]): string[] =>
  characters.slice(1).map((character, index) => characters[index] + character);

const quoteToken = (token: string): string =>
  `'${token.replace(/['\\]/g, '$&$&')}'`;

const buildSegmentVector = ({ characters, isUnspaced }: Segment): string => {
  const tokens = isUnspaced
    ? [...characters, ...listBigrams(characters)]
    : listTokenLengths(characters.length).map(length =>
        characters.slice(0, length).join(''),
      );
  return tokens.map(quoteToken).join(' ');
};

/** Builds the tsvector literal of `searchText`, which comes from `buildSearchText`. */
export const buildTokenVector = (searchText: string): string => {
  const parts: string[] = [];
  for (const word of new Set(searchText.split(' '))) {
    // An ASCII word needs neither segmenting nor quoting.
    if (ASCII_WORD.test(word)) {
      for (const length of listTokenLengths(word.length)) {
        parts.push(word.slice(0, length));
      }
    } else {
      parts.push(...splitSegments(word).map(buildSegmentVector));
    }
  }
  return parts.join(' ');
};

export const joinWithAnd = (tokenQueries: string[]): string =>
  `(${tokenQueries.join(' & ')})`;

export const joinWithOr = (tokenQueries: string[]): string =>
  `(${tokenQueries.join(' | ')})`;

/** Builds the tsquery literal of `word`. A word of up to `INDEXED_PREFIX_MAX_LENGTH` always matches as a prefix. */
export const buildWordQuery = (
  word: string,
  matchType: 'whole' | 'prefix',
): string =>
  joinWithAnd(
    splitSegments(word).flatMap(({ characters, isUnspaced }) => {
      if (isUnspaced && characters.length > 1) {
        return listBigrams(characters).map(quoteToken);
      }
      const needsPrefixScan =
        matchType === 'prefix' && characters.length > INDEXED_PREFIX_MAX_LENGTH;
      return quoteToken(characters.join('')) + (needsPrefixScan ? ':*' : '');
    }),
  );

const PREFIX_SCAN = new RegExp(
  `'([a-z0-9]{${INDEXED_PREFIX_MAX_LENGTH}})[a-z0-9]+':\\*`,
  'g',
);

/** Replaces each prefix scan in `tokenQuery` with its longest indexed prefix. The result matches a superset. */
export const removePrefixScans = (tokenQuery: string): string =>
  tokenQuery.replace(PREFIX_SCAN, "'$1'");
