import { MultiBar } from 'cli-progress';

import type { CoverListener } from '../../services/covers/storeCovers';

export interface ProgressReport extends CoverListener {
  setByteCount(byteCount: number): void;
  incrementCounter(label: string): void;
  printWarning(message: string): void;
  /** Removes the bar and prints the counters. */
  finish(): void;
}

/**
 * Shows counters on standard error, if it is a terminal, after a bar if `totalBytes` is known.
 * The counters in `labels` are shown even at zero.
 */
export const startProgressReport = (
  name: string,
  labels: string[],
  totalBytes: number,
): ProgressReport => {
  const counters = new Map(labels.map(label => [label, 0]));
  const formatCounters = (): string =>
    Array.from(counters, ([label, count]) => `${count} ${label}`).join(', ');
  const bars = new MultiBar({
    format:
      totalBytes > 0
        ? '[{bar}] {percentage}% {counters}'
        : '{duration_formatted} {counters}',
    barsize: 20,
    clearOnComplete: true,
    forceRedraw: true,
  });
  // The bar converts its payload to text at each redraw.
  const bar = bars.create(totalBytes, 0, {
    counters: { toString: formatCounters },
  });
  const incrementCounter = (label: string): void => {
    counters.set(label, (counters.get(label) ?? 0) + 1);
  };
  const printWarning = (message: string): void => {
    if (process.stderr.isTTY) {
      process.stderr.cursorTo(0);
      process.stderr.clearLine(0);
    }
    console.error(`${name}: ${message}`);
  };
  return {
    setByteCount: byteCount => bar.update(byteCount),
    incrementCounter,
    printWarning,
    onCoverStored: () => incrementCounter('covers stored'),
    onCoverFailed: (location, reason) => {
      incrementCounter('covers failed');
      printWarning(`cover ${location}: ${reason}`);
    },
    finish: () => {
      bars.stop();
      console.log(`${name}: ${formatCounters()}`);
    },
  };
};
