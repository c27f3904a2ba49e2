const NAME_KEY_MAX_LENGTH = 300;
export const STOP_WORDS = ['the', 'and'];

// Letters that have no Unicode decomposition to their plain spelling.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ð: 'd',
  đ: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);
const APOSTROPHES = /['`´‘’ʻʼ]/g;
const ACCENTS_AND_FORMAT_CHARACTERS = /[\u0300-\u036f\p{Cf}]/gu;
// A run is matched only from its start, which keeps the time linear in its length.
const DOLLARS_AS_LETTERS = /(?<=[a-z])\$+|(?<!\$)\$+(?=[a-z])/g;
const INITIAL_WITH_DOT = /\b([a-z])\.(?=[a-z]\b)/g;
const PLAIN_WORDS = /^[A-Za-z0-9 ]+$/;
const PUNCTUATED_PLAIN_WORD = /^[([]?([A-Za-z0-9]+)[,.:!?)\]]*$/;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const foldToPlainLetters = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(ACCENTS_AND_FORMAT_CHARACTERS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter] ?? letter);

/** Returns the words of each whitespace-delimited chunk. A symbol-only chunk, such as "!!!", is one word. */
const splitChunks = (text: string): string[][] => {
  const foldedText = foldToPlainLetters(text.replace(APOSTROPHES, ''))
    .replace(DOLLARS_AS_LETTERS, run => 's'.repeat(run.length))
    .replace(INITIAL_WITH_DOT, '$1')
    .replace(/&/g, ' and ');
  return (foldedText.match(/\S+/g) ?? []).map(
    chunk => chunk.match(WORD) ?? [chunk],
  );
};

const listWords = (text: string, includeJoinedForms: boolean): string[] => {
  // Most names and words need no folding, which would dominate the time of a catalogue import.
  if (PLAIN_WORDS.test(text)) {
    return text.toLowerCase().split(' ').filter(Boolean);
  }
  const words: string[] = [];
  for (const part of text.split(' ')) {
    const plainWord = PLAIN_WORDS.test(part)
      ? part
      : PUNCTUATED_PLAIN_WORD.exec(part)?.[1];
    if (plainWord) {
      words.push(plainWord.toLowerCase());
    } else if (part) {
      for (const chunkWords of splitChunks(part)) {
        words.push(...chunkWords);
        if (includeJoinedForms) {
          words.push(chunkWords.join(''));
        }
      }
    }
  }
  return words;
};

/** Returns the lower-case, unaccented words of `text`: "Ágætis byrjun" gives `agaetis`, `byrjun`. */
export const splitSearchWords = (text: string): string[] =>
  listWords(text, false);

/** Drops "the", "and" and symbol-only words, unless that leaves none ("The The", "!!!"). */
export const selectSignificantWords = (words: string[]): string[] => {
  const significantWords = words.filter(
    word => !STOP_WORDS.includes(word) && LETTER_OR_DIGIT.test(word),
  );
  return significantWords.length > 0 ? significantWords : words;
};

/** Returns the name key of `words`, which come from `splitSearchWords`. */
export const joinNameKey = (words: string[]): string => {
  const key = selectSignificantWords(words).join('');
  return key.length > NAME_KEY_MAX_LENGTH
    ? Array.from(key).slice(0, NAME_KEY_MAX_LENGTH).join('')
    : key;
};

/**
 * Returns the key by which artist names and titles are compared and sorted. It ignores case,
 * accents, spacing, punctuation, "the", "and" and "&": "The Beatles" and "Beatles, The" give `beatles`.
 */
export const createNameKey = (name: string): string =>
  joinNameKey(splitSearchWords(name));

/** Returns the distinct words of `names`, space-separated, with joined forms: "AC/DC" gives `ac dc acdc`. */
export const buildSearchText = (...names: string[]): string =>
  [...new Set(listWords(names.join(' '), true))].join(' ');

/** Returns the words of `query` that a match must contain. */
export const getQueryWords = (query: string): string[] =>
  selectSignificantWords(splitSearchWords(query));

/** True if every word of `query` is a substring of `searchText`, which comes from `buildSearchText`. */
export const matchesSearchText = (searchText: string, query: string): boolean =>
  getQueryWords(query).every(word => searchText.includes(word));
