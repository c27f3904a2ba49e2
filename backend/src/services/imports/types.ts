import type { AddAlbumInput } from '@fullspin/contract/catalogue';
import type {
  ImportFormat,
  RefusalReason,
  RowLabel,
  ScoreScale,
} from '@fullspin/contract/imports';
import type { ListenLaterItem } from '@fullspin/contract/listenLater';
import type { Log } from '@fullspin/contract/logs';
import type { Rating } from '@fullspin/contract/ratings';
import type { Review } from '@fullspin/contract/reviews';

import type { CsvRow } from '../../core/csvTable';

// A file is read once into records, which are stored in batches. A record
// and the import's options give a row: either an entry or a refusal.

export type FieldName =
  | 'albumId'
  | 'artistPrefix'
  | 'artist'
  | 'romanisedArtistPrefix'
  | 'romanisedArtist'
  | 'title'
  | 'year'
  | 'score'
  | 'listenDate'
  | 'ratingDate'
  | 'relisten'
  | 'reviewTitle'
  | 'review'
  | 'spoilers'
  | 'wishlist'
  | 'note';

export type Fields = Partial<Record<FieldName, string>>;

export interface TableRecord {
  type: 'table';
  lineNumber: number;
  /** A UUID that is the same each time the same file is read. */
  sourceId: string;
  fields: Fields;
  error?: CsvRow['error'];
}

export interface ExportRecord {
  type: 'export';
  artistName: string;
  title: string;
  /** Null if the record is invalid. */
  entry: HistoryEntry | null;
}

export type HistoryRecord = TableRecord | ExportRecord;
export type IndexedRecord = HistoryRecord & { rowIndex: number };

export interface HistoryFile {
  format: ImportFormat;
  /** The scale that the format or the score column's name states. */
  declaredScale?: ScoreScale;
  ignoredColumnNames: string[];
  records: AsyncIterable<HistoryRecord>;
}

export interface AlbumReference extends AddAlbumInput {
  /** The album's id on the server that exported it. */
  id?: string;
  romanisedArtistName?: string;
  requiresExactYear?: boolean;
}

export type SourceReview = Omit<Review, 'likeCount'>;

export interface SourceLog extends Omit<Log, 'album' | 'review'> {
  review: SourceReview | null;
}

/** What one row holds. Its log and review ids are the source's, not this server's. */
export interface HistoryEntry {
  album: AlbumReference;
  log?: SourceLog;
  undatedReviews?: SourceReview[];
  rating?: Rating;
  /** Decides between several ratings of one album. */
  ratedOn?: string;
  listenLaterItem?: Pick<ListenLaterItem, 'note' | 'addedAt'>;
}

export interface AcceptedRow extends RowLabel {
  entry: HistoryEntry;
}

export interface RefusedRow extends RowLabel {
  reason: RefusalReason;
  refusedValue: string | null;
}

export type HistoryRow = AcceptedRow | RefusedRow;

export interface MatchedRow extends AcceptedRow {
  albumId: string;
}
