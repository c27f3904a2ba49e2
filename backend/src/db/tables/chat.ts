import type { Generated } from 'kysely';

export interface ChatTables {
  /** `first_user_id` sorts before `second_user_id`, so a pair has one thread. */
  threads: {
    id: Generated<string>;
    first_user_id: string;
    second_user_id: string;
    message_count: Generated<number>;
    last_message_at: string | null;
  };
  messages: {
    id: string;
    thread_id: string;
    /** 1-based and gapless within the thread. */
    sequence_number: number;
    sender_id: string;
    body: string;
    visibility: Generated<'public' | 'hidden'>;
    created_at: Generated<string>;
    read_at: string | null;
  };
  device_tokens: {
    token: string;
    user_id: string;
    session_id: string;
    platform: string;
  };
}
