import {
  expect,
  getButton,
  getReviewInput,
  openSheet,
  saveSheet,
  test,
} from './logSheet';

const ZONES = [
  { timezoneId: 'Pacific/Pago_Pago', offset: '-11:00' },
  { timezoneId: 'Pacific/Kiritimati', offset: '+14:00' },
];

for (const { timezoneId, offset } of ZONES) {
  test.describe(`at UTC${offset}`, () => {
    test.use({ timezoneId });

    test("listen dates are the phone's days across midnight on New Year's Eve", async ({
      page,
      openAlbum,
      listLogs,
    }) => {
      await page.clock.install({ time: `2025-12-31T23:30:00${offset}` });
      await openAlbum('/listens');
      await openSheet(page, 'Log Homogenic');
      await expect(page.getByRole('radio', { name: 'Today' })).toBeChecked();

      await page.clock.setSystemTime(`2026-01-01T00:05:00${offset}`);
      await expect(
        page.getByRole('radio', { name: 'Yesterday' }),
      ).toBeChecked();
      await saveSheet(page);

      await openSheet(page, 'Log Homogenic');
      await saveSheet(page);

      await openSheet(page, 'Log Homogenic');
      await getButton(page, 'Pick a date').tap();
      await getButton(page, 'Previous month').tap();
      await getButton(page, '1').tap();
      await saveSheet(page);

      await getButton(page, 'Options for the listen on 31 Dec 2025').tap();
      await openSheet(page, 'Edit log');
      await getReviewInput(page).fill('The last of the year');
      await saveSheet(page);

      await expect(
        page.getByRole('article', { name: '31 Dec 2025' }),
      ).toContainText('The last of the year');
      await expect.poll(listLogs).toMatchObject([
        { listenedOn: '2026-01-01' },
        {
          listenedOn: '2025-12-31',
          review: { body: 'The last of the year' },
        },
        { listenedOn: '2025-12-01' },
      ]);
    });
  });
}

test('a future date becomes valid at midnight', async ({ page, openAlbum }) => {
  await page.clock.install({ time: '2025-06-15T23:30:00Z' });
  await openAlbum();
  await openSheet(page);
  await getButton(page, 'Pick a date').tap();
  await getButton(page, '16').tap();
  await expect(getButton(page, 'Save')).toBeDisabled();

  await page.clock.setSystemTime('2025-06-16T00:05:00Z');

  await expect(getButton(page, 'Save')).toBeEnabled();
});
