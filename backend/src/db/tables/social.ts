import type { Generated, GeneratedAlways } from 'kysely';

export interface SocialTables {
  follows: {
    follower_id: string;
    followee_id: string;
    state: 'active' | 'pending';
    created_at: Generated<string>;
  };
  blocks: {
    blocker_id: string;
    blocked_id: string;
    created_at: Generated<string>;
  };
  /** Exactly one of `log_id`, `list_id` and `followee_id` is set. */
  activities: {
    id: GeneratedAlways<string>;
    actor_id: string;
    log_id: string | null;
    list_id: string | null;
    followee_id: string | null;
    created_at: Generated<string>;
  };
  dismissals: { user_id: string; album_id: string };
}
