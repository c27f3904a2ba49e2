import type { Generated } from 'kysely';

export interface ImportTables {
  imports: {
    id: Generated<string>;
    user_id: string;
    state: 'preview' | 'running' | 'done' | 'failed';
    created_at: Generated<string>;
  };
}
