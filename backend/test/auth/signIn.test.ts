import { describe, expect, test } from 'vitest';

import { storePassword } from '../../src/services/auth/credentials';
import { createMember, createUniqueEmail } from '../support/factories';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();

// Each call uses a new client address, so that only the per-address tests reach that limit.
const postAsGuest = (url, body) => api.createClient().post(url, body);
const postVerify = body => postAsGuest('/auth/verify', body);

const requestCode = async email => {
  await postAsGuest('/auth/code', { email });
  return api.sentMails.at(-1).subject.match(/\d{6}/)[0];
};

const getWrongCode = code => (code === '000000' ? '000001' : '000000');

const repeatRequest = async (count, sendRequest) => {
  for (let index = 0; index < count; index++) {
    await sendRequest();
  }
};

const createMemberWithPassword = async password => {
  const member = await createMember(api);
  await storePassword(api.db, member.id, password);
  return member;
};

describe('codes', () => {
  test('a code signs a new address in, without a profile', async () => {
    const email = createUniqueEmail();

    const { body } = await postVerify({
      email,
      code: await requestCode(email),
    });

    expect(body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      profile: null,
    });
  });

  test('the address is trimmed and lower-cased', async () => {
    const member = await createMember(api);
    const code = await requestCode(member.email);

    const { body } = await postVerify({
      email: ` ${member.email.toUpperCase()} `,
      code,
    });

    expect(body.profile.id).toBe(member.id);
  });

  test('concurrent uses of one code succeed once', async () => {
    const email = createUniqueEmail();
    const code = await requestCode(email);

    const responses = await Promise.all(
      [1, 2, 3].map(() => postVerify({ email, code })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 401, 401,
    ]);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i wrong attempts, the right code gets a %i',
    async (attemptCount, expectedStatus) => {
      const email = createUniqueEmail();
      const code = await requestCode(email);
      await repeatRequest(attemptCount, () =>
        postVerify({ email, code: getWrongCode(code) }),
      );

      expect((await postVerify({ email, code })).status).toBe(expectedStatus);
    },
  );

  test('an expired code is rejected', async () => {
    const email = createUniqueEmail();
    const code = await requestCode(email);
    await api.db
      .updateTable('sign_in_codes')
      .set({ expires_at: new Date(Date.now() - 1) })
      .where('email', '=', email)
      .execute();

    expect((await postVerify({ email, code })).body.error.code).toBe(
      'invalid_code',
    );
  });

  test('the code is stored hashed', async () => {
    const email = createUniqueEmail();
    const code = await requestCode(email);

    const row = await api.db
      .selectFrom('sign_in_codes')
      .select('code_hash')
      .where('email', '=', email)
      .executeTakeFirst();

    expect(row.code_hash).not.toContain(code);
  });

  test('the mail is in the requested language', async () => {
    await postAsGuest('/auth/code', {
      email: createUniqueEmail(),
      language: 'es',
    });

    expect(api.sentMails.at(-1).subject).toMatch(/^\d{6} es tu código/);
  });
});

describe('passwords', () => {
  test('a password signs its member in', async () => {
    const member = await createMemberWithPassword('side a, side b');

    const { body } = await postVerify({
      email: member.email,
      password: 'side a, side b',
    });

    expect(body.profile.id).toBe(member.id);
  });

  test('a wrong password and an unknown address get the same response', async () => {
    const member = await createMemberWithPassword('side a, side b');

    const knownResponse = await postVerify({
      email: member.email,
      password: 'wrong',
    });
    const unknownResponse = await postVerify({
      email: createUniqueEmail(),
      password: 'wrong',
    });

    expect(knownResponse.status).toBe(401);
    expect(unknownResponse.body).toEqual(knownResponse.body);
  });

  test('a fresh code sets the first password', async () => {
    const member = await createMember(api);

    await member.put('/auth/password', {
      code: await requestCode(member.email),
      newPassword: 'first password',
    });

    expect(
      (await postVerify({ email: member.email, password: 'first password' }))
        .status,
    ).toBe(200);
  });

  test('a wrong current password changes nothing', async () => {
    const member = await createMemberWithPassword('old password');

    const { body } = await member.put('/auth/password', {
      currentPassword: 'wrong',
      newPassword: 'new password',
    });

    expect(body.error.code).toBe('reauthentication_failed');
    expect(
      (await postVerify({ email: member.email, password: 'old password' }))
        .status,
    ).toBe(200);
  });

  test('changing the password ends only the other sessions', async () => {
    const member = await createMemberWithPassword('old password');
    const { body: otherSession } = await postVerify({
      email: member.email,
      password: 'old password',
    });

    await member.put('/auth/password', {
      currentPassword: 'old password',
      newPassword: 'new password',
    });

    expect(
      (await api.createClient(otherSession.accessToken).get('/profile')).status,
    ).toBe(401);
    expect((await member.get('/profile')).status).toBe(200);
  });
});

describe('rate limits', () => {
  test('15 wrong passwords block the right password', async () => {
    const { email } = await createMemberWithPassword('right password');
    await repeatRequest(15, () => postVerify({ email, password: 'wrong' }));

    expect(
      (await postVerify({ email, password: 'right password' })).status,
    ).toBe(429);
  });

  test('15 wrong codes block codes but not passwords', async () => {
    const { email } = await createMemberWithPassword('right password');
    await repeatRequest(15, () => postVerify({ email, code: '000000' }));

    expect(
      (await postVerify({ email, code: await requestCode(email) })).status,
    ).toBe(429);
    expect(
      (await postVerify({ email, password: 'right password' })).status,
    ).toBe(200);
  });

  test('successful sign-ins do not count as wrong attempts', async () => {
    const { email } = await createMemberWithPassword('right password');
    await repeatRequest(15, () =>
      postVerify({ email, password: 'right password' }),
    );

    expect(
      (await postVerify({ email, password: 'right password' })).status,
    ).toBe(200);
  });

  test('X-Forwarded-For does not evade the per-address limit when no proxy is trusted', async () => {
    let requestCount = 0;
    const sendRequest = () =>
      api.server.inject({
        method: 'POST',
        url: '/auth/verify',
        payload: {},
        headers: { 'x-forwarded-for': `127.1.1.${++requestCount}` },
      });
    await repeatRequest(60, sendRequest);

    expect((await sendRequest()).statusCode).toBe(429);
  });
});

// Hashing encodes every lone surrogate as U+FFFD, so distinct passwords would match.
test('a password with a lone surrogate is a 400', async () => {
  const credentials = {
    email: createUniqueEmail(),
    password: 'password\uD800',
  };

  expect((await postVerify(credentials)).status).toBe(400);
});

test.each([
  ['r&b@example.com', 204],
  ['listener@example.xn--p1ai', 204],
  ['listener@example', 400],
  ['a@example.com,b@example.com', 400],
])('a code request for %s gets %i', async (email, expectedStatus) => {
  expect((await postAsGuest('/auth/code', { email })).status).toBe(
    expectedStatus,
  );
});
