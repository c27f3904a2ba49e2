import { expect, test } from 'vitest';

import {
  buildSearchText,
  createNameKey,
  matchesSearchText,
  splitSearchWords,
} from '../src/searchText';

test.each([
  ['Ágætis byrjun', ['agaetis', 'byrjun']],
  ['What’s Going On', ['whats', 'going', 'on']],
  ['R.E.M.', ['rem']],
  ['Vol.2', ['vol', '2']],
  ['Help! (Live) [1965]', ['help', 'live', '1965']],
  ['Joey Bada$$', ['joey', 'badass']],
  ['$uicideboy$ $$$', ['suicideboys', '$$$']],
  ['!!!', ['!!!']],
  ['はっぴいえんど', ['はっぴいえんど']],
  ['ＹＭＯ', ['ymo']],
])('%s splits into %j', (text, expected) => {
  expect(splitSearchWords(text)).toEqual(expected);
});

test.each([
  ['The Beatles', 'Beatles, The'],
  ['Simon & Garfunkel', 'simon and garfunkel'],
  ['Florence + the Machine', 'Florence and The Machine'],
  ['Björk', 'BJORK'],
  ['AC/DC', 'ACDC'],
  ['( )', '()'],
])('%s and %s have the same name key', (first, second) => {
  expect(createNameKey(first)).toBe(createNameKey(second));
});

test.each([
  ['+', '÷'],
  ['The The', 'The'],
  ['Led Zeppelin II', 'Led Zeppelin III'],
])('%s and %s have different name keys', (first, second) => {
  expect(createNameKey(first)).not.toBe(createNameKey(second));
});

test.each([
  ['acdc', true],
  ['black - ac/dc', true],
  ['back in bl', true],
  ['back in blue', false],
  ['%%', false],
])('matching "%s" against AC/DC, Back in Black is %s', (query, expected) => {
  const searchText = buildSearchText('AC/DC', 'Back in Black');

  expect(matchesSearchText(searchText, query)).toBe(expected);
});
