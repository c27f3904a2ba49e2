import type { Config } from '@fullspin/backend/core/config';

import { INBOX_PATH } from './mail/inboxPage';
import { getSampleEmail, SAMPLE_PASSWORD, TEST_LOGINS } from './sample/logins';
import type { DevSettings } from './settings';

const quoteForShell = (text: string): string =>
  `'${text.replaceAll("'", "'\\''")}'`;

const maskPassword = (databaseUrl: string): string => {
  const url = new URL(databaseUrl);
  url.password &&= 'PASSWORD';
  if (url.searchParams.has('password')) {
    url.searchParams.set('password', 'PASSWORD');
  }
  return url.href;
};

const formatTestLogins = (): string =>
  Object.entries(TEST_LOGINS)
    .map(
      ([handle, purpose]) => `  ${getSampleEmail(handle).padEnd(28)}${purpose}`,
    )
    .join('\n');

export const formatBanner = (settings: DevSettings, config: Config): string => `
Fullspin is running. Press Ctrl-C to stop.
  App          http://localhost:${settings.WEB_PORT}
  Mail inbox   http://localhost:${settings.WEB_PORT}${INBOX_PATH}
  API          http://localhost:${settings.PORT}
  Metro        http://localhost:${settings.RCT_METRO_PORT} (npm run android, npm run ios)

Test logins, each with the password ${SAMPLE_PASSWORD}
${formatTestLogins()}

To add albums:
  DATABASE_URL=${quoteForShell(maskPassword(config.DATABASE_URL))} \\
  MEDIA_DIR=${quoteForShell(config.MEDIA_DIR)} \\
  npm run catalogue:import -- albums.csv
`;
