import { expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { buildLogInput, createMember, postLog } from '../support/factories';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const member = await createMember(api);

const getAlbumDetails = async album =>
  (await member.get(`/catalogue/albums/${album.id}`)).body;
const getAlbumLogs = async album =>
  (await member.get(`/catalogue/albums/${album.id}/logs`)).body.items;

test('a log with stars sets the album totals', async () => {
  const album = await createAlbum(api);

  await postLog(member, album, { stars: 4 });

  expect(await getAlbumDetails(album)).toMatchObject({
    ratingSum: 4,
    ratingCount: 1,
    histogram: [0, 0, 0, 1, 0],
  });
});

test('a second log with stars replaces the rating, even if back-dated', async () => {
  const album = await createAlbum(api);
  await postLog(member, album, { stars: 4 });

  await postLog(member, album, { stars: 2, listenedOn: '2001-01-01' });

  expect(await getAlbumDetails(album)).toMatchObject({
    ratingSum: 2,
    ratingCount: 1,
    viewerRating: { stars: 2 },
  });
});

test('a log is saved with its trimmed review', async () => {
  const album = await createAlbum(api);

  const log = await postLog(member, album, {
    review: { body: ' Side two. ', hasSpoilers: true },
  });

  expect(log.review).toMatchObject({
    body: 'Side two.',
    hasSpoilers: true,
    editedAt: null,
  });
  expect(await getAlbumLogs(album)).toEqual([log]);
});

test('a whitespace-only review is no review', async () => {
  const log = await postLog(member, await createAlbum(api), {
    review: { body: ' \n ' },
  });

  expect(log.review).toBeNull();
});

test('review length is counted in code points', async () => {
  const body = '🎧'.repeat(5000);

  const log = await postLog(member, await createAlbum(api), {
    review: { body },
  });

  expect(log.review.body).toBe(body);
});

test('concurrent requests with one id create one log', async () => {
  const album = await createAlbum(api);
  const input = buildLogInput(album, { stars: 5 });

  const logs = await Promise.all(
    Array.from({ length: 8 }, () => postLog(member, album, input)),
  );

  expect(logs).toEqual(Array(8).fill(logs[0]));
  expect(await getAlbumLogs(album)).toHaveLength(1);
});

test('a repeated id with other fields returns the first log', async () => {
  const album = await createAlbum(api);
  const firstLog = await postLog(member, album, { stars: 5 });

  const repeatedLog = await postLog(member, album, {
    id: firstLog.id,
    stars: 1,
  });

  expect(repeatedLog).toEqual(firstLog);
  expect((await getAlbumDetails(album)).ratingSum).toBe(5);
});

test("another member's id is a 409 that reveals nothing", async () => {
  const album = await createAlbum(api);
  const otherLog = await postLog(await createMember(api), album, {
    review: { body: 'Private' },
  });

  const response = await member.post(
    '/logs',
    buildLogInput(album, { id: otherLog.id }),
  );

  expect(response.status).toBe(409);
  expect(response.body).toEqual({
    error: { code: 'conflict', message: 'id is already in use' },
  });
});

test('an unknown album is a 404', async () => {
  const response = await member.post('/logs', buildLogInput({ id: '999999' }));

  expect(response.status).toBe(404);
});

test.each([
  ['listenedOn', { listenedOn: '2999-01-01' }],
  ['listenedOn', { listenedOn: '2025-02-29' }],
  ['listenedOn', { listenedOn: '1899-12-31' }],
  ['listenedOn', { listenedOn: '2025-01-01T10:00:00Z' }],
  ['stars', { stars: 0 }],
  ['stars', { stars: 3.5 }],
  ['review.body', { review: { body: 'x'.repeat(5001) } }],
  ['review.body', { review: { body: 'a\0b' } }],
  ['review.body', { review: { body: 'a\uD83Cb' } }],
])(
  'an invalid %s is a 400 that names the field (case %#)',
  async (fieldPath, fields) => {
    const response = await member.post(
      '/logs',
      buildLogInput(await createAlbum(api), fields),
    );

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.error.fields)).toEqual([fieldPath]);
  },
);

test.each([
  ['no history', () => {}, false],
  ['an earlier log', album => postLog(member, album), true],
  ['a rating', album => member.put(`/ratings/${album.id}`, { stars: 3 }), true],
  [
    "another member's log",
    async album => postLog(await createMember(api), album, { stars: 3 }),
    false,
  ],
])(
  'a null isRelisten is derived from %s',
  async (_name, createHistory, expected) => {
    const album = await createAlbum(api);
    await createHistory(album);

    const log = await postLog(member, album, { isRelisten: null });

    expect(log.isRelisten).toBe(expected);
  },
);
