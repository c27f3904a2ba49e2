import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { afterEach, expect, test, vi } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { insertLogs } from '../support/diaryFactory';
import { createMember, postLog } from '../support/factories';
import { createTestApi } from '../support/testApi';

const LOG_COUNT = 2000;
const POLL_OPTIONS = { timeout: 20_000 };

const api = await createTestApi();
const url = await api.server.listen({ host: '127.0.0.1', port: 0 });
const member = await createMember(api);
const album = await createAlbum(api);

// Random reviews make the archive larger than the socket buffers, so an unread download stalls.
await insertLogs(api, member, Array(LOG_COUNT).fill(album.id), 10);
await sql`
  insert into reviews (log_id, user_id, album_id, has_spoilers, search_text, body)
  select id, user_id, album_id, false, '', (
    select string_agg(encode(sha512((id::text || n)::bytea), 'base64'), '') from generate_series(1, 55) as n
  ) from logs
`.execute(api.db);

const openResponses = [];
const startDownload = async () => {
  const request = http.get(`${url}/account/export`, {
    headers: { authorization: `Bearer ${member.accessToken}` },
  });
  const [response] = await once(request, 'response');
  openResponses.push(response);
  return response;
};

const countBusyConnections = () =>
  api.context.pool.totalCount - api.context.pool.idleCount;

afterEach(async () => {
  openResponses.splice(0).forEach(response => response.destroy());
  await vi.waitUntil(() => countBusyConnections() === 0, POLL_OPTIONS);
});

test('a write during the download is in none of the files', async () => {
  const response = await startDownload();
  await postLog(member, album, { stars: 5 });

  const files = unzipSync(await buffer(response));

  const json = JSON.parse(strFromU8(files['fullspin.json']));
  const countRows = fileName =>
    parse(Buffer.from(files[fileName]), { bom: true, from: 2 }).length;
  expect([json.logs.length, countRows('diary.csv')]).toEqual([
    LOG_COUNT,
    LOG_COUNT,
  ]);
  expect([json.ratings.length, countRows('ratings.csv')]).toEqual([0, 0]);
});

test('an abandoned download releases its database connection', async () => {
  const response = await startDownload();
  expect(countBusyConnections()).toBe(1);

  response.destroy();

  await expect.poll(countBusyConnections, POLL_OPTIONS).toBe(0);
});

test("an account's third concurrent download is refused", async () => {
  await Promise.all([startDownload(), startDownload()]);

  const { statusCode, headers } = await startDownload();

  expect(statusCode).toBe(429);
  expect(headers['retry-after']).toBe('30');
});
