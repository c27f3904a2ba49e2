import sharp from 'sharp';

import { storePassword } from '../../backend/src/services/auth/credentials';
import { createAlbum } from '../../backend/test/support/albumFactory';
import { createMember } from '../../backend/test/support/factories';
import { expect, test } from '../support/fixtures';
import { completeOnboarding, signInWithCode } from '../support/signIn';

const EMAIL = 'listener@example.com';

const getOnlyProfile = api =>
  api.db.selectFrom('profiles').selectAll().executeTakeFirstOrThrow();

const choosePhoto = async (page, buffer) => {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).tap();
  await (
    await chooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
};

test('a mailed code and onboarding create a profile with an avatar', async ({
  api,
  app,
  page,
}) => {
  await app.open('/');
  await signInWithCode(page, api, EMAIL);

  await choosePhoto(
    page,
    await sharp({
      create: { width: 50, height: 50, channels: 3, background: 'red' },
    })
      .jpeg()
      .toBuffer(),
  );
  await completeOnboarding(page, 'Vinyl_Fan');

  await expect(
    page.getByRole('tab', { name: 'Feed', selected: true }),
  ).toBeVisible();
  expect(await getOnlyProfile(api)).toMatchObject({
    handle: 'vinyl_fan',
    favourite_genres: ['jazz', 'folk'],
    avatar_key: expect.any(String),
  });
});

test('a failed upload keeps the initials avatar', async ({
  api,
  app,
  page,
}) => {
  await app.open('/');
  await signInWithCode(page, api, EMAIL);

  await choosePhoto(page, Buffer.from('not an image'));

  await expect(page.getByRole('alert')).toContainText(
    "That picture can't be read",
  );
  await expect(page.getByRole('button', { name: 'Add a photo' })).toBeEnabled();
});

test('a taken handle shows an error and keeps the form', async ({
  api,
  app,
  page,
}) => {
  await createMember(api, { handle: 'vinyl_fan' });
  await app.open('/');
  await signInWithCode(page, api, EMAIL);

  await completeOnboarding(page, 'vinyl_fan');

  await expect(page.getByRole('alert')).toHaveText('That handle is taken.');
  await expect(page.getByRole('textbox', { name: 'Handle' })).toBeFocused();
  await expect(page.getByRole('checkbox', { name: 'Jazz' })).toBeChecked();
});

test('a password sign-in survives a restart', async ({ api, app, page }) => {
  const member = await createMember(api);
  await storePassword(api.db, member.id, 'side a, side b');
  await app.open('/');
  await page.getByRole('button', { name: 'Use a password' }).tap();
  await page.getByLabel('E-mail address').fill(member.email);
  await page.getByLabel('Password').fill('side a, side b');
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await page.getByRole('tab', { name: 'Profile' }).tap();

  await app.open('/settings');

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('a 429 shows inline and keeps the typed address', async ({
  api,
  app,
  page,
}) => {
  await Promise.all(
    [1, 2, 3, 4, 5].map(() => api.guest.post('/auth/code', { email: EMAIL })),
  );
  await app.open('/');

  await page.getByLabel('E-mail address').fill(EMAIL);
  await page.getByRole('button', { name: 'Send me a code' }).tap();

  await expect(page.getByRole('alert')).toContainText('Too many tries');
  await expect(page.getByLabel('E-mail address')).toHaveValue(EMAIL);
});

test('a guest who signs up from Log returns to the Log sheet', async ({
  api,
  app,
  page,
}) => {
  await createAlbum(api, { title: 'Homogenic', artistName: 'Björk' });
  await app.open('/');
  await page.getByRole('button', { name: 'Look around as a guest' }).tap();
  await page.getByRole('searchbox').fill('bjork homogenic');
  await page.getByRole('button', { name: 'Log Homogenic' }).tap();

  await signInWithCode(page, api, EMAIL);
  await completeOnboarding(page, 'vinyl_fan');

  await expect(
    page.getByRole('dialog', { name: 'Log Homogenic' }),
  ).toBeVisible();
});

test('a session that the server has ended returns to Welcome', async ({
  api,
  app,
  page,
}) => {
  await app.open('/settings', await createMember(api));
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await api.db.deleteFrom('sessions').execute();

  await page.reload();

  await expect(
    page.getByText('Your session has ended. Sign in again and'),
  ).toBeVisible();
});
