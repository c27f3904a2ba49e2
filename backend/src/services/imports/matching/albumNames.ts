import { createNameKey } from '@fullspin/contract/searchText';

import type { AlbumReference } from '../types';

const NAME_SUFFIX =
  /^(?<base>.*\S)\s*(?:\((?<round>[^()]+)\)|\[(?<square>[^[\]]+)\]|\s[-–—]\s(?<dashed>[^()[\]]+))$/;
/** A PostgreSQL regular expression that matches every title that `NAME_SUFFIX` does. It is the predicate of the index `suffixed_albums`. */
export const SUFFIXED_TITLE_PATTERN = '[])]$| [-–—] ';

const EDITION_WORD =
  /\b(edition|deluxe|remaster(ed)?|anniversary|expanded|reissue|bonus|explicit|mono|stereo|edici[oó]n)\b|^(ep|lp)$/i;
// These mark other recordings, which are separate albums even as part of an edition's name.
const OTHER_RECORDING_WORD =
  /\b(live|demos?|remix(es|ed)?|instrumentals?|acoustic|unplugged|sessions?|part|pt|vol|volume)\b|['’]s version/i;
const LATIN_LETTER = /\p{Script=Latin}/u;

interface SplitName {
  base: string;
  suffix: string;
  isSquareBracketed: boolean;
}

/** The keys by which a title can match. */
export interface TitleKeys {
  exactKey: string;
  /** `exactKey`, the key without edition suffixes, and the keys of both scripts of "風街ろまん (Kazemachi Roman)". */
  editionKeys: string[];
  /** `editionKeys`, and the keys of both parts of a nicknamed title such as "Weezer [Blue Album]". */
  nicknameKeys: string[];
}

const splitSuffix = (name: string): SplitName | undefined => {
  const { base, round, square, dashed } = NAME_SUFFIX.exec(name)?.groups ?? {};
  const suffix = round ?? square ?? dashed;
  return base && suffix && !OTHER_RECORDING_WORD.test(suffix)
    ? { base, suffix, isSquareBracketed: square !== undefined }
    : undefined;
};

const removeEditionSuffixes = (title: string): string => {
  const splitTitle = splitSuffix(title);
  return splitTitle && EDITION_WORD.test(splitTitle.suffix)
    ? removeEditionSuffixes(splitTitle.base)
    : title;
};

const isRomanisation = ({ base, suffix }: SplitName): boolean =>
  !LATIN_LETTER.test(base) && LATIN_LETTER.test(suffix);

const isNickname = ({ suffix, isSquareBracketed }: SplitName): boolean =>
  isSquareBracketed || /\balbum$/i.test(suffix);

/** Returns the base and the suffix of `name` if they satisfy `predicate`, or else nothing. */
const getNameParts = (
  name: string,
  predicate: (splitName: SplitName) => boolean,
): string[] => {
  const splitName = splitSuffix(name);
  return splitName && predicate(splitName)
    ? [splitName.base, splitName.suffix]
    : [];
};

const createDistinctKeys = (names: string[]): string[] => [
  ...new Set([...new Set(names)].map(createNameKey)),
];

export const getTitleKeys = (title: string): TitleKeys => {
  const baseTitle = removeEditionSuffixes(title);
  const editionKeys = createDistinctKeys([
    title,
    baseTitle,
    ...getNameParts(baseTitle, isRomanisation),
  ]);
  return {
    exactKey: editionKeys[0]!,
    editionKeys,
    nicknameKeys: [
      ...editionKeys,
      ...createDistinctKeys(getNameParts(baseTitle, isNickname)),
    ],
  };
};

/** Returns the keys of the artist's name as written and in each script that the file gives. */
export const getArtistKeys = ({
  artistName,
  romanisedArtistName = artistName,
}: AlbumReference): string[] =>
  createDistinctKeys([
    artistName,
    romanisedArtistName,
    ...getNameParts(artistName, isRomanisation),
  ]);

/** References with an equal result denote the same album. */
export const getReferenceKey = (album: AlbumReference): string =>
  [
    createNameKey(album.artistName),
    createNameKey(album.title),
    album.year,
    album.id,
  ].join(' ');
