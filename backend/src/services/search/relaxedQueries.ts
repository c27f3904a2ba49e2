import { STOP_WORDS } from '@fullspin/contract/searchText';

import type { Database } from '../../db/database';
import { findKnownWords, type WordUsage } from './dictionary';
import { buildTypedWordQuery, type ParsedQuery } from './parsedQuery';
import { DICTIONARY_WORD } from './searchIndex';
import { isWithinOneEdit, listEdits, listSplits } from './spelling';
import {
  buildWordQuery,
  joinWithAnd,
  joinWithOr,
  removePrefixScans,
} from './tokens';
import { createTokenSearch, isRare, type TokenSearch } from './tokenSearch';

const YEAR = /^(19|20)\d\d$/;
const CORRECTABLE_MIN_LENGTH = 3;
const CORRECTED_MAX_WORD_COUNT = 3;
const PARTIAL_MATCH_MIN_WORD_COUNT = 3;
const BROAD_QUERY_MIN_WORD_COUNT = 4;

/** True if a match can have many common words and no other, when `optionalCount` words may be missing. */
const isBroadQuery = (usages: WordUsage[], optionalCount: number): boolean =>
  usages.filter(usage => usage.is_common).length >=
  Math.max(BROAD_QUERY_MIN_WORD_COUNT, usages.length - optionalCount);

/** True if two rare words remain, whichever word is left out. */
const isSelectiveWithoutAnyWord = (usages: WordUsage[]): boolean =>
  usages.filter(isRare).length > 2;

const isCorrectable = (word: string): boolean =>
  word.length >= CORRECTABLE_MIN_LENGTH && DICTIONARY_WORD.test(word);

/**
 * True if checking the few matches of all words but one is faster than looking up corrections. A word
 * that the dictionary lacks is not counted: it is quick to correct, and two others may be just an artist's name.
 */
export const isPartialSearchFaster = (usages: WordUsage[]): boolean =>
  isSelectiveWithoutAnyWord(
    usages.filter(usage => usage.is_known || !isCorrectable(usage.word)),
  );

/** Each correction is a list of words that together replace `word`. */
const listCorrections = (word: string): string[][] => [
  ...listEdits(word).map(edit => [edit]),
  ...listSplits(word),
];

/** Joins `word` to each of its neighbours in `typedWords`. */
const listJoinedForms = (word: string, typedWords: string[]): string[] =>
  typedWords
    .slice(1)
    .map((nextWord, index) => [typedWords[index], nextWord])
    .filter(pair => pair.includes(word))
    .map(pair => pair.join(''))
    .filter(joinedForm => joinedForm.length >= CORRECTABLE_MIN_LENGTH);

/**
 * Builds a search in which every word may be unfinished or one typo away, and a year is
 * ignored. If the dictionary lacks some of the words, only those are corrected.
 */
export const buildCorrectedSearch = async (
  db: Database,
  query: ParsedQuery,
  usages: WordUsage[],
): Promise<TokenSearch> => {
  const knownWords = new Set(
    usages.filter(usage => usage.is_known).map(usage => usage.word),
  );
  const isMistypedStopWord = (word: string): boolean =>
    !knownWords.has(word) &&
    STOP_WORDS.some(stopWord => isWithinOneEdit(word, stopWord));
  const requiredWords = query.words.filter(
    word => !YEAR.test(word) && !isMistypedStopWord(word),
  );
  const words = requiredWords.length > 0 ? requiredWords : query.words;

  const correctableWords = query.words.filter(isCorrectable);
  const unknownWords = correctableWords.filter(word => !knownWords.has(word));
  const correctedWords = (
    unknownWords.length > 0 ? unknownWords : correctableWords
  ).slice(0, CORRECTED_MAX_WORD_COUNT);
  const alternatives = words.map(word => ({
    word,
    corrections: [
      ...listJoinedForms(word, query.typedWords).map(joinedForm => [
        joinedForm,
      ]),
      ...(correctedWords.includes(word) ? listCorrections(word) : []),
    ],
  }));
  const knownCorrections = await findKnownWords(
    db,
    alternatives.flatMap(({ corrections }) => corrections.flat()),
  );
  return createTokenSearch(
    alternatives.map(({ word, corrections }) => ({
      word,
      usage: usages.find(usage => usage.word === word),
      tokenQuery: joinWithOr([
        buildWordQuery(word, 'prefix'),
        ...corrections
          .filter(parts => parts.every(part => knownCorrections.has(part)))
          .map(parts =>
            joinWithAnd(parts.map(part => buildWordQuery(part, 'whole'))),
          ),
      ]),
    })),
    !isBroadQuery(
      usages.filter(usage => words.includes(usage.word)),
      0,
    ),
  );
};

const buildAllButOneQuery = (words: string[], typedWords: string[]): string => {
  const wordQueries = words.map(word => buildTypedWordQuery(word, typedWords));
  return joinWithOr(
    words.map((_word, index) => joinWithAnd(wordQueries.toSpliced(index, 1))),
  );
};

/** Builds a search that requires all words but one, or null if the query has too few words. */
export const buildPartialSearch = (
  { words, typedWords }: ParsedQuery,
  usages: WordUsage[],
): TokenSearch | null => {
  // Single letters match much of the catalogue, so every alternative needs a longer word.
  const longerWordCount = words.filter(word => word.length > 1).length;
  if (words.length < PARTIAL_MATCH_MIN_WORD_COUNT || longerWordCount < 2) {
    return null;
  }
  const rareWords = usages.filter(isRare).map(usage => usage.word);
  const indexedWords = isSelectiveWithoutAnyWord(usages) ? rareWords : words;
  const leadWords =
    rareWords.length === 2
      ? rareWords
      : indexedWords.filter(word => word !== typedWords.at(-1)).slice(0, 2);
  return {
    tokenQuery: buildAllButOneQuery(words, typedWords),
    leadQuery: buildAllButOneQuery(leadWords, typedWords),
    otherQuery: removePrefixScans(
      buildAllButOneQuery(indexedWords, typedWords),
    ),
    readsLastTier: !isBroadQuery(usages, 1),
  };
};
