import type { Genre } from '@fullspin/contract/genres';
import type { NotificationType } from '@fullspin/contract/notifications';
import type { Profile } from '@fullspin/contract/profiles';
import type { Generated } from 'kysely';

export interface AccountTables {
  accounts: {
    id: Generated<string>;
    email: string;
    password_hash: string | null;
    created_at: Generated<string>;
  };
  sign_in_codes: {
    email: string;
    code_hash: string;
    attempt_count: Generated<number>;
    expires_at: string;
  };
  sessions: {
    id: Generated<string>;
    user_id: string;
    last_used_token_hash: string | null;
    created_at: Generated<string>;
  };
  refresh_tokens: {
    token_hash: string;
    parent_token_hash: string | null;
    session_id: string;
    expires_at: string;
  };
  avatars: { key: string; user_id: string; created_at: Generated<string> };
  profiles: {
    id: string;
    handle: string;
    display_name: string;
    handle_tokens: Generated<string>;
    display_name_tokens: Generated<string>;
    avatar_key: string | null;
    bio: Generated<string>;
    favourite_genres: Genre[];
    pinned_album_ids: Generated<string[]>;
    is_private: Generated<boolean>;
    /** `hidden` hides the bio and the avatar from other users. */
    visibility: Generated<'public' | 'hidden'>;
    role: Generated<Profile['role']>;
    status: Generated<Profile['status']>;
    muted_notification_types: Generated<NotificationType[]>;
    deletion_requested_at: string | null;
    created_at: Generated<string>;
  };
}
