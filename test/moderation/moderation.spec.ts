import {
  createModerator,
  createOpenReport,
  createReportTarget,
  postResolution,
  REPORTED_TEXT,
} from '../../backend/test/support/reportFactory';
import { expect, test } from '../support/fixtures';

let moderator;

const fetchItems = async path =>
  (await moderator.get(`/moderation/${path}`)).body.items;

test.beforeEach(async ({ api }) => {
  moderator = await createModerator(api);
});

test.describe('the Report screen', () => {
  test.beforeEach(async ({ api, app, page }) => {
    const { reporter, input } = await createReportTarget(api, 'review');
    await app.open(`/report/review/${input.targetId}`, reporter);
    await page.getByRole('radio', { name: 'Spam' }).tap();
    await page.getByRole('textbox').fill('An advert');
  });

  test('sends a report to the queue', async ({ page }) => {
    await page.getByRole('button', { name: 'Send report' }).tap();

    await expect(page.getByText('Report sent.')).toBeVisible();
    expect(await fetchItems('reports')).toMatchObject([
      { reason: 'spam', note: 'An advert' },
    ]);
  });

  test('keeps the note if sending fails', async ({ app, page }) => {
    await app.goOffline();

    await page.getByRole('button', { name: 'Send report' }).tap();

    await expect(page.getByRole('alert')).toContainText("Can't reach Fullspin");
    await expect(page.getByRole('textbox')).toHaveValue('An advert');
  });
});

test.describe('the Moderation screen', () => {
  let report;

  test.beforeEach(async ({ api, app, page }) => {
    ({ report } = await createOpenReport(api, 'review', { handle: 'spammer' }));
    await app.open('/moderation', moderator);
    await expect(page.getByText(REPORTED_TEXT)).toBeVisible();
  });

  for (const { buttonNames, hiddenCount, suspendedCount } of [
    { buttonNames: ['Dismiss'], hiddenCount: 0, suspendedCount: 0 },
    { buttonNames: ['Hide content'], hiddenCount: 1, suspendedCount: 0 },
    {
      buttonNames: ['Suspend user', 'Suspend and hide content'],
      hiddenCount: 1,
      suspendedCount: 1,
    },
  ]) {
    test(`${buttonNames[0]} resolves a report`, async ({ page }) => {
      for (const name of buttonNames) {
        await page.getByRole('button', { name }).tap();
      }

      await expect(page.getByText('No open reports')).toBeVisible();
      expect(await fetchItems('hidden')).toHaveLength(hiddenCount);
      expect(await fetchItems('suspensions')).toHaveLength(suspendedCount);
    });
  }

  test('hidden content can be unhidden', async ({ page }) => {
    await postResolution(moderator, report, { hideContent: true });

    await page.getByRole('tab', { name: 'Hidden' }).tap();
    await page.getByRole('button', { name: 'Unhide' }).tap();

    await expect(page.getByText('Nothing is hidden')).toBeVisible();
  });

  test('a suspended member can be reinstated', async ({ page }) => {
    await postResolution(moderator, report, { suspendAuthor: true });

    await page.getByRole('tab', { name: 'Suspended' }).tap();
    await page.getByRole('button', { name: 'Reinstate spammer' }).tap();

    await expect(page.getByText('Nobody is suspended')).toBeVisible();
  });
});
