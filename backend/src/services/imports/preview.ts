import type {
  ImportFormat,
  ImportOptions,
  ImportPreview,
  SampleRow,
  ScoreRange,
} from '@fullspin/contract/imports';

import { groupBy } from '../../core/collections';
import type { Database } from '../../db/database';
import { getReferenceKey } from './matching/albumNames';
import { type NamesakeSurvey, surveyNamesakes } from './matching/fileNamesakes';
import { createExcerpt } from './reading/excerpts';
import { buildHistoryRow } from './reading/historyRows';
import { normalizeScore, parseScore, roundToStars } from './reading/scores';
import { readRecordBatches } from './recordBatches';
import type {
  AcceptedRow,
  HistoryEntry,
  RefusedRow,
  SourceReview,
} from './types';

const SAMPLE_ROW_COUNT = 5;

interface FileAnalysis {
  preview: ImportPreview;
  namesakeKeys: string[];
  hasRefusedBareRows: boolean;
}

const getFirstReview = (entry: HistoryEntry): SourceReview | undefined =>
  entry.log?.review ?? entry.undatedReviews?.[0];

const buildSampleRow = ({ entry, ...label }: AcceptedRow): SampleRow => {
  const review = getFirstReview(entry);
  return {
    ...label,
    year: entry.album.year ?? null,
    listenedOn: entry.log?.listenedOn ?? null,
    stars: entry.log?.stars ?? entry.rating?.stars ?? null,
    reviewExcerpt: review ? createExcerpt(review.body) : null,
    isListenLater: entry.listenLaterItem !== undefined,
  };
};

const addAcceptedRow = (preview: ImportPreview, row: AcceptedRow): void => {
  preview.logCount += row.entry.log ? 1 : 0;
  preview.reviewCount += getFirstReview(row.entry) ? 1 : 0;
  preview.listenLaterCount += row.entry.listenLaterItem ? 1 : 0;
  if (preview.sampleRows.length < SAMPLE_ROW_COUNT) {
    preview.sampleRows.push(buildSampleRow(row));
  }
};

const addRefusedRow = (preview: ImportPreview, row: RefusedRow): void => {
  preview.refusedRowCount += 1;
  if (preview.sampleRefusedRows.length < SAMPLE_ROW_COUNT) {
    preview.sampleRefusedRows.push({
      ...row,
      notices: [],
      stars: null,
      finalStars: null,
    });
  }
};

const buildScoreRanges = (
  rowCountsByScore: Map<string, number>,
  scale: number,
): ScoreRange[] => {
  const scores = [...rowCountsByScore]
    .map(([text, rowCount]) => ({
      text: createExcerpt(text),
      rowCount,
      value: normalizeScore(parseScore(text)!, scale),
    }))
    .sort((first, second) => second.value - first.value);
  return [...groupBy(scores, score => roundToStars(score.value))].map(
    ([stars, group]) => ({
      stars,
      minScore: group.at(-1)!.text,
      maxScore: group[0]!.text,
      rowCount: group.reduce((sum, score) => sum + score.rowCount, 0),
    }),
  );
};

/** Summarizes what the stored records give with `options`. It writes nothing. */
export const buildPreview = async (
  db: Database,
  importId: string,
  format: ImportFormat,
  options: ImportOptions,
): Promise<FileAnalysis> => {
  const preview: ImportPreview = {
    logCount: 0,
    ratingCount: 0,
    reviewCount: 0,
    listenLaterCount: 0,
    refusedRowCount: 0,
    sampleRows: [],
    sampleRefusedRows: [],
    scoreRanges: [],
  };
  const ratedAlbumKeys = new Set<string>();
  const rowCountsByScore = new Map<string, number>();
  const namesakeSurvey: NamesakeSurvey = {
    yearsByKey: new Map(),
    namesakeKeys: new Set(),
  };
  let hasRefusedBareRows = false;

  for await (const records of readRecordBatches(db, importId)) {
    for (const record of records) {
      const row = buildHistoryRow(record, format, options);
      if ('reason' in row) {
        addRefusedRow(preview, row);
        hasRefusedBareRows ||= row.reason === 'bare_row';
        continue;
      }
      addAcceptedRow(preview, row);
      surveyNamesakes(namesakeSurvey, row.entry.album);
      if (row.entry.rating) {
        ratedAlbumKeys.add(getReferenceKey(row.entry.album));
        const score = record.type === 'table' && record.fields.score;
        if (score) {
          rowCountsByScore.set(score, (rowCountsByScore.get(score) ?? 0) + 1);
        }
      }
    }
  }
  preview.ratingCount = ratedAlbumKeys.size;
  preview.scoreRanges = buildScoreRanges(rowCountsByScore, options.scale);
  return {
    preview,
    namesakeKeys: [...namesakeSurvey.namesakeKeys],
    hasRefusedBareRows,
  };
};
