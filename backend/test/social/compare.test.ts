import { expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { postLog } from '../support/factories';
import { fetchAllItems } from '../support/fetchAllItems';
import { createMembers, postFollow, putRating } from '../support/socialFactory';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();

/** Rates one new album per `[viewerStars, userStars]` pair. A null leaves it unrated by that user. */
const createComparison = async starPairs => {
  const [viewer, user] = await createMembers(api, 2);
  const albums = [];
  for (const starPair of starPairs) {
    const album = await createAlbum(api);
    albums.push(album);
    for (const [index, member] of [viewer, user].entries()) {
      if (starPair[index] !== null) {
        await putRating(member, album, starPair[index]);
      }
    }
  }
  return { viewer, user, albums, path: `/compare/${user.id}` };
};

test.each([
  { differences: [0, 1, 2], expected: 75 },
  { differences: [0, 0, 0], expected: 100 },
  { differences: [4, 4, 4], expected: 0 },
  { differences: [0, 0, 1], expected: 92 },
  { differences: [0, 0, 1, 1], expected: 88 },
])(
  'star differences $differences agree $expected%',
  async ({ differences, expected }) => {
    const { viewer, path } = await createComparison(
      differences.map((difference, index) =>
        index % 2 === 0 ? [5, 5 - difference] : [1, 1 + difference],
      ),
    );

    expect((await viewer.get(path)).body.agreement).toBe(expected);
  },
);

test('two shared albums are listed without an agreement', async () => {
  const { viewer, albums, path } = await createComparison([
    [5, 4],
    [1, 2],
    [3, null],
    [null, 3],
  ]);

  expect((await viewer.get(path)).body).toMatchObject({
    agreement: null,
    sharedAlbumCount: 2,
    items: [
      { album: albums[0], viewerStars: 5, userStars: 4 },
      { album: albums[1], viewerStars: 1, userStars: 2 },
    ],
  });
});

test('the agreement uses current ratings and covers every page', async () => {
  const { viewer, user, albums, path } = await createComparison(
    Array(4).fill([5, 5]),
  );

  await postLog(user, albums[0], { stars: 1 });

  expect((await viewer.get(`${path}?limit=1`)).body.agreement).toBe(75);
});

test('albums with equal stars each appear once across pages', async () => {
  const { viewer, albums, path } = await createComparison(
    Array(5).fill([3, 4]),
  );

  const items = await fetchAllItems(viewer, `${path}?limit=2`);

  expect(items.map(({ album }) => album)).toEqual(albums.reverse());
});

test("an album lists followees' stars, latest first, and no one else's", async () => {
  const album = await createAlbum(api);
  const [viewer, stranger, ...followees] = await createMembers(api, 4);
  await putRating(stranger, album, 1);
  for (const [index, followee] of followees.entries()) {
    await postFollow(viewer, followee);
    await putRating(followee, album, 4 + index);
  }

  expect(
    await fetchAllItems(
      viewer,
      `/catalogue/albums/${album.id}/followed-ratings?limit=1`,
    ),
  ).toMatchObject([
    { user: { id: followees[1].id }, stars: 5 },
    { user: { id: followees[0].id }, stars: 4 },
  ]);
});
