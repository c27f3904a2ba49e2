import { setTimeout } from 'node:timers/promises';

import { expect, onTestFinished } from 'vitest';

import { createAlbum } from '../../support/albumFactory';
import {
  buildSendFrame,
  createConversation,
  openSocket,
} from '../../support/chat';
import { buildLogInput } from '../../support/factories';
import { buildSpreadsheet, uploadHistory } from '../../support/importClient';
import { createMembers } from '../../support/socialFactory';
import { POLL_OPTIONS } from './connections';

export const IMPORT_ROW_COUNT = 1100;
const LOG_WRITER_COUNT = 4;
/** One for each member of a thread, one for the import, and one that concurrent logs may share. */
export const MIN_TRANSACTION_COUNT = 4;
const RETRY_DELAY_MS = 20;

const attemptLog = async (api, { accessToken }, input) => {
  const { body } = await api.createClient(accessToken).post('/logs', input);
  return body.error?.code ?? 'acknowledged';
};

const attemptMessage = async (api, { accessToken }, frame) => {
  const { socket, sendFrame } = await openSocket(api.url);
  sendFrame({ type: 'auth', accessToken });
  sendFrame(frame);
  return new Promise((resolve, reject) => {
    socket.on('close', reject).on('error', reject);
    socket.on('message', data => {
      const { message, error } = JSON.parse(data);
      if (error || message?.id === frame.id) {
        resolve(error?.code ?? 'acknowledged');
      }
    });
  }).finally(() => socket.terminate());
};

/** Creates members who write to `getApi()` as the app's outbox does: a write is repeated until it is acknowledged. */
export const createWorkload = async getApi => {
  const api = getApi();
  const albums = [await createAlbum(api), await createAlbum(api)];
  const [importer, ...logWriters] = await createMembers(
    api,
    LOG_WRITER_COUNT + 1,
  );
  const { sender, recipient, threadId } = await createConversation(api);
  const { body: preview } = await uploadHistory(
    importer,
    buildSpreadsheet(IMPORT_ROW_COUNT),
  );
  const logIds = [];
  const messageIds = [];
  const outcomes = new Set();
  const abortController = new AbortController();
  onTestFinished(() => abortController.abort());

  const repeatUntilAcknowledged = async (attemptWrite, member, input) => {
    const outcome = await attemptWrite(getApi(), member, input).catch(
      () => 'disconnected',
    );
    outcomes.add(outcome);
    if (outcome !== 'acknowledged') {
      await setTimeout(RETRY_DELAY_MS, null, {
        signal: abortController.signal,
      });
      await repeatUntilAcknowledged(attemptWrite, member, input);
    }
  };
  const writeLogs = async (member, count) => {
    for (let index = 0; index < count; index += 1) {
      const input = buildLogInput(albums[index % albums.length], {
        stars: (index % 5) + 1,
        review: { body: `Listen ${index}` },
      });
      await repeatUntilAcknowledged(attemptLog, member, input);
      logIds.push(input.id);
    }
  };
  const writeMessages = async (member, count) => {
    for (let index = 0; index < count; index += 1) {
      const frame = buildSendFrame(threadId);
      await repeatUntilAcknowledged(attemptMessage, member, frame);
      messageIds.push(frame.id);
    }
  };

  return {
    importerId: importer.id,
    /** The acknowledged writes. */
    logIds,
    messageIds,
    /** `acknowledged`, `disconnected` and the error codes that the writers received. */
    outcomes,
    confirmImport: () => importer.post(`/imports/${preview.id}/confirm`, {}),
    writeConcurrently: countPerMember =>
      Promise.all([
        ...logWriters.map(member => writeLogs(member, countPerMember)),
        ...[sender, recipient].map(member =>
          writeMessages(member, countPerMember),
        ),
      ]),
    waitForImport: () =>
      expect
        .poll(
          () =>
            getApi()
              .createClient(importer.accessToken)
              .get(`/imports/${preview.id}`),
          POLL_OPTIONS,
        )
        .toMatchObject({ body: { state: 'done' } }),
  };
};
