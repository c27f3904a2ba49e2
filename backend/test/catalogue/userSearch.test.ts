import { expect, test } from 'vitest';

import { createMember, updateProfileRow } from '../support/factories';
import { createTestApi } from '../support/testApi';
import { buildSearchUrl, searchIds, searchItems } from './searchClient';

const api = await createTestApi();
const viewer = await createMember(api);
const owl = await createMember(api, {
  handle: 'night_owl',
  displayName: 'Café Listener',
});

test.each(['night_owl', '@night', 'owl', 'nightowl', 'cafe list'])(
  '"%s" finds a member by handle or display name',
  async query => {
    expect(await searchItems(viewer, query, 'user')).toEqual([
      {
        id: owl.id,
        handle: 'night_owl',
        displayName: 'Café Listener',
        avatarKey: null,
      },
    ]);
  },
);

test('pages list the exact handle, then handle prefixes, then other matches', async () => {
  for (const handle of ['a_tape', 'tape_loop', 'tape']) {
    await createMember(api, { handle });
  }
  const getPage = async cursor =>
    (
      await viewer.get(
        buildSearchUrl('tape', { type: 'user', limit: 2, cursor }),
      )
    ).body;

  const firstPage = await getPage('');
  const secondPage = await getPage(firstPage.nextCursor);

  expect(
    [...firstPage.items, ...secondPage.items].map(user => user.handle),
  ).toEqual(['tape', 'tape_loop', 'a_tape']);
});

test('a changed display name replaces the old one', async () => {
  const member = await createMember(api, { displayName: 'Shellac' });

  await member.patch('/profile', { displayName: 'Minidisc' });

  expect(await searchIds(viewer, 'minidisc', 'user')).toEqual([member.id]);
  expect(await searchIds(viewer, 'shellac', 'user')).toEqual([]);
});

test('a block hides both members from each other', async () => {
  const blocker = await createMember(api);

  await api.db
    .insertInto('blocks')
    .values({ blocker_id: blocker.id, blocked_id: viewer.id })
    .execute();

  expect(await searchIds(viewer, blocker.handle, 'user')).toEqual([]);
  expect(await searchIds(blocker, viewer.handle, 'user')).toEqual([]);
});

test('an account that is being deleted is not listed', async () => {
  const member = await createMember(api);

  await updateProfileRow(api, member, { status: 'deleting' });

  expect(await searchIds(viewer, member.handle, 'user')).toEqual([]);
});
