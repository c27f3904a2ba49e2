import { readMailedCode } from './mail';

/** Fills in the Welcome screen, which must be showing. */
export const signInWithCode = async (page, api, email) => {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).tap();
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(await readMailedCode(api, email));
  await page.getByRole('button', { name: 'Sign in' }).tap();
};

/** Fills in the Onboarding screen, which must be showing. */
export const completeOnboarding = async (page, handle) => {
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await page.getByRole('textbox', { name: 'Display name' }).fill('Vinyl Fan');
  await page.getByRole('checkbox', { name: 'Jazz' }).tap();
  await page.getByRole('checkbox', { name: 'Folk' }).tap();
  await page.getByRole('button', { name: 'Start my diary' }).tap();
};
