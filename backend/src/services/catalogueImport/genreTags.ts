import { type Genre, GENRES } from '@fullspin/contract/genres';
import { splitSearchWords } from '@fullspin/contract/searchText';

import {
  GENERAL_TAGS,
  GENRE_KEYWORDS,
  INCONCLUSIVE_TAGS,
  PARENT_TAGS,
  WEAK_TAGS,
} from './genreKeywords';

const TAG_WEIGHTS = { weak: 1, general: 2, specific: 3 };
const KEYWORD_MAX_WORD_COUNT = 3;

// Tags of these genres often describe an aspect of another one, so they lose a tie. The last is weakest.
const TIE_LOSERS: Genre[] = [
  'rock',
  'jazz',
  'blues',
  'electronic',
  'pop',
  'ambient',
  'experimental',
];

const KEYWORD_GENRES = new Map(
  GENRES.flatMap(genre =>
    GENRE_KEYWORDS[genre].split(/,\s+/).map(keyword => [keyword, genre]),
  ),
);

export interface GenreTag {
  name: string;
  /** The number of votes for the tag. */
  count: number;
}

/** Returns the genre of the last keyword, preferring the longest: "Folk Rock" is rock, and "Indie Rock" is indie. */
const findKeywordGenre = (words: string[]): Genre | undefined => {
  for (let end = words.length; end > 0; end -= 1) {
    const firstStart = Math.max(0, end - KEYWORD_MAX_WORD_COUNT);
    for (let start = firstStart; start < end; start += 1) {
      const genre = KEYWORD_GENRES.get(words.slice(start, end).join(' '));
      if (genre) {
        return genre;
      }
    }
  }
  return undefined;
};

const getTagWeight = (tag: string): number => {
  if (WEAK_TAGS.includes(tag)) {
    return TAG_WEIGHTS.weak;
  }
  return GENERAL_TAGS.includes(tag)
    ? TAG_WEIGHTS.general
    : TAG_WEIGHTS.specific;
};

/** Returns the genre that `tags` support most, or null if none of them names one. */
export const selectGenre = (tags: GenreTag[]): Genre | null => {
  const scores = new Map<Genre, number>();
  const parentScores = new Map<Genre, number>();
  for (const { name, count } of tags.filter(tag => tag.count > 0)) {
    const words = splitSearchWords(name);
    const tag = words.join(' ');
    const genre = findKeywordGenre(words);
    if (genre && !INCONCLUSIVE_TAGS.includes(tag)) {
      scores.set(genre, (scores.get(genre) ?? 0) + count * getTagWeight(tag));
    }
    for (const subgenre of PARENT_TAGS.get(tag) ?? []) {
      parentScores.set(subgenre, count * TAG_WEIGHTS.general);
    }
  }
  const [best] = Array.from(scores, ([genre, score]) => ({
    genre,
    score: score + (parentScores.get(genre) ?? 0),
  })).sort(
    (first, second) =>
      second.score - first.score ||
      TIE_LOSERS.indexOf(first.genre) - TIE_LOSERS.indexOf(second.genre),
  );
  return best?.genre ?? null;
};
