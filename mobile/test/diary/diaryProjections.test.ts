import { projectDiaryTotals } from '../../src/redux/outbox/diaryProjections';

const buildLog = (id, albumId, listenedOn, stars = null) => ({
  id,
  album: { id: albumId },
  listenedOn,
  stars,
});

const savedLog = buildLog('saved', '1', '2026-12-31', 4);
const savedTotals = {
  listenCount: 1,
  albumCount: 1,
  starSum: 4,
  starredCount: 1,
};
const summary = {
  years: [{ ...savedTotals, year: 2026, albumIds: ['1'] }],
  months: [{ ...savedTotals, month: '2026-12' }],
  latestLogId: savedLog.id,
};

const projectOperations = (...operations) =>
  projectDiaryTotals(
    summary,
    operations.map(operation => ({ operation, status: 'pending' })),
  );

test('a relisten adds a listen and no album', () => {
  const log = buildLog('new', '1', '2026-03-01', 2);

  expect(projectOperations({ type: 'createLog', log }).allTime).toEqual({
    listenCount: 2,
    albumCount: 1,
    starSum: 6,
    starredCount: 2,
  });
});

test('a log without stars leaves the average alone', () => {
  const log = buildLog('new', '2', '2026-03-01');

  expect(projectOperations({ type: 'createLog', log }).allTime).toEqual({
    listenCount: 2,
    albumCount: 2,
    starSum: 4,
    starredCount: 1,
  });
});

test('an album logged in two years counts in each, and once for all time', () => {
  const log = buildLog('new', '1', '2027-01-01');

  expect(projectOperations({ type: 'createLog', log })).toMatchObject({
    years: [
      { year: 2027, albumCount: 1 },
      { year: 2026, albumCount: 1 },
    ],
    allTime: { albumCount: 1 },
  });
});

test('an edit across New Year moves the listen', () => {
  const log = { ...savedLog, listenedOn: '2027-01-01' };

  const totals = projectOperations({
    type: 'updateLog',
    log,
    previousLog: savedLog,
  });

  expect(totals.years).toMatchObject([{ ...savedTotals, year: 2027 }]);
  expect(Object.fromEntries(totals.listenCountsByMonth)).toEqual({
    '2026-12': 0,
    '2027-01': 1,
  });
});

test('deleting the last log of a year removes the year', () => {
  expect(projectOperations({ type: 'deleteLog', log: savedLog }).years).toEqual(
    [],
  );
});

test('a log whose response was lost is counted once', () => {
  expect(
    projectOperations({ type: 'createLog', log: savedLog }).allTime,
  ).toEqual(savedTotals);
});

test('a deletion whose response was lost is subtracted once', () => {
  const log = buildLog('deleted', '2', '2026-12-01', 5);

  expect(projectOperations({ type: 'deleteLog', log }).allTime).toEqual(
    savedTotals,
  );
});

describe('a summary that lists the logs of a pending album', () => {
  const getAllTimeTotals = (...operations) =>
    projectDiaryTotals(
      { ...summary, latestLogId: 'other', logsByAlbumId: { 1: [savedLog] } },
      operations.map(operation => ({ operation, status: 'pending' })),
    ).allTime;
  const earlierVersion = { ...savedLog, stars: 1 };
  const edit = {
    type: 'updateLog',
    log: savedLog,
    previousLog: earlierVersion,
  };

  test.each([
    { type: 'createLog', log: savedLog },
    edit,
    { type: 'deleteLog', log: buildLog('relisten', '1', '2026-12-01', 5) },
  ])('is not changed by a $type that it already counts', operation => {
    expect(getAllTimeTotals(operation)).toEqual(savedTotals);
  });

  test('is changed by the edits that follow a counted one', () => {
    const buildEdit = stars => ({ ...edit, log: { ...savedLog, stars } });

    expect(getAllTimeTotals(edit, buildEdit(2), buildEdit(5))).toEqual({
      ...savedTotals,
      starSum: 5,
    });
  });
});
