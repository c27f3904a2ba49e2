import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { inject } from 'vitest';

import { startApiProcess } from '../../../../bench/support/apiProcess';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../../../dev/database/server';
import { startSmtpInbox } from '../../../../dev/mail/smtpInbox';
import { createContext } from '../../../src/application';
import { createLogger } from '../../../src/core/logger';
import { createHttpClient } from './httpClient';

/** Distinguishes the API's database connections from the test's own. */
export const API_APPLICATION_NAME = 'fullspin_api_under_test';

/** Creates a database, an SMTP inbox and a media directory, on which production processes can start. */
export const createDeployment = async (
  templateName = inject('templateName'),
) => {
  const databaseName = `${inject('templateName')}_${randomBytes(4).toString('hex')}`;
  await createDatabase(databaseName, templateName);
  const inbox = await startSmtpInbox();
  const settings = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    SMTP_URL: inbox.smtpUrl,
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'fullspin-media-')),
    TRUST_PROXY: '1',
    PGAPPNAME: API_APPLICATION_NAME,
  };
  const context = createContext(settings, createLogger('error'));
  const apiProcesses = [];

  return {
    settings,
    db: context.db,
    getLatestCode: email =>
      /\d{6}/.exec(inbox.mails.findLast(mail => mail.to === email).subject)[0],
    /** The result can be passed to the factories as `api`. */
    startInstance: async (settingOverrides = {}) => {
      const apiProcess = await startApiProcess(settings.DATABASE_URL, {
        ...settings,
        ...settingOverrides,
      });
      apiProcesses.push(apiProcess);
      return {
        ...apiProcess,
        context,
        db: context.db,
        guest: createHttpClient(apiProcess.url),
        createClient: token => createHttpClient(apiProcess.url, token),
      };
    },
    dispose: async () => {
      await Promise.all(apiProcesses.map(({ stop }) => stop('SIGKILL')));
      await inbox.stop();
      await dropDatabase(databaseName);
      await context.pool.end();
      await rm(settings.MEDIA_DIR, { recursive: true, force: true });
    },
  };
};
