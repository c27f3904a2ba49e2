import { describe, expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { createDiscography, insertLogs } from '../support/diaryFactory';
import { createMember, postLog } from '../support/factories';
import { fetchAllItems } from '../support/fetchAllItems';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const album = await createAlbum(api);

const getDates = async (member, query = '') =>
  (await member.get(`/diary?${query}`)).body.items.map(log => log.listenedOn);

const createMemberWithLogs = async dates => {
  const member = await createMember(api);
  for (const listenedOn of dates) {
    await postLog(member, album, { listenedOn });
  }
  return member;
};

test('logs are ordered by listen date, not by creation', async () => {
  const member = await createMemberWithLogs([
    '2025-03-01',
    '2026-01-01',
    '2024-05-05',
  ]);

  expect(await getDates(member)).toEqual([
    '2026-01-01',
    '2025-03-01',
    '2024-05-05',
  ]);
});

test('year includes its first and last day and no other', async () => {
  const member = await createMemberWithLogs([
    '2024-12-31',
    '2025-01-01',
    '2025-12-31',
    '2026-01-01',
  ]);

  expect(await getDates(member, 'year=2025')).toEqual([
    '2025-12-31',
    '2025-01-01',
  ]);
});

test("another member's logs are not listed", async () => {
  await createMemberWithLogs(['2025-01-01']);

  expect(await getDates(await createMember(api))).toEqual([]);
});

test('300 logs of one day each appear once, with one added between pages', async () => {
  const member = await createMember(api);
  const { albumIds } = await createDiscography(api, 300);
  await insertLogs(api, member, albumIds, 300);
  const interruptedClient = {
    get: async url => {
      const response = await member.get(url);
      await postLog(member, album, { listenedOn: '2025-12-31' });
      return response;
    },
  };

  const logs = await fetchAllItems(interruptedClient, '/diary?limit=70');

  expect(logs.map(log => log.album.id)).toEqual(albumIds);
});

test.each(['year=abc', 'year=1899', 'year=2025.5', 'q=%00', 'cursor=abc'])(
  '%s is a 400',
  async query => {
    const member = await createMember(api);

    expect((await member.get(`/diary?${query}`)).status).toBe(400);
  },
);

describe('search', async () => {
  const member = await createMember(api);
  const logAlbum = async (artistName, title, body, listenedOn = '2026-06-15') =>
    postLog(member, await createAlbum(api, { artistName, title }), {
      listenedOn,
      review: body && { body },
    });
  await logAlbum('Björk', 'Homogenic', 'Heard in a CAFÉ, with all my heart.');
  await logAlbum('Björk', 'Post', null, '2025-02-01');
  await logAlbum('Joni Mitchell', 'Blue', 'Art, 100 % of it.');
  await logAlbum('はっぴいえんど', '風街ろまん');
  await logAlbum('Кино', 'Группа крови');

  const searchTitles = async (query, filter = '') =>
    (
      await member.get(`/diary?q=${encodeURIComponent(query)}${filter}`)
    ).body.items.map(log => log.album.title);

  test.each([
    ['BJORK', ['Homogenic', 'Post']],
    ['homog', ['Homogenic']],
    ['cafe', ['Homogenic']],
    ['blüe', ['Blue']],
    ['bjork heart', ['Homogenic']],
    ['art', ['Blue']],
    ['ろまん', ['風街ろまん']],
    ['КРОВИ', ['Группа крови']],
    ['%', ['Blue']],
    ['_', []],
    ['b_ue', []],
    ['h%genic', []],
    ['\\', []],
  ])('%s finds %j', async (query, expectedTitles) => {
    expect(await searchTitles(query)).toEqual(expectedTitles);
  });

  test('combines with the year', async () => {
    expect(await searchTitles('bjork', '&year=2025')).toEqual(['Post']);
  });

  test('follows an edited review', async () => {
    const log = await logAlbum('Nas', 'Illmatic', 'Gritty');

    await member.patch(`/logs/${log.id}`, { review: { body: 'Flawless' } });

    expect(await searchTitles('gritty')).toEqual([]);
    expect(await searchTitles('flawless')).toEqual(['Illmatic']);
  });
});

describe('summary', async () => {
  const member = await createMember(api);
  const otherAlbum = await createAlbum(api);
  await postLog(member, album, { listenedOn: '2026-01-01', stars: 5 });
  await postLog(member, album, { listenedOn: '2026-02-01', stars: 2 });
  await postLog(member, otherAlbum, { listenedOn: '2026-02-28' });
  const latestLog = await postLog(member, album, {
    listenedOn: '2025-12-31',
    stars: 1,
  });
  await member.put(`/ratings/${otherAlbum.id}`, { stars: 4 });
  const { body: summary } = await member.get('/diary/summary');

  test('a year counts listens and distinct albums, and sums only starred logs', () => {
    expect(summary.years).toMatchObject([
      {
        year: 2026,
        listenCount: 3,
        albumCount: 2,
        starSum: 7,
        starredCount: 2,
      },
      {
        year: 2025,
        listenCount: 1,
        albumCount: 1,
        starSum: 1,
        starredCount: 1,
      },
    ]);
  });

  test('months are latest first', () => {
    expect(summary.months).toEqual([
      { month: '2026-02', listenCount: 2, starSum: 2, starredCount: 1 },
      { month: '2026-01', listenCount: 1, starSum: 5, starredCount: 1 },
      { month: '2025-12', listenCount: 1, starSum: 1, starredCount: 1 },
    ]);
  });

  test('latestLogId is the log created last, even if back-dated', () => {
    expect(summary.latestLogId).toBe(latestLog.id);
  });

  test('albumIds adds the logs of those albums', async () => {
    const { body } = await member.get(
      `/diary/summary?albumIds=${otherAlbum.id}`,
    );

    expect(body.logsByAlbumId).toEqual({
      [otherAlbum.id]: [
        { id: expect.any(String), listenedOn: '2026-02-28', stars: null },
      ],
    });
  });

  test("albumIds adds no other member's logs", async () => {
    const otherMember = await createMember(api);

    const { body } = await otherMember.get(
      `/diary/summary?albumIds=${album.id}`,
    );

    expect(body.logsByAlbumId).toEqual({ [album.id]: [] });
  });

  test.each([
    ['a malformed id', '1,x'],
    ['101 ids', Array(101).fill(1).join()],
  ])('albumIds with %s is a 400', async (_name, albumIds) => {
    const { status } = await member.get(`/diary/summary?albumIds=${albumIds}`);

    expect(status).toBe(400);
  });

  test('is empty for a new member', async () => {
    const { body } = await (await createMember(api)).get('/diary/summary');

    expect(body).toEqual({ years: [], months: [], latestLogId: null });
  });
});
