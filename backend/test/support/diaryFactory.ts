import { sql } from 'kysely';

import { saveRatingChanges } from '../../src/services/ratings/ratingChanges';
import { createAlbum } from './albumFactory';

/** Creates one artist with `albumCount` albums of one year, titled "Volume 1" onwards. */
export const createDiscography = async (api, albumCount) => {
  const { id, artistId } = await createAlbum(api, { title: 'Volume 1' });
  const { rows } = await sql`
    insert into albums (artist_id, artist_name, artist_key, release_date, genre, title, title_key, search_text)
    select artist_id, artist_name, artist_key, release_date, genre, 'Volume ' || n, 'volume' || n, 'volume ' || n
    from albums, generate_series(2, ${albumCount}) as n
    where id = ${id} order by n
    returning id
  `.execute(api.db);
  return { artistId, albumIds: [id, ...rows.map(row => row.id)] };
};

/** Inserts one log without stars per album, `logsPerDay` a day, back from 31 December 2025. */
export const insertLogs = (api, member, albumIds, logsPerDay) =>
  sql`
    insert into logs (id, user_id, album_id, listened_on, is_relisten)
    select gen_random_uuid(), ${member.id}, album_id, date '2025-12-31' - (n::int - 1) / ${logsPerDay}, false
    from unnest(${albumIds}::bigint[]) with ordinality as album_ids (album_id, n)
    order by n desc
  `.execute(api.db);

/** Gives every album the same stars at the same instant, as an import does. */
export const insertRatings = (api, member, albumIds, stars) => {
  const direct = { stars, givenAt: '2025-12-31T12:00:00.000Z' };
  const rating = { ...direct, sourceLogId: null, direct };
  return saveRatingChanges(
    api.db,
    albumIds.map(albumId => ({ userId: member.id, albumId, rating })),
  );
};

/** Saves every album to Listen Later with `note`, a minute apart and the first album first. */
export const insertListenLaterItems = (api, member, albumIds, note) =>
  sql`
    insert into listen_later_items (user_id, album_id, note, added_at)
    select ${member.id}, album_id, ${note}, timestamptz '2024-01-01' + n * interval '1 minute'
    from unnest(${albumIds}::bigint[]) with ordinality as album_ids (album_id, n)
  `.execute(api.db);
