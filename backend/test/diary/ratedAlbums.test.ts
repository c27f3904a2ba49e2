import { RATING_SORTS } from '@fullspin/contract/ratedAlbums';
import { describe, expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { createDiscography, insertRatings } from '../support/diaryFactory';
import { createMember } from '../support/factories';
import { fetchAllItems } from '../support/fetchAllItems';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const member = await createMember(api);

for (const [artistName, title, releaseDate, genre, stars] of [
  ['Can', 'Tago Mago', '1971', 'rock', 4],
  ['Éliane Radigue', 'Undated', null, null, 2],
  ['The Beatles', 'Let It Be', '1970-05-08', 'rock', 3],
  ['The Beatles', 'Abbey Road', '1969-09', 'pop', 4],
]) {
  const album = await createAlbum(api, {
    artistName,
    title,
    releaseDate,
    genre,
  });
  await member.put(`/ratings/${album.id}`, { stars });
}

const getTitles = async query =>
  (await fetchAllItems(member, `/ratings?limit=1&${query}`)).map(
    ({ album }) => album.title,
  );

test.each([
  ['', ['Abbey Road', 'Let It Be', 'Undated', 'Tago Mago']],
  ['sort=firstRated', ['Tago Mago', 'Undated', 'Let It Be', 'Abbey Road']],
  ['sort=mostStars', ['Abbey Road', 'Tago Mago', 'Let It Be', 'Undated']],
  ['sort=fewestStars', ['Undated', 'Let It Be', 'Tago Mago', 'Abbey Road']],
  ['sort=newestRelease', ['Tago Mago', 'Let It Be', 'Abbey Road', 'Undated']],
  ['sort=oldestRelease', ['Abbey Road', 'Let It Be', 'Tago Mago', 'Undated']],
  ['sort=artist', ['Abbey Road', 'Let It Be', 'Tago Mago', 'Undated']],
  ['stars=4', ['Abbey Road', 'Tago Mago']],
  ['genre=rock', ['Let It Be', 'Tago Mago']],
  ['decade=1960', ['Abbey Road']],
  ['stars=4&genre=rock&decade=1970', ['Tago Mago']],
])('?%s lists %j', async (query, expectedTitles) => {
  expect(await getTitles(query)).toEqual(expectedTitles);
});

describe('300 ratings with equal sort values', async () => {
  const importer = await createMember(api);
  const { albumIds } = await createDiscography(api, 300);
  await insertRatings(api, importer, albumIds, 3);

  test.each(RATING_SORTS)('each appear once by %s', async sort => {
    const items = await fetchAllItems(
      importer,
      `/ratings?limit=70&sort=${sort}`,
    );

    expect(items.map(({ album }) => album.id).sort()).toEqual(
      [...albumIds].sort(),
    );
  });
});

test.each([
  'stars=6',
  'decade=1975',
  'genre=polka',
  'sort=random',
  'cursor=abc',
])('%s is a 400', async query => {
  expect((await member.get(`/ratings?${query}`)).status).toBe(400);
});

test('the summary groups ratings by stars, genre and decade', async () => {
  const { body } = await member.get('/ratings/summary');

  expect(new Set(body.groups)).toEqual(
    new Set([
      { stars: 2, genre: null, decade: null, albumCount: 1 },
      { stars: 3, genre: 'rock', decade: 1970, albumCount: 1 },
      { stars: 4, genre: 'rock', decade: 1970, albumCount: 1 },
      { stars: 4, genre: 'pop', decade: 1960, albumCount: 1 },
    ]),
  );
});

test("albumIds adds the member's own stars to the summary", async () => {
  const [{ album: unratedAlbum }] = (await member.get('/ratings')).body.items;
  const ratedAlbum = await createAlbum(api);
  const otherMember = await createMember(api);
  await otherMember.put(`/ratings/${ratedAlbum.id}`, { stars: 5 });

  const { body } = await otherMember.get(
    `/ratings/summary?albumIds=${ratedAlbum.id},${unratedAlbum.id}`,
  );

  expect(body.starsByAlbumId).toEqual({
    [ratedAlbum.id]: 5,
    [unratedAlbum.id]: null,
  });
});
