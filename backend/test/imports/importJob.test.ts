import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { startWorker } from '../../src/jobs/worker';
import { runImportStep } from '../../src/services/imports/importSteps';
import { deleteExpiredImports } from '../../src/services/imports/retention';
import { createMember, updateProfileRow } from '../support/factories';
import {
  buildSpreadsheet,
  importHistory,
  listLogs,
  startImport,
  uploadHistory,
} from '../support/importClient';
import { createTestApi } from '../support/testApi';
import { findTotalsMismatches } from '../support/totals';

const WAIT_OPTIONS = { timeout: 30_000 };

const api = await createTestApi();

const getImport = async (member, { id }) =>
  (await member.get(`/imports/${id}`)).body;

const runWorkerUntilFinished = async (member, historyImport) => {
  const worker = await startWorker(api.context);
  onTestFinished(() => worker.stop());
  await vi.waitUntil(
    async () => (await getImport(member, historyImport)).state !== 'running',
    WAIT_OPTIONS,
  );
  return getImport(member, historyImport);
};

const terminateBlockedConnections = async () => {
  const { rows } = await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `.execute(api.db);
  return rows.length;
};

test('each step reports its progress', async () => {
  const member = await createMember(api);
  const historyImport = await startImport(member, buildSpreadsheet(600));

  await runImportStep(api.db, historyImport.id);

  expect(await getImport(member, historyImport)).toMatchObject({
    state: 'running',
    processedRowCount: 500,
    rowCount: 600,
  });
});

test('a new worker finishes an import whose job is locked by a killed worker', async () => {
  const member = await createMember(api);
  const historyImport = await startImport(member, buildSpreadsheet(600));
  await runImportStep(api.db, historyImport.id);
  await sql`
    update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed_worker'
  `.execute(api.db);

  const { result } = await runWorkerUntilFinished(member, historyImport);

  expect(result).toMatchObject({ logCount: 600, ratingCount: 600 });
  expect(await findTotalsMismatches(api.db)).toEqual([]);
});

test('a step that loses its connection midway is repeated without duplicates', async () => {
  const member = await createMember(api);
  const historyImport = await startImport(member, buildSpreadsheet(20));
  // The lock stops the step after it has inserted its logs.
  await api.db.transaction().execute(async transaction => {
    await sql`lock table import_rows in share mode`.execute(transaction);
    await Promise.all([
      expect(runImportStep(api.db, historyImport.id)).rejects.toThrow(),
      vi.waitUntil(terminateBlockedConnections, WAIT_OPTIONS),
    ]);
  });

  await runWorkerUntilFinished(member, historyImport);

  expect(await listLogs(member)).toHaveLength(20);
});

test('an import fails after three consecutive errors', async () => {
  const member = await createMember(api);
  const historyImport = await startImport(member, buildSpreadsheet(1));
  await sql`update import_batches set records = '[null]' where import_id = ${historyImport.id}`.execute(
    api.db,
  );

  const states = [];
  for (let attempt = 0; attempt < 3; attempt += 1) {
    await expect(runImportStep(api.db, historyImport.id)).rejects.toThrow();
    states.push((await getImport(member, historyImport)).state);
  }

  expect(states).toEqual(['running', 'running', 'failed']);
});

test.each(['suspended', 'deleting'])(
  'an import writes nothing once the account is %s',
  async status => {
    const member = await createMember(api);
    const historyImport = await startImport(member, buildSpreadsheet(1));
    await updateProfileRow(api, member, { status });

    await runImportStep(api.db, historyImport.id);

    await updateProfileRow(api, member, { status: 'active' });
    expect((await getImport(member, historyImport)).state).toBe('failed');
    expect(await listLogs(member)).toEqual([]);
  },
);

test('after a day, only the latest result is retained', async () => {
  const member = await createMember(api);
  await importHistory(api, member, buildSpreadsheet(1));
  const { id } = await importHistory(api, member, buildSpreadsheet(1));
  await uploadHistory(member, buildSpreadsheet(1));
  await sql`update imports set created_at = created_at - interval '25 hours'`.execute(
    api.db,
  );

  await deleteExpiredImports(api.db);

  expect(
    await api.db
      .selectFrom('imports')
      .select('id')
      .where('user_id', '=', member.id)
      .execute(),
  ).toEqual([{ id }]);
});
