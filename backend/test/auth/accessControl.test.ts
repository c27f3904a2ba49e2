import { expect, test } from 'vitest';

import { createSession } from '../../src/services/auth/sessions';
import { findOrCreateAccount } from '../../src/services/auth/signIn';
import {
  createMember,
  createUniqueEmail,
  updateProfileRow,
} from '../support/factories';
import { listOperations } from '../support/openapi';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const operations = await listOperations(api);

const PUBLIC_OPERATIONS = [
  'GET /chat',
  'GET /health',
  'GET /media/{directory}/{fileName}',
  'GET /openapi.json',
  'POST /auth/code',
  'POST /auth/refresh',
  'POST /auth/sign-out',
  'POST /auth/verify',
];

const GUEST_READS = [
  'GET /catalogue/albums/{id}',
  'GET /catalogue/albums/{id}/reviews',
  'GET /catalogue/artists/{id}',
  'GET /catalogue/artists/{id}/albums',
  'GET /catalogue/search',
  'GET /rankings/{id}',
  'GET /tierlists/{id}',
  'GET /users/{id}',
  'GET /users/{id}/followers',
  'GET /users/{id}/following',
  'GET /users/{id}/logs',
  'GET /users/{id}/rankings',
  'GET /users/{id}/tierlists',
];

const SUSPENDED_WRITES = ['DELETE /account', 'POST /blocks'];

/** Calls every operation and returns the names of those that do not fail with `errorCode`. */
const findOperationsWithoutError = async (client, errorCode) => {
  const names = [];
  for (const { method, path, name } of operations) {
    const { body } = await client[method](path.replaceAll(/{\w+}/g, '1'));
    if (body?.error?.code !== errorCode) {
      names.push(name);
    }
  }
  return names.sort();
};

test('a guest reaches only the public routes and the guest reads', async () => {
  expect(
    await findOperationsWithoutError(api.guest, 'unauthenticated'),
  ).toEqual([...PUBLIC_OPERATIONS, ...GUEST_READS].sort());
});

test('a forged token reaches only the public routes', async () => {
  const [header, payload] = (await createMember(api)).accessToken.split('.');
  const client = api.createClient(`${header}.${payload}.${'A'.repeat(43)}`);

  expect(await findOperationsWithoutError(client, 'unauthenticated')).toEqual(
    PUBLIC_OPERATIONS,
  );
});

test('a deleting account reaches only the public routes', async () => {
  const member = await createMember(api);
  await updateProfileRow(api, member, { status: 'deleting' });

  expect(await findOperationsWithoutError(member, 'account_deleting')).toEqual(
    PUBLIC_OPERATIONS,
  );
});

test('a suspended account can make only the listed writes', async () => {
  const member = await createMember(api);
  await updateProfileRow(api, member, { status: 'suspended' });

  const names = await findOperationsWithoutError(member, 'account_suspended');

  expect(
    names.filter(
      name => !name.startsWith('GET') && !PUBLIC_OPERATIONS.includes(name),
    ),
  ).toEqual(SUSPENDED_WRITES);
});

test('a member route requires a profile', async () => {
  const { accessToken } = await createSession(
    api.context,
    await findOrCreateAccount(api.db, createUniqueEmail()),
  );

  const { body } = await api
    .createClient(accessToken)
    .put('/ratings/1', { stars: 3 });

  expect(body.error.code).toBe('profile_required');
});
