import fc from 'fast-check';
import { expect, test } from 'vitest';

import { refreshSearchRanks } from '../../src/services/search/searchRanks';
import { createAlbum } from '../support/albumFactory';
import { createMember } from '../support/factories';
import { createTestApi } from '../support/testApi';
import { buildSearchUrl, searchIds, searchItems } from './searchClient';

const api = await createTestApi();
const member = await createMember(api);

for (const [artistName, title, popularity, releaseDate] of [
  ['Radiohead', 'OK Computer', 90],
  ['Radiohead', 'Kid A', 95],
  ['Sigur Rós', 'Ágætis byrjun', 50],
  ['Sigur Rós', '( )', 40],
  ['Kendrick Lamar', 'DAMN.', 80],
  ['AC/DC', 'Back in Black', 70],
  ['!!!', 'Myth Takes', 5],
  ['The The', 'Soul Mining', 10],
  ['The Beatles', 'The Beatles', 100],
  ['はっぴいえんど', '風街ろまん', 10],
  ['Кино', 'Группа крови', 10],
  ['Beyoncé', '4', 20],
  ['Beyoncé', 'Lemonade', 90],
  ['Ed Sheeran', '+', 10],
  ['Ed Sheeran', '÷', 60],
  ['Simon & Garfunkel', 'Bookends', 40],
  ['Percy Faith', 'The Beatles Album', 5],
  ['Prince', 'Prince', 90],
  ['Prince', 'The Black Album', 1],
  ['Van Halen', 'Van Halen', 90],
  ['Van Halen', 'Van Halen II', 20],
  ['Weezer', 'Pinkerton', 60, '1996'],
  ['Weezer', 'Maladroit', 10, '2002'],
]) {
  await createAlbum(api, { artistName, title, popularity, releaseDate });
}

const listAllIds = async (query, cursor = '') => {
  const { body } = await api.guest.get(buildSearchUrl(query, { cursor }));
  const laterIds = body.nextCursor
    ? await listAllIds(query, body.nextCursor)
    : [];
  return [...body.items.map(item => item.id), ...laterIds];
};

const createAlbums = async (count, getFields) => {
  const albums = [];
  for (let index = 0; index < count; index += 1) {
    albums.push(await createAlbum(api, getFields(index)));
  }
  return albums;
};

test.each([
  ['radiohead ok comp', 'OK Computer'],
  ['ok computer radiohead', 'OK Computer'],
  ['Radiohead - OK Computer', 'OK Computer'],
  ['radioh comput', 'OK Computer'],
  ['radiohaed ok computer', 'OK Computer'],
  ['radioheadok computer', 'OK Computer'],
  ['radio head computer', 'OK Computer'],
  ['radiohead ok computer remastered', 'OK Computer'],
  ['agaetis byrjun', 'Ágætis byrjun'],
  ['sigur ros ()', '( )'],
  ['kendrik lamar', 'DAMN.'],
  ['acdc', 'Back in Black'],
  ['acdc black', 'Back in Black'],
  ['!!!', 'Myth Takes'],
  ['the the', 'Soul Mining'],
  ['teh beatles', 'The Beatles'],
  ['ろまん', '風街ろまん'],
  ['кино група крови', 'Группа крови'],
  ['beyonce 4', '4'],
  ['beyonce', 'Lemonade'],
  ['ed sheeran +', '+'],
  ['simon and garfunkel', 'Bookends'],
  ['weezer 2002', 'Maladroit'],
  ['beatles white album', 'The Beatles'],
  ['self-titled the beatles', 'The Beatles'],
  ['van halen 2', 'Van Halen II'],
  ['prince black album', 'The Black Album'],
])('"%s" finds %s first', async (query, expectedTitle) => {
  const [album] = await searchItems(api.guest, query);

  expect(album?.title).toBe(expectedTitle);
});

