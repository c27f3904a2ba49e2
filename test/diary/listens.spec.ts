import { createAlbum } from '../../backend/test/support/albumFactory';
import {
  createDiscography,
  insertLogs,
} from '../../backend/test/support/diaryFactory';
import { createMember, postLog } from '../../backend/test/support/factories';
import { expect, test } from '../support/fixtures';
import { scrollPastOffset, scrollToRow } from '../support/scrollList';
import { doubleTap } from '../support/touch';

const getFigure = (page, name) =>
  page.getByRole('group', { name, exact: true });
const getMenuButtons = page =>
  page.getByRole('button', { name: /^Options for/ });

const editLogStars = async (page, menuButton, stars) => {
  await menuButton.tap();
  await page.getByText('Edit log').tap();
  await page
    .getByRole('slider', { name: 'Stars' })
    .getByTestId(`star-${stars}`)
    .tap();
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
};

test.describe('a diary of two years', () => {
  test.beforeEach(async ({ api, app, page }) => {
    const member = await createMember(api);
    const homogenic = await createAlbum(api, {
      artistName: 'Björk',
      title: 'Homogenic',
    });
    const blue = await createAlbum(api, {
      artistName: 'Joni Mitchell',
      title: 'Blue',
    });
    await postLog(member, homogenic, { listenedOn: '2025-12-31', stars: 1 });
    await postLog(member, homogenic, {
      listenedOn: '2026-01-01',
      stars: 5,
      isRelisten: true,
    });
    await postLog(member, blue, {
      listenedOn: '2026-01-20',
      stars: 4,
      review: { body: 'Heard in a café.' },
    });
    await app.open('/diary', member);
    await expect(getMenuButtons(page)).toHaveCount(3);
    await expect(getFigure(page, '3 listens')).toBeVisible();
  });

  test('a year shows its own rows and figures', async ({ page }) => {
    await page.getByRole('radio', { name: '2026' }).tap();

    await expect(getMenuButtons(page)).toHaveCount(2);
    await expect(
      page.getByRole('heading', { name: 'January 2026 2 listens' }),
    ).toBeVisible();
    await expect(getFigure(page, '2 albums')).toBeVisible();
    await expect(getFigure(page, '4.5 average')).toBeVisible();
  });

  test("a double tap on a row's menu button leaves the menu open", async ({
    page,
  }) => {
    await doubleTap(getMenuButtons(page).first());

    await expect(page.getByText('Edit log')).toBeVisible();
  });

  test('search finds a word of a review without its accent', async ({
    page,
  }) => {
    await page.getByRole('button', { name: 'Search your diary' }).tap();
    await page.getByRole('searchbox').fill('CAFE');

    await expect(page.getByText('Heard in a café.')).toBeVisible();
    await expect(getMenuButtons(page)).toHaveCount(1);
  });

  test('an offline edit shows in its row and in the figures, also after a restart', async ({
    app,
    page,
  }) => {
    await app.goOffline();
    await editLogStars(
      page,
      page.getByRole('button', { name: 'Options for Blue' }),
      1,
    );
    await expect(getFigure(page, '2.3 average')).toBeVisible();
    await expect(page.getByRole('slider')).toBeHidden();

    await page.reload();

    await expect(
      page.getByRole('button', { name: /Blue.*1 star.*Waiting to sync/ }),
    ).toBeVisible();
    await expect(getFigure(page, '2.3 average')).toBeVisible();
  });

  test('offline, a year that was never opened shows its cached logs', async ({
    app,
    page,
  }) => {
    await app.goOffline();

    await page.getByRole('radio', { name: '2025' }).tap();

    await expect(getMenuButtons(page)).toHaveCount(1);
    await expect(
      page.getByRole('heading', { name: 'December 2025' }),
    ).toBeVisible();
  });
});

test('figures that load after the rows are not covered by a pinned month', async ({
  api,
  app,
  page,
}) => {
  const member = await createMember(api);
  await postLog(member, await createAlbum(api), { listenedOn: '2026-06-15' });
  await page.route('**/api/diary/summary', async route => {
    await getMenuButtons(page).waitFor();
    await route.fallback();
  });

  await app.open('/diary', member);

  await expect(getFigure(page, '1 listen')).toBeVisible();
  await expect(page.getByText('June 2026')).toHaveCount(1);
});

