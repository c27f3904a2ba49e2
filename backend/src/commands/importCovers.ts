import { parseArgs } from 'node:util';

import { z } from 'zod';

import { configSchema, parseConfig } from '../core/config';
import { runCommand } from '../core/runCommand';
import { isHttpUrl } from '../services/covers/coverDownloads';
import {
  createDirectoryLocator,
  createTemplateLocator,
} from '../services/covers/coverLocators';
import { storeMissingCovers } from '../services/covers/missingCovers';
import { createDiskStorage } from '../storage/diskStorage';
import {
  parseOptions,
  resolveArgumentPath,
  runWithDatabase,
} from './support/commandContext';
import { startProgressReport } from './support/progressReport';

const USAGE =
  'Usage: npm run catalogue:covers -- [--limit COUNT] DIRECTORY|URL_TEMPLATE';

const optionsSchema = z.object({
  limit: z.coerce.number().int().min(1).optional(),
});

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { limit: { type: 'string' } },
  });
  const [source] = positionals;
  if (!source || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const { limit = null } = parseOptions(optionsSchema, values);
  const config = parseConfig(
    configSchema.pick({ MEDIA_DIR: true }),
    process.env,
  );
  const mediaStorage = createDiskStorage(config.MEDIA_DIR);
  const locateCover = isHttpUrl(source)
    ? createTemplateLocator(source)
    : await createDirectoryLocator(resolveArgumentPath(source));
  await runWithDatabase(async db => {
    const report = startProgressReport(
      source,
      ['covers stored', 'covers failed'],
      0,
    );
    await storeMissingCovers({ db, mediaStorage }, locateCover, limit, {
      ...report,
      onAlbumSkipped: () =>
        report.incrementCounter('albums with no file or URL'),
    }).finally(report.finish);
  });
});
