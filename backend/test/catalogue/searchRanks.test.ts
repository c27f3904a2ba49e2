import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { finishImport } from '../../src/services/catalogueImport/importPipeline';
import { refreshSearchRanks } from '../../src/services/search/searchRanks';
import { createAlbum } from '../support/albumFactory';
import { createMember } from '../support/factories';
import { createTestApi } from '../support/testApi';
import { importCsv } from './importSupport';
import { searchIds, searchItems } from './searchClient';

const api = await createTestApi();
const member = await createMember(api);

await importCsv(api, [
  'artist,title,popularity',
  ...Array.from({ length: 2000 }, (_value, index) => `Combo,Take ${index},1`),
  ...Array.from({ length: 60 }, (_value, index) => `Trio ${index},Debut,0`),
  'Trio Famous,Breakthrough,500',
]);
await finishImport(api.db);

const getEntry = (tableName, id) =>
  api.db
    .selectFrom(tableName)
    .select(['tier', 'weight'])
    .where('id', '=', id)
    .executeTakeFirst();

const moveToLastTier = albumId =>
  api.db
    .updateTable('album_search')
    .set({ tier: 2 })
    .where('id', '=', albumId)
    .execute();

const createLastTierAlbum = async fields => {
  const album = await createAlbum(api, fields);
  await moveToLastTier(album.id);
  return album;
};

test('an import moves a popular album from the end of its file into the first tier', async () => {
  const [albumId] = await searchIds(api.guest, 'breakthrough');

  expect(await getEntry('album_search', albumId)).toEqual({
    tier: -1,
    weight: 500,
  });
});

test("an import ranks artists by their albums' popularity", async () => {
  const [artist] = await searchItems(api.guest, 'tri', 'artist');

  expect(artist.name).toBe('Trio Famous');
});

test.each([
  ['the most popular album', 'Tortoise', 7, 'TNT'],
  ['the earliest album if none has popularity', 'Labradford', 0, 'Millions'],
])(
  'an artist result shows %s',
  async (_name, artistName, popularity, expectedTitle) => {
    await importCsv(api, [
      'artist,title,release_date,popularity',
      `${artistName},TNT,1998,${popularity}`,
      `${artistName},Millions,1996,0`,
    ]);

    expect(await searchItems(api.guest, artistName, 'artist')).toMatchObject([
      { topAlbum: { title: expectedTitle } },
    ]);
  },
);

test("an artist's name finds their albums ahead of many heavier matches", async () => {
  await importCsv(api, [
    'artist,title,popularity',
    'Take,Earthtones,1',
    'Take,Only Mountain,0',
  ]);

  const albums = await searchItems(api.guest, 'take');

  expect(albums.slice(0, 2)).toMatchObject([
    { title: 'Earthtones' },
    { title: 'Only Mountain' },
  ]);
});

test('a title finds an album with no popularity despite many heavier matches', async () => {
  const album = await createLastTierAlbum({ title: 'Comb' });

  const [firstId] = await searchIds(api.guest, 'comb');

  expect(firstId).toBe(album.id);
});

test("an import that only fills a gap does not rewrite the album's search entry", async () => {
  const [albumId] = await searchIds(api.guest, 'trio famous breakthrough');
  const selectLocation = sql`select ctid from album_search where id = ${albumId}`;
  const { rows: expectedRows } = await selectLocation.execute(api.db);

  const outcomes = await importCsv(api, [
    'artist,title,track_count',
    'Trio Famous,Breakthrough,9',
  ]);

  expect(outcomes).toEqual(['updated']);
  expect((await selectLocation.execute(api.db)).rows).toEqual(expectedRows);
});

test('an update does not move an album with a low id out of the last tier', async () => {
  await importCsv(api, ['id,artist,title', '7,Rodan,Rusty']);
  const [albumId] = await searchIds(api.guest, 'rodan rusty');
  await moveToLastTier(albumId);

  await importCsv(api, ['id,artist,title', '7,Rodan,Rusty Remastered']);

  expect((await getEntry('album_search', albumId)).tier).toBe(2);
});

test('an import stores the album count of a large discography', async () => {
  expect(
    await api.db.selectFrom('large_discographies').selectAll().execute(),
  ).toMatchObject([{ album_count: 2000 }]);
});

