import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import {
  buildSendFrame,
  connectMember,
  createConversation,
} from '../support/chat';
import { createMember, createUniqueEmail } from '../support/factories';
import { buildSpreadsheet, startImport } from '../support/importClient';
import { createClientAddress } from '../support/isolatedApi';
import { findTotalsMismatches } from '../support/totals';
import {
  holdLocks,
  POLL_OPTIONS,
  waitForBlockedQueries,
} from './support/connections';
import { createDeployment } from './support/deployment';

// template0 has no tables, so both instances try to migrate it.
const deployment = await createDeployment('template0');
afterAll(deployment.dispose);
const instances = await Promise.all([
  deployment.startInstance(),
  deployment.startInstance(),
]);
const [first, second] = instances;

/** Sends `count` concurrent requests, alternating between the instances, and counts the 429s. */
const countRefusals = async (count, ...request) => {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) =>
      instances[index % 2].guest.post(...request),
    ),
  );
  return responses.filter(({ status }) => status === 429).length;
};

test('a code from one instance signs in on the other', async () => {
  const email = createUniqueEmail();
  await first.guest.post('/auth/code', { email });

  const { body } = await second.guest.post('/auth/verify', {
    email,
    code: deployment.getLatestCode(email),
  });

  expect(
    (await first.createClient(body.accessToken).get('/profile')).status,
  ).toBe(200);
});

test('sign-out on one instance ends the session and its socket on the other', async () => {
  const member = await createMember(first);
  const connection = await connectMember(first.url, member);

  await second.guest.post('/auth/sign-out', {
    refreshToken: member.refreshToken,
  });

  expect((await member.get('/profile')).status).toBe(401);
  expect(await connection.closeCode).toBe(1008);
});

test('the instances share the limit of 5 codes per e-mail address', async () => {
  expect(
    await countRefusals(6, '/auth/code', { email: createUniqueEmail() }),
  ).toBe(1);
});

test.each([
  ['codes', { code: '000000' }],
  ['passwords', { password: 'wrong' }],
])(
  'the instances share the limit of 15 wrong %s',
  async (_name, credential) => {
    const body = { email: createUniqueEmail(), ...credential };

    expect(await countRefusals(16, '/auth/verify', body)).toBe(1);
  },
);

test('the instances share the limit of 60 sign-in calls per client address', async () => {
  const headers = { 'x-forwarded-for': createClientAddress() };

  expect(await countRefusals(61, '/auth/verify', {}, headers)).toBe(1);
});

test('a message reaches a socket on the other instance', async () => {
  const { sender, recipient, threadId } = await createConversation(first);
  const senderConnection = await connectMember(first.url, sender);
  const recipientConnection = await connectMember(second.url, recipient);
  const frame = buildSendFrame(threadId);

  senderConnection.sendFrame(frame);

  expect((await recipientConnection.takeFrame('message.new')).message.id).toBe(
    frame.id,
  );
});

test('another instance finishes the import of one that shuts down', async () => {
  const { db, startInstance, dispose } = await createDeployment();
  onTestFinished(dispose);
  const oldInstance = await startInstance();
  const member = await createMember(oldInstance);
  const releaseLocks = await holdLocks(db, sql`lock logs in share mode`);
  const { id } = await startImport(member, buildSpreadsheet(600));
  await waitForBlockedQueries(db, 1);
  const newInstance = await startInstance();

  await Promise.all([oldInstance.stop(), releaseLocks()]);

  await expect
    .poll(
      () => newInstance.createClient(member.accessToken).get(`/imports/${id}`),
      POLL_OPTIONS,
    )
    .toMatchObject({ body: { result: { logCount: 600, ratingCount: 600 } } });
  expect(await findTotalsMismatches(db)).toEqual([]);
});
