import { beforeAll, expect, test } from 'vitest';

import { createTestApi } from '../../backend/test/support/testApi';
import { loadSampleData } from '../sample/loadSampleData';

const LOAD_TIMEOUT_MS = 300_000;

const api = await createTestApi();

beforeAll(
  () => loadSampleData(api.context, api.mediaDirectory),
  LOAD_TIMEOUT_MS,
);

test('activity ids and times have the same order', async () => {
  const activities = await api.db
    .selectFrom('activities')
    .select('created_at')
    .where('followee_id', 'is', null)
    .orderBy('id')
    .execute();
  const times = activities.map(activity => activity.created_at);

  expect(times.length).toBeGreaterThan(500);
  expect(times).toEqual(times.toSorted());
});

test('every log was created on its listen date', async () => {
  const logs = await api.db
    .selectFrom('logs')
    .select(['listened_on', 'created_at'])
    .execute();

  expect(
    logs.filter(log => !log.created_at.startsWith(log.listened_on)),
  ).toEqual([]);
});

test('no sample member has the handle vinyl_fan', async () => {
  const profiles = await api.db
    .selectFrom('profiles')
    .select('handle')
    .execute();

  expect(profiles).not.toContainEqual({ handle: 'vinyl_fan' });
});
