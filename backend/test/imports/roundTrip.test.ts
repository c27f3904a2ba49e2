import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { downloadExport } from '../support/exportArchive';
import { createMember, postLog } from '../support/factories';
import {
  importHistory,
  listLogs,
  listReportedRows,
} from '../support/importClient';
import { createTestApi } from '../support/testApi';

const PROPERTY_OPTIONS = { seed: 1959, numRuns: 15, endOnFailure: true };

const api = await createTestApi();
const catalogueOwner = await createMember(api);
const namesake = { artistName: 'Twin Band', title: 'Twice' };
const albums = [
  await createAlbum(api, namesake),
  await createAlbum(api, namesake),
  await createAlbum(api, { title: '="Heroes", 🎸', releaseDate: null }),
  (
    await catalogueOwner.post('/catalogue/albums', {
      artistName: 'はっぴいえんど',
      title: '+',
    })
  ).body,
];

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(
      '"',
      "'",
      ',',
      ';',
      '\t',
      '\n',
      '\r\n',
      '\\',
      '\uFEFF',
      '=SUM(A1)',
      '@',
      '-',
      '👩‍🎤',
      '&amp;',
      '[b]',
    ),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 3 }),
  ),
  maxLength: 20,
  size: 'max',
});
const albumArbitrary = fc.constantFrom(...albums);
const starsArbitrary = fc.integer({ min: 1, max: 5 });

/** An operation names one of `OPERATIONS` and holds the values that any of them needs. */
const OPERATIONS = {
  log: (member, { album, stars, text, listenedOn, flag }) =>
    postLog(member, album, {
      listenedOn,
      stars,
      isRelisten: flag,
      review: { body: text, hasSpoilers: !flag },
    }),
  logWithoutStars: (member, { album, listenedOn }) =>
    postLog(member, album, { listenedOn }),
  rate: (member, { album, stars }) =>
    member.put(`/ratings/${album.id}`, { stars }),
  removeRating: (member, { album }) => member.delete(`/ratings/${album.id}`),
  saveForLater: (member, { album, text }) =>
    member.put(`/listen-later/${album.id}`, { note: text }),
  editLatestLog: async (member, { stars, text }) => {
    const [log] = await listLogs(member);
    return (
      log && member.patch(`/logs/${log.id}`, { stars, review: { body: text } })
    );
  },
  importUndatedReview: (member, { album, text }) =>
    importHistory(
      api,
      member,
      stringify([
        ['Artist', 'Album', 'Review'],
        [album.artistName, album.title, text],
      ]),
    ),
};

const operationsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    album: albumArbitrary,
    stars: starsArbitrary,
    text: textArbitrary,
    listenedOn: fc.constantFrom('1900-01-01', '2024-02-29', '2025-09-30'),
    flag: fc.boolean(),
  }),
  { minLength: 8, maxLength: 20 },
);

const createMemberWithHistory = async operations => {
  const member = await createMember(api);
  await postLog(member, albums[0]);
  for (const operation of operations) {
    await OPERATIONS[operation.name](member, operation);
  }
  return member;
};

/** Reads the member's rows from the database, with each log id replaced by its Diary index. */
const readHistory = async member => {
  const selectRows = (tableName, ...orderColumns) =>
    orderColumns
      .reduce(
        (query, column) => query.orderBy(column),
        api.db.selectFrom(tableName),
      )
      .selectAll()
      .where('user_id', '=', member.id)
      .execute();
  const logs = await selectRows('logs', 'listened_on', 'sequence_number');
  const getLogIndex = logId => logs.findIndex(log => log.id === logId);
  const removeIds = row => ({
    ...row,
    id: undefined,
    user_id: undefined,
    sequence_number: undefined,
    log_id: row.log_id && getLogIndex(row.log_id),
    source_log_id: row.source_log_id && getLogIndex(row.source_log_id),
  });
  return [
    logs,
    await selectRows('reviews', 'created_at', 'body'),
    await selectRows('ratings', 'album_id'),
    await selectRows('listen_later_items', 'album_id'),
  ].map(rows => rows.map(removeIds));
};

test('an export restores equal logs, reviews, ratings and Listen Later in a new account', () =>
  fc.assert(
    fc.asyncProperty(operationsArbitrary, async operations => {
      const original = await createMemberWithHistory(operations);
      const restored = await createMember(api);

      await importHistory(api, restored, (await downloadExport(original)).zip);

      expect(await readHistory(restored)).toEqual(await readHistory(original));
    }),
    PROPERTY_OPTIONS,
  ));

test('an export changes nothing in its own account', () =>
  fc.assert(
    fc.asyncProperty(operationsArbitrary, async operations => {
      const member = await createMemberWithHistory(operations);
      const expectedHistory = await readHistory(member);

      await importHistory(api, member, (await downloadExport(member)).zip);

      expect(await readHistory(member)).toEqual(expectedHistory);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 5 },
  ));

/** Exports one reviewed log, lets `editLog` change its record, and imports that into a new account. */
const importEditedLog = async (album, editLog) => {
  const original = await createMember(api);
  await postLog(original, album, { review: { body: 'Good' } });
  const { json } = await downloadExport(original);
  editLog(json.logs[0]);
  const member = await createMember(api);
  const historyImport = await importHistory(api, member, JSON.stringify(json));
  return { member, historyImport };
};

test("another server's album id is not trusted over the album's name", async () => {
  const { member } = await importEditedLog(albums[2], log => {
    log.album.id = albums[0].id;
  });

  expect(await listLogs(member)).toMatchObject([{ album: albums[2] }]);
});

test('a review that a moderator hid is restored hidden', async () => {
  const { member } = await importEditedLog(albums[0], log => {
    log.review.visibility = 'hidden';
  });

  expect(await listLogs(member)).toMatchObject([
    { review: { visibility: 'hidden' } },
  ]);
});

test('an invalid record is refused by name', async () => {
  const { member, historyImport } = await importEditedLog(albums[0], log => {
    log.stars = 6;
  });

  expect(
    await listReportedRows(member, historyImport, 'refused'),
  ).toMatchObject([{ title: 'Twice', reason: 'invalid_record' }]);
});

test('a log that the file repeats is imported once', async () => {
  const original = await createMember(api);
  await postLog(original, albums[0]);
  const { json } = await downloadExport(original);
  json.logs.push(json.logs[0]);

  const { result } = await importHistory(
    api,
    await createMember(api),
    JSON.stringify(json),
  );

  expect(result).toMatchObject({ logCount: 1, refusedRowCount: 1 });
});

test('an album that is already saved gains the exported note', async () => {
  const original = await createMember(api);
  const member = await createMember(api);
  await original.put(`/listen-later/${albums[0].id}`, {
    note: 'For the train',
  });
  await member.put(`/listen-later/${albums[0].id}`, {});

  await importHistory(api, member, (await downloadExport(original)).zip);

  expect((await member.get('/listen-later')).body.items).toMatchObject([
    { note: 'For the train' },
  ]);
});
