import { expect, test } from 'vitest';

import { updateProfileRow } from '../support/factories';
import { fetchAllItems } from '../support/fetchAllItems';
import {
  createMembers,
  getItemIds,
  postBlock,
  postFollow,
} from '../support/socialFactory';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();

const findFollowRows = members =>
  api.db
    .selectFrom('follows')
    .selectAll()
    .where(
      'follower_id',
      'in',
      members.map(({ id }) => id),
    )
    .execute();

test('a block removes the follows in both directions, and unblocking restores none', async () => {
  const [blocker, blocked] = await createMembers(api, 2);
  await postFollow(blocker, blocked);
  await postFollow(blocked, blocker);

  await postBlock(blocker, blocked);
  await blocker.delete(`/blocks/${blocked.id}`);

  expect((await blocked.get(`/users/${blocker.id}`)).body).toMatchObject({
    followState: 'none',
    followsViewer: false,
  });
});

test('neither side of a block can follow the other', async () => {
  const [blocker, blocked] = await createMembers(api, 2);
  await postBlock(blocker, blocked);

  expect((await blocked.post('/follows', { userId: blocker.id })).status).toBe(
    404,
  );
  expect((await blocker.post('/follows', { userId: blocked.id })).status).toBe(
    404,
  );
});

test('follows that race a block leave no follow', async () => {
  for (let round = 0; round < 20; round++) {
    const [blocker, blocked] = await createMembers(api, 2);

    const responses = await Promise.all([
      blocked.post('/follows', { userId: blocker.id }),
      blocker.post('/blocks', { userId: blocked.id }),
      blocker.post('/follows', { userId: blocked.id }),
    ]);

    expect(responses.map(({ status }) => status)).not.toContain(500);
    expect(await findFollowRows([blocker, blocked])).toEqual([]);
  }
});

test('the blocked user cannot lift the block', async () => {
  const [blocker, blocked] = await createMembers(api, 2);
  await postBlock(blocker, blocked);

  await blocked.delete(`/blocks/${blocker.id}`);

  expect((await blocked.get(`/users/${blocker.id}`)).status).toBe(404);
});

test('a block in return outlasts the first block', async () => {
  const [blocker, blocked] = await createMembers(api, 2);
  await postBlock(blocker, blocked);
  await postBlock(blocked, blocker);

  await blocker.delete(`/blocks/${blocked.id}`);

  expect((await blocker.get(`/users/${blocked.id}`)).status).toBe(404);
});

test('a suspended member can block', async () => {
  const [blocker, blocked] = await createMembers(api, 2);
  await updateProfileRow(api, blocker, { status: 'suspended' });

  await postBlock(blocker, blocked);

  expect(await getItemIds(blocker, '/blocks')).toEqual([blocked.id]);
});

test('the blocked list has each user once across pages', async () => {
  const [blocker, ...others] = await createMembers(api, 4);
  for (const other of [...others, ...others]) {
    await postBlock(blocker, other);
  }

  const items = await fetchAllItems(blocker, '/blocks?limit=2');

  expect(items.map(({ id }) => id).sort()).toEqual(
    others.map(({ id }) => id).sort(),
  );
});

test("a third user's follower count omits a blocked follower", async () => {
  const [blocker, blocked, followee] = await createMembers(api, 3);
  await postFollow(blocked, followee);

  await postBlock(blocker, blocked);

  expect((await blocker.get(`/users/${followee.id}`)).body.followerCount).toBe(
    0,
  );
  expect(
    (await api.guest.get(`/users/${followee.id}`)).body.followerCount,
  ).toBe(1);
});
