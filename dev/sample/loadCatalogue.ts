import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';

import { resolveRepositoryPath } from '../paths';
import { writeArtwork } from './artwork';

const ALBUMS_PATH = path.join(import.meta.dirname, 'albums.csv');
const ARTWORK_COUNT = 36;

type SampleAlbum = Record<'artist' | 'title' | 'popularity', string>;

export interface SampleCatalogueOptions {
  databaseUrl: string;
  mediaDirectory: string;
}

/** Selects every second album by popularity, so that covers and placeholders show side by side. */
const selectAlbumsForArtwork = (albums: SampleAlbum[]): SampleAlbum[] =>
  [...albums]
    .sort(
      (first, second) => Number(second.popularity) - Number(first.popularity),
    )
    .filter((_album, index) => index % 2 === 0)
    .slice(0, ARTWORK_COUNT);

/** Writes `albums.csv` with a `cover` column, and the artwork it names, to `directory`. Returns the file's path. */
const writeImportFiles = async (directory: string): Promise<string> => {
  const albums = parse<SampleAlbum>(await readFile(ALBUMS_PATH), {
    columns: true,
  });
  const albumsWithArtwork = selectAlbumsForArtwork(albums);
  const rows = await Promise.all(
    albums.map(async (album, index) => {
      const cover = albumsWithArtwork.includes(album) ? `${index}.jpg` : '';
      if (cover) {
        await writeArtwork(
          album.artist + album.title,
          path.join(directory, cover),
        );
      }
      return { ...album, cover };
    }),
  );
  const filePath = path.join(directory, 'albums.csv');
  await writeFile(filePath, stringify(rows, { header: true }));
  return filePath;
};

/** Migrates the database and loads the sample albums through the catalogue import command. */
export const loadSampleCatalogue = async ({
  databaseUrl,
  mediaDirectory,
}: SampleCatalogueOptions): Promise<void> => {
  const directory = await mkdtemp(path.join(tmpdir(), 'fullspin-sample-'));
  try {
    const filePath = await writeImportFiles(directory);
    const { stderr } = await promisify(execFile)(
      process.execPath,
      ['backend/runImport.js', filePath],
      {
        cwd: resolveRepositoryPath(),
        env: {
          ...process.env,
          DATABASE_URL: databaseUrl,
          MEDIA_DIR: path.resolve(mediaDirectory),
        },
      },
    );
    process.stderr.write(stderr);
  } finally {
    await rm(directory, { recursive: true });
  }
};
