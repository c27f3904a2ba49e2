import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createMember } from '../support/factories';
import { createOpenReport, createReportTarget } from '../support/reportFactory';
import { createTestApi } from '../support/testApi';

const TARGET_TYPES = ['review', 'message', 'profile', 'list'];

const api = await createTestApi();

const getReportStatus = async (member, input) =>
  (await member.post('/reports', input)).status;

test.each(TARGET_TYPES)('a visible %s can be reported', async targetType => {
  const { reporter, input } = await createReportTarget(api, targetType);

  const { body } = await reporter.post('/reports', { ...input, note: ' Ad ' });

  expect(body).toMatchObject({ ...input, note: 'Ad', state: 'open' });
});

test.each(TARGET_TYPES)('an unknown %s is a 404', async targetType => {
  const input = { targetType, targetId: randomUUID(), reason: 'spam' };

  expect(await getReportStatus(await createMember(api), input)).toBe(404);
});

test.each(TARGET_TYPES)('an author cannot report their %s', async type => {
  const { author, input } = await createReportTarget(api, type);

  expect(await getReportStatus(author, input)).toBe(403);
});

test.each(['review', 'list'])(
  "a private account's %s is a 404 for a stranger",
  async targetType => {
    const { author, reporter, input } = await createReportTarget(
      api,
      targetType,
    );

    await author.patch('/profile', { isPrivate: true });

    expect(await getReportStatus(reporter, input)).toBe(404);
  },
);

test.each([
  ['review', 404],
  ['list', 404],
  ['profile', 404],
  ['message', 200],
])('after a block, reporting a %s returns %i', async (targetType, status) => {
  const { author, reporter, input } = await createReportTarget(api, targetType);

  await author.post('/blocks', { userId: reporter.id });

  expect(await getReportStatus(reporter, input)).toBe(status);
});

test("a message in other members' thread is a 404", async () => {
  const { input } = await createReportTarget(api, 'message');

  expect(await getReportStatus(await createMember(api), input)).toBe(404);
});

test('a repeated report updates the open one', async () => {
  const { reporter, input, report } = await createOpenReport(api, 'review');

  const { body } = await reporter.post('/reports', {
    ...input,
    reason: 'abuse',
  });

  expect(body).toEqual({ ...report, reason: 'abuse' });
});

test.each([{ reason: 'boring' }, { note: 'x'.repeat(501) }, { note: '\0' }])(
  'invalid fields are rejected (%#)',
  async fields => {
    const { reporter, input } = await createReportTarget(api, 'profile');

    expect(await getReportStatus(reporter, { ...input, ...fields })).toBe(400);
  },
);
