import { sql } from 'kysely';

import { bindRows } from '../../db/bindRows';
import { forEachRowBatch } from '../../db/rowBatches';
import { ALBUM_WEIGHT } from '../search/searchRanks';
import {
  type CoverContext,
  type CoverListener,
  type CoverRequest,
  storeCovers,
} from './storeCovers';

const REQUEST_BATCH_SIZE = 1000;

export type QueueCovers = (requests: CoverRequest[]) => Promise<void>;

/**
 * Runs `callback`, then stores the first cover that it queued for each album, most popular album first.
 * The queue is a temporary table, so it can be of any length.
 */
export const runWithCoverQueue = (
  context: CoverContext,
  listener: CoverListener,
  callback: (queueCovers: QueueCovers) => Promise<void>,
): Promise<void> =>
  context.db.connection().execute(async connection => {
    await sql`
      drop table if exists pg_temp.cover_queue;
      create temporary table cover_queue (id bigserial, album_id bigint, location text)
    `.execute(connection);
    await callback(async requests => {
      if (requests.length > 0) {
        // PostgreSQL cannot store NUL. Such a location fails like any other that does not exist.
        const rows = requests.map(({ albumId, location }) => ({
          albumId,
          location: location.replaceAll('\0', '\ufffd'),
        }));
        await sql`
          insert into cover_queue (album_id, location) ${bindRows(rows, { albumId: 'bigint', location: 'text' })}
        `.execute(connection);
      }
    });
    await forEachRowBatch(
      connection,
      sql<CoverRequest>`
        select album_id as "albumId", location
        from (select distinct on (album_id) * from cover_queue order by album_id, id) as requests
        order by (
          select ${ALBUM_WEIGHT} from albums left join album_totals on album_totals.album_id = albums.id
          where albums.id = requests.album_id
        ) desc, album_id
      `,
      REQUEST_BATCH_SIZE,
      requests => storeCovers(context, requests, listener),
    );
  });