test('a rating moves an album out of the last tier', async () => {
  const album = await createLastTierAlbum();
  await member.put(`/ratings/${album.id}`, { stars: 5 });

  await refreshSearchRanks(api.db);

  expect(await getEntry('album_search', album.id)).toEqual({
    tier: -1,
    weight: 25,
  });
});

test('an import keeps the weight that ratings gave an artist', async () => {
  const album = await createAlbum(api, { popularity: 3 });
  await member.put(`/ratings/${album.id}`, { stars: 5 });
  await refreshSearchRanks(api.db);

  await finishImport(api.db);

  expect((await getEntry('artist_search', album.artistId)).weight).toBe(28);
});

test.each([
  ['initials alone', 'Q W', 'X Y Z', 'q w x y z'],
  ['initials and a long word', 'J K Hummel', 'L M N O', 'hummel j k l m'],
  ['a typo', 'Various Artists', 'Harbour Lights', 'various artists harbuor'],
  [
    'common words and a typo',
    'Combo Trio',
    'Debut Take Zephyr',
    'combo trio debut take zehpyr',
  ],
  ['an extra word', 'Moss Icon', 'Lyburnum', 'moss icon lyburnum remastered'],
  [
    'an extra word and an unfinished one',
    'Trio',
    'Yellowstone',
    'deluxe trio yellowst',
  ],
])(
  'an album of the last tier is found by a query with %s',
  async (_name, artistName, title, query) => {
    const album = await createLastTierAlbum({ artistName, title });

    expect(await searchIds(api.guest, query)).toEqual([album.id]);
  },
);

test('a corrected search with two rare words still requires its common word', async () => {
  const artistName = 'Quillon Marbrook';
  const album = await createAlbum(api, { artistName, title: 'Debut' });
  await createAlbum(api, { artistName, title: 'Farewell' });

  expect(await searchIds(api.guest, 'quillon marbrok debut')).toEqual([
    album.id,
  ]);
});

test.each([
  ['three', 'Virginia Astley', 'virginia astley gradens'],
  ['four', 'Virginia Astley Quartet', 'virginia astley quartet gradens'],
])(
  'a typo among %s rare words excludes an album that has only the others',
  async (_count, artistName, query) => {
    const album = await createAlbum(api, { artistName, title: 'Gardens' });
    await createAlbum(api, { artistName, title: 'Darkened Heart' });

    expect(await searchIds(api.guest, query)).toEqual([album.id]);
  },
);

test.each([
  ['three', 'Alice Cooper', 'alice coper school'],
  ['four', 'Alice Cooper Group', 'alice coper group school'],
])(
  'a typo among %s rare words still lets the last be unfinished',
  async (_count, artistName, query) => {
    await createAlbum(api, { artistName, title: 'School Days' });
    const album = await createAlbum(api, { artistName, title: "School's Out" });

    expect(await searchIds(api.guest, query)).toContain(album.id);
  },
);

test.each([
  ['three', 'Conrad Schnitzler', 'conrad schnitzler consequnez'],
  [
    'four',
    'Conrad Schnitzler Ensemble',
    'conrad schnitzler ensemble consequnez',
  ],
])(
  'a mistyped title among %s rare words is found if its artist has more albums than are ranked',
  async (_count, artistName, query) => {
    await importCsv(api, [
      'artist,title,popularity',
      ...Array.from(
        { length: 40 },
        (_value, index) => `${artistName},Work ${index},1`,
      ),
      `${artistName},Consequenz,0`,
    ]);

    expect(await searchItems(api.guest, query)).toMatchObject([
      { title: 'Consequenz' },
    ]);
  },
);

test('an import promotes a popular artist who started in the last tier', async () => {
  await sql`select setval('artists_id_seq', 50000)`.execute(api.db);
  await importCsv(api, ['artist,title,popularity', 'Latecomer,Arrival,900']);
  expect(await getEntry('artist_search', '50001')).toEqual({
    tier: 2,
    weight: 0,
  });

  await finishImport(api.db);

  expect(await getEntry('artist_search', '50001')).toEqual({
    tier: -1,
    weight: 900,
  });
});

test('the lightest album leaves the last tier while the earlier ones have room', async () => {
  const album = await createLastTierAlbum({ popularity: 1 });
  await sql`update album_search set weight = 5 where tier < 2`.execute(api.db);

  await finishImport(api.db);

  expect((await getEntry('album_search', album.id)).tier).toBe(0);
});
