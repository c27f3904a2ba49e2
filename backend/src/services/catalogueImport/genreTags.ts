import { type Genre, GENRES } from '@fullspin/contract/genres';
import { splitSearchWords } from '@fullspin/contract/searchText';

import { GENERAL_TAGS, GENRE_KEYWORDS } from './genreKeywords';

const GENERAL_TAG_WEIGHT = 2;
const SPECIFIC_TAG_WEIGHT = 3;
const KEYWORD_MAX_WORD_COUNT = 3;

// Sources file these under Rock, so that tag supports them too.
const ROCK_SUBGENRES: Genre[] = ['metal', 'punk', 'indie'];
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

const GENERAL_GENRES = new Map(Object.entries(GENERAL_TAGS));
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

/** Returns the genre that `tags` support most, or null if none of them names one. */
export const selectGenre = (tags: GenreTag[]): Genre | null => {
  const scores = new Map<Genre, number>();
  let rockTagScore = 0;
  for (const { name, count } of tags.filter(tag => tag.count > 0)) {
    const words = splitSearchWords(name);
    const tag = words.join(' ');
    const isGeneral = GENERAL_GENRES.has(tag);
    const genre = isGeneral ? GENERAL_GENRES.get(tag) : findKeywordGenre(words);
    const score =
      count * (isGeneral ? GENERAL_TAG_WEIGHT : SPECIFIC_TAG_WEIGHT);
    if (genre) {
      scores.set(genre, (scores.get(genre) ?? 0) + score);
    }
    if (tag === 'rock') {
      rockTagScore = score;
    }
  }
  const [best] = Array.from(scores, ([genre, score]) => ({
    genre,
    score: score + (ROCK_SUBGENRES.includes(genre) ? rockTagScore : 0),
  })).sort(
    (first, second) =>
      second.score - first.score ||
      TIE_LOSERS.indexOf(first.genre) - TIE_LOSERS.indexOf(second.genre),
  );
  return best?.genre ?? null;
};
