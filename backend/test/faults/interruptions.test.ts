import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { findTotalsMismatches } from '../support/totals';
import {
  holdLocks,
  POLL_OPTIONS,
  terminateApiConnections,
  waitForBlockedQueries,
} from './support/connections';
import { createDeployment } from './support/deployment';
import { startDatabaseProxy } from './support/tcpProxy';
import {
  createWorkload,
  IMPORT_ROW_COUNT,
  MIN_TRANSACTION_COUNT,
} from './support/workload';

const startScenario = async () => {
  const deployment = await createDeployment();
  onTestFinished(deployment.dispose);
  const proxy = await startDatabaseProxy(deployment.settings.DATABASE_URL);
  onTestFinished(proxy.stop);
  const scenario = {
    ...deployment,
    proxy,
    api: await deployment.startInstance({ DATABASE_URL: proxy.url }),
  };
  scenario.workload = await createWorkload(() => scenario.api);
  return scenario;
};

/** Calls `injectFault` when every writer has committed some writes and waits on another transaction. */
const interruptTransactions = async ({ db, workload }, injectFault) => {
  const releaseBatch = await holdLocks(
    db,
    sql`select from import_batches where batch_index = 1 for update`,
  );
  await workload.confirmImport();
  await workload.writeConcurrently(5);
  await waitForBlockedQueries(db, 1);

  const releaseTables = await holdLocks(
    db,
    sql`lock album_totals, messages in share mode`,
  );
  const writes = workload.writeConcurrently(5);
  await waitForBlockedQueries(db, MIN_TRANSACTION_COUNT);
  await injectFault();
  await Promise.all([releaseBatch(), releaseTables(), writes]);
};

const expectEachWriteOnce = async ({ db, workload }) => {
  const { importerId, logIds, messageIds, outcomes } = workload;
  const selectIds = async query =>
    (await query.execute(db)).rows.map(row => row.id).sort();
  await workload.waitForImport();

  for (const query of [
    sql`select id from logs where user_id <> ${importerId}`,
    sql`select log_id as id from reviews`,
    sql`select log_id as id from activities where log_id is not null`,
  ]) {
    expect(await selectIds(query)).toEqual(logIds.toSorted());
  }
  expect(await selectIds(sql`select id from messages`)).toEqual(
    messageIds.toSorted(),
  );
  for (const table of [sql`logs`, sql`ratings`]) {
    expect(
      await selectIds(
        sql`select album_id as id from ${table} where user_id = ${importerId}`,
      ),
    ).toHaveLength(IMPORT_ROW_COUNT);
  }
  expect(await findTotalsMismatches(db)).toEqual([]);
  expect(['acknowledged', 'disconnected', 'database_unavailable']).toEqual(
    expect.arrayContaining([...outcomes]),
  );
};

test('no write is lost or repeated when the API is killed', async () => {
  const scenario = await startScenario();

  await interruptTransactions(scenario, async () => {
    await scenario.api.stop('SIGKILL');
    scenario.api = await scenario.startInstance();
  });

  await expectEachWriteOnce(scenario);
});

test('the same process resumes every write after a database outage', async () => {
  const scenario = await startScenario();
  const { api, proxy } = scenario;

  await interruptTransactions(scenario, async () => {
    proxy.startOutage();
    await expect
      .poll(() => api.logLines.join(), POLL_OPTIONS)
      .toContain('Failed task');
    expect((await api.guest.get('/health')).status).toBe(503);
    proxy.endOutage();
  });

  await expectEachWriteOnce(scenario);
  expect((await api.guest.get('/health')).status).toBe(200);
});

test('no write is lost or repeated when PostgreSQL keeps terminating connections', async () => {
  const scenario = await startScenario();
  const { db, workload } = scenario;
  await workload.confirmImport();

  for (let round = 0; round < 5; round += 1) {
    const previousLogCount = workload.logIds.length;
    const writes = workload.writeConcurrently(5);
    await expect
      .poll(() => workload.logIds.length, { ...POLL_OPTIONS, interval: 1 })
      .toBeGreaterThan(previousLogCount);
    await terminateApiConnections(db);
    await writes;
  }

  await expectEachWriteOnce(scenario);
});

test('/health answers 503 when the database stops responding', async () => {
  const { api, proxy } = await startScenario();

  proxy.startPartition();

  expect(await api.guest.get('/health')).toMatchObject({
    status: 503,
    body: { error: { code: 'database_unavailable' } },
  });
});
