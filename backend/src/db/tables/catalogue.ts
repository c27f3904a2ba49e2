import type { Genre } from '@fullspin/contract/genres';
import type { Generated } from 'kysely';

interface SearchTable {
  id: string;
  /** Catalogue popularity plus weighted ratings, as of the last rank refresh. */
  weight: number;
  tier: number;
  tokens: string;
}

interface ExternalIdColumns {
  source: string;
  external_id: string;
}

export interface CatalogueTables {
  artists: {
    id: Generated<string>;
    name: string;
    /** `createNameKey(name)`. */
    name_key: string;
    is_member_added: Generated<boolean>;
  };
  /** The name keys of an artist's other names, romanised ones included. */
  artist_aliases: { name_key: string; artist_id: string };
  artist_external_ids: ExternalIdColumns & {
    artist_id: string;
    /** Of the aliases that the source last listed, or of the name if it listed none. */
    alias_checksum: string | null;
  };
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
    /** The source that first listed the album. Only it can overwrite the album's facts. */
    source: string | null;
    /** `createNameKey(artist_name)`. */
    artist_key: string;
    /** `createNameKey(title)`. */
    title_key: string;
    /** `buildSearchText(artist_name, title)`. */
    search_text: string;
  };
  album_external_ids: ExternalIdColumns & { album_id: string };
  album_additions: { user_id: string; album_id: string };
  album_search: SearchTable;
  artist_search: SearchTable;
  /** The dictionary for typo correction. */
  search_words: { word: string };
}
