import { describe, expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { createMember, postLog } from '../support/factories';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const author = await createMember(api);
const reader = await createMember(api);

const listReviews = async (album, query = '') =>
  (await reader.get(`/catalogue/albums/${album.id}/reviews${query}`)).body
    .items;

const postReviewedLog = async (fields = {}) =>
  postLog(author, await createAlbum(api), {
    review: { body: 'Original' },
    ...fields,
  });

describe('editing', () => {
  test('an old log can gain a review', async () => {
    const log = await postLog(author, await createAlbum(api), { stars: 3 });

    await author.post('/reviews', {
      logId: log.id,
      body: 'Later thoughts',
      hasSpoilers: false,
    });

    expect(await listReviews(log.album)).toMatchObject([
      { body: 'Later thoughts', stars: 3, editedAt: null },
    ]);
  });

  test('repeating POST /reviews returns the same review', async () => {
    const log = await postReviewedLog();

    expect(
      (await author.post('/reviews', { logId: log.id, body: 'Original' })).body,
    ).toEqual(log.review);
  });

  test('POST /reviews does not overwrite a different review', async () => {
    const log = await postReviewedLog();

    expect(
      (await author.post('/reviews', { logId: log.id, body: 'Other' })).status,
    ).toBe(409);
  });

  test('changing the body sets editedAt', async () => {
    const log = await postReviewedLog();

    const { body } = await author.patch(`/logs/${log.id}`, {
      review: { body: 'Changed' },
    });

    expect(body.review).toMatchObject({
      id: log.review.id,
      body: 'Changed',
      editedAt: expect.any(String),
    });
  });

  test('changing only the spoiler flag does not set editedAt', async () => {
    const log = await postReviewedLog();

    const { body } = await author.patch(`/reviews/${log.review.id}`, {
      hasSpoilers: true,
    });

    expect(body).toMatchObject({ hasSpoilers: true, editedAt: null });
  });

  test('deleting a review keeps its log', async () => {
    const log = await postReviewedLog();

    await author.delete(`/reviews/${log.review.id}`);

    expect(
      (await author.get(`/catalogue/albums/${log.album.id}/logs`)).body.items,
    ).toEqual([{ ...log, review: null }]);
  });

  test('deleting a log deletes its review', async () => {
    const log = await postReviewedLog();

    await author.delete(`/logs/${log.id}`);

    expect(await listReviews(log.album)).toEqual([]);
  });

  test.each(['patch', 'delete'])(
    "%s on another member's review is a 404",
    async method => {
      const log = await postReviewedLog();

      expect(
        (await reader[method](`/reviews/${log.review.id}`, { body: 'Changed' }))
          .status,
      ).toBe(404);
    },
  );
});

describe('listing', () => {
  test("a review shows its own log's stars, not the current rating", async () => {
    const log = await postReviewedLog({ stars: 2 });
    await author.put(`/ratings/${log.album.id}`, { stars: 5 });

    expect(await listReviews(log.album)).toMatchObject([{ stars: 2 }]);
  });

  test.each([
    ['popular', ['Original', 'Newer']],
    ['recent', ['Newer', 'Original']],
  ])('sort=%s', async (sort, expectedBodies) => {
    const { album, review } = await postReviewedLog();
    await reader.put(`/reviews/${review.id}/like`);
    await postLog(author, album, { review: { body: 'Newer' } });

    expect(
      (await listReviews(album, `?sort=${sort}`)).map(({ body }) => body),
    ).toEqual(expectedBodies);
  });

  test('300 reviews with equal sort values each appear once, although one is added midway', async () => {
    const album = await createAlbum(api);
    const row = {
      user_id: author.id,
      album_id: album.id,
      body: 'Same',
      search_text: '',
      has_spoilers: false,
    };
    const insertedRows = await api.db
      .insertInto('reviews')
      .values(Array(300).fill(row))
      .returning('id')
      .execute();

    const ids = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await reader.get(
        `/catalogue/albums/${album.id}/reviews?cursor=${cursor}`,
      );
      ids.push(...body.items.map(({ id }) => id));
      cursor = body.nextCursor;
      if (ids.length === 100) {
        await postLog(author, album, { review: { body: 'Added midway' } });
      }
    }

    expect(ids.sort()).toEqual(insertedRows.map(({ id }) => id).sort());
  });
});

describe('likes', () => {
  test('concurrent likes by one member count once', async () => {
    const { album, review } = await postReviewedLog();

    await Promise.all(
      [1, 2, 3].map(() => reader.put(`/reviews/${review.id}/like`)),
    );

    expect(await listReviews(album)).toMatchObject([
      { likeCount: 1, isLiked: true },
    ]);
  });

  test('removing a like twice leaves the count at zero', async () => {
    const { review } = await postReviewedLog();
    await reader.put(`/reviews/${review.id}/like`);
    await reader.delete(`/reviews/${review.id}/like`);

    expect((await reader.delete(`/reviews/${review.id}/like`)).body).toEqual({
      likeCount: 0,
      isLiked: false,
    });
  });
});
