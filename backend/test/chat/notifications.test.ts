import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { connectMember, createMessage } from '../support/chat';
import { createMember, postLog } from '../support/factories';
import { createTestApi } from '../support/testApi';

const DEVICE = { token: 'device-token', platform: 'ios' };

const sendPush = vi.fn();
const api = await createTestApi({ pushSender: { sendPush } });
const apiUrl = await api.server.listen({ host: '127.0.0.1', port: 0 });

let actor;
let recipient;

const followRecipient = () => actor.post('/follows', { userId: recipient.id });

const TRIGGERS = {
  follower: followRecipient,
  followRequest: async () => {
    await recipient.patch('/profile', { isPrivate: true });
    await followRecipient();
  },
  like: async () => {
    const log = await postLog(recipient, await createAlbum(api), {
      review: { body: 'Private words' },
    });
    await actor.put(`/reviews/${log.review.id}/like`);
  },
  message: async () => {
    await recipient.post('/follows', { userId: actor.id });
    const { body: thread } = await actor.post('/threads', {
      userId: recipient.id,
    });
    await createMessage(api, actor, thread.id, 'Private words');
  },
};

beforeEach(async () => {
  sendPush.mockReset();
  actor = await createMember(api);
  recipient = await createMember(api);
  await recipient.post('/device-tokens', DEVICE);
});

describe.each(Object.entries(TRIGGERS))('%s', (type, triggerNotification) => {
  test('goes to the socket and to push, without any text', async () => {
    const connection = await connectMember(apiUrl, recipient);

    await triggerNotification();

    const { notification } = await connection.takeFrame('notification');
    expect(notification).toMatchObject({ type, actor: { id: actor.id } });
    expect(sendPush.mock.calls).toEqual([[[DEVICE], notification]]);
    expect(JSON.stringify(notification)).not.toContain('Private words');
  });

  test('is not sent when its toggle is off', async () => {
    await recipient.patch('/notification-settings', { [type]: false });

    await triggerNotification();

    expect(sendPush).not.toHaveBeenCalled();
  });
});

test('changing one toggle keeps the others', async () => {
  await recipient.patch('/notification-settings', { like: false });
  await recipient.patch('/notification-settings', { message: false });

  expect((await recipient.get('/notification-settings')).body).toEqual({
    message: false,
    follower: true,
    followRequest: true,
    like: false,
  });
});

test('a signed-out device gets no push', async () => {
  await recipient.post('/auth/sign-out', {
    refreshToken: recipient.refreshToken,
  });

  await followRecipient();

  expect(sendPush).not.toHaveBeenCalled();
});

test('a failed push does not fail the write', async () => {
  sendPush.mockRejectedValue(new Error('Push is down'));

  expect((await followRecipient()).status).toBe(200);
});
