const SCORE_MAX_LENGTH = 30;
const STAR_SYMBOLS = /^([★⭐*]*)(½?)☆*$/u;
// Applied after whitespace is removed: "4,5", "4½", "4stars", "8/10", "8outof10", "80%".
const NUMERIC_SCORE =
  /^(?<number>\d*[.,]?\d+)(?<half>½)?((?<percent>%)|(\/|outof|de|sobre)(?<scale>[1-9]\d*))?(?<unit>stars?|estrellas?|[★⭐*])?$/u;

export interface Score {
  value: number;
  /** Set if the text states it, as "8/10" does. */
  scale?: number;
}

/** Returns undefined if `text` is not a score. */
export const parseScore = (text: string): Score | undefined => {
  // U+FE0F is the variation selector that follows an emoji star.
  const compactText = text.toLowerCase().replace(/\s|\uFE0F/g, '');
  if (compactText.length > SCORE_MAX_LENGTH) {
    return undefined;
  }

  const [, fullStars = '', halfStar] = STAR_SYMBOLS.exec(compactText) ?? [];
  if (fullStars || halfStar) {
    return { value: fullStars.length + (halfStar ? 0.5 : 0), scale: 5 };
  }

  const { number, half, percent, scale, unit } =
    NUMERIC_SCORE.exec(compactText)?.groups ?? {};
  if (!number) {
    return undefined;
  }
  const value = Number(number.replace(',', '.')) + (half ? 0.5 : 0);
  if (scale || percent) {
    return { value, scale: percent ? 100 : Number(scale) };
  }
  return { value, scale: unit ? 5 : undefined };
};

/** Returns the unrounded value of `score` out of 5. */
export const normalizeScore = (score: Score, defaultScale: number): number =>
  (score.value * 5) / (score.scale ?? defaultScale);

/** Rounds half up, and never below one star. */
export const roundToStars = (normalizedScore: number): number =>
  Math.max(1, Math.round(normalizedScore));
