import { createAlbum } from '../../backend/test/support/albumFactory';
import { createMember, postLog } from '../../backend/test/support/factories';
import { importHistory } from '../../backend/test/support/importClient';
import {
  postRanking,
  postTierList,
} from '../../backend/test/support/listFactory';
import { postFollow } from '../../backend/test/support/socialFactory';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { signInWithCode } from '../support/signIn';
import { fetchTitles, getRows } from './support';

const ADD_LABEL = 'Add Karma to Listen Later';
const REMOVE_LABEL = 'Remove Karma from Listen Later';
const OPEN_EDITOR = [
  ['button', 'More options'],
  ['button', 'Edit'],
];

let member;
let friend;
let album;
let tierList;
let ranking;

const getTierListPath = () => `/tier-lists/${tierList.id}`;
const getRankingPath = () => `/rankings/${ranking.id}`;

// A view opens at `getPath()`, followed by `taps` (pairs of a role and a name) and a search for `query`.
const BUTTON_VIEWS = {
  'a feed card': { getPath: () => '/feed' },
  'a search result': { getPath: () => '/search', query: 'karma' },
  'a discography': { getPath: () => `/artists/${album.artistId}` },
  "an album's listens": { getPath: () => `/albums/${album.id}/listens` },
  'the log picker': { getPath: () => '/log', query: 'karma' },
  "a profile's recent listens": { getPath: () => `/users/${friend.id}` },
  "a profile's favourites": {
    getPath: () => '/profile',
    taps: [['tab', 'Rankings']],
  },
  'the favourites editor': { getPath: () => '/settings/profile' },
  'the favourites picker': {
    getPath: () => '/settings/profile',
    taps: [
      ['button', 'Unpin Karma'],
      ['button', 'Pin an album'],
    ],
    query: 'karma',
  },
  Ratings: { getPath: () => '/diary', taps: [['tab', 'Ratings']] },
  Stats: { getPath: () => '/diary', taps: [['tab', 'Stats']] },
  'a tier list': { getPath: getTierListPath },
  'a ranking': { getPath: getRankingPath },
  'the ranking picker': {
    getPath: () => '/ranking-editor',
    taps: [['tab', 'Add albums']],
    query: 'karma',
  },
  Compare: { getPath: () => `/compare/${friend.id}` },
  'the Compare picker': { getPath: () => `/albums/${album.id}/compare` },
};

const MENU_VIEWS = {
  'a Diary row': {
    getPath: () => '/diary',
    taps: [['button', 'Options for Karma']],
  },
  'the ranking editor': {
    getPath: getRankingPath,
    taps: [...OPEN_EDITOR, ['button', '1. Karma']],
  },
  'the tier list editor': {
    getPath: getTierListPath,
    taps: [...OPEN_EDITOR, ['button', 'Karma']],
  },
};

const openView = async (app, { getPath, taps = [], query }) => {
  await app.open(getPath(), member);
  for (const [role, name] of taps) {
    await app.page.getByRole(role, { name, exact: true }).tap();
  }
  if (query) {
    await app.page.getByRole('searchbox').fill(query);
  }
};

const expectSavedOnServer = () =>
  expect.poll(() => fetchTitles(member)).toEqual(['Karma']);

test.beforeEach(async ({ api }) => {
  member = await createMember(api);
  friend = await createMember(api);
  album = await createAlbum(api, { title: 'Karma', artistName: 'Sanders' });
  await postFollow(member, friend);
  await postLog(friend, album, { stars: 4 });
  await postLog(member, album, { stars: 5 });
  await member.patch('/profile', { pinnedAlbumIds: [album.id] });
  tierList = await postTierList(member, { S: [album], A: [] });
  ranking = await postRanking(member, [album]);
});

for (const [name, view] of Object.entries(BUTTON_VIEWS)) {
  test(`the bookmark in ${name} saves the album`, async ({ app, page }) => {
    await openView(app, view);

    await getButton(page, ADD_LABEL).tap();

    await expect(getButton(page, REMOVE_LABEL)).toBeVisible();
    await expectSavedOnServer();
  });
}

for (const [name, view] of Object.entries(MENU_VIEWS)) {
  test(`the menu in ${name} saves the album`, async ({ app, page }) => {
    await openView(app, view);

    await getButton(page, 'Add to Listen Later').tap();

    await expectSavedOnServer();
  });
}

test("the bookmark in an import's match picker saves the album", async ({
  api,
  app,
  page,
}) => {
  await importHistory(api, member, 'Artist,Album,Stars\nSanders,Thembi,4');
  await app.open('/settings/import', member);
  await getButton(page, 'Match Thembi').tap();

  await getButton(page, ADD_LABEL).tap();

  await expectSavedOnServer();
});

test('the bookmark of a likely match for a new album saves it', async ({
  app,
  page,
}) => {
  await app.open('/add-album', member);
  await page.getByRole('textbox', { name: 'Title' }).fill('karma');

  await getButton(page, ADD_LABEL).tap();

  await expectSavedOnServer();
});

test('an offline bookmark on a cover shows in the list and syncs later', async ({
  app,
  page,
}) => {
  await openView(app, BUTTON_VIEWS.Stats);
  await expect(getButton(page, ADD_LABEL)).toBeVisible();
  await app.goOffline();

  await getButton(page, ADD_LABEL).tap();
  await page.getByRole('tab', { name: 'Listen Later' }).tap();

  await expect(getRows(page)).toContainText('Karma');
  await app.goOnline();
  await expectSavedOnServer();
});

test('two covers of one album show the same bookmark state', async ({
  app,
  page,
}) => {
  await app.open('/profile', member);

  await getButton(page, ADD_LABEL).first().tap();

  await expect(getButton(page, REMOVE_LABEL)).toHaveCount(2);
});

test("a guest's bookmark on a cover is saved after sign-in", async ({
  api,
  app,
  page,
}) => {
  await app.open(`/users/${friend.id}`);

  await getButton(page, ADD_LABEL).tap();
  await signInWithCode(page, api, member.email);

  await expectSavedOnServer();
});

test.describe('on the smallest cover', () => {
  test.beforeEach(({ app }) => app.open(getTierListPath(), member));

  test('the bookmark has a 44-point target', async ({ page }) => {
    expect(await getButton(page, ADD_LABEL).boundingBox()).toMatchObject({
      width: 44,
      height: 44,
    });
  });

  test('a tap in the centre opens the album', async ({ page }) => {
    await getButton(page, 'Karma · Sanders').tap();

    await expect(page).toHaveURL(`/albums/${album.id}`);
  });
});
