import type { TitleKeys } from './albumNames';

export interface MatchSubject {
  titleKeys: TitleKeys;
  year: number | null;
  requiresExactYear?: boolean;
}

export interface Candidate {
  id: string;
  titleKeys: TitleKeys;
  year: number | null;
}

type MatchRule = (subject: MatchSubject, candidate: Candidate) => boolean;

const haveCommonKey = (first: string[], second: string[]): boolean =>
  first.some(key => second.includes(key));

const hasSameTitle: MatchRule = (subject, candidate) =>
  subject.titleKeys.exactKey === candidate.titleKeys.exactKey;

const isBaseEdition: MatchRule = (subject, candidate) =>
  subject.titleKeys.editionKeys.includes(candidate.titleKeys.exactKey);

const isAnyEdition: MatchRule = (subject, candidate) =>
  haveCommonKey(subject.titleKeys.editionKeys, candidate.titleKeys.editionKeys);

// Only one side drops its nickname: "Weezer [Teal Album]" is not "Weezer (Black Album)".
const isRelatedTitle: MatchRule = ({ titleKeys }, candidate) =>
  haveCommonKey(titleKeys.nicknameKeys, candidate.titleKeys.editionKeys) ||
  haveCommonKey(titleKeys.editionKeys, candidate.titleKeys.nicknameKeys);

const hasCompatibleYear: MatchRule = (subject, { year }) =>
  year === null || subject.year === null || Math.abs(year - subject.year) <= 1;

const TITLE_RULES = [hasSameTitle, isBaseEdition, isAnyEdition];

/**
 * Returns the id of the only candidate that fits `subject` best. Returns undefined if none
 * fits or if several fit equally. `candidates` are distinct albums by the subject's artist.
 */
export const selectCertainMatch = (
  subject: MatchSubject,
  candidates: Candidate[],
): string | undefined => {
  const related = candidates.filter(each => isRelatedTitle(subject, each));
  const sameYear = related.filter(
    ({ year }) => year !== null && year === subject.year,
  );
  // Only an exact year can tell namesakes apart, and the catalogue may lack one of a series.
  const hasNamesakes = new Set(related.map(({ year }) => year)).size > 1;
  const compatibleYear =
    hasNamesakes || subject.requiresExactYear
      ? []
      : related.filter(each => hasCompatibleYear(subject, each));

  const applyRules = (albums: Candidate[], rules: MatchRule[]): Candidate[][] =>
    rules.map(rule => albums.filter(album => rule(subject, album)));
  const bestMatches = [
    ...applyRules(sameYear, [...TITLE_RULES, isRelatedTitle]),
    ...applyRules(compatibleYear, TITLE_RULES),
  ].find(matches => matches.length > 0);
  return bestMatches?.length === 1 ? bestMatches[0]?.id : undefined;
};
