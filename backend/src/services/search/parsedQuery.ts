import {
  joinNameKey,
  selectSignificantWords,
  splitSearchWords,
} from '@fullspin/contract/searchText';

import type { AlbumKeys } from '../catalogue/namesakes';
import { buildWordQuery } from './tokens';
import {
  createTokenSearch,
  isLikelyCommon,
  type TokenSearch,
} from './tokenSearch';

const WORD_MAX_COUNT = 8;
const INITIAL = /^[a-z]$/;
const INITIAL_MAX_COUNT = 3;
/** Matches the name key of what people call a self-titled album. */
const SELF_TITLED_NICKNAME =
  /^(selftitled(album)?|(black|blue|brown|green|red|teal|white|yellow)album)$/;

const ROMAN_NUMERALS = new Map(
  Object.entries({
    2: 'ii',
    3: 'iii',
    4: 'iv',
    5: 'v',
    6: 'vi',
    7: 'vii',
    8: 'viii',
    9: 'ix',
  }),
);

export interface ParsedQuery {
  /** The name key of the whole query. */
  key: string;
  /** The distinct words that a match must contain. Of a long query, only the longest. */
  words: string[];
  /** Every significant word, in order. The last may be unfinished. */
  typedWords: string[];
  /** Every reading of the query as an artist and a title, in either order. */
  albumKeys: AlbumKeys[];
  /** The self-titled album that a query such as "beatles white album" or "queen 2" can mean. */
  selfTitledKeys: AlbumKeys[];
}

const listAlbumKeys = (words: string[]): AlbumKeys[] =>
  words.slice(1).flatMap((_word, index) => {
    const leftKey = joinNameKey(words.slice(0, index + 1));
    const rightKey = joinNameKey(words.slice(index + 1));
    return [
      { artist_key: leftKey, title_key: rightKey },
      { artist_key: rightKey, title_key: leftKey },
    ];
  });

const listSelfTitledKeys = ({
  artist_key,
  title_key,
}: AlbumKeys): AlbumKeys[] => {
  const suffix = SELF_TITLED_NICKNAME.test(title_key)
    ? ''
    : ROMAN_NUMERALS.get(title_key);
  return suffix === undefined
    ? []
    : [{ artist_key, title_key: artist_key + suffix }];
};

export const parseQuery = (text: string): ParsedQuery => {
  const allWords = splitSearchWords(text);
  const significantWords = selectSignificantWords(allWords);
  const albumKeys = listAlbumKeys(allWords);
  return {
    key: joinNameKey(allWords),
    words: [...new Set(significantWords)]
      .sort((first, second) => second.length - first.length)
      .slice(0, WORD_MAX_COUNT),
    typedWords: significantWords,
    albumKeys,
    selfTitledKeys: albumKeys.flatMap(listSelfTitledKeys),
  };
};

const isMostlyInitials = (words: string[]): boolean =>
  words.every(isLikelyCommon) &&
  words.filter(word => INITIAL.test(word)).length > INITIAL_MAX_COUNT;

/** Builds the tsquery literal of one of `typedWords`, of which the last may be unfinished. */
export const buildTypedWordQuery = (
  word: string,
  typedWords: string[],
): string =>
  buildWordQuery(word, word === typedWords.at(-1) ? 'prefix' : 'whole');

/** Builds the search that requires every word as typed, the last as a prefix. */
export const buildLiteralSearch = ({
  words,
  typedWords,
}: ParsedQuery): TokenSearch =>
  createTokenSearch(
    words.map(word => ({
      word,
      tokenQuery: buildTypedWordQuery(word, typedWords),
    })),
    !isMostlyInitials(words),
  );
