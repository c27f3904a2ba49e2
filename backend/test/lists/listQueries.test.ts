import { expect, test } from 'vitest';

import { createMember, updateProfileRow } from '../support/factories';
import { fetchAllItems } from '../support/fetchAllItems';
import {
  createDiscography,
  postRanking,
  postTierList,
} from '../support/listFactory';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const albums = await createDiscography(api, [...'ABCDEFGHIJ']);

/** Creates an author, a follower, and a ranking published after the follow. */
const createFollowedRanking = async () => {
  const author = await createMember(api);
  const follower = await createMember(api);
  await follower.post('/follows', { userId: author.id });
  return { author, follower, list: await postRanking(author, albums) };
};

/** Returns the names of the routes that show `list` to `viewer`. */
const getVisibleRoutes = async (viewer, list) => {
  const responses = {
    detail: await viewer.get(`/rankings/${list.id}`),
    profile: await viewer.get(`/users/${list.author.id}/rankings`),
    feed: await viewer.get('/feed'),
  };
  return Object.keys(responses).filter(name =>
    JSON.stringify(responses[name].body).includes(list.id),
  );
};

test('a follower sees a published list on every route', async () => {
  const { follower, list } = await createFollowedRanking();

  expect(await getVisibleRoutes(follower, list)).toEqual([
    'detail',
    'profile',
    'feed',
  ]);
});

test('an unpublished list is visible to its author only', async () => {
  const { author, follower, list } = await createFollowedRanking();

  await author.patch(`/rankings/${list.id}`, { state: 'draft' });

  expect(await getVisibleRoutes(author, list)).toEqual(['detail', 'profile']);
  expect(await getVisibleRoutes(follower, list)).toEqual([]);
  expect(await getVisibleRoutes(api.guest, list)).toEqual([]);
});

test('a hidden list stays hidden when its author saves it again', async () => {
  const { author, follower, list } = await createFollowedRanking();
  await api.db
    .updateTable('lists')
    .set({ visibility: 'hidden' })
    .where('id', '=', list.id)
    .execute();

  const savedList = await postRanking(author, albums, {
    id: list.id,
    visibility: 'public',
  });

  expect(savedList.visibility).toBe('hidden');
  expect(await getVisibleRoutes(follower, list)).toEqual([]);
});

test("a private account's list is visible to followers only", async () => {
  const { author, follower, list } = await createFollowedRanking();

  await updateProfileRow(api, author, { is_private: true });

  expect(await getVisibleRoutes(follower, list)).toHaveLength(3);
  expect(await getVisibleRoutes(await createMember(api), list)).toEqual([]);
});

test('a block hides a list', async () => {
  const { author, follower, list } = await createFollowedRanking();

  await author.post('/blocks', { userId: follower.id });

  expect(await getVisibleRoutes(follower, list)).toEqual([]);
});

test("a private account's page of lists is a 404 for a guest", async () => {
  const author = await createMember(api);
  await updateProfileRow(api, author, { is_private: true });

  expect((await api.guest.get(`/users/${author.id}/tierlists`)).status).toBe(
    404,
  );
});

test('a summary has the first three non-empty tiers with five albums each', async () => {
  const author = await createMember(api);
  await postTierList(author, {
    S: [],
    A: albums.slice(0, 7),
    B: [albums[7]],
    C: [albums[8]],
    D: [albums[9]],
  });

  const { body } = await api.guest.get(`/users/${author.id}/tierlists`);

  expect(body.items).toMatchObject([
    {
      albumCount: 10,
      tiers: [
        { index: 1, albumCount: 7, albums: albums.slice(0, 5) },
        { index: 2, label: 'B' },
        { index: 3, label: 'C' },
      ],
    },
  ]);
});

test('lists with one creation time each appear on exactly one page', async () => {
  const author = await createMember(api);
  const row = {
    user_id: author.id,
    type: 'ranking',
    title: 'Tied',
    state: 'draft',
    album_ids: [],
  };
  const rows = await api.db
    .insertInto('lists')
    .values(Array(45).fill(row))
    .returning('id')
    .execute();

  const items = await fetchAllItems(
    author,
    `/users/${author.id}/rankings?limit=20`,
  );

  expect(items.map(({ id }) => id).sort()).toEqual(
    rows.map(({ id }) => id).sort(),
  );
});
