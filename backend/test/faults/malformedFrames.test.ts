import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import {
  buildSendFrame,
  connectMember,
  createConversation,
  openSocket,
} from '../support/chat';
import { POLL_OPTIONS } from './support/connections';
import { createDeployment } from './support/deployment';
import { corruptBytes, generateMutations } from './support/mutations';

const deployment = await createDeployment();
afterAll(deployment.dispose);
const api = await deployment.startInstance();

test('a malformed first frame closes the socket with an error', async () => {
  for (const frame of generateMutations({
    type: 'auth',
    accessToken: 'a.b.c',
  })) {
    const connection = await openSocket(api.url);

    connection.sendFrame(frame);

    expect(await connection.closeCode).toBe(1008);
    expect(connection.frames[0].error.code).toBeOneOf([
      'validation_failed',
      'unauthenticated',
    ]);
  }
});

test('an authenticated socket keeps working after malformed frames', async () => {
  const { sender, threadId } = await createConversation(api);
  const { socket, frames, sendFrame } = await connectMember(api.url, sender);
  const validFrame = buildSendFrame(threadId);
  const lastFrame = buildSendFrame(threadId);

  for (const frame of generateMutations(validFrame)) {
    sendFrame(
      frame.id === validFrame.id ? { ...frame, id: randomUUID() } : frame,
    );
  }
  [
    ...generateMutations({ type: 'message.read', threadId, sequenceNumber: 1 }),
    ...[null, [], 'text', 1],
  ].forEach(sendFrame);
  for (const bytes of corruptBytes(
    Buffer.from(JSON.stringify(validFrame)),
    50,
  )) {
    socket.send(bytes);
  }
  sendFrame(lastFrame);

  await expect
    .poll(() => frames.map(frame => frame.message?.id), POLL_OPTIONS)
    .toContain(lastFrame.id);
  expect(frames.map(frame => frame.error?.code)).not.toContain(
    'internal_error',
  );
});

test.each([
  ['invalid UTF-8', Buffer.from([0xff]), { binary: false }, 1007],
  ['no mask', '{}', { mask: false }, 1002],
  ['over 16 KB', 'x'.repeat(16 * 1024 + 1), {}, 1009],
])(
  'a frame with %s closes its socket and not the API',
  async (_description, data, options, expectedCloseCode) => {
    const { socket, closeCode } = await openSocket(api.url);

    socket.send(data, options);

    expect(await closeCode).toBe(expectedCloseCode);
    expect((await api.guest.get('/health')).status).toBe(200);
  },
);
