import { randomUUID } from 'node:crypto';

import { parse } from 'csv-parse/sync';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { storeAvatar } from '../../src/services/profiles/avatars';
import { createAlbum } from '../support/albumFactory';
import { downloadExport } from '../support/exportArchive';
import { createMember, postLog, updateProfileRow } from '../support/factories';
import { postRanking, postTierList } from '../support/listFactory';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const album = await createAlbum(api, { artistName: 'Björk', title: 'Début' });
const otherAlbum = await createAlbum(api, {
  artistName: 'Björk',
  title: 'Post',
});

const downloadCsv = async (member, fileName) => {
  const { files } = await downloadExport(member);
  return parse(Buffer.from(files[fileName]), { bom: true, columns: true });
};

const insertRow = (tableName, values) =>
  api.db.insertInto(tableName).values(values).returningAll().executeTakeFirst();

const insertThread = async (members, messages) => {
  const [first_user_id, second_user_id] = members.map(({ id }) => id).sort();
  const thread = await insertRow('threads', { first_user_id, second_user_id });
  await insertRow(
    'messages',
    messages.map((message, index) => ({
      id: randomUUID(),
      thread_id: thread.id,
      sequence_number: index + 1,
      ...message,
    })),
  );
};

test('an empty account exports every file, and a versioned JSON file', async () => {
  const member = await createMember(api);

  const { files, json } = await downloadExport(member);

  expect(Object.keys(files)).toEqual([
    'fullspin.json',
    'diary.csv',
    'ratings.csv',
    'listen-later.csv',
  ]);
  expect(json).toMatchObject({
    format: 'fullspin',
    version: 1,
    profile: { email: member.email, handle: member.handle },
    logs: [],
  });
});

test('diary.csv keeps accents, quotes and line breaks', async () => {
  const member = await createMember(api);
  const body = 'She sings "jóga",\nthen stops. 🎻';
  await postLog(member, album, {
    listenedOn: '2025-09-30',
    stars: 4,
    review: { body },
  });

  expect(await downloadCsv(member, 'diary.csv')).toEqual([
    {
      Artist: 'Björk',
      Album: 'Début',
      Year: '1997',
      Date: '2025-09-30',
      Stars: '4',
      Relisten: 'no',
      Review: body,
      Spoilers: 'no',
      'Fullspin Album ID': album.id,
    },
  ]);
});

test.each(['diary.csv', 'ratings.csv', 'listen-later.csv'])(
  '%s starts with a UTF-8 byte-order mark',
  async fileName => {
    const { files } = await downloadExport(await createMember(api));

    expect([...files[fileName].subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  },
);

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'the text %s is not a formula in any CSV file',
  async text => {
    const member = await createMember(api);
    const formulaAlbum = await createAlbum(api, { title: text });
    await postLog(member, formulaAlbum, { stars: 3, review: { body: text } });
    await member.put(`/listen-later/${album.id}`, { note: text });

    const [log] = await downloadCsv(member, 'diary.csv');
    const [rating] = await downloadCsv(member, 'ratings.csv');
    const [item] = await downloadCsv(member, 'listen-later.csv');

    expect([log.Review, rating.Album, item.Note]).toEqual(
      Array(3).fill(`'${text}`),
    );
  },
);

test('lists keep their order and name their albums', async () => {
  const member = await createMember(api);
  await postTierList(member, { S: [otherAlbum, album], A: [] });
  await postRanking(member, [otherAlbum, album], { state: 'draft' });

  const { json } = await downloadExport(member);

  const albums = [{ title: 'Post' }, { title: 'Début' }];
  expect(json).toMatchObject({
    tierLists: [
      {
        tiers: [
          { label: 'S', albums },
          { label: 'A', albums: [] },
        ],
      },
    ],
    rankings: [{ state: 'draft', albums }],
  });
});

test('follows, likes and dismissals are exported', async () => {
  const member = await createMember(api);
  const friend = await createMember(api);
  const { review } = await postLog(friend, album, { review: { body: 'Good' } });
  await member.post('/follows', { userId: friend.id });
  await friend.post('/follows', { userId: member.id });
  await insertRow('review_likes', { review_id: review.id, user_id: member.id });
  await insertRow('dismissals', { user_id: member.id, album_id: album.id });

  expect((await downloadExport(member)).json).toMatchObject({
    logs: [],
    following: [{ user: { handle: friend.handle }, state: 'active' }],
    followers: [{ user: { handle: friend.handle }, state: 'active' }],
    likes: [{ reviewId: review.id }],
    dismissals: [{ album: { id: album.id } }],
  });
});

test('a block and a report are exported to their author only', async () => {
  const author = await createMember(api);
  const target = await createMember(api);
  await author.post('/blocks', { userId: target.id });
  await insertRow('reports', {
    reporter_id: author.id,
    target_type: 'profile',
    target_id: target.id,
    target_user_id: target.id,
    reason: 'spam',
    note: 'Adverts',
  });

  expect((await downloadExport(author)).json).toMatchObject({
    blocks: [{ user: { id: target.id } }],
    reports: [{ note: 'Adverts' }],
  });
  expect((await downloadExport(target)).json).toMatchObject({
    blocks: [],
    reports: [],
  });
});

test('messages are exported both ways, except a received one that a moderator hid', async () => {
  const member = await createMember(api);
  const friend = await createMember(api);
  await insertThread(
    [member, friend],
    [
      { sender_id: member.id, body: 'Hello' },
      { sender_id: friend.id, body: 'Abuse', visibility: 'hidden' },
      { sender_id: friend.id, body: 'Hi' },
    ],
  );

  expect((await downloadExport(member)).json.messages).toMatchObject([
    { direction: 'sent', body: 'Hello', otherUser: { id: friend.id } },
    { direction: 'received', body: 'Hi' },
  ]);
});

test('the avatar is exported as stored', async () => {
  const member = await createMember(api);
  const image = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'red' },
  })
    .png()
    .toBuffer();
  const { avatarKey } = await storeAvatar(api.context, member.id, image);
  await member.patch('/profile', { avatarKey });

  const { files } = await downloadExport(member);

  const stored = await member.get(`/media/avatars/${avatarKey}.jpg`);
  expect(Buffer.from(files['avatar.jpg'])).toEqual(stored.body);
});

test('a suspended account can export', async () => {
  const member = await createMember(api);
  await postLog(member, album);
  await updateProfileRow(api, member, { status: 'suspended' });

  expect((await downloadExport(member)).json.logs).toHaveLength(1);
});
