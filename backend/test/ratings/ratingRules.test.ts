import { expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { createMember, postLog } from '../support/factories';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const member = await createMember(api);

const getStars = async album =>
  (await member.get(`/catalogue/albums/${album.id}`)).body.viewerRating
    ?.stars ?? null;

/** Creates an album with one log for each entry of `logStars`, in order. */
const createLoggedAlbum = async (...logStars) => {
  const album = await createAlbum(api);
  const logs = [];
  for (const stars of logStars) {
    logs.push(await postLog(member, album, { stars }));
  }
  return { album, logs };
};

test('a log without stars leaves the rating alone', async () => {
  const { album } = await createLoggedAlbum(4, null);

  expect(await getStars(album)).toBe(4);
});

test("changing an older log's stars changes the rating", async () => {
  const { album, logs } = await createLoggedAlbum(4, 2);

  await member.patch(`/logs/${logs[0].id}`, { stars: 5 });

  expect(await getStars(album)).toBe(5);
});

test("resending an older log's stars leaves the rating alone", async () => {
  const { album, logs } = await createLoggedAlbum(4, 2);

  await member.patch(`/logs/${logs[0].id}`, {
    stars: 4,
    listenedOn: '2026-07-01',
  });

  expect(await getStars(album)).toBe(2);
});

test('deleting the source log falls back to the stars given last', async () => {
  const { album, logs } = await createLoggedAlbum(1, 3, 5);

  await member.delete(`/logs/${logs[2].id}`);

  expect(await getStars(album)).toBe(3);
});

test("clearing the source log's stars falls back to an earlier direct rating", async () => {
  const album = await createAlbum(api);
  await member.put(`/ratings/${album.id}`, { stars: 2 });
  const log = await postLog(member, album, { stars: 5 });

  await member.patch(`/logs/${log.id}`, { stars: null });

  expect(await getStars(album)).toBe(2);
});

test('deleting the last log removes even a direct rating', async () => {
  const { album, logs } = await createLoggedAlbum(4);
  await member.put(`/ratings/${album.id}`, { stars: 2 });

  await member.delete(`/logs/${logs[0].id}`);

  expect(await getStars(album)).toBeNull();
});

test('deleting a log does not restore a removed rating', async () => {
  const { album, logs } = await createLoggedAlbum(3, 4);
  await member.delete(`/ratings/${album.id}`);

  await member.delete(`/logs/${logs[1].id}`);

  expect(await getStars(album)).toBeNull();
});

test('a direct rating creates no log and no activity', async () => {
  const rater = await createMember(api);

  await rater.put(`/ratings/${(await createAlbum(api)).id}`, { stars: 5 });

  expect(
    await api.db
      .selectFrom('logs')
      .selectAll()
      .where('user_id', '=', rater.id)
      .execute(),
  ).toEqual([]);
  expect(
    await api.db
      .selectFrom('activities')
      .selectAll()
      .where('actor_id', '=', rater.id)
      .execute(),
  ).toEqual([]);
});

test.each(['patch', 'delete'])(
  "%s on another member's log is a 404",
  async method => {
    const { album, logs } = await createLoggedAlbum(4);
    const stranger = await createMember(api);

    const { status } = await stranger[method](`/logs/${logs[0].id}`, {
      stars: 1,
    });

    expect(status).toBe(404);
    expect(await getStars(album)).toBe(4);
  },
);
