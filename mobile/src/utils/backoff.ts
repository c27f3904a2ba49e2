const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns the delay before retry `retryIndex` (from 0): exponential, capped, with up to 25% jitter. */
export const getBackoffDelayMs = (retryIndex: number): number =>
  Math.min(INITIAL_DELAY_MS * 2 ** retryIndex, MAX_DELAY_MS) *
  (1 - Math.random() / 4);