test('an empty Diary leads to the album picker', async ({ api, app, page }) => {
  await app.open('/diary', await createMember(api));

  await page.getByRole('button', { name: 'Log a listen' }).tap();

  await expect(page).toHaveURL(/\/log$/);
});

test('a guest is asked to sign in', async ({ app, page }) => {
  await app.open('/diary');

  await expect(page.getByText('Keep a listening diary')).toBeVisible();
});

test.describe('a diary of 10,000 logs', () => {
  test.beforeEach(async ({ api, app, page }) => {
    const member = await createMember(api);
    const { albumIds } = await createDiscography(api, 10_000);
    await insertLogs(api, member, albumIds, 2);
    await app.open('/diary', member);
    await expect(getFigure(page, '10,000 listens')).toBeVisible();
  });

  test('scrolling mounts a bounded number of rows', async ({ page }) => {
    await scrollPastOffset(page.getByTestId('diary-listens'), 50_000);

    await expect(getMenuButtons(page).first()).toBeVisible();
    expect(await getMenuButtons(page).count()).toBeLessThan(50);
  });

  test('a month stays pinned while its rows scroll', async ({ page }) => {
    await scrollToRow(
      page.getByTestId('diary-listens'),
      page.getByText('Volume 50', { exact: true }),
    );

    await expect(page.getByText('December 2025').last()).toBeInViewport();
  });

  test('a deep row is still in view after a visit to another tab', async ({
    page,
  }) => {
    const row = page.getByText('Volume 50', { exact: true });
    await scrollToRow(page.getByTestId('diary-listens'), row);
    await expect(row).toBeInViewport();

    await page.getByRole('tab', { name: 'Search' }).tap();
    await expect(row).toBeHidden();
    await page.getByRole('tab', { name: 'Diary' }).tap();

    await expect(row).toBeInViewport();
  });

  test('editing a deep row keeps it in view and reloads no page', async ({
    page,
  }) => {
    const menuButton = page.getByRole('button', {
      name: 'Options for Volume 130',
    });
    await scrollToRow(page.getByTestId('diary-listens'), menuButton);
    const pageUrls = [];
    page.on('request', request => {
      if (new URL(request.url()).pathname === '/api/diary') {
        pageUrls.push(request.url());
      }
    });

    const summaryResponse = page.waitForResponse('**/api/diary/summary');
    await editLogStars(page, menuButton, 4);
    await summaryResponse;

    await expect(
      page.getByRole('button', { name: /Volume 130 .*4 stars$/ }),
    ).toBeInViewport();
    expect(pageUrls).toEqual([]);
  });
});

/** Starts the app at `path` for a new member who has logged Blue, and returns the member. */
const openWithPreloadedDiary = async (api, app, path) => {
  const member = await createMember(api);
  await postLog(member, await createAlbum(api, { title: 'Blue' }));
  await app.open(path, member);
  await expect(app.page.getByLabel('Options for Blue')).toBeAttached();
  return member;
};

test('the first visit to a preloaded Diary shows a log from another device', async ({
  api,
  app,
  page,
}) => {
  const member = await openWithPreloadedDiary(api, app, '/search');
  await postLog(member, await createAlbum(api, { title: 'Hejira' }));

  await page.getByRole('tab', { name: 'Diary' }).tap();

  await expect(getMenuButtons(page)).toHaveCount(2);
});

test('a preloaded Diary shows a log that was saved before its first visit', async ({
  api,
  app,
  page,
}) => {
  await openWithPreloadedDiary(api, app, '/');

  await page.getByRole('button', { name: 'Log an album' }).tap();
  await page.getByRole('searchbox').fill('Blue');
  await page.getByRole('button', { name: /^Blue/ }).tap();
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await page.getByRole('tab', { name: 'Diary' }).tap();

  await expect(getMenuButtons(page)).toHaveCount(2);
});
