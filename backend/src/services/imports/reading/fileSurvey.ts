import {
  type DateOrder,
  type ImportFile,
  type ImportOptions,
  SCORE_SCALES,
  type ScoreScale,
} from '@fullspin/contract/imports';

import type { Fields, HistoryFile } from '../types';
import { parseDate } from './dates';
import { createExcerpt } from './excerpts';
import { parseScore } from './scores';
import { hasValue } from './tableFields';
import { TABLE_FORMATS } from './tableFormats';

/** Up to this share of the scores can exceed 5 as typing errors, without implying a larger scale. */
const OUTLIER_MAX_SHARE = 0.1;

/** What a file's rows show about its scale and its date order. */
export interface FileSurvey {
  /** The count of scores by the smallest scale that holds them. */
  scoreCounts: Record<ScoreScale, number>;
  /** The count of dates that are valid in only one order. */
  dateCounts: Record<DateOrder, number>;
  ambiguousDate: ImportFile['ambiguousDate'];
  hasRatingDates: boolean;
}

interface Inference<Value> {
  value: Value;
  isCertain: boolean;
}

export const createFileSurvey = (): FileSurvey => ({
  scoreCounts: { 5: 0, 10: 0, 100: 0 },
  dateCounts: { day_first: 0, month_first: 0 },
  ambiguousDate: null,
  hasRatingDates: false,
});

const surveyScore = (survey: FileSurvey, text: string = ''): void => {
  const score = parseScore(text);
  if (!score || score.scale || score.value === 0) {
    return;
  }
  const smallestScale = SCORE_SCALES.find(scale => score.value <= scale);
  if (smallestScale) {
    survey.scoreCounts[smallestScale] += 1;
  }
};

const surveyDate = (survey: FileSurvey, text: string = ''): void => {
  const { readings, impliedOrder } = parseDate(text) ?? {};
  if (impliedOrder) {
    survey.dateCounts[impliedOrder] += 1;
  } else if (readings && readings.day_first !== readings.month_first) {
    survey.ambiguousDate ??= { text: createExcerpt(text), readings };
  }
};

export const surveyFields = (survey: FileSurvey, fields: Fields): void => {
  surveyScore(survey, fields.score);
  surveyDate(survey, fields.listenDate);
  surveyDate(survey, fields.ratingDate);
  survey.hasRatingDates ||=
    hasValue(fields.ratingDate) && !hasValue(fields.listenDate);
};

const inferScale = (
  counts: FileSurvey['scoreCounts'],
  declaredScale: ScoreScale | undefined,
): Inference<ScoreScale> => {
  const scoreCount = counts[5] + counts[10] + counts[100];
  let likelyScale: ScoreScale = 5;
  if (counts[100] > scoreCount / 2) {
    likelyScale = 100;
  } else if (counts[10] > scoreCount * OUTLIER_MAX_SHARE) {
    likelyScale = 10;
  }
  // Low scores fit every scale, so an undeclared one is certain only if it is the largest.
  return {
    value: declaredScale ?? likelyScale,
    isCertain: scoreCount === 0 || likelyScale === (declaredScale ?? 100),
  };
};

const inferDateOrder = (
  { dateCounts, ambiguousDate }: FileSurvey,
  defaultOrder: DateOrder = 'day_first',
): Inference<DateOrder> => {
  const { day_first: dayFirstCount, month_first: monthFirstCount } = dateCounts;
  if (dayFirstCount === monthFirstCount) {
    return { value: defaultOrder, isCertain: !ambiguousDate };
  }
  return {
    value: dayFirstCount > monthFirstCount ? 'day_first' : 'month_first',
    isCertain: !ambiguousDate || dayFirstCount === 0 || monthFirstCount === 0,
  };
};

/** Returns the default options, and those of them that the user must be asked about. */
export const inferOptions = (
  survey: FileSurvey,
  { format, declaredScale }: HistoryFile,
): { options: ImportOptions; questions: ImportFile['questions'] } => {
  const scale = inferScale(survey.scoreCounts, declaredScale);
  const dateOrder = inferDateOrder(
    survey,
    TABLE_FORMATS[format].defaultDateOrder,
  );
  const questions: ImportFile['questions'] = [];
  if (!scale.isCertain) {
    questions.push('scale');
  }
  if (!dateOrder.isCertain) {
    questions.push('dateOrder');
  }
  if (survey.hasRatingDates) {
    questions.push('countsRatingDatesAsListens');
  }
  return {
    questions,
    options: {
      scale: scale.value,
      dateOrder: dateOrder.value,
      countsRatingDatesAsListens: false,
      savesBareRowsForLater: false,
    },
  };
};
