import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { finishImport } from '../../src/services/catalogueImport/importPipeline';
import { createNamesakeCache } from '../../src/services/catalogueImport/namesakeCache';
import { createTestApi } from '../support/testApi';
import { importCsv } from './importSupport';
import { searchIds, searchItems } from './searchClient';

const HEADER = 'artist_id,artist,title,popularity,type,release_date';
// Skipped rows count towards a batch's size, so the next row is in another batch.
const BATCH_BOUNDARY = Array(1000).fill(',Filler,Filler,0,Single');

const api = await createTestApi();

/** Imports five artists named `artistName`. The album `Volume N` is from 1990, and has the popularity N. */
const importNamesakes = async artistName => {
  await importCsv(api, [
    HEADER,
    ...[1, 2, 3, 4, 5].map(
      number =>
        `${artistName} ${number},${artistName},Volume ${number},${number},Album,1990`,
    ),
  ]);
  await finishImport(api.db);
};

const importInSeparateBatches = (rows, source = 'other.csv') =>
  importCsv(
    api,
    [HEADER, ...rows.flatMap(row => [row, ...BATCH_BOUNDARY])],
    source,
  );

const findArtistId = async query =>
  (await searchItems(api.guest, query))[0].artistId;

test('an artist matches the namesake who has their album, not the heaviest', async () => {
  await importNamesakes('Nirvana');
  const expectedArtistId = await findArtistId('nirvana volume 2');

  await importInSeparateBatches([
    '21,Nirvana,Volume 2,0,Album,1990',
    '21,Nirvana,Sunrise',
  ]);

  expect(await findArtistId('nirvana sunrise')).toBe(expectedArtistId);
});

test('an album with the same title and another year does not identify its artist', async () => {
  await importNamesakes('Spirit');

  await importInSeparateBatches([
    '22,Spirit,Volume 2,0,Album,2005',
    '22,Spirit,Sunrise',
  ]);

  expect(await findArtistId('spirit sunrise')).toBe(
    await findArtistId('spirit volume 5'),
  );
});

test('an artist is identified by an undated album later in the batch', async () => {
  await importNamesakes('Charlatans');
  const expectedArtistId = await findArtistId('charlatans volume 2');

  await importCsv(
    api,
    [HEADER, '23,Charlatans,Sunrise', '23,Charlatans,Volume 2'],
    'other.csv',
  );

  expect(await findArtistId('charlatans sunrise')).toBe(expectedArtistId);
});

test('an album that was filed by name alone does not identify its artist', async () => {
  await importCsv(api, [HEADER, 'Embrace 1,Embrace,Volume 1']);
  await importCsv(api, [HEADER, ',Embrace,Sunrise,0,Album,1998'], 'names.csv');
  await importNamesakes('Embrace');

  await importInSeparateBatches([
    '24,Embrace,Sunrise,0,Album,1998',
    '24,Embrace,Sunset',
  ]);

  expect(await findArtistId('embrace sunset')).toBe(
    await findArtistId('embrace volume 5'),
  );
});

test('a later batch skips a namesake who was renamed', async () => {
  await importNamesakes('Alpha & Beta');

  await importInSeparateBatches(
    [
      ',Alpha & Beta,Sunrise',
      'Alpha & Beta 5,Alpha,Solo',
      ',Alpha & Beta,Sunset',
    ],
    'albums.csv',
  );

  expect(await findArtistId('alpha sunset')).toBe(
    await findArtistId('alpha volume 4'),
  );
});

test('the namesake cache skips an artist whom another import has linked', async () => {
  await importNamesakes('Tempest');
  const cache = createNamesakeCache(api.db);
  const lookups = [{ name_key: 'tempest', source: 'other.csv' }];
  await cache.findCandidates(lookups);

  await importInSeparateBatches(['31,Tempest,Sunrise']);

  expect(await cache.findCandidates(lookups)).toMatchObject([
    { id: await findArtistId('tempest volume 4') },
  ]);
});

test("a later batch's artist matches the heaviest namesake that is still unlinked", async () => {
  await importNamesakes('Eclipse');

  await importInSeparateBatches(['1,Eclipse,Sunrise', '2,Eclipse,Sunset']);

  expect(await findArtistId('eclipse sunset')).toBe(
    await findArtistId('eclipse volume 4'),
  );
});

test('an artist with no id matches the heaviest namesake in every batch', async () => {
  await importNamesakes('Phoenix');

  await importInSeparateBatches([',Phoenix,Sunrise', ',Phoenix,Sunset']);

  expect(await findArtistId('phoenix sunset')).toBe(
    await findArtistId('phoenix volume 5'),
  );
});

test('an artist is added once their source has linked every namesake', async () => {
  await importNamesakes('Exodus');

  await importInSeparateBatches(
    [11, 12, 13, 14, 15, 16].map(id => `${id},Exodus,Session ${id}`),
  );

  expect(await searchIds(api.guest, 'exodus', 'artist')).toHaveLength(6);
});

test("an artist matches a namesake that another source's row added in an earlier batch", async () => {
  await importNamesakes('Mirage');

  await importCsv(api, [
    HEADER,
    'Mirage 6,Mirage,Volume 6',
    ...BATCH_BOUNDARY,
    ...[1, 2, 3, 4, 5, 6, 7].map(id => `discogs-${id},Mirage,Session ${id}`),
    ...BATCH_BOUNDARY,
    'Mirage 7,Mirage,Volume 7',
  ]);

  expect(await findArtistId('mirage volume 7')).toBe(
    await findArtistId('mirage session 7'),
  );
});

test('two albums that exchange artists in one batch are not moved back', async () => {
  await importNamesakes('Kaleidoscope');
  const [firstId, secondId] = [randomUUID(), randomUUID()];

  await importCsv(
    api,
    [
      'id,artist_id,artist,title',
      `1,${firstId},Kaleidoscope,Sunrise`,
      `2,${firstId},Kaleidoscope,Volume 4`,
      `3,${secondId},Kaleidoscope,Volume 5`,
    ],
    'other.csv',
  );

  expect(await findArtistId('kaleidoscope volume 4')).toBe(
    await findArtistId('kaleidoscope sunrise'),
  );
});
