import { randomBytes, randomUUID } from 'node:crypto';

import { createSession } from '../../src/services/auth/sessions';
import { findOrCreateAccount } from '../../src/services/auth/signIn';
import { createProfile } from '../../src/services/profiles/ownProfile';

export const createUniqueHandle = () =>
  `user_${randomBytes(5).toString('hex')}`;

export const createUniqueEmail = () => `${createUniqueHandle()}@example.com`;

/** Creates a signed-in member. The result is an API client plus the profile, e-mail address and tokens. */
export const createMember = async (api, profileFields = {}) => {
  const email = createUniqueEmail();
  const userId = await findOrCreateAccount(api.db, email);
  const profile = await createProfile(api.db, userId, {
    handle: createUniqueHandle(),
    displayName: 'Test Member',
    favouriteGenres: ['rock'],
    ...profileFields,
  });
  const tokens = await createSession(api.context, userId);
  return {
    ...profile,
    ...tokens,
    ...api.createClient(tokens.accessToken),
    email,
  };
};

export const buildLogInput = (album, fields = {}) => ({
  id: randomUUID(),
  albumId: album.id,
  listenedOn: '2026-06-15',
  ...fields,
});

/** Posts a log as `member` and returns it. */
export const postLog = async (member, album, fields = {}) => {
  const { status, body } = await member.post(
    '/logs',
    buildLogInput(album, fields),
  );
  if (status !== 200) {
    throw new Error(`POST /logs returned ${status}: ${JSON.stringify(body)}`);
  }
  return body;
};

export const updateProfileRow = (api, member, columns) =>
  api.db
    .updateTable('profiles')
    .set(columns)
    .where('id', '=', member.id)
    .execute();
