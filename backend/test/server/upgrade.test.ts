import { randomUUID } from 'node:crypto';

import { Migrator } from 'kysely';
import { afterAll, expect, inject, test } from 'vitest';

import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../../dev/database/server';
import { createLogger } from '../../src/core/logger';
import { connectDatabase } from '../../src/db/database';
import { getMigrations, migrateDatabase } from '../../src/db/migrate';
import { createSession } from '../../src/services/auth/sessions';
import { importCsv } from '../catalogue/importSupport';
import { searchIds, searchItems } from '../catalogue/searchClient';
import { postLog } from '../support/factories';
import { createIsolatedApi } from '../support/isolatedApi';

const LAST_MIGRATION_OF_1_0_0 = '009-imports';
const [authorId, readerId, logId] = [randomUUID(), randomUUID(), randomUUID()];
const ROWS_OF_1_0_0 = `
  insert into accounts (id, email) values ('${authorId}', 'a@example.com'), ('${readerId}', 'r@example.com');
  insert into profiles (id, handle, display_name, favourite_genres)
  values ('${authorId}', 'author', 'Author', '{rock}'), ('${readerId}', 'reader', 'Reader', '{rock}');
  insert into follows values ('${readerId}', '${authorId}', 'active');

  insert into artists (name, name_key) values ('Can', 'can');
  insert into albums (artist_id, artist_name, artist_key, title, title_key, search_text)
  select 1, 'Can', 'can', 'Tape ' || n, 'tape' || n, 'can tape ' || n from generate_series(1, 1000) as n;
  insert into album_search (id, weight, tier, tokens) select id, 0, 0, search_text::tsvector from albums;
  insert into artist_external_ids values ('albums.csv', '7.0', 1);
  insert into album_external_ids values ('albums.csv', '5', 5), ('albums.csv', '5.0', 6);
  insert into search_queue (table_name, entries)
  values ('artist_search', '[{"id": "1", "searchText": "can", "popularity": 0, "isMemberAdded": false}]');

  insert into logs (id, user_id, album_id, listened_on, stars, stars_given_at, is_relisten)
  values ('${logId}', '${authorId}', 1, '2026-06-15', 4, now(), false);
  insert into reviews (log_id, user_id, album_id, body, search_text, has_spoilers, like_count)
  values ('${logId}', '${authorId}', 1, 'Side two.', 'side two', false, 1);
  insert into review_likes select id, '${readerId}' from reviews;
  insert into ratings values ('${authorId}', 1, 4, now(), '${logId}');
  insert into album_totals values (1, 0, 0, 0, 1, 0);
  insert into activities (actor_id, log_id) values ('${authorId}', '${logId}');
  insert into listen_later_items values ('${authorId}', 2, 'For the train');
`;

const databaseName = `${inject('templateName')}_upgraded`;
const logger = createLogger('error');
await createDatabase(databaseName);
const connection = connectDatabase(getDatabaseUrl(databaseName), logger);
await new Migrator({
  db: connection.db,
  provider: { getMigrations },
}).migrateTo(LAST_MIGRATION_OF_1_0_0);
await connection.pool.query(ROWS_OF_1_0_0);
await migrateDatabase(connection, logger);
await connection.pool.end();

const api = await createIsolatedApi(databaseName);
await dropDatabase(databaseName);
afterAll(api.dispose);

const signIn = async userId =>
  api.createClient((await createSession(api.context, userId)).accessToken);
const author = await signIn(authorId);
const reader = await signIn(readerId);
const expectedLog = { id: logId, stars: 4, review: { body: 'Side two.' } };

test.each([
  ['/diary', author, { items: [expectedLog] }],
  ['/feed', reader, { items: [{ log: expectedLog }] }],
  ['/listen-later', author, { items: [{ note: 'For the train' }] }],
  ['/catalogue/artists/1', author, { albumCount: 1000, viewerStars: { 1: 4 } }],
  ['/catalogue/albums/1/followed-ratings', reader, { items: [{ stars: 4 }] }],
  ['/catalogue/albums/1/reviews', reader, { items: [{ isLiked: true }] }],
  [
    '/catalogue/search?q=can+tape+1000&limit=1',
    reader,
    { items: [{ id: '1000' }] },
  ],
])('%s shows the rows of release 1.0.0', async (url, client, expectedBody) => {
  expect((await client.get(url)).body).toMatchObject(expectedBody);
});

test('an import resumes the catalogue of release 1.0.0', async () => {
  await importCsv(api, ['artist_id,artist,title', '7.0,Inner Space,Agilok']);

  expect(await searchItems(reader, 'agilok')).toMatchObject([
    { artistId: '1' },
  ]);
  expect(await searchIds(reader, 'ca', 'artist')).toEqual(['1']);
});

test('an import finds an album of release 1.0.0 by its id', async () => {
  await importCsv(api, ['id,artist,title,track_count', '5,Can,Soundtracks,7']);

  expect((await reader.get('/catalogue/albums/5')).body.trackCount).toBe(7);
});

test('a new log replaces a rating of release 1.0.0', async () => {
  await postLog(author, { id: '1' }, { stars: 2 });

  expect((await reader.get('/catalogue/albums/1')).body).toMatchObject({
    ratingSum: 2,
    ratingCount: 1,
  });
});
