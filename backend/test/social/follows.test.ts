import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { createMember, updateProfileRow } from '../support/factories';
import { fetchAllItems } from '../support/fetchAllItems';
import {
  createMembers,
  createPrivateMember,
  getItemIds,
  postApprovedFollow,
  postFollow,
} from '../support/socialFactory';
import { createTestApi } from '../support/testApi';

const sentPushes = [];
const api = await createTestApi({
  pushSender: { sendPush: async (_devices, push) => sentPushes.push(push) },
});

const insertDeviceToken = member =>
  sql`
    insert into device_tokens (token, user_id, session_id, platform)
    select id, user_id, id, 'ios' from sessions where user_id = ${member.id}
  `.execute(api.db);

const getFollowState = async (follower, followee) =>
  (await follower.get(`/users/${followee.id}`)).body.followState;

describe('a public account', () => {
  test('a follow appears in both lists', async () => {
    const [follower, followee] = await createMembers(api, 2);

    expect(await postFollow(follower, followee)).toEqual({ state: 'active' });

    expect(
      await getItemIds(api.guest, `/users/${followee.id}/followers`),
    ).toEqual([follower.id]);
    expect(
      await getItemIds(api.guest, `/users/${follower.id}/following`),
    ).toEqual([followee.id]);
  });

  test('unfollowing removes the follow', async () => {
    const [follower, followee] = await createMembers(api, 2);
    await postFollow(follower, followee);

    await follower.delete(`/follows/${followee.id}`);

    expect(await getFollowState(follower, followee)).toBe('none');
  });

  test('following again after an unfollow leaves one activity', async () => {
    const [follower, followee] = await createMembers(api, 2);
    await postFollow(follower, followee);
    await follower.delete(`/follows/${followee.id}`);

    await postFollow(follower, followee);

    expect(
      await api.db
        .selectFrom('activities')
        .select('followee_id')
        .where('actor_id', '=', follower.id)
        .execute(),
    ).toEqual([{ followee_id: followee.id }]);
  });

  test('going private keeps followers', async () => {
    const [follower, followee] = await createMembers(api, 2);
    await postFollow(follower, followee);

    await followee.patch('/profile', { isPrivate: true });

    expect(await postFollow(follower, followee)).toEqual({ state: 'active' });
  });

  test('followers with one timestamp each appear once across pages', async () => {
    const [followee, ...followers] = await createMembers(api, 8);
    await Promise.all(
      followers.map(follower => postFollow(follower, followee)),
    );
    await api.db
      .updateTable('follows')
      .set({ created_at: '2026-01-01T00:00:00Z' })
      .where('followee_id', '=', followee.id)
      .execute();

    const items = await fetchAllItems(
      api.guest,
      `/users/${followee.id}/followers?limit=2`,
    );

    expect(items.map(({ id }) => id).sort()).toEqual(
      followers.map(({ id }) => id).sort(),
    );
  });
});

describe('a private account', () => {
  const createRequest = async () => {
    const owner = await createPrivateMember(api);
    const requester = await createMember(api);
    await postFollow(requester, owner);
    return { owner, requester };
  };

  test('a request is listed for the owner and is not counted as a follower', async () => {
    const { owner, requester } = await createRequest();

    expect(await getItemIds(owner, '/follow-requests')).toEqual([requester.id]);
    expect((await owner.get(`/users/${owner.id}`)).body).toMatchObject({
      followerCount: 0,
      followRequestCount: 1,
    });
  });

  test('accepting makes the follow active', async () => {
    const { owner, requester } = await createRequest();

    await owner.post(`/follow-requests/${requester.id}/accept`);

    expect(await getFollowState(requester, owner)).toBe('active');
  });

  test('the requester cannot accept their own request', async () => {
    const { owner, requester } = await createRequest();

    await requester.post(`/follow-requests/${owner.id}/accept`);

    expect(await getFollowState(requester, owner)).toBe('pending');
  });

  test('declining removes the request', async () => {
    const { owner, requester } = await createRequest();

    await owner.delete(`/followers/${requester.id}`);

    expect(await getFollowState(requester, owner)).toBe('none');
  });

  test('a withdrawn request cannot be accepted', async () => {
    const { owner, requester } = await createRequest();
    await requester.delete(`/follows/${owner.id}`);

    const { status } = await owner.post(
      `/follow-requests/${requester.id}/accept`,
    );

    expect(status).toBe(404);
  });

  test('a removed follower loses access', async () => {
    const { owner, requester } = await createRequest();
    await postApprovedFollow(requester, owner);

    await owner.delete(`/followers/${requester.id}`);

    expect((await requester.get(`/users/${owner.id}/logs`)).status).toBe(404);
  });

  test('follows that race a switch to public all end active', async () => {
    const followers = await createMembers(api, 8);
    for (let round = 0; round < 8; round++) {
      const owner = await createPrivateMember(api);

      await Promise.all([
        ...followers.map(follower => postFollow(follower, owner)),
        owner.patch('/profile', { isPrivate: false }),
      ]);

      expect((await owner.get(`/users/${owner.id}`)).body).toMatchObject({
        followerCount: 8,
        followRequestCount: 0,
      });
    }
  });
});

test.each([
  ['follower', createMember],
  ['followRequest', createPrivateMember],
])(
  'concurrent repeats of a follow send one %s notification',
  async (type, createFollowee) => {
    const follower = await createMember(api);
    const followee = await createFollowee(api);
    await insertDeviceToken(followee);

    await Promise.all([1, 2, 3].map(() => postFollow(follower, followee)));

    expect(
      sentPushes.filter(({ actor }) => actor.id === follower.id),
    ).toMatchObject([{ type }]);
  },
);

describe.each(['/follows', '/blocks'])('POST %s', path => {
  test("refuses the caller's own id", async () => {
    const member = await createMember(api);

    const { body } = await member.post(path, {
      userId: member.id.toUpperCase(),
    });

    expect(body.error.fields).toEqual({ userId: 'must not be your own id' });
  });

  test('answers 404 for an account that is being deleted', async () => {
    const [member, other] = await createMembers(api, 2);
    await updateProfileRow(api, other, { status: 'deleting' });

    expect((await member.post(path, { userId: other.id })).status).toBe(404);
  });

  test('answers 404 for an unknown user', async () => {
    const member = await createMember(api);

    expect((await member.post(path, { userId: randomUUID() })).status).toBe(
      404,
    );
  });
});
