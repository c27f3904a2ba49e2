import { type Genre, GENRES } from '@fullspin/contract/genres';
import { splitSearchWords } from '@fullspin/contract/searchText';
import { LRUCache } from 'lru-cache';

import {
  FAMILY_TAG_WEIGHTS,
  GENRE_KEYWORDS,
  INCONCLUSIVE_TAGS,
  PARENT_TAGS,
  POP_CROSSOVER_TAGS,
  TAG_WEIGHTS,
  WEAK_TAGS,
} from './genreKeywords';

/** The styles of one genre overlap, so the second counts half, the third a quarter, and so on. */
const REPEATED_STYLE_FACTOR = 0.5;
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

interface TagClass {
  /** The tag as `splitSearchWords` spells it. */
  text: string;
  genre: Genre | undefined;
}

interface ClassifiedTag extends TagClass {
  count: number;
}

// A catalogue repeats a few thousand tags on millions of albums.
const tagClassesByName = new LRUCache<string, TagClass>({
  max: 10_000,
  maxSize: 1_000_000,
  sizeCalculation: (_tagClass, name) => name.length + 1,
  memoMethod: name => {
    const words = splitSearchWords(name);
    const text = words.join(' ');
    const isConclusive = !INCONCLUSIVE_TAGS.includes(text);
    return { text, genre: isConclusive ? findKeywordGenre(words) : undefined };
  },
});

const classifyTag = ({ name, count }: GenreTag): ClassifiedTag => {
  const { text, genre } = tagClassesByName.memo(name);
  return { text, genre, count };
};

/** Scores the tags that name `genre`. */
const scoreOwnTags = (genre: Genre, tags: ClassifiedTag[]): number => {
  let familyScore = 0;
  const styleScores: number[] = [];
  for (const { text, count } of tags.filter(tag => tag.genre === genre)) {
    const familyWeight = FAMILY_TAG_WEIGHTS.get(text);
    if (familyWeight) {
      familyScore += count * familyWeight;
    } else {
      styleScores.push(
        count * TAG_WEIGHTS[WEAK_TAGS.includes(text) ? 'weak' : 'specific'],
      );
    }
  }
  return styleScores
    .sort((first, second) => second - first)
    .reduce(
      (sum, score, index) => sum + score * REPEATED_STYLE_FACTOR ** index,
      familyScore,
    );
};

/** Scores the parent and crossover tags that support `genre` without naming it. */
const scoreSupportingTags = (genre: Genre, tags: ClassifiedTag[]): number => {
  const acceptsCrossovers =
    genre === 'pop' && tags.some(tag => tag.text === 'pop');
  let score = 0;
  for (const { text, count } of tags) {
    if (PARENT_TAGS.get(text)?.includes(genre)) {
      score += count * TAG_WEIGHTS.general;
    } else if (acceptsCrossovers && POP_CROSSOVER_TAGS.includes(text)) {
      score += count * TAG_WEIGHTS.specific;
    }
  }
  return score;
};

/** Returns the genre that `tags` support most, or null if none of them names one. */
export const selectGenre = (tags: GenreTag[]): Genre | null => {
  const classifiedTags = tags.filter(tag => tag.count > 0).map(classifyTag);
  const namedGenres = new Set(
    classifiedTags.map(tag => tag.genre).filter(genre => genre !== undefined),
  );
  const [best] = [...namedGenres]
    .map(genre => ({
      genre,
      score:
        scoreOwnTags(genre, classifiedTags) +
        scoreSupportingTags(genre, classifiedTags),
    }))
    .sort(
      (first, second) =>
        second.score - first.score ||
        TIE_LOSERS.indexOf(first.genre) - TIE_LOSERS.indexOf(second.genre),
    );
  return best?.genre ?? null;
};
