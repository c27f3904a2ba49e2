import type { Generated } from 'kysely';

export interface ListenLaterTables {
  listen_later_items: {
    user_id: string;
    album_id: string;
    note: string | null;
    added_at: Generated<string>;
  };
}
