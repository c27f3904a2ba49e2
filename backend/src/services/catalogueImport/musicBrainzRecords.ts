import { isStorableText } from '@fullspin/contract/text';
import { z } from 'zod';

import { AppError } from '../../core/errors';
import {
  type ByteChunks,
  LINE_MAX_BYTE_COUNT,
  readTextLines,
  type TextLine,
} from '../../core/textLines';
import {
  assertAlbumType,
  type CatalogueRecord,
  catchSkippedRow,
  type ExternalId,
  MAX_COUNT,
  MUSICBRAINZ_SOURCE,
  parseName,
  SkippedRowError,
  type SourceRow,
} from './catalogueRecord';
import { selectGenre } from './genreTags';
import { parseReleaseDate } from './releaseDates';

// Its hundreds of aliases would be indexed for every compilation.
const VARIOUS_ARTISTS_ID = '89ad4ac3-39f7-470e-963a-56509c546377';
const MAX_MEDIUM_TRACK_COUNT = 100_000;

const aliasesSchema = z.array(z.object({ name: z.string() })).nullish();
const tagsSchema = z
  .array(z.object({ name: z.string(), count: z.number().default(1) }))
  .nullish();
const creditsSchema = z
  .array(
    z.object({
      name: z.string().nullish(),
      joinphrase: z.string().nullish(),
      artist: z.object({
        id: z.string(),
        name: z.string(),
        'sort-name': z.string().nullish(),
        aliases: aliasesSchema,
      }),
    }),
  )
  .nullish();

const releaseGroupSchema = z.object({
  id: z.string(),
  title: z.string(),
  'artist-credit': creditsSchema,
  'first-release-date': z.string().nullish(),
  'primary-type': z.string().nullish(),
  'secondary-types': z.array(z.string()).nullish(),
  aliases: aliasesSchema,
  genres: tagsSchema,
  tags: tagsSchema,
  rating: z
    .object({ 'votes-count': z.int().min(0).max(MAX_COUNT).nullish() })
    .nullish(),
});
type ReleaseGroup = z.infer<typeof releaseGroupSchema>;

const releaseSchema = z.object({
  'release-group': releaseGroupSchema,
  'artist-credit': creditsSchema,
  status: z.string().nullish(),
  media: z
    .array(
      z.object({
        'track-count': z.int().min(0).max(MAX_MEDIUM_TRACK_COUNT).nullish(),
      }),
    )
    .nullish(),
});
type Release = z.infer<typeof releaseSchema>;

const compiledReleaseGroupSchema = z.compile(releaseGroupSchema);
const compiledReleaseSchema = z.compile(releaseSchema);

const parseEntity = <Entity>(
  schema: z.ZodType<Entity>,
  json: unknown,
): Entity => {
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new SkippedRowError(
      result.error.issues
        .map(issue => `${issue.path.join('.')}: ${issue.message}`)
        .join('; '),
    );
  }
  return result.data;
};

const parseId = (id: string): ExternalId => ({
  source: MUSICBRAINZ_SOURCE,
  external_id: parseName('id', id),
});

const listAliases = (aliases: z.infer<typeof aliasesSchema>): string[] =>
  (aliases ?? []).map(alias => alias.name);

const mapReleaseGroup = (
  lineNumber: number,
  group: ReleaseGroup,
): CatalogueRecord => {
  assertAlbumType(
    [group['primary-type'], ...(group['secondary-types'] ?? [])].join(),
  );
  const credits = group['artist-credit'] ?? [];
  const [firstCredit] = credits;
  if (!firstCredit) {
    throw new SkippedRowError('artist-credit is missing');
  }
  const { artist } = firstCredit;
  return {
    lineNumber,
    source: MUSICBRAINZ_SOURCE,
    externalId: parseId(group.id),
    artist: {
      externalId: parseId(artist.id),
      name: parseName('artist name', artist.name),
      aliases: [
        firstCredit.name || artist.name,
        artist['sort-name'] || artist.name,
        ...listAliases(artist.id === VARIOUS_ARTISTS_ID ? [] : artist.aliases),
      ].filter(isStorableText),
    },
    artistCredit: parseName(
      'artist-credit',
      credits
        .map(
          credit =>
            (credit.name || credit.artist.name) + (credit.joinphrase ?? ''),
        )
        .join(''),
    ),
    title: parseName('title', group.title),
    titleAliases: listAliases(group.aliases).filter(isStorableText),
    releaseDate: parseReleaseDate(group['first-release-date'] ?? ''),
    genre: selectGenre(group.genres ?? []) ?? selectGenre(group.tags ?? []),
    trackCount: null,
    popularity: group.rating?.['votes-count'] ?? 0,
    cover: null,
    isEdition: false,
  };
};

const mapRelease = (lineNumber: number, release: Release): CatalogueRecord => {
  const group = release['release-group'];
  const credits = group['artist-credit'] ?? release['artist-credit'];
  const isOfficial = (release.status ?? 'Official') === 'Official';
  const trackCount = (release.media ?? []).reduce(
    (sum, medium) => sum + (medium['track-count'] ?? 0),
    0,
  );
  return {
    ...mapReleaseGroup(lineNumber, { ...group, 'artist-credit': credits }),
    trackCount: isOfficial && trackCount > 0 ? trackCount : null,
    isEdition: true,
  };
};

const parseLine = ({
  lineNumber,
  text,
  isTooLong,
}: TextLine): CatalogueRecord => {
  if (isTooLong) {
    throw new SkippedRowError(`longer than ${LINE_MAX_BYTE_COUNT} bytes`);
  }
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new SkippedRowError('not valid JSON');
  }
  return json instanceof Object && 'release-group' in json
    ? mapRelease(lineNumber, parseEntity(compiledReleaseSchema, json))
    : mapReleaseGroup(
        lineNumber,
        parseEntity(compiledReleaseGroupSchema, json),
      );
};

/** Reads JSON lines of MusicBrainz release groups, releases, or both. */
export async function* readMusicBrainzRecords(
  chunks: ByteChunks,
): AsyncGenerator<SourceRow, void> {
  let isEmpty = true;
  for await (const line of readTextLines(chunks)) {
    if (line.isTooLong || line.text.trim()) {
      isEmpty = false;
      yield catchSkippedRow(line.lineNumber, () => parseLine(line));
    }
  }
  if (isEmpty) {
    throw new AppError('invalid_file', 'The input is empty.');
  }
}
