import type {
  HistoryImport,
  ImportFile,
  ImportOptions,
  ImportPreview,
  RefusalReason,
  RowNotice,
} from '@fullspin/contract/imports';
import type { Rating } from '@fullspin/contract/ratings';
import type { Generated } from 'kysely';

export type EntryType = 'log' | 'rating' | 'review' | 'listen_later';

export interface ImportTables {
  imports: {
    id: Generated<string>;
    user_id: string;
    /** `reading` lasts for the upload request; `file`, `options` and `preview` are null until it ends. */
    state: 'reading' | HistoryImport['state'];
    file_name: string;
    file: Generated<ImportFile>;
    options: Generated<ImportOptions>;
    preview: Generated<ImportPreview>;
    /** The album names that the file lists in consecutive years. */
    namesake_keys: Generated<string[]>;
    processed_row_count: Generated<number>;
    /** The cursor of the rating phase, which follows the last batch. */
    last_rated_album_id: Generated<string>;
    failure_count: Generated<number>;
    created_at: Generated<string>;
  };
  /** The file's records that are not imported yet. */
  import_batches: { import_id: string; batch_index: number; records: unknown };
  /** The outcome of each of the file's rows. */
  import_rows: {
    import_id: string;
    row_index: number;
    line_number: number | null;
    artist_name: string;
    title: string;
    reason: RefusalReason | null;
    refused_value: string | null;
    notices: RowNotice[];
    album_id: string | null;
    /** The new or existing log that the row stands for. */
    log_id: string | null;
    /** The rating that the row proposes for its album. */
    rating: Rating | null;
    rated_on: string | null;
    final_stars: number | null;
    added_entries: EntryType[];
  };
  /** The album that each unmatched name became or was moved to, so that a later import agrees. */
  import_matches: { user_id: string; reference_key: string; album_id: string };
}
