import { getDiarySearchTerms } from '@fullspin/contract/diary';

import {
  getMatchExcerpt,
  matchesDiarySearch,
} from '../../src/utils/diarySearch';

const log = {
  album: { artistName: 'Björk', title: 'Homogenic' },
  review: {
    body: 'First heard in a small café, by heart.',
    hasSpoilers: false,
  },
};

test.each([
  ['BJORK cafe', true],
  ['homo', true],
  ['art', false],
  ['bjork post', false],
])('%s matches: %s', (query, expected) => {
  expect(matchesDiarySearch(log, getDiarySearchTerms(query))).toBe(expected);
});

test('the excerpt starts shortly before the match', () => {
  expect(getMatchExcerpt(log, getDiarySearchTerms('cafe'))).toBe(
    '…in a small café, by heart.',
  );
});

test('a match in the title has no excerpt', () => {
  expect(getMatchExcerpt(log, getDiarySearchTerms('homogenic'))).toBeNull();
});

test('a review with spoilers has no excerpt', () => {
  const review = { ...log.review, hasSpoilers: true };

  expect(
    getMatchExcerpt({ ...log, review }, getDiarySearchTerms('cafe')),
  ).toBeNull();
});
