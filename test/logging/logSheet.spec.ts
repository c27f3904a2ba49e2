import { createAlbum } from '../../backend/test/support/albumFactory';
import { doubleTap, dragByTouch } from '../support/touch';
import {
  expect,
  getAverage,
  getButton,
  getReviewInput,
  getSheet,
  getSheetStars,
  openSheet,
  saveSheet,
  tapStar,
  test,
} from './logSheet';

test('acceptance 2: a first rating sets the average and appears in this month of the Diary', async ({
  page,
  openAlbum,
  listLogs,
}) => {
  await page.clock.install({ time: '2026-06-15T12:00:00Z' });
  await openAlbum();
  await expect(getAverage(page)).toContainText('—');

  await openSheet(page);
  await tapStar(getSheetStars(page), 4);
  await saveSheet(page);

  await expect(getAverage(page)).toHaveAccessibleName('Average 4.0, 1 rating');
  await getButton(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Diary' }).tap();
  await expect(page.getByText('June 2026').first()).toBeVisible();
  await expect(getButton(page, 'Options for Homogenic')).toHaveCount(1);
  await expect
    .poll(listLogs)
    .toMatchObject([{ stars: 4, listenedOn: '2026-06-15', isRelisten: false }]);
});

test('acceptance 3: a second log replaces the rating and adds a Diary entry', async ({
  page,
  openAlbum,
  postOwnLog,
}) => {
  await postOwnLog({ stars: 4 });
  await openAlbum();

  await openSheet(page);
  await tapStar(getSheetStars(page), 2);
  await expect(getSheet(page)).toContainText(
    'Saving changes your rating from 4 to 2',
  );
  await saveSheet(page);

  await expect(getAverage(page)).toHaveAccessibleName('Average 2.0, 1 rating');
  await getButton(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Diary' }).tap();
  await expect(getButton(page, 'Options for Homogenic')).toHaveCount(2);
});

test('acceptance 4: a future date or an overlong review disables Save with an error', async ({
  page,
  openAlbum,
}) => {
  await page.clock.install({ time: '2026-06-15T12:00:00Z' });
  await openAlbum();
  await openSheet(page);

  await getButton(page, 'Pick a date').tap();
  await getButton(page, '16').tap();
  await expect(page.getByRole('alert')).toHaveText(
    "The date can't be in the future.",
  );
  await expect(getButton(page, 'Save')).toBeDisabled();

  await page.getByRole('radio', { name: 'Yesterday' }).tap();
  await getReviewInput(page).fill('🎧'.repeat(5000));
  await expect(getSheet(page)).toContainText('5,000 / 5,000');
  await expect(getButton(page, 'Save')).toBeEnabled();

  await getReviewInput(page).press('x');
  await expect(page.getByRole('alert')).toHaveText(
    'Use at most 5,000 characters.',
  );
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('stars are set by a drag and cleared by a second tap', async ({
  page,
  openAlbum,
}) => {
  await openAlbum();
  await openSheet(page);
  const slider = getSheetStars(page);

  await dragByTouch(slider.getByTestId('star-1'), slider.getByTestId('star-5'));
  await expect(slider).toHaveAttribute('aria-valuetext', '5 stars');

  await tapStar(slider, 5);
  await expect(slider).toHaveAttribute('aria-valuetext', 'No stars');
});

test('an album is logged with the keyboard alone', async ({
  page,
  openAlbum,
  listLogs,
}) => {
  await page.clock.install({ time: '2026-06-15T12:00:00Z' });
  await openAlbum();
  const pressKeys = async (...keys) => {
    for (const key of keys) {
      await page.keyboard.press(key);
    }
  };

  await getButton(page, 'Log').press('Enter');
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
  await pressKeys('Tab', 'Tab', 'ArrowRight', 'ArrowRight', 'ArrowRight');
  await pressKeys('Tab', 'Tab', 'Enter', 'Tab', 'Tab');
  await page.keyboard.type('Icy');
  await pressKeys('Tab', 'Tab', 'Tab', 'Enter', 'Tab', 'Enter');

  await expect.poll(listLogs).toMatchObject([
    {
      stars: 3,
      listenedOn: '2026-06-14',
      review: { body: 'Icy', hasSpoilers: true },
    },
  ]);
});

test('a draft survives Escape, a swipe and a restart, until it is discarded', async ({
  page,
  openAlbum,
}) => {
  await openAlbum();
  await openSheet(page);
  await tapStar(getSheetStars(page), 3);
  await getReviewInput(page).fill('Strings and');

  await page.keyboard.press('Escape');
  await openSheet(page, 'Finish log');
  await expect(getReviewInput(page)).toHaveValue('Strings and');

  await getReviewInput(page).fill('Strings and beats');
  await dragByTouch(getSheet(page).getByRole('heading'), { y: 500 });
  await expect(getSheet(page)).toBeHidden();
  await page.reload();
  await openSheet(page, 'Finish log');
  await expect(getReviewInput(page)).toHaveValue('Strings and beats');
  await expect(getSheetStars(page)).toHaveAttribute('aria-valuenow', '3');

  await getButton(page, 'Discard draft').tap();
  await getButton(page, 'Discard').tap();
  await openSheet(page);
  await expect(getReviewInput(page)).toHaveValue('');
});

test('a double tap on Log leaves the sheet open with no stars', async ({
  page,
  openAlbum,
}) => {
  await openAlbum();

  await doubleTap(getButton(page, 'Log'));

  await expect(getSheetStars(page)).toHaveAttribute(
    'aria-valuetext',
    'No stars',
  );
});

test('a double tap on Save makes one log', async ({
  page,
  openAlbum,
  listLogs,
}) => {
  await openAlbum();
  await openSheet(page);

  await getButton(page, 'Save').evaluate(button => {
    button.click();
    button.click();
  });

  await expect(page.getByRole('button', { name: /^1 listen/ })).toBeVisible();
  await expect(page.getByText('Waiting to sync')).toBeHidden();
  expect(await listLogs()).toHaveLength(1);
});

test('Save closes the sheet before the response, and a rejection reopens it', async ({
  page,
  openAlbum,
  listLogs,
}) => {
  const heldRoutes = [];
  await page.route('**/api/logs', route => heldRoutes.push(route), {
    times: 1,
  });
  await openAlbum();
  await openSheet(page);
  await getReviewInput(page).fill('Volcanic');

  await saveSheet(page);
  await expect.poll(() => heldRoutes.length).toBe(1);
  const [route] = heldRoutes;
  await route.continue({
    postData: { ...route.request().postDataJSON(), listenedOn: '2999-01-01' },
  });

  await expect(getSheet(page).getByRole('alert')).toContainText(
    "That day hasn't begun yet",
  );
  await expect(getReviewInput(page)).toHaveValue('Volcanic');
  await saveSheet(page);
  await expect
    .poll(listLogs)
    .toMatchObject([{ review: { body: 'Volcanic', editedAt: null } }]);
  await expect(page.getByRole('group', { name: /wasn't saved/ })).toBeHidden();
});

test('a log from a search result learns the rating and Relisten without losing typed text', async ({
  app,
  page,
  member,
  album,
}) => {
  await member.put(`/ratings/${album.id}`, { stars: 5 });
  const heldRoutes = [];
  await page.route(
    `**/api/catalogue/albums/${album.id}`,
    route => heldRoutes.push(route),
    { times: 1 },
  );
  await app.open('/log', member);
  await page.getByRole('searchbox').fill('bjork homogenic');
  await openSheet(page, /^Homogenic/);
  await tapStar(getSheetStars(page), 4);
  await getReviewInput(page).fill('Typed early');

  await heldRoutes[0].continue();

  await expect(getSheet(page)).toContainText(
    'Saving changes your rating from 5 to 4',
  );
  await expect(page.getByRole('switch', { name: 'Relisten' })).toBeChecked();
  await expect(getReviewInput(page)).toHaveValue('Typed early');
});

test('the picker offers recent albums and Listen Later, and returns to the Diary after a save', async ({
  api,
  app,
  page,
  member,
  postOwnLog,
}) => {
  const savedAlbum = await createAlbum(api, { title: 'Promises' });
  await member.put(`/listen-later/${savedAlbum.id}`, {});
  await postOwnLog();
  await app.open('/diary', member);
  await expect(getButton(page, 'Options for Homogenic')).toBeVisible();

  await getButton(page, 'Log an album').tap();
  await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Homogenic/ })).toBeVisible();
  await openSheet(page, /^Promises/);
  await saveSheet(page);
  await getButton(page.getByRole('dialog'), 'Remove').tap();

  await expect(getButton(page, 'Options for Promises')).toBeVisible();
  await expect
    .poll(async () => (await member.get('/listen-later')).body.items)
    .toEqual([]);
});
