import { readdir } from 'node:fs/promises';

import pg from 'pg';
import { expect, test } from 'vitest';

import { startWorker } from '../../src/jobs/worker';
import { processAccountDeletions } from '../../src/services/account/deletion';
import { storeAvatar } from '../../src/services/profiles/avatars';
import { createAlbum } from '../support/albumFactory';
import { createConversation, createMessage } from '../support/chat';
import {
  buildLogInput,
  createMember,
  postLog,
  updateProfileRow,
} from '../support/factories';
import { SMALL_PNG } from '../support/images';
import { createTestApi } from '../support/testApi';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERSONAL_TEXT = 'personalmarker';

const api = await createTestApi();

const requestDeletion = member =>
  member.delete('/account', { confirmation: member.handle });

const runDeletionJobAfterDays = async (member, dayCount) => {
  await updateProfileRow(api, member, {
    deletion_requested_at: new Date(Date.now() - dayCount * DAY_MS),
  });
  await processAccountDeletions(api.context);
};

/** Searches the text of every row of every table that the database lists. */
const findTablesContaining = async values => {
  const { pool } = api.context;
  const tables = await pool.query(
    "select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
  );
  // A bytea column prints as hexadecimal.
  const patterns = values.flatMap(value => [
    `%${value}%`,
    `%${Buffer.from(value).toString('hex')}%`,
  ]);
  const tableNames = [];
  for (const { schemaname, tablename } of tables.rows) {
    const table = [schemaname, tablename].map(pg.escapeIdentifier).join('.');
    const matches = await pool.query(
      `select from ${table} as table_row where table_row::text like any($1)`,
      [patterns],
    );
    if (matches.rowCount > 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
};

/** Lists the tables that have a foreign key to an account or a profile. */
const listUserTables = async () => {
  const { rows } = await api.context.pool.query(
    "select distinct conrelid::regclass::text as name from pg_constraint where confrelid in ('accounts'::regclass, 'profiles'::regclass)",
  );
  return rows.map(({ name }) => name);
};

const createMemberWithAllRecords = async () => {
  const {
    sender: member,
    recipient: friend,
    threadId,
  } = await createConversation(api);
  const album = await createAlbum(api);
  const friendLog = await postLog(friend, album, { review: { body: 'Kept' } });
  const historyFile = new FormData();
  historyFile.append(
    'file',
    new Blob([`artist,album,rating,review\nA,B,5,${PERSONAL_TEXT}`]),
    'history.csv',
  );

  await createMessage(api, member, threadId, PERSONAL_TEXT);
  await member.patch('/profile', {
    bio: PERSONAL_TEXT,
    ...(await storeAvatar(api.context, member.id, SMALL_PNG)),
  });
  await member.post('/auth/code', { email: member.email });
  await member.post(
    '/logs',
    buildLogInput(album, { stars: 3, review: { body: PERSONAL_TEXT } }),
  );
  await member.put(`/reviews/${friendLog.review.id}/like`);
  await member.put(`/listen-later/${album.id}`, { note: PERSONAL_TEXT });
  await member.put(`/dismissals/${album.id}`);
  await member.post('/catalogue/albums', {
    artistName: 'The Test Pressings',
    title: 'Shared',
  });
  await member.post('/rankings', {
    title: PERSONAL_TEXT,
    albumIds: [album.id],
    state: 'published',
  });
  await member.post('/blocks', { userId: (await createMember(api)).id });
  await member.post('/reports', {
    targetType: 'profile',
    targetId: friend.id,
    reason: 'other',
    note: PERSONAL_TEXT,
  });
  await friend.post('/reports', {
    targetType: 'profile',
    targetId: member.id,
    reason: 'spam',
  });
  await member.post('/device-tokens', {
    token: PERSONAL_TEXT,
    platform: 'ios',
  });
  await member.post('/imports', historyFile);
  await api.db
    .insertInto('import_matches')
    .values({ user_id: member.id, reference_key: 'a/b', album_id: album.id })
    .execute();
  await api.db
    .insertInto('hidden_targets')
    .values({
      target_type: 'profile',
      target_id: member.id,
      target_user_id: member.id,
    })
    .execute();
  return member;
};

test('a wrong confirmation deletes nothing', async () => {
  const member = await createMember(api);

  const { body } = await member.delete('/account', {
    confirmation: 'someone_else',
  });

  expect(body.error.code).toBe('confirmation_mismatch');
  expect((await member.get('/profile')).body.status).toBe('active');
});

test('deletion hides reviews at once', async () => {
  const member = await createMember(api);
  const { album } = await postLog(member, await createAlbum(api), {
    review: { body: 'Gone' },
  });

  await requestDeletion(member);

  expect(
    (await api.guest.get(`/catalogue/albums/${album.id}/reviews`)).body.items,
  ).toEqual([]);
});

test('deletion ends access', async () => {
  const member = await createMember(api);

  await requestDeletion(member);

  expect((await member.get('/profile')).body.error.status).toBe('deleting');
  expect(
    (await member.post('/auth/refresh', { refreshToken: member.refreshToken }))
      .status,
  ).toBe(401);
});

test('the worker takes ratings and likes out of the totals', async ({
  onTestFinished,
}) => {
  const worker = await startWorker(api.context);
  onTestFinished(() => worker.stop());
  const [member, otherMember] = [
    await createMember(api),
    await createMember(api),
  ];
  const { album, review } = await postLog(otherMember, await createAlbum(api), {
    stars: 2,
    review: { body: 'Kept' },
  });
  await member.put(`/ratings/${album.id}`, { stars: 5 });
  await member.put(`/reviews/${review.id}/like`);

  await requestDeletion(member);

  await expect
    .poll(() => api.guest.get(`/catalogue/albums/${album.id}`), {
      timeout: 30_000,
    })
    .toMatchObject({ body: { ratingSum: 2, ratingCount: 1 } });
  expect(
    (await api.guest.get(`/catalogue/albums/${album.id}/reviews`)).body.items,
  ).toMatchObject([{ likeCount: 0 }]);
});

test('the account is not purged before 7 days have passed', async () => {
  const member = await createMember(api);
  await requestDeletion(member);

  await runDeletionJobAfterDays(member, 6.9);

  expect(await findTablesContaining([member.email])).toContain('accounts');
});

test('after the purge, no row or file holds the id, address or text', async () => {
  const member = await createMemberWithAllRecords();
  expect(await findTablesContaining([member.id])).toEqual(
    expect.arrayContaining(await listUserTables()),
  );
  await requestDeletion(member);

  await runDeletionJobAfterDays(member, 7.1);

  expect(
    await findTablesContaining([
      member.id,
      member.email,
      member.handle,
      PERSONAL_TEXT,
    ]),
  ).toEqual([]);
  const mediaEntries = await readdir(api.mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  expect(mediaEntries.filter(entry => entry.isFile())).toEqual([]);
});

test('the avatar stops being served before the purge', async () => {
  const member = await createMember(api);
  const { avatarKey } = await storeAvatar(api.context, member.id, SMALL_PNG);
  await requestDeletion(member);

  await processAccountDeletions(api.context);

  expect((await api.guest.get(`/media/avatars/${avatarKey}.jpg`)).status).toBe(
    404,
  );
});
