import { expect, test } from 'vitest';

import { createSession } from '../../src/services/auth/sessions';
import { findOrCreateAccount } from '../../src/services/auth/signIn';
import {
  createMember,
  createUniqueEmail,
  createUniqueHandle,
} from '../support/factories';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();

const postProfileAsNewAccount = async fields => {
  const { accessToken } = await createSession(
    api.context,
    await findOrCreateAccount(api.db, createUniqueEmail()),
  );
  return api.createClient(accessToken).post('/profile', {
    handle: createUniqueHandle(),
    displayName: 'Vinyl Fan',
    favouriteGenres: ['jazz'],
    ...fields,
  });
};

test('the handle is lower-cased', async () => {
  expect(
    (await postProfileAsNewAccount({ handle: 'Vinyl_Fan' })).body.handle,
  ).toBe('vinyl_fan');
});

test('a handle in use is a 409', async () => {
  const { handle } = await createMember(api);

  expect((await postProfileAsNewAccount({ handle })).body.error.code).toBe(
    'handle_taken',
  );
});

test.each([
  { handle: 'ab' },
  { handle: 'has space' },
  { displayName: '  ' },
  { favouriteGenres: [] },
  { favouriteGenres: ['jazz', 'jazz'] },
  { favouriteGenres: ['rock', 'pop', 'jazz', 'folk', 'punk', 'metal'] },
])('POST /profile rejects %j', async fields => {
  const { body } = await postProfileAsNewAccount(fields);

  expect(Object.keys(body.error.fields)).toEqual(Object.keys(fields));
});

test('PATCH /profile changes only the given editable fields', async () => {
  const member = await createMember(api);
  const { body: originalProfile } = await member.get('/profile');

  const { body } = await member.patch('/profile', {
    bio: 'No skips.',
    role: 'moderator',
  });

  expect(body).toEqual({ ...originalProfile, bio: 'No skips.' });
});

test('a pinned album must exist', async () => {
  const member = await createMember(api);

  expect(
    (await member.patch('/profile', { pinnedAlbumIds: ['999999'] })).status,
  ).toBe(400);
});
