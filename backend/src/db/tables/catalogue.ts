import type { Genre } from '@fullspin/contract/genres';
import type { Generated } from 'kysely';

export interface CatalogueTables {
  artists: { id: Generated<string>; name: string };
  albums: {
    id: Generated<string>;
    artist_id: string;
    /** The artist credit as printed on the album. */
    artist_name: string;
    title: string;
    release_date: string | null;
    genre: Genre | null;
    track_count: number | null;
    popularity: Generated<number>;
    cover_key: string | null;
    is_member_added: Generated<boolean>;
  };
  album_additions: { user_id: string; album_id: string };
}
