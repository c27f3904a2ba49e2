import { createAlbum } from '../../backend/test/support/albumFactory';
import {
  createMember,
  updateProfileRow,
} from '../../backend/test/support/factories';
import { expect, test } from '../support/fixtures';
import { readMailedCode } from '../support/mail';
import { signInWithCode } from '../support/signIn';

const getProfile = async member => (await member.get('/profile')).body;

test('signing out returns to Welcome and ends the session', async ({
  api,
  app,
  page,
}) => {
  const member = await createMember(api);
  await app.open('/settings', member);

  await page.getByRole('button', { name: 'Sign out' }).tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .tap();

  await expect(
    page.getByRole('button', { name: 'Look around as a guest' }),
  ).toBeVisible();
  await expect
    .poll(async () => (await member.get('/profile')).status)
    .toBe(401);
});

test('signing out warns of unsent work', async ({ api, app, page }) => {
  await createAlbum(api, { title: 'Homogenic' });
  await app.open('/search', await createMember(api));
  await page.getByRole('searchbox').fill('homogenic');
  await page.getByRole('button', { name: 'Log Homogenic' }).tap();
  await page.getByRole('textbox', { name: 'Review' }).fill('Half a thought');
  await expect(page.getByText('Draft saved')).toBeVisible();
  await app.open('/settings');

  await page.getByRole('button', { name: 'Sign out' }).tap();

  await expect(page.getByRole('dialog')).toContainText(
    '1 change or draft is only on this phone',
  );
});

test('a mailed code sets a password', async ({ api, app, page }) => {
  const member = await createMember(api);
  await app.open('/settings/password', member);

  await page.getByRole('button', { name: 'Send me a code' }).tap();
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(await readMailedCode(api, member.email));
  await page.getByLabel('New password').fill('side a, side b');
  await page.getByRole('button', { name: 'Save password' }).tap();

  await expect(page.getByText('Password saved')).toBeVisible();
  const { status } = await api.guest.post('/auth/verify', {
    email: member.email,
    password: 'side a, side b',
  });
  expect(status).toBe(200);
});

test('favourite genres can be changed', async ({ api, app, page }) => {
  const member = await createMember(api, { favouriteGenres: ['rock'] });
  await app.open('/settings/genres', member);

  await page.getByRole('checkbox', { name: 'Blues' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect
    .poll(() => getProfile(member))
    .toMatchObject({ favouriteGenres: ['rock', 'blues'] });
});

test('the switch makes the account private', async ({ api, app, page }) => {
  const member = await createMember(api);
  await app.open('/settings', member);

  await page.getByRole('switch', { name: 'Private account' }).tap();

  await expect(
    page.getByRole('switch', { name: 'Private account' }),
  ).toBeChecked();
  expect((await getProfile(member)).isPrivate).toBe(true);
});

test('a suspended member is told why a change is refused', async ({
  api,
  app,
  page,
}) => {
  const member = await createMember(api);
  await updateProfileRow(api, member, { status: 'suspended' });
  await app.open('/settings', member);

  await page.getByRole('switch', { name: 'Private account' }).tap();

  await expect(
    page.getByText("Your account is suspended, so you can't make changes."),
  ).toBeVisible();
});

test('acceptance 12: a deleted account is signed out, and signing in says so', async ({
  api,
  app,
  page,
}) => {
  const member = await createMember(api, { handle: 'vinyl_fan' });
  await app.open('/settings/delete-account', member);
  const deleteButton = page.getByRole('button', { name: 'Delete my account' });
  await expect(deleteButton).toBeDisabled();

  await page.getByRole('textbox').fill('vinyl_fan');
  await deleteButton.tap();
  await signInWithCode(page, api, member.email);

  await expect(page.getByRole('alert')).toHaveText(
    'This account is being deleted.',
  );
});

test.describe('on a Spanish device', () => {
  test.use({ locale: 'es-MX' });

  test('the sign-in mail is in Spanish', async ({ api, app, page }) => {
    await app.open('/');

    await page.getByLabel('Correo electrónico').fill('oyente@example.com');
    await page.getByRole('button', { name: 'Enviarme un código' }).tap();

    await expect
      .poll(() => api.sentMails[0]?.subject ?? '')
      .toContain('es tu código');
  });

  test('a chosen language overrides the device after a restart', async ({
    api,
    app,
    page,
  }) => {
    await app.open('/settings/language', await createMember(api));
    await page.getByRole('radio', { name: 'English' }).tap();
    await expect(page.getByRole('heading', { name: 'Language' })).toBeVisible();

    await app.open('/settings');

    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});
