import type { Report, TargetType } from '@fullspin/contract/reports';
import type { Generated } from 'kysely';

export interface TargetColumns {
  target_type: TargetType;
  target_id: string;
  /** The author of the target. */
  target_user_id: string;
}

export interface ReportTables {
  reports: TargetColumns & {
    id: Generated<string>;
    reporter_id: string;
    reason: Report['reason'];
    note: string;
    state: Generated<Report['state']>;
    created_at: Generated<string>;
  };
  hidden_targets: TargetColumns & {
    id: Generated<string>;
    created_at: Generated<string>;
  };
}
