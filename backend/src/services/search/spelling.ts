const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяієґ',
  'αβγδεζηθικλμνξοπρστυφχψω',
].map(alphabet => Array.from(alphabet));

/** Returns every way to cut `word` into two non-empty parts. */
export const listSplits = (word: string): [string, string][] => {
  const characters = Array.from(word);
  return characters
    .slice(1)
    .map((_character, index) => [
      characters.slice(0, index + 1).join(''),
      characters.slice(index + 1).join(''),
    ]);
};

/** Returns the strings that are one deletion, transposition, substitution or insertion from `word`. */
export const listEdits = (word: string): string[] => {
  const characters = Array.from(word);
  const letters = ALPHABETS.filter(alphabet =>
    alphabet.some(letter => word.includes(letter)),
  ).flat();
  const edits = new Set<string>();
  for (let index = 0; index <= characters.length; index += 1) {
    const head = characters.slice(0, index).join('');
    const [current = '', next = ''] = characters.slice(index);
    const tail = characters.slice(index + 2).join('');
    edits.add(head + next + tail);
    edits.add(head + next + current + tail);
    for (const letter of letters) {
      edits.add(head + letter + next + tail);
      edits.add(head + letter + current + next + tail);
    }
  }
  edits.delete(word);
  return [...edits];
};

export const isWithinOneEdit = (first: string, second: string): boolean => {
  if (Math.abs(first.length - second.length) > 1) {
    return false;
  }
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index += 1;
  }
  const hasEqualTails = (firstOffset: number, secondOffset: number): boolean =>
    first.slice(index + firstOffset) === second.slice(index + secondOffset);
  const isTransposed =
    first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    hasEqualTails(1, 1) ||
    hasEqualTails(1, 0) ||
    hasEqualTails(0, 1) ||
    (isTransposed && hasEqualTails(2, 2))
  );
};

/** True if each of `words` starts a word of `searchText`, or is within one edit of one. */
export const hasSimilarWords = (
  searchText: string,
  words: string[],
): boolean => {
  const textWords = searchText.split(' ');
  return words.every(word =>
    textWords.some(
      textWord => textWord.startsWith(word) || isWithinOneEdit(word, textWord),
    ),
  );
};
