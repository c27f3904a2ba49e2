import type { Generated, GeneratedAlways } from 'kysely';

export interface LogTables {
  logs: {
    id: string;
    /** Insertion order: the tie-breaker between logs with the same `listened_on`. */
    sequence_number: GeneratedAlways<string>;
    user_id: string;
    album_id: string;
    listened_on: string;
    stars: number | null;
    stars_given_at: string | null;
    is_relisten: boolean;
    created_at: Generated<string>;
  };
  reviews: {
    id: Generated<string>;
    /** Null for an imported review that has no listen date. */
    log_id: string | null;
    user_id: string;
    album_id: string;
    body: string;
    /** `buildSearchText(body)`. */
    search_text: string;
    has_spoilers: boolean;
    like_count: Generated<number>;
    visibility: Generated<'public' | 'hidden'>;
    created_at: Generated<string>;
    edited_at: string | null;
  };
  review_likes: {
    review_id: string;
    user_id: string;
    created_at: Generated<string>;
  };
  ratings: {
    user_id: string;
    album_id: string;
    stars: number;
    given_at: string;
    source_log_id: string | null;
    direct_stars: number | null;
    direct_given_at: string | null;
  };
  /** An album that was never rated has no row. */
  album_totals: {
    album_id: string;
    star_1_count: number;
    star_2_count: number;
    star_3_count: number;
    star_4_count: number;
    star_5_count: number;
    rating_count: GeneratedAlways<number>;
    rating_sum: GeneratedAlways<number>;
  };
}
