import { expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { postLog } from '../support/factories';
import { fetchAllItems } from '../support/fetchAllItems';
import { postRanking, postTierList } from '../support/listFactory';
import {
  createMembers,
  getItemIds,
  postFollow,
  putRating,
} from '../support/socialFactory';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const album = await createAlbum(api);

const createFollowedAuthor = async () => {
  const [reader, author] = await createMembers(api, 2);
  await postFollow(reader, author);
  return { reader, author };
};
const getFeedItems = async reader => (await reader.get('/feed')).body.items;

test('the feed has one card per log, review, tier list and ranking, newest first', async () => {
  const { reader, author } = await createFollowedAuthor();
  const log = await postLog(author, album);
  const reviewedLog = await postLog(author, album, {
    review: { body: 'Good' },
  });
  const tierList = await postTierList(author, { S: [album], A: [] });
  const ranking = await postRanking(author, [album]);

  expect(await getFeedItems(reader)).toMatchObject([
    { type: 'ranking', list: { id: ranking.id }, actor: { id: author.id } },
    { type: 'tierlist', list: { id: tierList.id } },
    { type: 'review', log: reviewedLog },
    { type: 'log', log },
  ]);
});

test("follows, direct ratings, drafts and the reader's own logs are not in the feed", async () => {
  const { reader, author } = await createFollowedAuthor();

  await postFollow(author, reader);
  await putRating(author, album, 5);
  await postRanking(author, [album], { state: 'draft' });
  await postLog(reader, album);

  expect(await getFeedItems(reader)).toEqual([]);
});

test('an edit and a republication post nothing new', async () => {
  const { reader, author } = await createFollowedAuthor();
  const ranking = await postRanking(author, [album]);
  const log = await postLog(author, album);
  const expectedIds = await getItemIds(reader, '/feed');

  await author.post('/reviews', { logId: log.id, body: 'Added later' });
  await author.patch(`/rankings/${ranking.id}`, { state: 'draft' });
  await author.patch(`/rankings/${ranking.id}`, { state: 'published' });

  expect(await getItemIds(reader, '/feed')).toEqual(expectedIds);
});

test('unpublished lists do not shorten a page', async () => {
  const { reader, author } = await createFollowedAuthor();
  const log = await postLog(author, album);
  for (let index = 0; index < 3; index++) {
    const ranking = await postRanking(author, [album]);
    await author.patch(`/rankings/${ranking.id}`, { state: 'draft' });
  }

  expect((await reader.get('/feed?limit=1')).body).toMatchObject({
    items: [{ log }],
    nextCursor: null,
  });
});

test("a card reports the reader's like", async () => {
  const { reader, author } = await createFollowedAuthor();
  const { review } = await postLog(author, album, { review: { body: 'Good' } });

  await reader.put(`/reviews/${review.id}/like`);

  expect(await getFeedItems(reader)).toMatchObject([
    { isLiked: true, log: { review: { likeCount: 1 } } },
  ]);
});

test('pages smaller than the followee count return every log once, in order', async () => {
  const [reader, ...authors] = await createMembers(api, 7);
  await Promise.all(authors.map(author => postFollow(reader, author)));
  const expectedIds = [];
  for (const authorIndex of [
    0, 1, 2, 3, 4, 5, 0, 0, 0, 0, 3, 1, 5, 5, 2, 4, 0,
  ]) {
    expectedIds.unshift((await postLog(authors[authorIndex], album)).id);
  }

  const items = await fetchAllItems(reader, '/feed?limit=2');

  expect(items.map(({ log }) => log.id)).toEqual(expectedIds);
});
