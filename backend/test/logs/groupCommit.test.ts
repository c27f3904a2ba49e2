import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { runUserTransaction } from '../../src/db/userTransaction';
import { createLogWriter } from '../../src/services/logs/createLog';
import { createAlbum } from '../support/albumFactory';
import { buildLogInput, createMember, postLog } from '../support/factories';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const firstMember = await createMember(api);
const secondMember = await createMember(api);
const writeLog = createLogWriter(api.db);

const saveLog = (member, album, fields) =>
  writeLog(member.id, buildLogInput(album, fields));
const getAlbumDetails = async (member, album) =>
  (await member.get(`/catalogue/albums/${album.id}`)).body;
const getAlbumLogs = async (member, album) =>
  (await member.get(`/catalogue/albums/${album.id}/logs`)).body.items;

test('concurrent logs of two members share a transaction', async () => {
  const album = await createAlbum(api);

  await Promise.all([
    saveLog(firstMember, album),
    saveLog(secondMember, album),
  ]);

  const { rows } =
    await sql`select xmin as transaction_id from logs where album_id = ${album.id}`.execute(
      api.db,
    );
  expect(rows).toEqual([rows[0], rows[0]]);
});

test('each member of a batch gets their own log and review', async () => {
  const album = await createAlbum(api);

  const [firstLog, secondLog] = await Promise.all([
    saveLog(firstMember, album),
    saveLog(secondMember, album, { review: { body: 'Second' } }),
  ]);

  expect([firstLog.review, secondLog.review.body]).toEqual([null, 'Second']);
  expect(await getAlbumLogs(firstMember, album)).toEqual([firstLog]);
  expect(await getAlbumLogs(secondMember, album)).toEqual([secondLog]);
});

test('a batch adds up its changes to the totals of one album', async () => {
  const album = await createAlbum(api);
  await postLog(firstMember, album, { stars: 1 });

  await Promise.all([
    saveLog(firstMember, album, { stars: 4 }),
    saveLog(secondMember, album, { stars: 4 }),
  ]);

  const { histogram } = await getAlbumDetails(api.guest, album);
  expect(histogram).toEqual([0, 0, 0, 2, 0]);
});

test("the later of one member's concurrent logs gives the rating", async () => {
  const album = await createAlbum(api);

  await Promise.all([
    saveLog(firstMember, album, { stars: 5 }),
    saveLog(firstMember, album, { stars: 2 }),
  ]);

  expect(await getAlbumLogs(firstMember, album)).toHaveLength(2);
  expect(await getAlbumDetails(firstMember, album)).toMatchObject({
    histogram: [0, 1, 0, 0, 0],
    viewerRating: { stars: 2 },
  });
});

test('a log of an unknown album does not fail the rest of its batch', async () => {
  const album = await createAlbum(api);

  const [failure, success] = await Promise.allSettled([
    saveLog(firstMember, { id: '999999' }),
    saveLog(secondMember, album),
  ]);

  expect(failure.status).toBe('rejected');
  expect(await getAlbumLogs(secondMember, album)).toEqual([success.value]);
});

test('an id that two members of a batch use belongs to the first', async () => {
  const album = await createAlbum(api);
  const { id } = buildLogInput(album);

  const [success, failure] = await Promise.allSettled([
    saveLog(firstMember, album, { id }),
    saveLog(secondMember, album, { id, review: { body: 'Second' } }),
  ]);

  expect(success.value).toMatchObject({ id, review: null });
  expect(failure.reason.code).toBe('conflict');
});

test("a batch does not wait for a member's open transaction", async () => {
  const album = await createAlbum(api);
  let blockedSave;

  await runUserTransaction(api.db, firstMember.id, async () => {
    blockedSave = saveLog(firstMember, album);
    await saveLog(secondMember, album);
    expect(await getAlbumLogs(firstMember, album)).toEqual([]);
  });

  const log = await blockedSave;
  expect(await getAlbumLogs(firstMember, album)).toEqual([log]);
});
