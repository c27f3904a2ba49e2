import { expect, test } from 'vitest';

import { refreshAlbumCounts } from '../../src/services/artists/artistDetails';
import { createAlbum } from '../support/albumFactory';
import { createDiscography } from '../support/diaryFactory';
import { createMember, postLog } from '../support/factories';
import { fetchAllItems } from '../support/fetchAllItems';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const member = await createMember(api);

const getArtist = async (client, artistId) =>
  (await client.get(`/catalogue/artists/${artistId}`)).body;
const getAlbums = (client, artistId, limit = 1) =>
  fetchAllItems(client, `/catalogue/artists/${artistId}/albums?limit=${limit}`);

const addAlbum = releaseDate =>
  createAlbum(api, { artistName: 'Björk', releaseDate });
const undated = await addAlbum(null);
const later = await addAlbum('1997-09-22');
const earlier = await addAlbum('1995');
const { artistId } = earlier;
await postLog(member, later, { stars: 5 });
await member.put(`/ratings/${earlier.id}`, { stars: 3 });
await postLog(member, undated);
await postLog(member, await createAlbum(api), { stars: 1 });

test('albums are ordered by release date, unknown dates last', async () => {
  expect(await getAlbums(api.guest, artistId)).toEqual([
    earlier,
    later,
    undated,
  ]);
});

test("the artist has the viewer's ratings of their albums only", async () => {
  expect(await getArtist(member, artistId)).toEqual({
    id: artistId,
    name: 'Björk',
    albumCount: 3,
    viewerStars: { [later.id]: 5, [earlier.id]: 3 },
  });
});

test('a guest has no stars', async () => {
  expect((await getArtist(api.guest, artistId)).viewerStars).toEqual({});
});

test('a member-added album is listed and counted only for its member', async () => {
  const album = await createAlbum(api, { artistName: 'Can' });
  const { body: addedAlbum } = await member.post('/catalogue/albums', {
    artistName: 'Can',
    title: 'Rehearsal Tape',
  });
  const otherMember = await createMember(api);

  expect(await getAlbums(member, album.artistId)).toEqual([album, addedAlbum]);
  expect((await getArtist(member, album.artistId)).albumCount).toBe(2);
  expect(await getAlbums(otherMember, album.artistId)).toEqual([album]);
  expect((await getArtist(otherMember, album.artistId)).albumCount).toBe(1);
});

test('500 albums of one year each appear once', async () => {
  const discography = await createDiscography(api, 500);

  const albums = await getAlbums(member, discography.artistId, 100);

  expect(albums.map(({ id }) => id)).toEqual(discography.albumIds);
});

test("an artist with a stored album count includes the viewer's additions and ratings", async () => {
  const discography = await createDiscography(api, 1000);
  const { name } = await getArtist(member, discography.artistId);
  const { body: addedAlbum } = await member.post('/catalogue/albums', {
    artistName: name,
    title: 'Rehearsal Tape',
  });
  await postLog(member, addedAlbum, { stars: 2 });
  await postLog(member, { id: discography.albumIds[999] }, { stars: 4 });

  await refreshAlbumCounts(api.db);

  expect(
    await api.db.selectFrom('large_discographies').selectAll().execute(),
  ).toEqual([{ artist_id: discography.artistId, album_count: 1000 }]);
  expect(await getArtist(member, discography.artistId)).toEqual({
    id: discography.artistId,
    name,
    albumCount: 1001,
    viewerStars: { [addedAlbum.id]: 2, [discography.albumIds[999]]: 4 },
  });
});

test('an unknown artist is a 404', async () => {
  expect((await member.get('/catalogue/artists/999999')).status).toBe(404);
});
