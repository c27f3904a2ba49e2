import { GENRES } from '@fullspin/contract/genres';
import { expect, test } from 'vitest';

import { selectGenre } from '../../src/services/catalogueImport/genreTags';
import { parseReleaseDate } from '../../src/services/catalogueImport/releaseDates';

test.each([
  ...GENRES.map(genre => [genre, genre]),
  ['R&B and Soul', 'soul'],
  ['Electronic; Rock; Alternative Rock', 'rock'],
  ['Rock; Thrash', 'metal'],
  ['Rock; Indie Rock', 'indie'],
  ['Rock; Hard Rock; Heavy Metal', 'metal'],
  ['Rock; Blues Rock; Folk Rock', 'rock'],
  ['Electronic; Ambient', 'ambient'],
  ['Electronic; Ambient; Techno', 'electronic'],
  ['Hip Hop; Contemporary R&B; Pop Rap', 'hip-hop'],
  ['Folk, World, & Country; Bluegrass', 'country'],
  ['Folk, World, & Country; Rock; Folk; Folk Rock', 'folk'],
  ['Pop; Disco', 'pop'],
  ['Funk / Soul; Hip Hop; Conscious; Contemporary R&B', 'hip-hop'],
  [
    'Funk / Soul; Hip Hop; Conscious; Funk; Gospel; Neo Soul; Pop Rap',
    'hip-hop',
  ],
  ['Funk / Soul; Pop; Contemporary R&B; Disco', 'pop'],
  ['Funk / Soul; Pop; Contemporary R&B', 'soul'],
  ['Funk / Soul; Contemporary R&B; Disco; Synth-pop', 'soul'],
  ['Pop; Rock; Pop Rock', 'rock'],
  ['Folk, World, & Country', null],
  ['seen live; constructor', null],
])('the tags "%s" give the genre %s', (tags, expected) => {
  expect(selectGenre(tags.split(';').map(name => ({ name, count: 1 })))).toBe(
    expected,
  );
});

test.each([
  ['1999', '1999'],
  ['1,999', '1999'],
  ['2.004', '2004'],
  ['1999-5', '1999-05'],
  ['1999-00-00', '1999'],
  ['1999-??-01', '1999'],
  ['????-05-01', null],
  ['0', null],
  ['1999/05/21 00:00:00', '1999-05-21'],
  ['5/21/1999', '1999-05-21'],
  ['21/05/1999', '1999-05-21'],
  ['01.05.1999', '1999-05-01'],
  ['May 21, 1999', '1999-05-21'],
  ['21 May 1999', '1999-05-21'],
])('the release date "%s" is %s', (text, expected) => {
  expect(parseReleaseDate(text)).toBe(expected);
});

test.each(['1999-02-29', '1999-13', '5/21/99', '36301', 'soon'])(
  'the release date "%s" is refused',
  text => {
    expect(() => parseReleaseDate(text)).toThrow('is not a date');
  },
);

test('an ambiguous release date needs a date order', () => {
  expect(() => parseReleaseDate('01/05/1999')).toThrow('--date-order');
  expect(parseReleaseDate('01/05/1999', 'dmy')).toBe('1999-05-01');
  expect(parseReleaseDate('01/05/1999', 'mdy')).toBe('1999-01-05');
});
