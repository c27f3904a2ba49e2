import {
  confirmDeletion,
  expect,
  getButton,
  getReviewInput,
  getSheet,
  getSheetStars,
  openSheet,
  saveSheet,
  tapStar,
  test,
} from './logSheet';

const openLogMenu = page =>
  getButton(page, 'Options for the listen on 15 Jun 2026').tap();

test('an edit of every field survives a restart as a draft and is then saved', async ({
  page,
  openAlbum,
  postOwnLog,
  listLogs,
}) => {
  await postOwnLog({ stars: 3, review: { body: 'Cold' } });
  await openAlbum('/listens');
  await openLogMenu(page);
  await openSheet(page, 'Edit log');
  await tapStar(getSheetStars(page), 5);
  await getButton(page, /^Pick a date/).tap();
  await getButton(page, '3').tap();
  await getReviewInput(page).fill('Warm after all');
  await page.getByRole('switch', { name: 'Relisten' }).tap();
  await getButton(page, 'Close').tap();
  await expect(getSheet(page)).toBeHidden();

  await page.reload();
  await openLogMenu(page);
  await openSheet(page, 'Edit log');
  await saveSheet(page);

  await expect(page.getByRole('article', { name: '3 Jun 2026' })).toContainText(
    'Warm after allEdited',
  );
  await expect.poll(listLogs).toMatchObject([
    {
      listenedOn: '2026-06-03',
      stars: 5,
      isRelisten: true,
      review: { body: 'Warm after all' },
    },
  ]);
});

test('an old log gains a review and keeps its stars when the review is deleted', async ({
  page,
  openAlbum,
  postOwnLog,
  listLogs,
}) => {
  await postOwnLog({ stars: 3 });
  await openAlbum('/listens');

  await openLogMenu(page);
  await openSheet(page, 'Add a review');
  await getReviewInput(page).fill('An afterthought');
  const response = page.waitForResponse('**/api/reviews');
  await saveSheet(page);
  expect(await (await response).json()).toMatchObject({
    body: 'An afterthought',
  });

  await openLogMenu(page);
  await confirmDeletion(page, 'review');

  await expect(page.getByText('An afterthought')).toBeHidden();
  await expect.poll(listLogs).toMatchObject([{ stars: 3, review: null }]);
});

test('deleting the log that gave the rating restores the earlier stars', async ({
  page,
  openAlbum,
  postOwnLog,
  getServerStars,
}) => {
  await postOwnLog({ stars: 2, listenedOn: '2025-01-01' });
  await postOwnLog({ stars: 5 });
  await openAlbum('/listens');
  await expect(
    page.getByRole('img', { name: 'How your stars changed: 2, 5' }),
  ).toBeVisible();
  await expect(page.getByText('Up from 2')).toBeVisible();

  await openLogMenu(page);
  await getButton(page, 'Delete log').tap();
  await expect(page.getByRole('dialog')).toContainText(
    'Your rating goes back to 2 stars',
  );
  await getButton(page, 'Delete log').tap();

  await expect(page.getByRole('article')).toHaveCount(1);
  await expect.poll(getServerStars).toBe(2);
});

test('deleting the last log offers to keep its stars as a direct rating', async ({
  app,
  page,
  member,
  postOwnLog,
  listLogs,
  getServerStars,
}) => {
  await postOwnLog({ stars: 4 });
  await app.open('/diary', member);

  await getButton(page, 'Options for Homogenic').tap();
  await getButton(page, 'Delete log').tap();
  await expect(page.getByRole('dialog')).toContainText(
    'your rating is removed too',
  );
  await getButton(page, 'Delete, but keep my 4 stars').tap();

  await expect.poll(listLogs).toEqual([]);
  await expect.poll(getServerStars).toBe(4);
});
