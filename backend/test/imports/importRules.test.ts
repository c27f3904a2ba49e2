import { beforeEach, describe, expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { createMember, postLog } from '../support/factories';
import {
  buildSpreadsheet,
  importHistory,
  listLogs,
  listRatings,
  listReportedRows,
} from '../support/importClient';
import { createTestApi } from '../support/testApi';
import { findTotalsMismatches } from '../support/totals';

const HEADER = 'Artist,Album,Stars,Date,Review';

const api = await createTestApi();
const album = await createAlbum(api, { artistName: 'Low', title: 'Trust' });

let member;
beforeEach(async () => {
  member = await createMember(api);
});

const importRows = (...rows) => importHistory(api, member, [HEADER, ...rows]);

const getStars = async () =>
  (await listRatings(member)).find(rating => rating.album.id === album.id)
    ?.stars;

describe('ratings', () => {
  test('the latest date gives the rating', async () => {
    await importRows(
      'Low,Trust,2,2025-05-02',
      'Low,Trust,5,2025-05-01',
      'Low,Trust,4',
    );

    expect(await getStars()).toBe(2);
  });

  test('without dates, the last row gives the rating, also from a later batch', async () => {
    await importRows(
      'Low,Trust,2',
      ...buildSpreadsheet(600).slice(1),
      'Low,Trust,5',
    );

    expect(await getStars()).toBe(5);
  });

  test('rows that disagree are listed', async () => {
    const historyImport = await importRows('Low,Trust,2', 'Low,Trust,5');

    expect(
      await listReportedRows(member, historyImport, 'notices'),
    ).toMatchObject([
      { lineNumber: 2, notices: ['rows_disagree'], stars: 2, finalStars: 5 },
      { lineNumber: 3, notices: ['rows_disagree'], stars: 5, finalStars: 5 },
    ]);
  });

  test('an existing rating is kept and listed', async () => {
    await member.put(`/ratings/${album.id}`, { stars: 1 });

    const historyImport = await importRows('Low,Trust,5,2025-05-01');

    expect(await getStars()).toBe(1);
    expect(
      await listReportedRows(member, historyImport, 'notices'),
    ).toMatchObject([{ notices: ['rating_kept'], stars: 5, finalStars: 1 }]);
  });

  test('deleting the latest imported log falls back to the next latest', async () => {
    await importRows(
      'Low,Trust,5,2025-05-03',
      'Low,Trust,4,2025-05-02',
      'Low,Trust,3,2025-05-01',
    );
    const [latestLog] = await listLogs(member);

    await member.delete(`/logs/${latestLog.id}`);

    expect(await getStars()).toBe(4);
  });

  test('concurrent imports of the same albums keep the totals exact', async () => {
    const [header, ...rows] = buildSpreadsheet(600);

    const imports = await Promise.all([
      importHistory(api, member, [header, ...rows]),
      importHistory(api, await createMember(api), [
        header,
        ...rows.toReversed(),
      ]),
    ]);

    expect(imports.map(({ result }) => result.ratingCount)).toEqual([600, 600]);
    expect(await findTotalsMismatches(api.db)).toEqual([]);
  });
});

describe('logs and reviews', () => {
  test('every listen but the earliest is a relisten', async () => {
    await importRows('Low,Trust,,2025-05-02', 'Low,Trust,,2025-05-01');

    expect(await listLogs(member)).toMatchObject([
      { listenedOn: '2025-05-02', isRelisten: true },
      { listenedOn: '2025-05-01', isRelisten: false },
    ]);
  });

  test('two identical rows are two listens', async () => {
    await importRows('Low,Trust,4,2025-05-01', 'Low,Trust,4,2025-05-01');

    expect(await listLogs(member)).toHaveLength(2);
  });

  test('a listen that is already logged gains the review', async () => {
    const { id } = await postLog(member, album, { listenedOn: '2025-05-01' });

    await importRows('Low,Trust,4,2025-05-01,Glacial');

    expect(await listLogs(member)).toMatchObject([
      { id, review: { body: 'Glacial' } },
    ]);
  });

  test('two different reviews of one day are both kept', async () => {
    await postLog(member, album, {
      listenedOn: '2025-05-01',
      review: { body: 'Morning' },
    });

    await importRows('Low,Trust,4,2025-05-01,Evening');

    const logs = await listLogs(member);
    expect(logs.map(log => log.review.body)).toEqual(['Evening', 'Morning']);
  });

  test('a review over the length limit is kept whole, in parts that read in order', async () => {
    const text = Array.from(
      { length: 1500 },
      (_, index) => `word${index}`,
    ).join(' ');

    const historyImport = await importRows(`Low,Long Division,4,,${text}`);

    const [rating] = await listRatings(member);
    const { body } = await member.get(
      `/catalogue/albums/${rating.album.id}/reviews`,
    );
    expect(body.items.map(review => review.body).join(' ')).toBe(text);
    expect(
      await listReportedRows(member, historyImport, 'notices'),
    ).toMatchObject([{ notices: ['review_split'] }]);
  });

  test('nothing is posted to feeds', async () => {
    const follower = await createMember(api);
    await follower.post('/follows', { userId: member.id });

    await importRows('Low,Trust,4,2025-05-01,Glacial');

    expect((await follower.get('/feed')).body.items).toEqual([]);
  });
});

describe('importing again', () => {
  const rows = [
    'Low,Trust,4,2025-05-01,Glacial',
    'Low,Trust,4,2025-05-01,Glacial',
    'Low,Unreleased,3,,No date',
  ];

  test('the same file adds nothing', async () => {
    await importRows(...rows);

    const { result } = await importRows(...rows);

    expect(result).toMatchObject({ importedRowCount: 0, unchangedRowCount: 3 });
  });

  test('an edited log is not imported again', async () => {
    await importRows(...rows);
    const [{ id }] = await listLogs(member);
    await member.patch(`/logs/${id}`, {
      listenedOn: '2025-06-01',
      review: { body: 'Rewritten' },
    });

    const { result } = await importRows(...rows);

    expect(result.importedRowCount).toBe(0);
  });

  test('a file that grew adds only its new row', async () => {
    await importRows(...rows);

    const { result } = await importRows('Low,Trust,5,2025-07-01', ...rows);

    expect(result).toMatchObject({ importedRowCount: 1, logCount: 1 });
  });

  test('the same file twice at once is imported once', async () => {
    await Promise.all([importRows(...rows), importRows(...rows)]);

    expect(await listLogs(member)).toHaveLength(2);
  });
});

test.each([
  ['missing_artist', ',Trust,4'],
  ['missing_title', 'Low,,4'],
  ['name_too_long', `Low,${'x'.repeat(501)},4`],
  ['invalid_characters', 'Low,Tr\0ust,4'],
  ['invalid_date', 'Low,Trust,4,2025-02-30'],
  ['date_too_early', 'Low,Trust,4,1899-12-31'],
  ['date_in_future', 'Low,Trust,4,2999-01-01'],
  ['invalid_score', 'Low,Trust,great'],
  ['score_above_scale', 'Low,Trust,6'],
  ['review_too_long', `Low,Trust,4,,${'x'.repeat(50_001)}`],
  ['unclosed_quote', 'Low,"Trust,4'],
  ['extra_cells', 'Low,Trust,4,,Slow, quiet'],
  ['bare_row', 'Low,Trust'],
])(
  'a row is refused with its line for %s, and the next is imported',
  async (reason, row) => {
    const historyImport = await importRows('', row, 'Low,Trust,3');

    expect(historyImport).toMatchObject({
      rowCount: 2,
      result: { importedRowCount: 1, unchangedRowCount: 0, refusedRowCount: 1 },
    });
    expect(
      await listReportedRows(member, historyImport, 'refused'),
    ).toMatchObject([{ lineNumber: 3, reason }]);
  },
);
