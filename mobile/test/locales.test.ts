import { i18n } from '../src/locales/i18n';

test('a long title is shortened inside a sentence', () => {
  const title = 'When the Pawn Hits the Conflicts He Thinks Like a King';

  expect(i18n.t('log.rejected.createLog', { title })).toBe(
    "Your log of When the Pawn Hits the Conflicts He… wasn't saved",
  );
});

test('each Spanish string has the placeholders of its English string', () => {
  const getPlaceholders = language =>
    JSON.parse(
      JSON.stringify(i18n.getResourceBundle(language, 'translation')),
      (_key, value) =>
        typeof value === 'string' ? new Set(value.match(/{{.*?}}/g)) : value,
    );

  expect(getPlaceholders('es')).toEqual(getPlaceholders('en'));
});
