const EXCERPT_MAX_LENGTH = 200;
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Shortens unvalidated `text` for display, and removes what PostgreSQL cannot store. */
export const createExcerpt = (text: string): string =>
  (text.length > EXCERPT_MAX_LENGTH
    ? `${text.slice(0, findGraphemeStart(text, EXCERPT_MAX_LENGTH))}…`
    : text
  ).replace(UNSTORABLE_CHARACTERS, '');

const graphemeSegmenter = new Intl.Segmenter();

/** Returns the start of the grapheme at `index`, where a cut does not split an emoji. */
export const findGraphemeStart = (text: string, index: number): number =>
  graphemeSegmenter.segment(text).containing(index)?.index ?? index;
