import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { createNameKey } from '@fullspin/contract/searchText';

const IMAGE_EXTENSION = /\.(jpe?g|png|webp|gif)$/i;
const PLACEHOLDER = /\{([^}]*)\}/g;

export interface CoverlessAlbum {
  id: string;
  artist_name: string;
  title: string;
  year: string | null;
  /** The album's id in the source that first listed it. */
  external_id: string | null;
  musicbrainz_id: string | null;
  /** True if another album has the same artist name and title. */
  has_namesake: boolean;
}

/** Returns the file path or URL of the album's cover, if it has one. */
export type CoverLocator = (album: CoverlessAlbum) => string | undefined;

const PLACEHOLDER_COLUMNS = new Map<string, keyof CoverlessAlbum>([
  ['{id}', 'external_id'],
  ['{mbid}', 'musicbrainz_id'],
  ['{artist}', 'artist_name'],
  ['{title}', 'title'],
  ['{year}', 'year'],
]);

/** An album that lacks the value of one of the template's placeholders has no cover. */
export const createTemplateLocator = (template: string): CoverLocator => {
  const placeholders = [...PLACEHOLDER_COLUMNS].filter(([placeholder]) =>
    template.includes(placeholder),
  );
  if (
    placeholders.length === 0 ||
    placeholders.length < new Set(template.match(PLACEHOLDER)).size
  ) {
    throw new Error(
      `The URL template must use one or more of ${[...PLACEHOLDER_COLUMNS.keys()].join(', ')}, and no other placeholder`,
    );
  }
  return album => {
    let url = template;
    for (const [placeholder, column] of placeholders) {
      const value = album[column];
      if (value === null) {
        return undefined;
      }
      url = url.replaceAll(placeholder, encodeURIComponent(value));
    }
    return url;
  };
};

// Each part has its own key, so that a title of symbols only is not dropped.
const createFileKey = (name: string): string =>
  name.split(' - ').map(createNameKey).join('');

/** Finds files named `ID`, `Artist - Title (Year)` or `Artist - Title`. */
export const createDirectoryLocator = async (
  directory: string,
): Promise<CoverLocator> => {
  const fileNamesByStem = new Map<string | null, string>();
  const fileNamesByKey = new Map<string, string>();
  for (const fileName of await readdir(directory)) {
    const stem = fileName.replace(IMAGE_EXTENSION, '');
    if (stem !== fileName && stem.includes(' - ')) {
      fileNamesByKey.set(createFileKey(stem), fileName);
    } else if (stem !== fileName) {
      fileNamesByStem.set(stem, fileName);
    }
  }
  return album => {
    const name = `${album.artist_name} - ${album.title}`;
    const fileName =
      fileNamesByStem.get(album.external_id) ??
      fileNamesByStem.get(album.musicbrainz_id) ??
      fileNamesByKey.get(createFileKey(`${name} (${album.year})`)) ??
      (album.has_namesake
        ? undefined
        : fileNamesByKey.get(createFileKey(name)));
    return fileName && path.join(directory, fileName);
  };
};
