import type { Generated } from 'kysely';

export interface ReportTables {
  reports: {
    id: Generated<string>;
    reporter_id: string;
    target_type: 'review' | 'message' | 'profile' | 'list';
    target_id: string;
    target_user_id: string;
    reason: 'spam' | 'abuse' | 'other';
    note: string;
    state: Generated<'open' | 'actioned' | 'dismissed'>;
    created_at: Generated<string>;
  };
}
