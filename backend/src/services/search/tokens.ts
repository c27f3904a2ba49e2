// Tokens are cast straight to tsvector and tsquery, because PostgreSQL's own
// parser depends on the locale and drops names such as "!!!".

/** Prefixes up to this length are tokens, because a GIN prefix scan for them would read most of the index. */
const INDEXED_PREFIX_MAX_LENGTH = 4;
const TOKEN_MAX_LENGTH = 40;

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

const listBigrams = (characters: string[]): string[] =>
  characters.slice(1).map((character, index) => characters[index] + character);

const quoteToken = (token: string): string =>
  `'${token.replace(/['\\]/g, '$&$&')}'`;

/** Builds the tsvector literal of `searchText`, which comes from `buildSearchText`. */
export const buildTokenVector = (searchText: string): string => {
  const tokens = new Set<string>();
  for (const word of searchText.split(' ')) {
    for (const { characters, isUnspaced } of splitSegments(word)) {
      if (isUnspaced) {
        characters.forEach(character => tokens.add(character));
        listBigrams(characters).forEach(bigram => tokens.add(bigram));
        continue;
      }
      let prefix = '';
      for (const character of characters.slice(0, INDEXED_PREFIX_MAX_LENGTH)) {
        prefix += character;
        tokens.add(prefix);
      }
      tokens.add(characters.join(''));
    }
  }
  return Array.from(tokens, quoteToken).join(' ');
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
