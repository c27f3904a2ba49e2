import { getDefaultExcerpt } from '../../src/utils/excerpts';

const getExcerpt = body => getDefaultExcerpt({ body, hasSpoilers: false });

test('a review of 200 code points is kept whole', () => {
  expect(getExcerpt('🎧'.repeat(200))).toBe('🎧'.repeat(200));
});

test('a longer review ends on a whole word and an ellipsis', () => {
  expect(getExcerpt('record '.repeat(40))).toBe(
    `${'record '.repeat(27)}record…`,
  );
});

test.each(['👨‍👩‍👧‍👦', '🇯🇵', '👍🏽', '❤️', '1️⃣'])(
  '%s is not split at the limit',
  emoji => {
    const prefix = 'x'.repeat(198);

    expect(getExcerpt(`${prefix}${emoji}xxx`)).toBe(`${prefix}…`);
  },
);

test('Japanese text is not cut back to a distant space', () => {
  expect(getExcerpt(`LP ${'風'.repeat(300)}`)).toBe(`LP ${'風'.repeat(196)}…`);
});

test('line breaks become spaces', () => {
  expect(getExcerpt('Side one.\n\nSide two.')).toBe('Side one. Side two.');
});

test('spoiler text is left out', () => {
  expect(getDefaultExcerpt({ body: 'A hidden track', hasSpoilers: true })).toBe(
    '',
  );
});
