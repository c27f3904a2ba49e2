import type { ImportFormat, ImportOptions } from '@fullspin/contract/imports';
import { applyDirectRating, applyLogStars } from '@fullspin/contract/ratings';

import { deriveId } from '../derivedIds';
import type {
  HistoryEntry,
  HistoryRow,
  IndexedRecord,
  SourceReview,
  TableRecord,
} from '../types';
import { clampToPresent, parseDate } from './dates';
import { createExcerpt } from './excerpts';
import { hasSpoilerMarkup, splitReview } from './reviewText';
import {
  getArtistName,
  readAlbumReference,
  readBoolean,
  readListenDate,
  readNote,
  readReviewText,
  readStars,
  RowRefusal,
} from './tableFields';
import { TABLE_FORMATS, type TableFormat } from './tableFormats';

const buildReviews = (
  { sourceId, fields }: TableRecord,
  format: TableFormat,
  writtenAt: string,
): SourceReview[] =>
  splitReview(readReviewText(fields, format)).map((body, partIndex) => ({
    id: deriveId(sourceId, 'review', partIndex),
    body,
    hasSpoilers: format.hasReviewMarkup
      ? hasSpoilerMarkup(fields.review ?? '')
      : readBoolean(fields.spoilers),
    visibility: 'public',
    // Reviews are listed newest first, so each part is older than the one before it.
    createdAt: new Date(Date.parse(writtenAt) - partIndex).toISOString(),
    editedAt: null,
  }));

/** Throws `RowRefusal` if the row cannot be imported. */
const buildTableEntry = (
  record: TableRecord,
  format: TableFormat,
  options: ImportOptions,
): HistoryEntry => {
  const { sourceId, fields, error } = record;
  if (error) {
    throw new RowRefusal(error);
  }
  const album = readAlbumReference(fields);
  const stars = readStars(fields.score, format, options.scale);
  const listenedOn =
    readListenDate(fields.listenDate, options.dateOrder) ??
    (options.countsRatingDatesAsListens
      ? readListenDate(fields.ratingDate, options.dateOrder)
      : undefined);
  const ratedOn =
    listenedOn ??
    parseDate(fields.ratingDate ?? '')?.readings[options.dateOrder];

  const importedAt = new Date().toISOString();
  // The row's own date orders its stars among the others that the album was given.
  const givenAt = ratedOn ? clampToPresent(`${ratedOn}T12:00Z`) : importedAt;
  const reviews = buildReviews(record, format, givenAt);
  const isWishlisted = format.wishlistPattern?.test(fields.wishlist ?? '');
  const isBare = !stars && !listenedOn && !isWishlisted && reviews.length === 0;
  if (isBare && !options.savesBareRowsForLater) {
    throw new RowRefusal('bare_row');
  }

  const entry: HistoryEntry = { album, ratedOn, undatedReviews: reviews };
  if (listenedOn) {
    entry.log = {
      id: sourceId,
      listenedOn,
      stars,
      starsGivenAt: stars ? givenAt : null,
      isRelisten: readBoolean(fields.relisten),
      review: reviews[0] ?? null,
      createdAt: importedAt,
    };
    entry.undatedReviews = reviews.slice(1);
  }
  if (stars) {
    entry.rating = listenedOn
      ? applyLogStars(null, sourceId, { stars, givenAt })
      : applyDirectRating({ stars, givenAt });
  }
  if (isWishlisted || isBare) {
    entry.listenLaterItem = {
      note: readNote(fields.note),
      addedAt: importedAt,
    };
  }
  return entry;
};

/** Applies `options` to `record`. The preview and the import both use it, so they agree. */
export const buildHistoryRow = (
  record: IndexedRecord,
  format: ImportFormat,
  options: ImportOptions,
): HistoryRow => {
  if (record.type === 'export') {
    const { rowIndex, artistName, title, entry } = record;
    const label = { rowIndex, lineNumber: null, artistName, title };
    return entry
      ? { ...label, entry }
      : { ...label, reason: 'invalid_record', refusedValue: null };
  }

  const label = {
    rowIndex: record.rowIndex,
    lineNumber: record.lineNumber,
    artistName: createExcerpt(getArtistName(record.fields)),
    title: createExcerpt(record.fields.title ?? ''),
  };
  try {
    const entry = buildTableEntry(record, TABLE_FORMATS[format], options);
    return { ...label, entry };
  } catch (error) {
    if (error instanceof RowRefusal) {
      const refusedValue = error.value ? createExcerpt(error.value) : null;
      return { ...label, reason: error.reason, refusedValue };
    }
    throw error;
  }
};
