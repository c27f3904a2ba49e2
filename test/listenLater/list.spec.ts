import { createAlbum } from '../../backend/test/support/albumFactory';
import { createMember } from '../../backend/test/support/factories';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { dragByTouch } from '../support/touch';
import {
  chooseOption,
  createMemberWithList,
  fetchItems,
  fetchTitles,
  getRows,
  readRowTitles,
} from './support';

test('the empty state leads to adding an album', async ({ api, app, page }) => {
  await createAlbum(api, { title: 'Illmatic' });
  await app.open('/listen-later', await createMember(api));
  await expect(page.getByText('Save albums to hear later.')).toBeVisible();

  await getButton(page, 'Add albums').last().tap();
  await page.getByRole('searchbox').fill('illmatic');
  await getButton(page, 'Add Illmatic to Listen Later').tap();
  await getButton(page, 'Back').tap();

  await expect(getRows(page)).toContainText('Illmatic');
});

test('a failed first load offers Retry', async ({ api, app, page }) => {
  const error = { code: 'internal_error', message: 'Internal server error' };
  await page.route('**/api/listen-later?*', route =>
    route.fulfill({ status: 500, json: { error } }),
  );
  await app.open('/listen-later', await createMemberWithList(api));
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await page.unrouteAll();

  await getButton(page, 'Retry').tap();

  await expect(getRows(page)).toHaveCount(3);
});

test.describe('with three saved albums', () => {
  let member;

  test.beforeEach(async ({ api, app }) => {
    member = await createMemberWithList(api);
    await app.open('/listen-later', member);
  });

  test('Undo after a swipe restores the date and the note', async ({
    page,
  }) => {
    const originalItems = await fetchItems(member);
    const row = getRows(page).filter({ hasText: 'Promises' });
    await dragByTouch(row, { x: -130 });
    await expect
      .poll(() => fetchTitles(member))
      .toEqual(['Karma', 'Homogenic']);

    await getButton(page, 'Undo').tap();

    await expect(row).toContainText('Added 2 Jan 2024 · for the train');
    await expect.poll(() => fetchItems(member)).toEqual(originalItems);
  });

  test("the row's menu removes without a gesture", async ({ page }) => {
    await getButton(page, 'Options for Karma').tap();
    await getButton(page, 'Remove').tap();

    await expect
      .poll(() => readRowTitles(page))
      .toEqual(['Promises', 'Homogenic']);
    await expect
      .poll(() => fetchTitles(member))
      .toEqual(['Promises', 'Homogenic']);
  });

  for (const [text, expectedNote] of [
    ['side two first', 'side two first'],
    ['', null],
  ]) {
    test(`a note can be changed to ${expectedNote}`, async ({ page }) => {
      await getButton(page, 'Options for Promises').tap();
      await getButton(page, 'Edit note').tap();

      await page.getByRole('textbox', { name: 'Note' }).fill(text);
      await getButton(page, 'Save').tap();

      await expect(
        getRows(page).filter({ hasText: 'Promises' }),
      ).not.toContainText('for the train');
      await expect
        .poll(async () => (await fetchItems(member))[1].note)
        .toBe(expectedNote);
    });
  }

  test('search narrows the list', async ({ page }) => {
    await getButton(page, 'Search your list').tap();

    await page.getByRole('searchbox').fill('bjork');

    await expect.poll(() => readRowTitles(page)).toEqual(['Homogenic']);
  });

  test('the list can be sorted by release year', async ({ page }) => {
    await chooseOption(page, 'Sort', 'Release year');

    await expect
      .poll(() => readRowTitles(page))
      .toEqual(['Promises', 'Homogenic', 'Karma']);
  });

  test('Show all clears filters that match nothing', async ({ page }) => {
    await chooseOption(page, 'Genre', 'Jazz');
    await chooseOption(page, 'Decade', '1990s');
    await expect(page.getByText('No albums match')).toBeVisible();

    await getButton(page, 'Show all').tap();

    await expect(getRows(page)).toHaveCount(3);
  });

  test('Pick for me and Another draw from the filtered list', async ({
    page,
  }) => {
    const pickedTitle = page
      .getByRole('group', { name: 'Play this next' })
      .getByText(/^(Homogenic|Promises|Karma)$/)
      .last();
    await chooseOption(page, 'Genre', 'Jazz');

    await getButton(page, 'Pick for me').tap();
    const firstTitle = await pickedTitle.textContent();
    await getButton(page, 'Another').tap();

    await expect(pickedTitle).not.toHaveText(firstTitle);
    expect([firstTitle, await pickedTitle.textContent()].sort()).toEqual([
      'Karma',
      'Promises',
    ]);
  });

  test("a pick's bookmark removes it", async ({ page }) => {
    await chooseOption(page, 'Decade', '1960s');
    await getButton(page, 'Pick for me').tap();

    await getButton(page, 'Remove Karma from Listen Later').tap();

    await expect
      .poll(() => fetchTitles(member))
      .toEqual(['Promises', 'Homogenic']);
  });

  test('a pick can be logged', async ({ page }) => {
    await chooseOption(page, 'Decade', '1960s');
    await getButton(page, 'Pick for me').tap();

    await getButton(page, 'Log').tap();

    await expect(page.getByRole('dialog', { name: 'Log Karma' })).toBeVisible();
  });
});
