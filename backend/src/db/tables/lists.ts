import type { Generated, JSONColumnType } from 'kysely';

export interface ListTables {
  lists: {
    id: Generated<string>;
    user_id: string;
    type: 'tierlist' | 'ranking';
    title: string;
    artist_id: string | null;
    tiers: JSONColumnType<
      { label: string; albumIds: string[] }[] | null,
      string | null,
      string | null
    >;
    album_ids: string[] | null;
    state: 'draft' | 'published';
    visibility: Generated<'public' | 'hidden'>;
    created_at: Generated<string>;
    updated_at: Generated<string>;
  };
}
