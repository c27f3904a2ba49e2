import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { SUFFIXED_TITLE_PATTERN } from '../../src/services/imports/matching/albumNames';
import { createAlbum } from '../support/albumFactory';
import { createMember } from '../support/factories';
import { importHistory, listRatings } from '../support/importClient';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();

const CATALOGUE = [
  'Sigur Rós|Ágætis byrjun|1999',
  'The Cure|Disintegration|1989',
  'Belle & Sebastian|Tigermilk|1996',
  'Pavement|Wowee Zowee (Deluxe Edition)|1995',
  'Seal|Seal|1991',
  'Seal|Seal|1994',
  'Tindersticks|Tindersticks|1993',
  'Tindersticks|Tindersticks|1995',
  'Twin Band|Twice|2005',
  'Twin Band|Twice|2005',
  'Fishmans|Long Season|1996',
  'Кино|Группа крови|1988',
  'Led Zeppelin|Led Zeppelin II|1969',
  'Lost Band|Undated|',
];
const catalogueLinesById = new Map();
for (const line of CATALOGUE) {
  const [artistName, title, year] = line.split('|');
  const album = await createAlbum(api, {
    artistName,
    title,
    releaseDate: year || null,
  });
  catalogueLinesById.set(album.id, line);
  if (artistName === 'Кино') {
    await api.db
      .insertInto('artist_aliases')
      .values({ name_key: 'kino', artist_id: album.artistId })
      .execute();
  }
}

/** Imports a file of one rated row, and returns the rated album and the unmatched albums. */
const importOneRow = async lines => {
  const member = await createMember(api);
  const { id } = await importHistory(api, member, lines);
  const [{ album }] = await listRatings(member);
  const { body } = await member.get(`/imports/${id}/unmatched-albums`);
  return { album, unmatchedAlbums: body.items };
};

const importLine = line =>
  importOneRow(['Artist|Album|Year|Stars', `${line}|4`]);

test.each([
  ['SIGUR ROS|Agaetis Byrjun|1999', 'Sigur Rós|Ágætis byrjun|1999'],
  ['Cure, The|Disintegration|', 'The Cure|Disintegration|1989'],
  ['Cure|Disintegration|1990', 'The Cure|Disintegration|1989'],
  [
    'Cure|Disintegration (Deluxe Edition) [Remastered]|1989',
    'The Cure|Disintegration|1989',
  ],
  ['Cure|Disintegration - 2010 Remaster|', 'The Cure|Disintegration|1989'],
  ['Belle and Sebastian|Tigermilk|1996', 'Belle & Sebastian|Tigermilk|1996'],
  ['Pavement|Wowee Zowee|1995', 'Pavement|Wowee Zowee (Deluxe Edition)|1995'],
  ['Seal|Seal|1994', 'Seal|Seal|1994'],
  ['Seal|Seal|1,994', 'Seal|Seal|1994'],
  ['Seal|Seal [II]|1994', 'Seal|Seal|1994'],
  ['フィッシュマンズ [Fishmans]|Long Season|1996', 'Fishmans|Long Season|1996'],
  ['Kino|Группа крови (Gruppa krovi)|1988', 'Кино|Группа крови|1988'],
  ['Lost Band|Undated|1980', 'Lost Band|Undated|'],
])('%s matches %s', async (line, expectedLine) => {
  const { album } = await importLine(line);

  expect(catalogueLinesById.get(album.id)).toBe(expectedLine);
});

test.each([
  ['Seal|Seal|', 'namesakes and no year'],
  ['Tindersticks|Tindersticks|1994', 'two namesakes one year away'],
  ['Seal|Seal|1992', 'namesakes and no exact year'],
  ['Twin Band|Twice|2005', 'two namesakes of that year'],
  ['Fishmans|Long Season [Second]|1997', 'a nickname and another year'],
  ['The Cure|Disintegration|1992', 'a year that is three away'],
  ['The Cure|Disintegration [Live]|1989', 'another recording'],
  ['Led Zeppelin|Led Zeppelin|1969', 'only a longer title'],
  ['Unknown Band|Disintegration|1989', 'another artist'],
])('%s becomes a member-added album: %s', async line => {
  const { album, unmatchedAlbums } = await importLine(line);

  expect(unmatchedAlbums).toEqual([album]);
});

test("RateYourMusic's romanised name matches", async () => {
  const { album } = await importOneRow([
    'RYM Album,Last Name,Last Name localized,Title,Rating',
    '1,フィッシュマンズ,Fishmans,Long Season,10',
  ]);

  expect(catalogueLinesById.get(album.id)).toBe('Fishmans|Long Season|1996');
});

test('two members share one member-added album', async () => {
  const first = await importLine('Garage Band|Tape One|2011');
  const second = await importLine('garage band|TAPE ONE|2011');

  expect(second.album.id).toBe(first.album.id);
});

test('one name in consecutive years of a file is two albums', async () => {
  const { result } = await importHistory(api, await createMember(api), [
    'Artist,Album,Year,Stars',
    'Fishmans,Long Season,1995,3',
    'Fishmans,Long Season,1996,5',
  ]);

  expect(result).toMatchObject({ ratingCount: 2, unmatchedAlbumCount: 1 });
});

test('the index of suffixed titles has the pattern that matching uses', async () => {
  const { rows } =
    await sql`select indexdef from pg_indexes where indexname = 'suffixed_albums'`.execute(
      api.db,
    );

  expect(rows[0].indexdef).toContain(`'${SUFFIXED_TITLE_PATTERN}'`);
});
