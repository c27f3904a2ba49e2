import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { WebSocket } from 'ws';

import { sendMessage } from '../../src/services/chat/messages';
import { createMember } from './factories';

/** Opens an unauthenticated socket to the API at `apiUrl`. */
export const openSocket = async apiUrl => {
  const socket = new WebSocket(`${apiUrl}/chat`);
  const frames = [];
  socket.on('message', data => frames.push(JSON.parse(data)));
  const closeCode = new Promise(resolve => socket.once('close', resolve));
  await once(socket, 'open');

  return {
    socket,
    /** The frames that have arrived and that `takeFrame` has not removed. */
    frames,
    closeCode,
    sendFrame: frame => socket.send(JSON.stringify(frame)),
    takeFrame: async type => {
      const findFrameIndex = () =>
        frames.findIndex(frame => frame.type === type);
      while (findFrameIndex() === -1) {
        await once(socket, 'message');
      }
      return frames.splice(findFrameIndex(), 1)[0];
    },
  };
};

export const connectMember = async (apiUrl, { accessToken }) => {
  const connection = await openSocket(apiUrl);
  connection.sendFrame({ type: 'auth', accessToken });
  await connection.takeFrame('ready');
  return connection;
};

/** Creates two members, of whom `sender` follows `recipient`, and their thread. */
export const createConversation = async (
  api,
  senderFields,
  recipientFields,
) => {
  const sender = await createMember(api, senderFields);
  const recipient = await createMember(api, recipientFields);
  await sender.post('/follows', { userId: recipient.id });
  const { body: thread } = await sender.post('/threads', {
    userId: recipient.id,
  });
  return { sender, recipient, threadId: thread.id };
};

export const buildSendFrame = (threadId, body = 'Side two!') => ({
  type: 'message.send',
  id: randomUUID(),
  threadId,
  body,
});

/** Sends a message through the service, without a socket. */
export const createMessage = (api, sender, threadId, body) =>
  sendMessage(api.context, sender.id, buildSendFrame(threadId, body));
