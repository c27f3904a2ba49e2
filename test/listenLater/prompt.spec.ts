import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import {
  createMemberWithList,
  fetchItems,
  fetchTitles,
  getRows,
} from './support';

const getPrompt = page =>
  page.getByRole('dialog', { name: 'Remove from Listen Later?' });

const logAlbum = async page => {
  await getButton(page, 'Log Karma').tap();
  await getButton(
    page.getByRole('dialog', { name: 'Log Karma' }),
    'Save',
  ).tap();
};

let member;

test.beforeEach(async ({ api }) => {
  member = await createMemberWithList(api, [{ title: 'Karma' }]);
});

test('acceptance 5: accepting the prompt after a log removes the album', async ({
  app,
  page,
}) => {
  await app.open('/listen-later', member);
  await logAlbum(page);

  await getButton(getPrompt(page), 'Remove').tap();

  await expect(page.getByText('Save albums to hear later.')).toBeVisible();
  await expect.poll(() => fetchTitles(member)).toEqual([]);
});

test('declining the prompt keeps the album', async ({ app, page }) => {
  await app.open('/listen-later', member);
  await logAlbum(page);

  await getButton(getPrompt(page), 'Keep').tap();

  await expect(getPrompt(page)).toBeHidden();
  await expect(getRows(page)).toContainText('Karma');
  expect(await fetchTitles(member)).toEqual(['Karma']);
});

test('a direct rating prompts too', async ({ app, page }) => {
  const [{ album }] = await fetchItems(member);
  await app.open(`/albums/${album.id}`, member);
  await expect(getButton(page, 'Remove Karma from Listen Later')).toBeVisible();

  await page.getByRole('slider').getByTestId('star-4').tap();

  await expect(getPrompt(page)).toBeVisible();
});
