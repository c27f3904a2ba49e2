import { expect, onTestFinished, test } from 'vitest';

import { buildServer } from '../../src/server';
import {
  buildSendFrame,
  connectMember,
  createConversation,
  createMessage,
  openSocket,
} from '../support/chat';
import { createMember, updateProfileRow } from '../support/factories';
import { createTestApi } from '../support/testApi';

const LOOPBACK = { host: '127.0.0.1', port: 0 };

const api = await createTestApi();
const apiUrl = await api.server.listen(LOOPBACK);

const connectSender = async () => {
  const conversation = await createConversation(api);
  return {
    ...conversation,
    connection: await connectMember(apiUrl, conversation.sender),
  };
};

test('a message reaches a member who is connected to another instance', async () => {
  const otherServer = await buildServer(api.context);
  onTestFinished(() => otherServer.close());
  const { connection, recipient, threadId } = await connectSender();
  const recipientConnection = await connectMember(
    await otherServer.listen(LOOPBACK),
    recipient,
  );

  connection.sendFrame(buildSendFrame(threadId, 'Hello'));

  const frame = await recipientConnection.takeFrame('message.new');
  expect(frame.message.body).toBe('Hello');
  expect(await connection.takeFrame('message.new')).toEqual(frame);
});

test('a burst of frames is stored in order', async () => {
  const { connection, threadId } = await connectSender();
  const sequenceNumbers = Array.from({ length: 50 }, (_, index) => index + 1);

  sequenceNumbers.forEach(number =>
    connection.sendFrame(buildSendFrame(threadId, String(number))),
  );

  for (const sequenceNumber of sequenceNumbers) {
    expect((await connection.takeFrame('message.new')).message).toMatchObject({
      sequenceNumber,
      body: String(sequenceNumber),
    });
  }
});

test('a repeated id is acknowledged again and stored once', async () => {
  const { connection, recipient, threadId } = await connectSender();
  const frame = buildSendFrame(threadId);

  connection.sendFrame(frame);
  connection.sendFrame(frame);

  expect(await connection.takeFrame('message.new')).toEqual(
    await connection.takeFrame('message.new'),
  );
  expect((await recipient.get('/threads/unread')).body.unreadCount).toBe(1);
});

test('message.read clears the unread count and tells the sender', async () => {
  const { connection, sender, recipient, threadId } = await connectSender();
  await createMessage(api, sender, threadId);

  (await connectMember(apiUrl, recipient)).sendFrame({
    type: 'message.read',
    threadId,
  });

  expect(await connection.takeFrame('message.read')).toMatchObject({
    threadId,
    readerId: recipient.id,
  });
  expect((await recipient.get('/threads/unread')).body.unreadCount).toBe(0);
});

test('1,000 characters fit in an event, even if JSON escapes all of them', async () => {
  const { connection, threadId } = await connectSender();
  const body = '\u0001'.repeat(1000);

  connection.sendFrame(buildSendFrame(threadId, body));

  expect((await connection.takeFrame('message.new')).message.body).toBe(body);
});

test('a body over 1,000 characters gets an error with its id', async () => {
  const { connection, threadId } = await connectSender();
  const frame = buildSendFrame(threadId, 'x'.repeat(1001));

  connection.sendFrame(frame);

  expect(await connection.takeFrame('error')).toMatchObject({
    id: frame.id,
    error: { code: 'validation_failed' },
  });
});

test('a suspended member cannot send', async () => {
  const { connection, sender, threadId } = await connectSender();
  await updateProfileRow(api, sender, { status: 'suspended' });

  connection.sendFrame(buildSendFrame(threadId));

  expect((await connection.takeFrame('error')).error.status).toBe('suspended');
});

test.each([
  ['an invalid token', { type: 'auth', accessToken: 'invalid' }],
  ['a message', buildSendFrame(crypto.randomUUID())],
])('a first frame with %s closes the socket', async (_description, frame) => {
  const connection = await openSocket(apiUrl);

  connection.sendFrame(frame);

  expect(await connection.closeCode).toBe(1008);
  expect(connection.frames).toMatchObject([
    { error: { code: 'unauthenticated' } },
  ]);
});

test.each([
  [
    'sign-out',
    member =>
      member.post('/auth/sign-out', { refreshToken: member.refreshToken }),
  ],
  [
    'account deletion',
    member => member.delete('/account', { confirmation: member.handle }),
  ],
])('%s closes the socket', async (_description, endAccess) => {
  const member = await createMember(api);
  const connection = await connectMember(apiUrl, member);

  await endAccess(member);

  expect(await connection.closeCode).toBe(1008);
});

test('after the listener connection is lost, a reconnected socket receives messages', async () => {
  const { connection, sender, recipient, threadId } = await connectSender();
  await api.context.pool.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'",
  );
  expect(await connection.closeCode).toBe(1012);

  const newConnection = await connectMember(apiUrl, sender);
  await createMessage(api, recipient, threadId, 'Back again');

  expect((await newConnection.takeFrame('message.new')).message.body).toBe(
    'Back again',
  );
});
