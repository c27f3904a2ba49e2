import { beforeEach, expect, test } from 'vitest';

import {
  createModerator,
  createOpenReport,
  postResolution,
} from '../support/reportFactory';
import { createTestApi } from '../support/testApi';

const TARGET_TYPES = ['review', 'message', 'profile', 'list'];

const api = await createTestApi();
const moderator = await createModerator(api);

const createHiddenTarget = async targetType => {
  const openReport = await createOpenReport(api, targetType);
  await postResolution(moderator, openReport.report, { hideContent: true });
  return openReport;
};

const getHiddenTargets = async () =>
  (await moderator.get('/moderation/hidden')).body.items;

const restoreLatestTarget = async () => {
  const [{ id }] = await getHiddenTargets();
  await moderator.delete(`/moderation/hidden/${id}`);
};

const getTargetRow = ({ targetType, targetId }) =>
  api.db
    .selectFrom(`${targetType}s`)
    .selectAll()
    .where('id', '=', targetId)
    .executeTakeFirstOrThrow();

beforeEach(() => api.db.deleteFrom('hidden_targets').execute());

test.each(TARGET_TYPES)('a hidden %s is listed as hidden', async targetType => {
  const { report } = await createHiddenTarget(targetType);

  expect(await getHiddenTargets()).toMatchObject([
    { targetType, targetId: report.targetId, content: { isHidden: true } },
  ]);
});

test.each(TARGET_TYPES)('a hidden %s can be restored', async targetType => {
  const { report } = await createHiddenTarget(targetType);

  await restoreLatestTarget();

  expect((await getTargetRow(report)).visibility).toBe('public');
  expect(await getHiddenTargets()).toEqual([]);
});

test('a hidden review is visible to its author only', async () => {
  const { author, reporter, report } = await createHiddenTarget('review');
  const { album_id } = await getTargetRow(report);
  const getReviews = async viewer =>
    (await viewer.get(`/catalogue/albums/${album_id}/reviews`)).body.items;

  expect(await getReviews(reporter)).toEqual([]);
  expect(await getReviews(api.guest)).toEqual([]);
  expect(await getReviews(author)).toMatchObject([{ visibility: 'hidden' }]);
});

test('editing a hidden review leaves it hidden', async () => {
  const { author, report } = await createHiddenTarget('review');

  const { body } = await author.patch(`/reviews/${report.targetId}`, {
    body: 'Edited',
  });

  expect(body.visibility).toBe('hidden');
});

test('a hidden profile shows no bio to other members', async () => {
  const { author, reporter } = await createHiddenTarget('profile');

  const { body } = await reporter.get(`/users/${author.id}`);

  expect(body).toMatchObject({ handle: author.handle, bio: '' });
});

test("hiding can be undone after the reporter's account is purged", async () => {
  const { reporter, report } = await createHiddenTarget('review');
  await api.db.deleteFrom('accounts').where('id', '=', reporter.id).execute();

  await restoreLatestTarget();

  expect((await getTargetRow(report)).visibility).toBe('public');
});
