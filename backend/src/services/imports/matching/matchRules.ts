import type { TitleKeys } from './albumNames';

export interface MatchSubject {
  titleKeys: TitleKeys;
  year: number | null;
}

export interface Candidate extends MatchSubject {
  id: string;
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
  const selectByYearDifference = (difference: number): Candidate[] =>
    related.filter(
      ({ year }) =>
        year !== null &&
        subject.year !== null &&
        Math.abs(year - subject.year) === difference,
    );
  const applyTitleRules = (
    albums: Candidate[],
    rules: MatchRule[],
  ): Candidate[][] =>
    rules.map(rule => albums.filter(album => rule(subject, album)));

  // An unknown year cannot tell namesakes of different years apart.
  const isSingleYear = new Set(related.map(({ year }) => year)).size === 1;
  const unknownYearMatches = related.filter(
    ({ year }) => isSingleYear && (year === null || subject.year === null),
  );
  const bestMatches = [
    ...applyTitleRules(selectByYearDifference(0), [
      ...TITLE_RULES,
      isRelatedTitle,
    ]),
    ...applyTitleRules(selectByYearDifference(1), TITLE_RULES),
    ...applyTitleRules(unknownYearMatches, TITLE_RULES),
  ].find(matches => matches.length > 0);
  return bestMatches?.length === 1 ? bestMatches[0]?.id : undefined;
};
