import { randomUUID } from 'node:crypto';

import { createAlbum } from '../support/albumFactory';
import { createMessage } from '../support/chat';
import { createMember, postLog, updateProfileRow } from '../support/factories';
import { postRanking, postTierList } from '../support/listFactory';
import { postResolution } from '../support/reportFactory';
import {
  createMembers,
  postApprovedFollow,
  postBlock,
  postFollow,
} from '../support/socialFactory';

const MEMBER_VIEWERS = [
  'stranger',
  'requester',
  'follower',
  'blockedByOwner',
  'blockerOfOwner',
  'moderator',
  'owner',
];

const postReport = async (reporter, targetType, targetId) =>
  (await reporter.post('/reports', { targetType, targetId, reason: 'spam' }))
    .body;

const createContent = async (api, { owner, follower, moderator }, genre) => {
  const album = await createAlbum(api, { genre });
  const postReviewedLog = () =>
    postLog(owner, album, { stars: 5, review: { body: randomUUID() } });
  const { body: thread } = await owner.post('/threads', {
    userId: follower.id,
  });
  const content = {
    thread,
    message: await createMessage(api, owner, thread.id, randomUUID()),
    album,
    bio: randomUUID(),
    listenLaterNote: randomUUID(),
    log: await postReviewedLog(),
    hiddenReview: (await postReviewedLog()).review,
    tierList: await postTierList(owner, { S: [album], A: [] }),
    ranking: await postRanking(owner, [album]),
    draftRanking: await postRanking(owner, [album], { state: 'draft' }),
    hiddenRanking: await postRanking(owner, [album]),
    suspendedMember: await createMember(api),
  };
  await owner.patch('/profile', { bio: content.bio });
  await owner.put(`/listen-later/${album.id}`, {
    note: content.listenLaterNote,
  });

  await postReport(follower, 'review', content.log.review.id);
  for (const [targetType, target] of [
    ['review', content.hiddenReview],
    ['list', content.hiddenRanking],
    ['profile', content.suspendedMember],
  ]) {
    const report = await postReport(follower, targetType, target.id);
    await postResolution(moderator, report, {
      hideContent: true,
      suspendAuthor: targetType === 'profile',
    });
  }
  return content;
};

/**
 * Creates a private owner with content of every kind, and one viewer in each relationship
 * to them. `genre` must be unique to the scenario, which isolates its suggestions.
 */
export const createScenario = async (api, genre) => {
  const viewers = { guest: api.guest };
  // Every member follows both `friends`, so Common friends can suggest whomever those follow.
  const [ownerFollowee, ...friends] = await createMembers(api, 3);
  for (const name of MEMBER_VIEWERS) {
    viewers[name] = await createMember(api, { favouriteGenres: [genre] });
    await Promise.all(friends.map(friend => postFollow(viewers[name], friend)));
  }
  const { owner, follower, blockedByOwner, blockerOfOwner } = viewers;
  await updateProfileRow(api, viewers.moderator, { role: 'moderator' });
  await owner.patch('/profile', { isPrivate: true });

  for (const member of [...friends, follower, blockedByOwner, blockerOfOwner]) {
    await postApprovedFollow(member, owner);
  }
  await postFollow(viewers.requester, owner);
  await postFollow(owner, ownerFollowee);
  await postFollow(friends[0], ownerFollowee);
  const content = await createContent(api, viewers, genre);
  await postBlock(owner, blockedByOwner);
  await postBlock(blockerOfOwner, owner);

  return { ...content, viewers, owner, ownerFollowee, friend: friends[0] };
};
