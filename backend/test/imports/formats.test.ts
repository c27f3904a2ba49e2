import { describe, expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { downloadExport } from '../support/exportArchive';
import { createMember, postLog } from '../support/factories';
import { importHistory } from '../support/importClient';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const album = await createAlbum(api, {
  artistName: 'The Mamas & the Papas',
  title: 'Deliver',
  releaseDate: '1967',
});

/** Imports `content` into a new account, and returns what the account then holds. */
const importIntoNewAccount = async (content, options) => {
  const member = await createMember(api);
  await importHistory(api, member, content, options);
  return (await downloadExport(member)).json;
};

describe('RateYourMusic', () => {
  const buildFile = ({ score, ownership = 'n', review = '', title = '' }) => [
    'RYM Album, First Name,Last Name,First Name localized, Last Name localized,Title,Release_Date,Rating,Ownership,Purchase Date,Media Type, Review, Review Title',
    `"9","The","Mamas &amp; The Papas","","","Deliver","1967","${score}","${ownership}","2020-01-01","CD",  "${review}","${title}"`,
  ];

  test('a score becomes a direct rating', async () => {
    expect(await importIntoNewAccount(buildFile({ score: 5 }))).toMatchObject({
      ratings: [{ album, stars: 3, sourceLogId: null }],
      logs: [],
      listenLater: [],
    });
  });

  test('an unrated wishlist row goes to Listen Later only', async () => {
    expect(
      await importIntoNewAccount(buildFile({ score: 0, ownership: 'w' })),
    ).toMatchObject({ listenLater: [{ album }], ratings: [] });
  });

  test('a rated wishlist row is also rated', async () => {
    expect(
      await importIntoNewAccount(buildFile({ score: 8, ownership: 'w' })),
    ).toMatchObject({ listenLater: [{ album }], ratings: [{ stars: 4 }] });
  });

  test('a review keeps its title and its spoiler warning', async () => {
    const { undatedReviews } = await importIntoNewAccount(
      buildFile({
        score: 8,
        title: 'Sunny',
        review: '[spoiler]It ends &#34;early&#34;.[/spoiler]',
      }),
    );

    expect(undatedReviews).toMatchObject([
      { album, body: 'Sunny\n\nIt ends "early".', hasSpoilers: true },
    ]);
  });
});

describe('Album of the Year', () => {
  const file = [
    'Artist,Album,Year,Type,Rating,Date Rated',
    'The Mamas and the Papas,Deliver,1967,LP,70,6/3/25',
  ];

  test('a rating date is not a listen by default', async () => {
    expect(await importIntoNewAccount(file)).toMatchObject({
      ratings: [{ album, stars: 4 }],
      logs: [],
    });
  });

  test('a rating date is a listen if the user says so', async () => {
    const { logs } = await importIntoNewAccount(file, {
      countsRatingDatesAsListens: true,
    });

    expect(logs).toMatchObject([{ listenedOn: '2025-06-03', stars: 4 }]);
  });
});

test.each([
  [
    'commas',
    'Artist,Album,Stars,Date,Review\nMamas & Papas,Deliver,3.5,2025-12-31,"Warm, bright"',
  ],
  [
    'tabs',
    'Artist\tAlbum\tStars\tDate\tReview\nMamas & Papas\tDeliver\t3.5\t12/31/2025\tWarm, bright',
  ],
  [
    'semicolons, a title, empty rows and a byte-order mark',
    '\uFEFFMy log;;;;\r\n;;;;\r\nDATE;BAND;TITLE;STARS;NOTES\r\n;;;;\r\n31.12.2025; mamas & papas ;DELIVER;3,5;Warm, bright\r\n',
  ],
  [
    'annotated headings',
    'Album #,Artist(s),Album,Score (out of 10),Date listened,Comments\n1,Mamas & Papas,Deliver,7,31 Dec 2025,"Warm, bright"',
  ],
  [
    'Spanish headings',
    'Artista;Álbum;Estrellas;Fecha;Reseña\nMamas & Papas;Deliver;4;31/12/2025;Warm, bright',
  ],
])('a spreadsheet with %s gives the same log', async (_description, file) => {
  const { logs } = await importIntoNewAccount(file);

  expect(logs).toMatchObject([
    {
      album,
      listenedOn: '2025-12-31',
      stars: 4,
      review: { body: 'Warm, bright' },
    },
  ]);
});

describe("single files of Fullspin's export", async () => {
  const member = await createMember(api);
  const log = {
    stars: 2,
    isRelisten: true,
    review: { body: '=a formula', hasSpoilers: true },
  };
  await postLog(member, album, log);
  await member.put(`/listen-later/${album.id}`, { note: 'Private' });
  const { files } = await downloadExport(member);

  test.each(['diary.csv', 'fullspin.json'])('%s gives the logs', async name => {
    expect((await importIntoNewAccount(files[name])).logs).toMatchObject([log]);
  });

  test('the notes of listen-later.csv do not become reviews', async () => {
    expect(await importIntoNewAccount(files['listen-later.csv'])).toMatchObject(
      {
        listenLater: [{ album, note: 'Private' }],
        undatedReviews: [],
      },
    );
  });
});
