import { expect, test } from 'vitest';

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

test('an unknown artist is a 404', async () => {
  expect((await member.get('/catalogue/artists/999999')).status).toBe(404);
});
