import { expect, test } from 'vitest';

import { createMember } from '../support/factories';
import { listLogs, startImport, uploadHistory } from '../support/importClient';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const member = await createMember(api);

/** Uploads a file with one row per value in the column `columnName`. */
const previewColumn = async (columnName, values) => {
  const { body } = await uploadHistory(member, [
    `Artist,Album,${columnName}`,
    ...values.map((value, index) => `Band,Number ${index},${value}`),
  ]);
  return body;
};

test('a preview counts the entries and the refused rows', async () => {
  const { body } = await uploadHistory(member, [
    'Artist,Album,Stars,Date,Review,Bought from',
    'Low,Trust,4,2025-01-20,Slow',
    'Low,Trust,5,2025-01-21,',
    'Low,Double Negative,3,,',
    'Low,,3,,',
  ]);

  expect(body).toMatchObject({
    state: 'preview',
    rowCount: 4,
    ignoredColumnNames: ['bought from'],
    preview: {
      logCount: 2,
      ratingCount: 2,
      reviewCount: 1,
      refusedRowCount: 1,
      sampleRefusedRows: [{ lineNumber: 5, reason: 'missing_title' }],
    },
  });
});

test('a preview creates no log and no album', async () => {
  await previewColumn('Date', ['2025-01-20']);

  expect(await listLogs(member)).toEqual([]);
  expect(await api.db.selectFrom('albums').select('id').execute()).toEqual([]);
});

test.each([
  ['Rating', [3, 4, 5], 5, ['scale']],
  ['Rating', [3, 7, 9], 10, ['scale']],
  ['Rating', [3, 4, 45], 5, ['scale']],
  ['Rating', [8, 70, 95], 100, []],
  ['Rating', ['3/5', '9/10'], 5, []],
  ['Rating /10', [6, 9], 10, []],
  ['Stars', [3, 4], 5, []],
  ['Stars', [8, 9], 5, ['scale']],
])(
  'the column %s with %j has the scale %i and asks %j',
  async (columnName, scores, scale, questions) => {
    expect(await previewColumn(columnName, scores)).toMatchObject({
      options: { scale },
      questions,
    });
  },
);

test.each([
  [['3/4/2025'], 'day_first', ['dateOrder']],
  [['3/4/2025', '25/4/2025'], 'day_first', []],
  [['3/4/2025', '4/25/2025'], 'month_first', []],
  [['3/4/2025', '25/4/2025', '4/25/2025'], 'day_first', ['dateOrder']],
  [['4/4/2025', '2025-03-04'], 'day_first', []],
])('the dates %j are %s and ask %j', async (dates, dateOrder, questions) => {
  expect(await previewColumn('Date', dates)).toMatchObject({
    options: { dateOrder },
    questions,
  });
});

test('answering the scale changes how scores become stars', async () => {
  const { id } = await previewColumn('Rating', [3, 4, 4, 5]);

  const { body } = await member.patch(`/imports/${id}`, { scale: 10 });

  expect(body.preview.scoreRanges).toEqual([
    { stars: 3, minScore: '5', maxScore: '5', rowCount: 1 },
    { stars: 2, minScore: '3', maxScore: '4', rowCount: 3 },
  ]);
});

test('answering the date order changes the listen dates', async () => {
  const { id } = await previewColumn('Date', ['3/4/2025']);

  const { body } = await member.patch(`/imports/${id}`, {
    dateOrder: 'month_first',
  });

  expect(body.preview.sampleRows[0].listenedOn).toBe('2025-03-04');
});

test('rows with only names can be saved to Listen Later', async () => {
  const { id, questions } = await previewColumn('Year', [1999]);

  const { body } = await member.patch(`/imports/${id}`, {
    savesBareRowsForLater: true,
  });

  expect(questions).toEqual(['savesBareRowsForLater']);
  expect(body.preview).toMatchObject({
    listenLaterCount: 1,
    refusedRowCount: 0,
  });
});

test('discarding the latest preview leaves no latest import', async () => {
  await previewColumn('Stars', [1]);
  const { id } = await previewColumn('Stars', [2]);
  expect((await member.get('/imports/latest')).body.id).toBe(id);

  await member.delete(`/imports/${id}`);

  expect((await member.get('/imports/latest')).body).toBeNull();
});

test('the options of a confirmed import cannot change', async () => {
  const owner = await createMember(api);
  const { id } = await startImport(owner, 'Artist,Album,Rating\nLow,Trust,4');

  const { status } = await owner.patch(`/imports/${id}`, { scale: 10 });

  expect(status).toBe(409);
});

test.each([
  ['get', ''],
  ['get', '/rows'],
  ['get', '/unmatched-albums'],
  ['patch', '', {}],
  ['post', '/confirm', {}],
  ['delete', ''],
])(
  '%s /imports/:id%s is 404 for another member',
  async (method, path, body) => {
    const { id } = await previewColumn('Stars', [3]);
    const stranger = await createMember(api);

    const { status } = await stranger[method](`/imports/${id}${path}`, body);

    expect(status).toBe(404);
  },
);
