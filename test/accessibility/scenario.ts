import { createAlbum } from '../../backend/test/support/albumFactory';
import { createMessage } from '../../backend/test/support/chat';
import { postLog } from '../../backend/test/support/factories';
import { importHistory } from '../../backend/test/support/importClient';
import {
  createDiscography,
  postRanking,
  postTierList,
} from '../../backend/test/support/listFactory';
import {
  createModerator,
  createOpenReport,
} from '../../backend/test/support/reportFactory';
import {
  createMembers,
  postBlock,
  postFollow,
} from '../../backend/test/support/socialFactory';

/** Creates a moderator who has content on every screen. */
export const createScenario = async api => {
  const member = await createModerator(api);
  const [friend, requester, blockedUser] = await createMembers(api, 3);
  const albums = await createDiscography(
    api,
    ['Homogenic', 'Vespertine'],
    'Björk',
  );
  const [album, savedAlbum] = albums;
  await createAlbum(api, { title: 'Marquee Moon' });

  await importHistory(api, member, 'Artist,Album,Stars\nLow,Trust,4');
  await postLog(member, album, { stars: 4, review: { body: 'Strings.' } });
  await member.put(`/listen-later/${savedAlbum.id}`, {});
  const tierList = await postTierList(member, { S: [album], A: [] });
  const ranking = await postRanking(member, albums);

  await postFollow(member, friend);
  await postTierList(friend, { S: [album], A: [savedAlbum] });
  await postLog(friend, album, {
    stars: 5,
    review: { body: 'It ends softly.', hasSpoilers: true },
  });
  const { body: thread } = await member.post('/threads', { userId: friend.id });
  await createMessage(api, member, thread.id, 'Side one?');
  await createMessage(api, friend, thread.id, 'Side two!');

  await member.patch('/profile', {
    isPrivate: true,
    pinnedAlbumIds: [album.id],
  });
  await postFollow(requester, member);
  await postBlock(member, blockedUser);
  await createOpenReport(api, 'review');

  return { member, friend, album, tierList, ranking, thread };
};
