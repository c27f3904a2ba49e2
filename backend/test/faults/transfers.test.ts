import { once } from 'node:events';

import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { createMember } from '../support/factories';
import { buildSpreadsheet, uploadHistory } from '../support/importClient';
import {
  holdLocks,
  POLL_OPTIONS,
  terminateApiConnections,
  waitForBlockedQueries,
} from './support/connections';
import { createDeployment } from './support/deployment';
import {
  MULTIPART_START,
  MULTIPART_TYPE,
  openPost,
} from './support/httpClient';

const deployment = await createDeployment();
afterAll(deployment.dispose);
const api = await deployment.startInstance();

test("abandoned uploads release the account's concurrency limit", async () => {
  const member = await createMember(api);
  const uploads = Array.from({ length: 5 }, () =>
    openPost(`${api.url}/imports`, member, MULTIPART_TYPE),
  );
  uploads.forEach(upload => upload.write(`${MULTIPART_START}Artist,Album\n`));
  const [refusal] = await Promise.any(
    uploads.map(upload => once(upload, 'response')),
  );
  expect(refusal.statusCode).toBe(429);

  uploads.forEach(upload => upload.destroy());

  await expect
    .poll(() => uploadHistory(member, buildSpreadsheet(1)), POLL_OPTIONS)
    .toMatchObject({ status: 200 });
});

test('an export that loses its database connection fails instead of ending early', async () => {
  const member = await createMember(api);
  await holdLocks(api.db, sql`lock dismissals`);
  const download = member.get('/account/export').catch(error => error);
  await waitForBlockedQueries(api.db, 1);

  await terminateApiConnections(api.db);

  expect(await download).toBeInstanceOf(TypeError);
  await expect
    .poll(() => api.guest.get('/health'), POLL_OPTIONS)
    .toMatchObject({ status: 200 });
});
