import type { Genre } from '@fullspin/contract/genres';
import { LIMITS } from '@fullspin/contract/limits';
import { countCharacters, isStorableText } from '@fullspin/contract/text';

export const MUSICBRAINZ_SOURCE = 'musicbrainz';
export const MAX_COUNT = 1_000_000_000;

const EXCLUDED_TYPE =
  /\b(singles?|other|broadcast|audio ?book|audio drama|interview|spoken ?word)\b/i;

export interface ExternalId {
  source: string;
  external_id: string;
}

export interface ArtistRecord {
  externalId: ExternalId | null;
  name: string;
  aliases: string[];
}

/** One album as a source file describes it. Null means that the source does not say. */
export interface CatalogueRecord {
  lineNumber: number;
  source: string;
  externalId: ExternalId | null;
  artist: ArtistRecord;
  artistCredit: string;
  title: string;
  titleAliases: string[];
  releaseDate: string | null;
  genre: Genre | null;
  trackCount: number | null;
  popularity: number;
  /** A file path or an HTTP URL. */
  cover: string | null;
  /** True for a MusicBrainz release, which is one edition of the album. */
  isEdition: boolean;
}

export interface SkippedRow {
  lineNumber: number;
  reason: string;
  /** False for a valid row of a type that is not loaded, such as a single. */
  isInvalid: boolean;
}

export type SourceRow = CatalogueRecord | SkippedRow;

export class SkippedRowError extends Error {
  constructor(
    reason: string,
    readonly isInvalid: boolean = true,
  ) {
    super(reason);
  }
}

/** Returns the result of `processRow`, or the `SkippedRow` for the `SkippedRowError` that it throws. */
export const catchSkippedRow = <Result>(
  lineNumber: number,
  processRow: () => Result,
): Result | SkippedRow => {
  try {
    return processRow();
  } catch (error) {
    if (error instanceof SkippedRowError) {
      return { lineNumber, reason: error.message, isInvalid: error.isInvalid };
    }
    throw error;
  }
};

export const isSkippedRow = (row: object): row is SkippedRow => 'reason' in row;

export const getExternalIdKey = ({ source, external_id }: ExternalId): string =>
  `${source}/${external_id}`;

export const assertAlbumType = (type: string): void => {
  const excludedType = EXCLUDED_TYPE.exec(type)?.[0];
  if (excludedType) {
    throw new SkippedRowError(`type is ${excludedType.toLowerCase()}`, false);
  }
};

/** Returns `text` with its whitespace collapsed. Throws if it is empty, too long or not storable. */
export const parseName = (fieldName: string, text: string = ''): string => {
  const name = text
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim()
    .normalize();
  if (!name) {
    throw new SkippedRowError(`${fieldName} is empty`);
  }
  if (
    name.length > LIMITS.catalogueNameMaxLength &&
    countCharacters(name) > LIMITS.catalogueNameMaxLength
  ) {
    throw new SkippedRowError(
      `${fieldName} exceeds ${LIMITS.catalogueNameMaxLength} characters`,
    );
  }
  if (!isStorableText(name)) {
    throw new SkippedRowError(`${fieldName} contains NUL or a lone surrogate`);
  }
  return name;
};
