import { isValidReleaseYear } from '@fullspin/contract/catalogue';
import {
  getLatestCurrentDate,
  MIN_LISTEN_DATE,
} from '@fullspin/contract/dates';
import { catalogueIdSchema } from '@fullspin/contract/ids';
import type { DateOrder, RefusalReason } from '@fullspin/contract/imports';
import { LIMITS } from '@fullspin/contract/limits';
import { countCharacters, isStorableText } from '@fullspin/contract/text';

import type { AlbumReference, Fields } from '../types';
import { parseDate } from './dates';
import { removeReviewMarkup } from './reviewText';
import { normalizeScore, parseScore, roundToStars } from './scores';
import type { TableFormat } from './tableFormats';

const EMPTY_VALUE_MARKER = /^([-–—?]+|#?n\/?a|nr|none|null|unrated|unknown)$/i;
// A spreadsheet can format a year as a number: "1,997".
const GROUPED_YEAR = /^(\d)\D(\d{3})$/;
const TRUE_VALUE = /^(yes|y|true|1)$/i;

/** Thrown by a field reader to refuse the row. It is not an `Error`, because a stack trace per row is slow. */
export class RowRefusal {
  constructor(
    readonly reason: RefusalReason,
    readonly value?: string,
  ) {}
}

/** False for an empty score or date cell, or one with a marker such as "-" or "n/a". */
export const hasValue = (text: string | undefined): text is string =>
  text !== undefined && !EMPTY_VALUE_MARKER.test(text);

export const readBoolean = (text: string = ''): boolean =>
  TRUE_VALUE.test(text);

const joinParts = (parts: (string | undefined)[], separator: string): string =>
  parts.filter(Boolean).join(separator);

export const getArtistName = (fields: Fields): string =>
  joinParts([fields.artistPrefix, fields.artist], ' ');

const validateText = (
  text: string,
  maxLength: number,
  reasonIfTooLong: RefusalReason,
): string => {
  if (!isStorableText(text)) {
    throw new RowRefusal('invalid_characters');
  }
  if (text.length > maxLength && countCharacters(text) > maxLength) {
    throw new RowRefusal(reasonIfTooLong);
  }
  return text;
};

const readName = (text: string): string =>
  validateText(
    text.replace(/\s+/g, ' '),
    LIMITS.catalogueNameMaxLength,
    'name_too_long',
  );

/** An unreadable year counts as unknown, which is no reason to lose the row. */
const readYear = (text: string = ''): number | null => {
  const ungroupedText = text.replace(GROUPED_YEAR, '$1$2');
  const year = Number(/\d{4}/.exec(ungroupedText)?.[0]);
  return isValidReleaseYear(year) ? year : null;
};

export const readAlbumReference = (fields: Fields): AlbumReference => {
  const artistName = getArtistName(fields);
  if (!artistName) {
    throw new RowRefusal('missing_artist');
  }
  if (!fields.title) {
    throw new RowRefusal('missing_title');
  }
  const romanisedArtistName = joinParts(
    [fields.romanisedArtistPrefix, fields.romanisedArtist],
    ' ',
  );
  return {
    id: fields.albumId && catalogueIdSchema.safeParse(fields.albumId).data,
    artistName: readName(artistName),
    romanisedArtistName: readName(romanisedArtistName) || undefined,
    title: readName(fields.title),
    year: readYear(fields.year),
  };
};

export const readStars = (
  text: string | undefined,
  format: TableFormat,
  scale: number,
): number | null => {
  if (!hasValue(text)) {
    return null;
  }
  const score = parseScore(text);
  if (!score) {
    throw new RowRefusal('invalid_score', text);
  }
  const normalizedScore = normalizeScore(score, scale);
  if (normalizedScore > 5) {
    throw new RowRefusal('score_above_scale', text);
  }
  return score.value === format.unratedScore
    ? null
    : roundToStars(normalizedScore);
};

export const readListenDate = (
  text: string | undefined,
  dateOrder: DateOrder,
): string | undefined => {
  if (!hasValue(text)) {
    return undefined;
  }
  const date = parseDate(text)?.readings[dateOrder];
  if (!date) {
    throw new RowRefusal('invalid_date', text);
  }
  if (date < MIN_LISTEN_DATE) {
    throw new RowRefusal('date_too_early', text);
  }
  if (date > getLatestCurrentDate()) {
    throw new RowRefusal('date_in_future', text);
  }
  return date;
};

export const readReviewText = (fields: Fields, format: TableFormat): string => {
  const text = joinParts([fields.reviewTitle, fields.review], '\n\n');
  return validateText(
    format.hasReviewMarkup ? removeReviewMarkup(text) : text,
    LIMITS.historyReviewMaxLength,
    'review_too_long',
  );
};

export const readNote = (text: string = ''): string | null =>
  validateText(text, LIMITS.listenLaterNoteMaxLength, 'note_too_long') || null;