test.each([
  ['sigur', 'Sigur Rós', 'Ágætis byrjun'],
  ['radoihead', 'Radiohead', 'Kid A'],
  ['the the', 'The The', 'Soul Mining'],
])(
  '"%s" finds the artist %s with the top album %s',
  async (query, name, title) => {
    const [artist] = await searchItems(api.guest, query, 'artist');

    expect(artist).toMatchObject({ name, topAlbum: { title } });
  },
);

test.each(['%%', '__', "''", '\\\\', ':*'])(
  '"%s" is not a wildcard',
  async query => {
    expect(await searchItems(api.guest, query)).toEqual([]);
  },
);

test("an unknown title does not find its artist's self-titled album", async () => {
  expect(await searchItems(api.guest, 'prince purple rain')).toEqual([]);
});

test('a one-character query is refused', async () => {
  const { status, body } = await api.guest.get(buildSearchUrl(' 4 '));

  expect(status).toBe(400);
  expect(body.error.fields).toHaveProperty('q');
});

test('no query text causes a server error', async () => {
  const queries = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
    fc.string({ unit: fc.constantFrom(...`'\\&|!():*<-> a\u0301風ｶﾞ`) }),
  );
  await fc.assert(
    fc.asyncProperty(
      queries,
      fc.constantFrom('album', 'artist', 'user'),
      async (query, type) => {
        const { status } = await member.get(buildSearchUrl(query, { type }));
        expect([200, 400]).toContain(status);
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test("a result has the viewer's own stars only", async () => {
  const album = await createAlbum(api, { title: 'Starlit Harbour' });

  await member.put(`/ratings/${album.id}`, { stars: 4 });

  expect(await searchItems(member, 'starlit')).toEqual([
    { ...album, viewerStars: 4 },
  ]);
  expect(await searchItems(api.guest, 'starlit')).toEqual([
    { ...album, viewerStars: null },
  ]);
});

test('a rating raises an album above an equal match at once', async () => {
  const [first, second] = await createAlbums(2, () => ({ title: 'Tidewater' }));

  await member.put(`/ratings/${second.id}`, { stars: 3 });

  expect(await searchIds(api.guest, 'tidewater')).toEqual([
    second.id,
    first.id,
  ]);
});

test('the rank refresh raises a rated album above many equal matches', async () => {
  const albums = await createAlbums(60, index => ({
    title: `Lantern ${100 + index}`,
  }));
  await member.put(`/ratings/${albums.at(-1).id}`, { stars: 5 });

  await refreshSearchRanks(api.db);

  expect((await searchIds(api.guest, 'lantern'))[0]).toBe(albums.at(-1).id);
});

test('paging lists 300 equal matches, and one added midway, exactly once', async () => {
  const albums = await createAlbums(300, index => ({
    title: `Nocturne ${100 + index}`,
  }));
  const { body: firstPage } = await api.guest.get(buildSearchUrl('nocturne'));

  albums.push(await createAlbum(api, { title: 'Nocturne 999' }));
  const listedIds = [
    ...firstPage.items.map(item => item.id),
    ...(await listAllIds('nocturne', firstPage.nextCursor)),
  ];

  expect(listedIds).toEqual(albums.map(album => album.id));
});

test('paging lists each of 70 albums with one artist and title', async () => {
  const albums = await createAlbums(70, () => ({
    artistName: 'Various Artists',
    title: 'Carols',
  }));

  expect(await listAllIds('various artists carols')).toEqual(
    albums.map(album => album.id),
  );
});

test('a long unfinished word matches by all of its characters', async () => {
  const album = await createAlbum(api, { title: 'Marble Stations' });
  await createAlbum(api, { title: 'Marble Statues' });

  expect(await searchIds(api.guest, 'marble stati')).toEqual([album.id]);
});

test('paging continues through every tier', async () => {
  const albums = await createAlbums(90, index => ({
    title: `Prelude ${100 + index}`,
  }));
  for (const [index, { id }] of albums.entries()) {
    await api.db
      .updateTable('album_search')
      .set({ tier: (index % 4) - 1 })
      .where('id', '=', id)
      .execute();
  }

  const listedIds = await listAllIds('prelude');

  expect(listedIds.sort()).toEqual(albums.map(album => album.id).sort());
});
