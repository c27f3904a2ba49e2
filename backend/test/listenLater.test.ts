import { expect, test } from 'vitest';

import { createAlbum } from './support/albumFactory';
import { createMember, postLog, updateProfileRow } from './support/factories';
import { createTestApi } from './support/testApi';

const FIRST_DATE = '2026-03-01T10:00:00.000Z';
const LATER_DATE = '2026-04-01T10:00:00.000Z';

const api = await createTestApi();
const album = await createAlbum(api);
const itemPath = `/listen-later/${album.id}`;

const getItems = async member => (await member.get('/listen-later')).body.items;

const createMemberWithItem = async () => {
  const member = await createMember(api);
  await member.put(itemPath, { note: 'for the train', addedAt: FIRST_DATE });
  return member;
};

test('a PUT with no body saves the album', async () => {
  const member = await createMember(api);

  const { body } = await member.put(itemPath);

  expect(body).toEqual({ album, note: null, addedAt: expect.any(String) });
  expect(await getItems(member)).toEqual([body]);
});

test.each([undefined, {}, { addedAt: LATER_DATE }])(
  'saving again with %j keeps the first date and the note',
  async body => {
    const member = await createMemberWithItem();

    await member.put(itemPath, body);

    expect(await getItems(member)).toEqual([
      { album, note: 'for the train', addedAt: FIRST_DATE },
    ]);
  },
);

test.each([
  ['  from Sam ', 'from Sam'],
  ['🎧'.repeat(200), '🎧'.repeat(200)],
  ['   ', null],
  [null, null],
])('a sent note replaces the stored one (%#)', async (note, expectedNote) => {
  const member = await createMemberWithItem();

  await member.put(itemPath, { note });

  expect(await getItems(member)).toEqual([
    { album, note: expectedNote, addedAt: FIRST_DATE },
  ]);
});

test('an earlier offline save that arrives second sets the date', async () => {
  const member = await createMember(api);
  await member.put(itemPath, { addedAt: LATER_DATE });

  const { body } = await member.put(itemPath, { addedAt: FIRST_DATE });

  expect(body.addedAt).toBe(FIRST_DATE);
});

test('a future addedAt is clamped to the current time', async () => {
  const member = await createMember(api);
  const startTime = Date.now();

  const { body } = await member.put(itemPath, {
    addedAt: '9999-12-31T23:59:59.999Z',
  });

  expect(Date.parse(body.addedAt)).toBeGreaterThanOrEqual(startTime);
  // PostgreSQL rounds to the nearest millisecond.
  expect(Date.parse(body.addedAt)).toBeLessThanOrEqual(Date.now() + 1);
});

test.each([
  ['note', 'x'.repeat(201)],
  ['note', 'a\0b'],
  ['note', '\ud800'],
  ['addedAt', 'yesterday'],
  ['addedAt', '2026-02-30T00:00:00Z'],
  ['addedAt', '0000-01-01T00:00:00Z'],
])('an invalid %s is rejected (%#)', async (fieldName, value) => {
  const member = await createMember(api);

  const { status, body } = await member.put(itemPath, { [fieldName]: value });

  expect(status).toBe(400);
  expect(body.error.fields).toHaveProperty(fieldName);
});

test('an unknown album is a 404', async () => {
  const member = await createMember(api);

  expect((await member.put('/listen-later/999999')).status).toBe(404);
});

test('concurrent saves create one item', async () => {
  const member = await createMember(api);

  const responses = await Promise.all(
    Array.from({ length: 8 }, () => member.put(itemPath)),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(200));
  expect(await getItems(member)).toHaveLength(1);
});

test('removal is idempotent', async () => {
  const member = await createMemberWithItem();
  await member.delete(itemPath);

  const { status } = await member.delete(itemPath);

  expect(status).toBe(204);
  expect(await getItems(member)).toEqual([]);
});

test("a member does not see another member's items", async () => {
  await createMemberWithItem();

  expect(await getItems(await createMember(api))).toEqual([]);
});

test("removal leaves another member's item", async () => {
  const member = await createMemberWithItem();
  const otherMember = await createMemberWithItem();

  await otherMember.delete(itemPath);

  expect(await getItems(member)).toHaveLength(1);
});

test('logging an album leaves it in the list', async () => {
  const member = await createMemberWithItem();

  await postLog(member, album);

  expect(await getItems(member)).toHaveLength(1);
});

test('a suspended member cannot save', async () => {
  const member = await createMember(api);
  await updateProfileRow(api, member, { status: 'suspended' });

  expect((await member.put(itemPath)).status).toBe(403);
});

test('paging returns each of 300 items with one date exactly once', async () => {
  const member = await createMember(api);
  const savedIds = [];
  for (let index = 0; index < 300; index++) {
    const { id } = await createAlbum(api);
    await member.put(`/listen-later/${id}`, { addedAt: FIRST_DATE });
    savedIds.unshift(id);
  }

  const listedIds = [];
  let cursor = '';
  while (cursor !== null) {
    const { body } = await member.get(`/listen-later?cursor=${cursor}`);
    listedIds.push(...body.items.map(item => item.album.id));
    cursor = body.nextCursor;
    // An item added after the first page must not shift the later pages.
    await member.put(itemPath);
  }

  expect(listedIds).toEqual(savedIds);
}, 60_000);
