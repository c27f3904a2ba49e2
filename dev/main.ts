import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { createContext, startApplication } from '@fullspin/backend/application';
import { type Config, parseConfig } from '@fullspin/backend/core/config';
import { createLogger } from '@fullspin/backend/core/logger';
import { runCommand } from '@fullspin/backend/core/runCommand';

import { formatBanner } from './banner';
import { createDatabaseOnce } from './database/createOnce';
import { dropDatabase, getDatabaseUrl } from './database/server';
import { registerInboxPage } from './mail/inboxPage';
import { startSmtpInbox } from './mail/smtpInbox';
import { startMetroServer } from './metro/metroServer';
import { resolveRepositoryPath } from './paths';
import { assertPortsFree, LOOPBACK_HOST } from './ports';
import { consolePushSender } from './pushSender';
import { loadSampleData } from './sample/loadSampleData';
import { devSettingsSchema } from './settings';
import { registerMetroProxy } from './web/metroProxy';
import { buildWebServer } from './web/webServer';

// All servers, and Metro's worker threads, run in this process, so Ctrl-C ends them together.
await runCommand(async () => {
  const { values: flags } = parseArgs({
    options: { reset: { type: 'boolean' } },
  });
  const settings = parseConfig(devSettingsSchema, process.env);
  const { DEV_DATABASE_NAME, ...ports } = settings;
  await assertPortsFree(ports);

  const logger = createLogger('warn');
  const inbox = await startSmtpInbox();
  const config: Config = {
    DATABASE_URL: getDatabaseUrl(DEV_DATABASE_NAME),
    HOST: LOOPBACK_HOST,
    PORT: ports.PORT,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Fullspin <fullspin@example.com>',
    // Constant, so that sessions survive a restart.
    TOKEN_SECRET: 'fullspin-development-only',
    MEDIA_DIR: resolveRepositoryPath('.data', DEV_DATABASE_NAME),
    TRUST_PROXY: 0,
  };

  if (flags.reset) {
    await dropDatabase(DEV_DATABASE_NAME);
    await rm(config.MEDIA_DIR, { recursive: true, force: true });
  }
  await createDatabaseOnce(DEV_DATABASE_NAME, async DATABASE_URL => {
    console.log(`Creating ${DEV_DATABASE_NAME} with sample data...`);
    const context = createContext({ ...config, DATABASE_URL }, logger);
    await loadSampleData(context, config.MEDIA_DIR);
    await context.pool.end();
  });

  const api = await startApplication(
    { ...createContext(config, logger), pushSender: consolePushSender },
    config,
  );
  await startMetroServer(
    ports.RCT_METRO_PORT,
    `http://localhost:${ports.PORT}`,
  );
  const webServer = buildWebServer(api.url);
  registerMetroProxy(
    webServer,
    `http://${LOOPBACK_HOST}:${ports.RCT_METRO_PORT}`,
  );
  registerInboxPage(webServer, inbox.mails);
  await webServer.listen({ host: LOOPBACK_HOST, port: ports.WEB_PORT });
  console.log(formatBanner(settings, config));
});
