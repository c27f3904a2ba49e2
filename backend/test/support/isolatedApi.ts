import { randomBytes, randomInt } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../../dev/database/server';
import { createLogger } from '../../src/core/logger';
import { createTokenCodec } from '../../src/core/tokens';
import { connectDatabase } from '../../src/db/database';
import { buildServer } from '../../src/server';
import { createDiskStorage } from '../../src/storage/diskStorage';

/** A distinct address per client isolates the per-address sign-in limit. */
export const createClientAddress = () =>
  `127.${randomInt(256)}.${randomInt(256)}.${randomInt(1, 255)}`;

/** Returns `get`, `post`, `put`, `patch` and `delete`, each `(url, body?) => { status, body, headers }`. */
const createClient = (server, accessToken) => {
  const remoteAddress = createClientAddress();
  const createMethod = method => async (url, payload) => {
    const headers = accessToken
      ? { authorization: `Bearer ${accessToken}` }
      : {};
    const response = await server.inject({
      method,
      url,
      payload,
      headers,
      remoteAddress,
    });
    const isJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  };
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map(method => [
      method,
      createMethod(method),
    ]),
  );
};

/** Builds the API on a clone of the database `templateName`. `dispose` drops the clone. */
export const createIsolatedApi = async (
  templateName,
  contextOverrides = {},
  trustedProxyCount = 0,
) => {
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createDatabase(databaseName, templateName);
  const databaseUrl = getDatabaseUrl(databaseName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'fullspin-media-'));
  const logger = createLogger('error');
  const sentMails = [];
  const context = {
    ...connectDatabase(databaseUrl, logger),
    databaseUrl,
    logger,
    mailer: { sendMail: async mail => sentMails.push(mail) },
    mediaStorage: createDiskStorage(mediaDirectory),
    tokenCodec: createTokenCodec(randomBytes(32).toString('hex')),
    ...contextOverrides,
  };
  const server = await buildServer(context, trustedProxyCount);
  await server.ready();

  return {
    context,
    db: context.db,
    server,
    sentMails,
    mediaDirectory,
    guest: createClient(server),
    createClient: accessToken => createClient(server, accessToken),
    dispose: async () => {
      await server.close();
      await context.pool.end();
      await dropDatabase(databaseName);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
};
