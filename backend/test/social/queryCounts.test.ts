import { expect, test, vi } from 'vitest';

import { PreparingClient } from '../../src/db/preparingClient';
import { createAlbum } from '../support/albumFactory';
import { postLog } from '../support/factories';
import { postRanking } from '../support/listFactory';
import {
  createMembers,
  createPrivateMember,
  postApprovedFollow,
  postBlock,
  postFollow,
  putRating,
} from '../support/socialFactory';
import { createTestApi } from '../support/testApi';

const ROW_COUNT = 6;
const api = await createTestApi();
const viewer = await createPrivateMember(api);
const friends = await createMembers(api, ROW_COUNT);
const sharedAlbum = await createAlbum(api);

for (const friend of friends) {
  const album = await createAlbum(api);
  const [requester, blocked] = await createMembers(api, 2);
  await postFollow(viewer, friend);
  await postApprovedFollow(friend, viewer);
  await postFollow(requester, viewer);
  await postBlock(viewer, blocked);
  await postLog(friend, sharedAlbum, { stars: 4, review: { body: 'Good' } });
  await postRanking(friend, [album]);
  await postLog(viewer, album, { stars: 3 });
  await putRating(friends[0], album, 5);
}

const countQueries = async (path, limit) => {
  const querySpy = vi.spyOn(PreparingClient.prototype, 'query');
  const { body } = await viewer.get(`${path}?limit=${limit}`);
  const queryCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  expect(body.items).toHaveLength(limit);
  return queryCount;
};

test.each([
  ['feed', '/feed'],
  ['logs', `/users/${viewer.id}/logs`],
  ['followers', `/users/${viewer.id}/followers`],
  ['following', `/users/${viewer.id}/following`],
  ['follow requests', '/follow-requests'],
  ['blocks', '/blocks'],
  ['comparison', `/compare/${friends[0].id}`],
  ['followed ratings', `/catalogue/albums/${sharedAlbum.id}/followed-ratings`],
])(
  'the query count of the %s page does not depend on its size',
  async (_name, path) => {
    expect(await countQueries(path, ROW_COUNT)).toBe(
      await countQueries(path, 2),
    );
  },
);
