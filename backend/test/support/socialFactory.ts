import { createMember, updateProfileRow } from './factories';

const assertSuccess = ({ status, body }) => {
  if (status >= 300) {
    throw new Error(`Request returned ${status}: ${JSON.stringify(body)}`);
  }
  return body;
};

export const createPrivateMember = async (api, profileFields = {}) => {
  const member = await createMember(api, profileFields);
  await updateProfileRow(api, member, { is_private: true });
  return member;
};

export const createMembers = (api, count) =>
  Promise.all(Array.from({ length: count }, () => createMember(api)));

/** Follows `followee`, or requests to if the account is private. Returns `{ state }`. */
export const postFollow = async (follower, followee) =>
  assertSuccess(await follower.post('/follows', { userId: followee.id }));

export const postApprovedFollow = async (follower, followee) => {
  await postFollow(follower, followee);
  assertSuccess(await followee.post(`/follow-requests/${follower.id}/accept`));
};

export const postBlock = async (blocker, blocked) =>
  assertSuccess(await blocker.post('/blocks', { userId: blocked.id }));

export const putRating = async (member, album, stars) =>
  assertSuccess(await member.put(`/ratings/${album.id}`, { stars }));

/** Returns the ids on the first page of `path`. */
export const getItemIds = async (client, path) =>
  assertSuccess(await client.get(path)).items.map(({ id }) => id);
