import {
  confirmDeletion,
  expect,
  getAverage,
  getButton,
  getOwnRating,
  getReviewInput,
  getSheetStars,
  openSheet,
  saveSheet,
  tapStar,
  test,
} from './logSheet';

test('a log, an edit and a deletion made offline survive a restart and sync', async ({
  app,
  page,
  album,
  openAlbum,
  postOwnLog,
  listLogs,
  getServerStars,
}) => {
  await postOwnLog({ stars: 1 });
  await openAlbum('/listens');
  await expect(page.getByRole('article')).toHaveCount(1);
  await expect(getButton(page, 'Log Homogenic')).toBeVisible();
  await app.goOffline();

  await openSheet(page, 'Log Homogenic');
  await tapStar(getSheetStars(page), 3);
  await getReviewInput(page).fill('Written in a tunnel');
  await saveSheet(page);
  await getButton(
    page.getByRole('article').filter({ hasText: 'tunnel' }),
    /^Options/,
  ).tap();
  await openSheet(page, 'Edit log');
  await tapStar(getSheetStars(page), 5);
  await saveSheet(page);
  await getButton(page, 'Options for the listen on 15 Jun 2026').tap();
  await confirmDeletion(page, 'log');
  await expect(page.getByRole('article')).toHaveCount(1);

  await app.open(`/albums/${album.id}`);
  await expect(getAverage(page)).toHaveAccessibleName('Average 5.0, 1 rating');
  await expect(getButton(page, /^1 listen/)).toContainText('Waiting to sync');

  await app.goOnline();

  await expect
    .poll(listLogs)
    .toMatchObject([
      { stars: 5, isRelisten: true, review: { body: 'Written in a tunnel' } },
    ]);
  expect(await getServerStars()).toBe(5);
  await expect(page.getByText('Waiting to sync')).toHaveCount(0);
});

test('a log whose response is lost is stored once', async ({
  app,
  page,
  openAlbum,
  listLogs,
}) => {
  await openAlbum();
  await app.dropNextResponse('POST', '/logs');
  await openSheet(page);
  await tapStar(getSheetStars(page), 4);
  const retryResponse = page.waitForResponse('**/api/logs');

  await saveSheet(page);

  expect((await retryResponse).status()).toBe(200);
  expect(await listLogs()).toHaveLength(1);
  await expect(getAverage(page)).toHaveAccessibleName('Average 4.0, 1 rating');
});

test('an album seen only in the Diary opens offline with its rating and Relisten', async ({
  app,
  page,
  member,
  postOwnLog,
}) => {
  await postOwnLog({ stars: 4 });
  await app.open('/diary', member);
  await expect(getButton(page, 'Options for Homogenic')).toBeVisible();
  await app.goOffline();

  await page.getByRole('button', { name: /Homogenic.*Björk/ }).tap();

  await expect(getOwnRating(page)).toHaveAttribute('aria-valuenow', '4');
  await expect(
    page.getByText("Couldn't load ratings and reviews"),
  ).toBeVisible();
  await openSheet(page);
  await expect(page.getByRole('switch', { name: 'Relisten' })).toBeChecked();
});

test('an offline edit of a log deleted elsewhere keeps its text and can be saved again', async ({
  app,
  page,
  member,
  postOwnLog,
  listLogs,
}) => {
  const log = await postOwnLog({ stars: 4 });
  await app.open('/diary', member);
  await getButton(page, 'Options for Homogenic').tap();
  await app.goOffline();
  await openSheet(page, 'Add a review');
  await getReviewInput(page).fill('Too good to lose');
  await saveSheet(page);
  await member.delete(`/logs/${log.id}`);

  await app.goOnline();

  const rejectedWrite = page.getByRole('group', {
    name: "Your edit of Homogenic wasn't saved",
  });
  await expect(rejectedWrite).toContainText('Too good to lose');
  await expect(rejectedWrite).toContainText('deleted on another device');
  await openSheet(page, 'Edit');
  await saveSheet(page);
  await expect(rejectedWrite).toBeHidden();
  await expect.poll(listLogs).toMatchObject([
    {
      listenedOn: '2026-06-15',
      stars: 4,
      review: { body: 'Too good to lose' },
    },
  ]);
});
