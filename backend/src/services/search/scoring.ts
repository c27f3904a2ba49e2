import type { ParsedQuery } from './parsedQuery';
import { isWithinOneEdit } from './spelling';

// Bonuses are on the scale of ln(weight): 2.3 points equal ten times the popularity.
const BONUSES = {
  exactArtistAndTitle: 40,
  mistypedArtistAndTitle: 8,
  exactName: 2,
  nameWithinOneEdit: 3,
  wholeName: 3,
  prefix: 1,
  wholeWords: 2,
  similarLength: 2,
  releaseYear: 10,
};

export interface Candidate {
  id: string;
  weight: number;
  /** True if the query equals a name or an alias. */
  is_exact: boolean;
  tier: number;
}

/** `nameKeys` holds an artist's name key, or an album's artist key and title key. */
export const scoreNames = (
  { key, words }: ParsedQuery,
  { weight, is_exact }: Candidate,
  nameKeys: string[],
  searchText: string,
): number => {
  const paddedText = ` ${searchText} `;
  const wholeWords = words.filter(word => paddedText.includes(` ${word} `));
  const hasOnlyWholeWords = wholeWords.length === words.length;
  const joinedKey = nameKeys.join('');
  const hasWholeName = nameKeys.some(
    nameKey => key.startsWith(nameKey) || key.endsWith(nameKey),
  );
  const isPrefix =
    joinedKey.startsWith(key) || nameKeys.toReversed().join('').startsWith(key);
  const isNearName =
    is_exact ||
    (!hasOnlyWholeWords &&
      nameKeys.some(nameKey => isWithinOneEdit(key, nameKey)));
  const lengthRatio =
    Math.min(key.length, joinedKey.length) /
    Math.max(key.length, joinedKey.length);
  return (
    Math.log1p(weight) +
    BONUSES.exactName * Number(is_exact) +
    BONUSES.nameWithinOneEdit * Number(isNearName) +
    BONUSES.wholeName * Number(is_exact || hasWholeName) +
    BONUSES.prefix * Number(isPrefix) +
    BONUSES.wholeWords * (wholeWords.length / words.length) +
    BONUSES.similarLength * lengthRatio
  );
};

export interface AlbumCandidate extends Candidate {
  artist_key: string;
  title_key: string;
  search_text: string;
  release_date: string | null;
}

export const scoreAlbum = (
  query: ParsedQuery,
  album: AlbumCandidate,
): number => {
  const { artist_key, title_key, search_text, release_date } = album;
  const isExact = query.albumKeys.some(
    keys => keys.artist_key === artist_key && keys.title_key === title_key,
  );
  const isMistyped =
    isWithinOneEdit(query.key, artist_key + title_key) ||
    isWithinOneEdit(query.key, title_key + artist_key);
  // Otherwise "beyonce" would be a typo for "beyonce 4".
  const isOneName = query.key === artist_key || query.key === title_key;
  const hasYear = query.words.some(word => word === release_date?.slice(0, 4));
  return (
    scoreNames(query, album, [artist_key, title_key], search_text) +
    BONUSES.exactArtistAndTitle * Number(isExact) +
    BONUSES.mistypedArtistAndTitle * Number(isMistyped && !isOneName) +
    BONUSES.releaseYear * Number(hasYear && query.words.length > 1)
  );
};
