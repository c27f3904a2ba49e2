import { countCharacters } from '@fullspin/contract/text';
import { describe, expect, test } from 'vitest';

import { parseDate } from '../../src/services/imports/reading/dates';
import {
  removeReviewMarkup,
  splitReview,
} from '../../src/services/imports/reading/reviewText';
import { parseScore } from '../../src/services/imports/reading/scores';
import { readStars } from '../../src/services/imports/reading/tableFields';
import { TABLE_FORMATS } from '../../src/services/imports/reading/tableFormats';

describe('dates', () => {
  test.each([
    '2025-03-14',
    '2025/3/14',
    '20250314',
    '14.03.2025',
    '3/14/25',
    '14-Mar-25',
    '14th March 2025',
    'Friday, March 14, 2025',
    '14 de marzo de 2025',
    '2025-03-14T23:30:00-08:00',
    '3/14/2025 11:30 PM',
  ])('%s is 14 March 2025 in either order', text => {
    expect(parseDate(text).readings).toEqual({
      day_first: '2025-03-14',
      month_first: '2025-03-14',
    });
  });

  test('a date that is valid in both orders has two readings', () => {
    expect(parseDate('03/04/2025').readings).toEqual({
      day_first: '2025-04-03',
      month_first: '2025-03-04',
    });
  });

  test.each(['29.02.2025', '2025', 'March 2025', '14/3', '45730', 'summer'])(
    '%s is not a date',
    text => {
      expect(parseDate(text)).toBeUndefined();
    },
  );
});

describe('scores', () => {
  test.each([
    ['4,5', 5, 5],
    ['4.49', 5, 4],
    ['3½', 5, 4],
    ['0', 5, 1],
    ['1', 10, 1],
    ['5', 10, 3],
    ['49', 100, 2],
    ['70', 100, 4],
    ['7/10', 5, 4],
    ['7 out of 10', 100, 4],
    ['50%', 5, 3],
    ['2 stars', 10, 2],
    ['★★½☆☆', 10, 3],
    ['⭐️⭐️', 10, 2],
    ['n/a', 5, null],
  ])('%s on a scale of %i gives %s stars', (text, scale, expectedStars) => {
    expect(readStars(text, TABLE_FORMATS.spreadsheet, scale)).toBe(
      expectedStars,
    );
  });

  test.each(['B+', '-3', '4/0', '3-4'])('%s is not a score', text => {
    expect(parseScore(text)).toBeUndefined();
  });
});

describe('reviews', () => {
  test('markup is removed, and other bracketed text is kept', () => {
    expect(
      removeReviewMarkup(
        '[i]Loud[/i] [sic], like [Artist12,Slint]: [url=https://example.com]notes[/url]',
      ),
    ).toBe('Loud [sic], like Slint: notes (https://example.com)');
  });

  test('a long review is split between paragraphs', () => {
    const paragraphs = ['one '.repeat(900).trim(), 'two '.repeat(900).trim()];

    expect(splitReview(paragraphs.join('\n\n'))).toEqual(paragraphs);
  });

  test('5,000 emoji are one part', () => {
    expect(splitReview('🎷'.repeat(5000))).toHaveLength(1);
  });

  test('text without spaces is split between whole emoji', () => {
    const parts = splitReview('👩‍🎤'.repeat(2000));

    expect(parts.map(countCharacters)).toEqual([4998, 1002]);
  });
});
