import { beforeEach, expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { downloadExport } from '../support/exportArchive';
import { createMember, postLog } from '../support/factories';
import { importHistory, listLogs, listRatings } from '../support/importClient';
import { createTestApi } from '../support/testApi';
import { findTotalsMismatches } from '../support/totals';

const FILE = 'Artist,Album,Stars,Date,Review\nLow,Trsut,4,2025-05-01,Glacial';

const api = await createTestApi();
const target = await createAlbum(api, { artistName: 'Low', title: 'Trust' });

let member;
let source;
beforeEach(async () => {
  member = await createMember(api);
  await importHistory(api, member, FILE);
  [{ album: source }] = await listLogs(member);
});

const moveEntries = (from = source, to = target) =>
  member.post('/imports/moves', {
    sourceAlbumId: from.id,
    targetAlbumId: to.id,
  });

test('the log, review, rating and Listen Later item move', async () => {
  await member.put(`/listen-later/${source.id}`, { note: 'Again' });

  await moveEntries();

  expect((await downloadExport(member)).json).toMatchObject({
    logs: [{ album: target }],
    ratings: [{ album: target, stars: 4 }],
    listenLater: [{ album: target, note: 'Again' }],
  });
  const { body } = await member.get(`/catalogue/albums/${target.id}/reviews`);
  expect(body.items.map(review => review.author.id)).toContain(member.id);
  expect(await findTotalsMismatches(api.db)).toEqual([]);
});

test('a moved album leaves the result', async () => {
  await moveEntries();

  const { body } = await member.get('/imports/latest');
  expect(body.result.unmatchedAlbumCount).toBe(0);
});

test('the same file adds nothing after a move', async () => {
  await moveEntries();

  const { result } = await importHistory(api, member, FILE);

  expect(result).toMatchObject({ importedRowCount: 0, unmatchedAlbumCount: 0 });
});

test("the target's existing rating is kept", async () => {
  await member.put(`/ratings/${target.id}`, { stars: 2 });

  await moveEntries();

  expect(await listRatings(member)).toMatchObject([
    { album: target, stars: 2 },
  ]);
});

test('two different Listen Later notes are both kept', async () => {
  await member.put(`/listen-later/${source.id}`, { note: 'First' });
  await member.put(`/listen-later/${target.id}`, { note: 'Second' });

  await moveEntries();

  const { listenLater } = (await downloadExport(member)).json;
  expect(listenLater.map(item => item.note).sort()).toEqual([
    'First',
    'Second',
  ]);
});

test("another member's entries stay", async () => {
  const otherMember = await createMember(api);
  await postLog(otherMember, source, { stars: 1 });

  await moveEntries();

  expect(await listLogs(otherMember)).toMatchObject([{ album: source }]);
  expect(await listRatings(otherMember)).toMatchObject([{ album: source }]);
});

test('entries cannot be moved off a catalogue album', async () => {
  const { body } = await moveEntries(target, source);

  expect(body.error.fields).toHaveProperty('sourceAlbumId');
});

test('entries cannot be moved to their own album', async () => {
  const { body } = await moveEntries(source, source);

  expect(body.error.fields).toHaveProperty('targetAlbumId');
});
