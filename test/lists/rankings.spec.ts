import { createMember } from '../../backend/test/support/factories';
import {
  createDiscography,
  postRanking,
} from '../../backend/test/support/listFactory';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { dragSortableItem } from '../support/touch';

const TITLES = ['Debut', 'Post', 'Homogenic'];

const getSavedRankings = async member => {
  const { body } = await member.get(`/users/${member.id}/rankings`);
  return body.items.map(({ title, state, albums }) => ({
    title,
    state,
    albumTitles: albums.map(album => album.title),
  }));
};

const chooseAuthorAction = async (api, app, actionName) => {
  const member = await createMember(api);
  const ranking = await postRanking(
    member,
    await createDiscography(api, TITLES),
  );
  await app.open(`/rankings/${ranking.id}`, member);
  await getButton(app.page, 'More options').tap();
  await getButton(app.page, actionName).tap();
  return member;
};

test('albums from search are reordered by dragging and published', async ({
  api,
  app,
  page,
}) => {
  const member = await createMember(api);
  await createDiscography(api, TITLES, 'Björk');
  await app.open('/ranking-editor', member);

  await page.getByRole('textbox', { name: 'Name' }).fill('Top three');
  await getButton(page, 'Add albums').tap();
  await page.getByRole('searchbox').fill('bjork');
  for (const title of TITLES) {
    await getButton(page, `Add ${title}`).tap();
  }
  await page.getByRole('tab', { name: 'Ranking (3)' }).tap();
  await dragSortableItem(
    getButton(page, '3. Homogenic'),
    getButton(page, '1. Debut'),
  );
  await expect(getButton(page, '1. Homogenic')).toBeVisible();
  await getButton(page, 'Publish').tap();

  await expect(page.getByRole('heading', { name: 'Top three' })).toBeVisible();
  expect(await getSavedRankings(member)).toEqual([
    {
      title: 'Top three',
      state: 'published',
      albumTitles: ['Homogenic', 'Debut', 'Post'],
    },
  ]);
});

test('a move made through the menu shows in the ranking after Save', async ({
  api,
  app,
  page,
}) => {
  await chooseAuthorAction(api, app, 'Edit');

  await getButton(page, '1. Debut').tap();
  await getButton(page, 'Move to bottom').tap();
  await getButton(page, 'Save').tap();

  await expect(page.getByRole('button', { name: /^3 Debut/ })).toBeVisible();
});

test('saving again after a lost response makes no second ranking', async ({
  api,
  app,
  page,
}) => {
  const member = await createMember(api);
  await app.open('/ranking-editor', member);
  await page.getByRole('textbox', { name: 'Name' }).fill('Top three');
  await app.dropNextResponse('POST', '/rankings');

  await getButton(page, 'Save').tap();
  await expect(page.getByText("Can't reach Fullspin")).toBeVisible();
  await getButton(page, 'Save').tap();

  await expect(page.getByText('Draft saved to your profile')).toBeVisible();
  expect(await getSavedRankings(member)).toEqual([
    { title: 'Top three', state: 'draft', albumTitles: [] },
  ]);
});

test('an unpublished ranking is labelled as a draft', async ({
  api,
  app,
  page,
}) => {
  await chooseAuthorAction(api, app, 'Unpublish');

  await expect(page.getByText('Draft · 3 albums')).toBeVisible();
});

test('a ranking is deleted after confirmation', async ({ api, app, page }) => {
  const member = await chooseAuthorAction(api, app, 'Delete');

  await expect(page.getByText('Delete “Test ranking”?')).toBeVisible();
  await getButton(page, 'Delete').tap();

  await expect(page.getByText('List deleted')).toBeVisible();
  expect(await getSavedRankings(member)).toEqual([]);
});

test("a guest reads a ranking and is offered Report, not the author's actions", async ({
  api,
  app,
  page,
}) => {
  const albums = await createDiscography(api, TITLES);
  const ranking = await postRanking(await createMember(api), albums);

  await app.open(`/rankings/${ranking.id}`);

  await expect(page.getByRole('button', { name: /^2 Post/ })).toBeVisible();
  await expect(getButton(page, 'Report')).toBeVisible();
  await expect(getButton(page, 'More options')).toBeHidden();
});
