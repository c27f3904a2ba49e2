import { createAlbum } from '../../backend/test/support/albumFactory';
import { createMember } from '../../backend/test/support/factories';

/** Oldest save first. */
const SAVED_ALBUMS = [
  {
    title: 'Homogenic',
    artistName: 'Björk',
    releaseDate: '1997',
    genre: 'electronic',
  },
  {
    title: 'Promises',
    artistName: 'Floating Points',
    releaseDate: '2021',
    genre: 'jazz',
    note: 'for the train',
  },
  {
    title: 'Karma',
    artistName: 'Pharoah Sanders',
    releaseDate: '1969',
    genre: 'jazz',
  },
];

/** Creates a member whose Listen Later holds `savedAlbums`, added a day apart from 1 January 2024. */
export const createMemberWithList = async (api, savedAlbums = SAVED_ALBUMS) => {
  const member = await createMember(api);
  for (const [index, { note, ...fields }] of savedAlbums.entries()) {
    const album = await createAlbum(api, fields);
    const addedAt = new Date(Date.UTC(2024, 0, 1 + index)).toISOString();
    await member.put(`/listen-later/${album.id}`, { note, addedAt });
  }
  return member;
};

export const fetchItems = async member =>
  (await member.get('/listen-later')).body.items;

export const fetchTitles = async member =>
  (await fetchItems(member)).map(item => item.album.title);

export const getRows = page => page.getByRole('button', { name: /Added \d/ });

/** Returns the rows' titles from top to bottom. Recycling makes the DOM order arbitrary. */
export const readRowTitles = page =>
  page
    .getByRole('button', { name: /^Options for / })
    .evaluateAll(buttons =>
      buttons
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(button => button.ariaLabel.replace('Options for ', '')),
    );

export const chooseOption = async (page, chipName, optionName) => {
  await page.getByRole('button', { name: chipName }).tap();
  await page.getByRole('radio', { name: optionName }).tap();
};
