import { beforeEach, expect, test } from 'vitest';

import { createMember, updateProfileRow } from '../support/factories';
import { createDiscography, postTierList } from '../support/listFactory';
import { listOperations } from '../support/openapi';
import {
  createModerator,
  createOpenReport,
  postResolution,
  REPORTED_TEXT,
} from '../support/reportFactory';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const moderator = await createModerator(api);

const getQueue = async () =>
  (await moderator.get('/moderation/reports')).body.items;

beforeEach(() => api.db.deleteFrom('reports').execute());

test.each([
  ['review', { body: REPORTED_TEXT, title: expect.stringMatching(/^Album/) }],
  ['message', { body: REPORTED_TEXT, title: null }],
  ['profile', { body: REPORTED_TEXT, title: null }],
  [
    'list',
    {
      body: expect.stringMatching(/^1\. Album \w+ \(Artist \w+\)$/),
      title: REPORTED_TEXT,
    },
  ],
])('the queue shows a reported %s', async (targetType, content) => {
  const { author, reporter, report } = await createOpenReport(api, targetType);

  expect(await getQueue()).toMatchObject([
    {
      ...report,
      author: { id: author.id },
      reporterHandle: reporter.handle,
      content,
    },
  ]);
});

test('the queue shows the albums in each tier of a reported tier list', async () => {
  const [debut, post, vespertine] = await createDiscography(
    api,
    ['Debut', 'Post', 'Vespertine'],
    'Björk',
  );
  const tierList = await postTierList(await createMember(api), {
    S: [vespertine, debut],
    A: [],
    B: [post],
  });

  await moderator.post('/reports', {
    targetType: 'list',
    targetId: tierList.id,
    reason: 'other',
  });

  const [{ content }] = await getQueue();
  expect(content.body.split('\n')).toEqual([
    'S: Vespertine (Björk), Debut (Björk)',
    'A:',
    'B: Post (Björk)',
  ]);
});

test('a deleted review has no content in the queue', async () => {
  const { author, report } = await createOpenReport(api, 'review');

  await author.delete(`/reviews/${report.targetId}`);

  expect(await getQueue()).toMatchObject([{ id: report.id, content: null }]);
});

test('the queue pages oldest first', async () => {
  const older = await createOpenReport(api, 'profile');
  const newer = await createOpenReport(api, 'profile');

  const firstPage = (await moderator.get('/moderation/reports?limit=1')).body;
  const { body: secondPage } = await moderator.get(
    `/moderation/reports?cursor=${firstPage.nextCursor}`,
  );

  expect(firstPage.items).toMatchObject([older.report]);
  expect(secondPage.items).toMatchObject([newer.report]);
});

test('dismissing closes every open report on the target, and no other', async () => {
  const { input, report } = await createOpenReport(api, 'review');
  await (await createMember(api)).post('/reports', input);
  const unrelated = await createOpenReport(api, 'review');

  const { body } = await postResolution(moderator, report);

  expect(body.state).toBe('dismissed');
  expect(await getQueue()).toMatchObject([unrelated.report]);
});

test('a second resolution is a conflict and changes nothing', async () => {
  const { author, report } = await createOpenReport(api, 'review');
  await postResolution(moderator, report);

  const { status } = await postResolution(moderator, report, {
    suspendAuthor: true,
  });

  expect(status).toBe(409);
  expect((await author.get('/profile')).body.status).toBe('active');
});

test('a moderator neither sees nor resolves a report about themselves', async () => {
  const reporter = await createMember(api);
  const { body: report } = await reporter.post('/reports', {
    targetType: 'profile',
    targetId: moderator.id,
    reason: 'abuse',
  });

  expect(await getQueue()).toEqual([]);
  expect((await postResolution(moderator, report)).status).toBe(404);
});

test.each(['author', 'reporter'])(
  'a report leaves the queue when its %s requests deletion',
  async role => {
    const openReport = await createOpenReport(api, 'review');

    await updateProfileRow(api, openReport[role], { status: 'deleting' });

    expect(await getQueue()).toEqual([]);
  },
);

test('every moderation route refuses an ordinary member', async () => {
  const member = await createMember(api);
  const operations = await listOperations(api);

  const responses = await Promise.all(
    operations
      .filter(({ path }) => path.startsWith('/moderation/'))
      .map(({ method, path }) =>
        member[method](path.replace(/\{\w+\}/, member.id)),
      ),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(403));
});
