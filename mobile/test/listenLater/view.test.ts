import {
  appendRandomPick,
  filterItems,
  NO_FILTERS,
  sortItems,
} from '../../src/utils/listenLaterView';
import { buildItem } from './itemFactory';

const ITEMS = [
  buildItem('Homogenic', {
    day: 2,
    artistName: 'Björk',
    releaseDate: '1997-09-22',
    genre: 'electronic',
  }),
  buildItem('Demo', { day: 4, artistName: 'Ólafur Arnalds' }),
  buildItem('Revolver', {
    day: 1,
    artistName: 'The Beatles',
    releaseDate: '1966-08',
    genre: 'rock',
    note: 'For the train',
  }),
  buildItem('Ballbreaker', {
    day: 3,
    artistName: 'AC/DC',
    releaseDate: '1995',
    genre: 'rock',
  }),
];

const getTitles = items => items.map(item => item.album.title);

test.each([
  ['newest', ['Demo', 'Ballbreaker', 'Homogenic', 'Revolver']],
  ['oldest', ['Revolver', 'Homogenic', 'Ballbreaker', 'Demo']],
  ['artist', ['Ballbreaker', 'Revolver', 'Homogenic', 'Demo']],
  ['releaseYear', ['Homogenic', 'Ballbreaker', 'Revolver', 'Demo']],
])('items sort by %s', (sortOrder, expectedTitles) => {
  expect(getTitles(sortItems(ITEMS, sortOrder))).toEqual(expectedTitles);
});

test.each([
  [{ query: '  ' }, getTitles(ITEMS)],
  [{ query: 'homo BJORK' }, ['Homogenic']],
  [{ query: 'acdc' }, ['Ballbreaker']],
  [{ query: 'train' }, ['Revolver']],
  [{ query: '.*' }, []],
  [{ genre: 'rock' }, ['Revolver', 'Ballbreaker']],
  [{ decade: 1990 }, ['Homogenic', 'Ballbreaker']],
  [{ genre: 'rock', decade: 1990 }, ['Ballbreaker']],
])('items filter by %j', (filters, expectedTitles) => {
  const matchingItems = filterItems(ITEMS, { ...NO_FILTERS, ...filters });

  expect(getTitles(matchingItems)).toEqual(expectedTitles);
});

test('500 picks from 500 albums contain no repeat', () => {
  const items = Array.from({ length: 500 }, (_, index) =>
    buildItem(`Volume ${index}`),
  );

  let pickedIds = [];
  for (let index = 0; index < items.length; index++) {
    pickedIds = appendRandomPick(items, pickedIds);
  }

  expect(new Set(pickedIds).size).toBe(500);
});

test('after all albums were picked, the next pick differs from the last', () => {
  const items = [buildItem('A'), buildItem('B')];

  expect(appendRandomPick(items, ['A', 'B'])).toEqual(['A']);
});

test('the only album can be picked again', () => {
  expect(appendRandomPick([buildItem('A')], ['A'])).toEqual(['A']);
});
