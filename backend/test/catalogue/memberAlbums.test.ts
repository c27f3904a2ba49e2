import { expect, test } from 'vitest';

import { findOrCreateMemberAlbums } from '../../src/services/catalogue/memberAlbums';
import { createAlbum } from '../support/albumFactory';
import { createMember, postLog } from '../support/factories';
import { createTestApi } from '../support/testApi';
import { searchIds } from './searchClient';

const api = await createTestApi();
const member = await createMember(api);
const stranger = await createMember(api);

const addAlbum = async (client, input) =>
  (await client.post('/catalogue/albums', input)).body;

test('an added album can be opened by anyone', async () => {
  const album = await addAlbum(member, {
    artistName: ' Glass Orchard ',
    title: 'First Frost',
    year: 2021,
    genre: 'folk',
  });

  const { body } = await api.guest.get(`/catalogue/albums/${album.id}`);

  expect(body).toMatchObject({
    artistName: 'Glass Orchard',
    title: 'First Frost',
    releaseDate: '2021',
    genre: 'folk',
  });
});

test('search lists an added album and its artist only for the member who added it', async () => {
  const album = await addAlbum(member, {
    artistName: 'Quarry',
    title: 'Demos',
  });

  expect(await searchIds(member, 'quarry dem')).toEqual([album.id]);
  expect(await searchIds(member, 'quarry', 'artist')).toEqual([album.artistId]);
  expect(await searchIds(stranger, 'quarry demos')).toEqual([]);
  expect(await searchIds(api.guest, 'quarry', 'artist')).toEqual([]);
});

test('search lists an added album for a member who logged it', async () => {
  const album = await addAlbum(member, {
    artistName: 'Heron',
    title: 'Estuary',
  });

  await postLog(stranger, album);

  expect(await searchIds(stranger, 'estuary')).toEqual([album.id]);
});

test('two members who add the same album at once get one album', async () => {
  const [first, second] = await Promise.all([
    addAlbum(member, {
      artistName: 'The Pylons',
      title: 'Salt & Wire',
      year: 2020,
    }),
    addAlbum(stranger, {
      artistName: 'pylons',
      title: 'salt and wire',
      year: 2020,
    }),
  ]);

  expect(await searchIds(member, 'pylons')).toEqual([second.id]);
  expect(await searchIds(stranger, 'pylons')).toEqual([first.id]);
});

test('adding a catalogue album returns it unchanged', async () => {
  const album = await createAlbum(api, { releaseDate: '1997-09-22' });

  expect(
    await addAlbum(member, {
      artistName: album.artistName,
      title: album.title,
      year: 1997,
      genre: 'jazz',
    }),
  ).toEqual(album);
});

test('another year makes another album by the same artist', async () => {
  const { id, artistId, artistName, title } = await createAlbum(api);

  const added = await addAlbum(member, { artistName, title, year: 2001 });

  expect(added.artistId).toBe(artistId);
  expect(added.id).not.toBe(id);
});

test('an impossible year is refused', async () => {
  const body = await addAlbum(member, {
    artistName: 'A',
    title: 'B',
    year: 97,
  });

  expect(body.error.fields).toHaveProperty('year');
});

test('a bulk call returns one album per input, in order', async () => {
  const inputs = Array.from({ length: 3000 }, (_value, index) => ({
    artistName: `Bulk ${index % 100}`,
    title: `Volume ${index % 1500}`,
  }));

  const albums = await api.db
    .transaction()
    .execute(transaction =>
      findOrCreateMemberAlbums(transaction, member.id, inputs),
    );

  expect(albums).toMatchObject(inputs);
  expect(new Set(albums.map(album => album.id)).size).toBe(1500);
});
