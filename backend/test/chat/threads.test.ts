import { expect, test } from 'vitest';

import { sendMessage } from '../../src/services/chat/messages';
import {
  buildSendFrame,
  createConversation,
  createMessage,
} from '../support/chat';
import { createMember, updateProfileRow } from '../support/factories';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();

const listBodies = async (member, threadId) =>
  (await member.get(`/threads/${threadId}/messages`)).body.items.map(
    ({ body }) => body,
  );

test('both members get the same thread', async () => {
  const { sender, recipient, threadId } = await createConversation(api);

  expect(
    (await recipient.post('/threads', { userId: sender.id })).body.id,
  ).toBe(threadId);
});

test('a pending follow does not allow a new thread', async () => {
  const [member, privateMember] = [
    await createMember(api),
    await createMember(api),
  ];
  await privateMember.patch('/profile', { isPrivate: true });
  await member.post('/follows', { userId: privateMember.id });

  expect(
    (await member.post('/threads', { userId: privateMember.id })).body.error
      .code,
  ).toBe('follow_required');
});

test('a thread survives an unfollow', async () => {
  const { sender, recipient, threadId } = await createConversation(api);
  await sender.delete(`/follows/${recipient.id}`);

  await createMessage(api, sender, threadId, 'Still here');

  expect(await listBodies(recipient, threadId)).toEqual(['Still here']);
});

test.each(['sender', 'recipient'])(
  'a block stops the %s from sending',
  async role => {
    const conversation = await createConversation(api);
    await conversation.recipient.post('/blocks', {
      userId: conversation.sender.id,
    });

    await expect(
      createMessage(api, conversation[role], conversation.threadId),
    ).rejects.toMatchObject({ code: 'thread_frozen' });
  },
);

test('messages stay readable after a block', async () => {
  const { sender, recipient, threadId } = await createConversation(api);
  await createMessage(api, sender, threadId, 'Before the block');

  await recipient.post('/blocks', { userId: sender.id });

  expect(await listBodies(recipient, threadId)).toEqual(['Before the block']);
});

test.each(['', '/messages'])(
  'GET /threads/:id%s is a 404 for a third member',
  async suffix => {
    const { threadId } = await createConversation(api);
    const stranger = await createMember(api);

    expect((await stranger.get(`/threads/${threadId}${suffix}`)).status).toBe(
      404,
    );
  },
);

test('the list has the last message and the unread count', async () => {
  const { sender, recipient, threadId } = await createConversation(api);
  await createMessage(api, sender, threadId, 'One');
  await createMessage(api, sender, threadId, 'Two');

  expect((await recipient.get('/threads')).body.items).toMatchObject([
    { user: { id: sender.id }, lastMessage: { body: 'Two' }, unreadCount: 2 },
  ]);
  expect((await sender.get('/threads/unread')).body).toEqual({
    unreadCount: 0,
  });
});

test('a hidden message is neither shown to nor counted for its recipient', async () => {
  const { sender, recipient, threadId } = await createConversation(api);
  const { id } = await createMessage(api, sender, threadId, 'Spam');

  await api.db
    .updateTable('messages')
    .set({ visibility: 'hidden' })
    .where('id', '=', id)
    .execute();

  expect((await recipient.get(`/threads/${threadId}`)).body).toMatchObject({
    lastMessage: null,
    unreadCount: 0,
  });
  expect(await listBodies(recipient, threadId)).toEqual([]);
  expect(await listBodies(sender, threadId)).toEqual(['Spam']);
});

test("a deleting member's thread is hidden", async () => {
  const { sender, recipient, threadId } = await createConversation(api);
  await createMessage(api, sender, threadId);

  await updateProfileRow(api, sender, { status: 'deleting' });

  expect((await recipient.get('/threads')).body.items).toEqual([]);
});

test('history pages from newest to oldest', async () => {
  const { sender, threadId } = await createConversation(api);
  for (const body of ['1', '2', '3']) {
    await createMessage(api, sender, threadId, body);
  }

  const { body: firstPage } = await sender.get(
    `/threads/${threadId}/messages?limit=2`,
  );
  const { body: secondPage } = await sender.get(
    `/threads/${threadId}/messages?cursor=${firstPage.nextCursor}`,
  );

  expect(
    [...firstPage.items, ...secondPage.items].map(({ body }) => body),
  ).toEqual(['3', '2', '1']);
});

test('of two senders who use one id at once, one gets a conflict', async () => {
  const conversations = await Promise.all([
    createConversation(api),
    createConversation(api),
  ]);
  const frame = buildSendFrame();

  const sends = conversations.map(({ sender, threadId }) =>
    sendMessage(api.context, sender.id, { ...frame, threadId }),
  );

  const results = await Promise.allSettled(sends);
  expect(results.flatMap(result => result.reason?.code ?? [])).toEqual([
    'conflict',
  ]);
});
