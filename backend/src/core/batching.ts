import DataLoader from 'dataloader';

const DEFAULT_MAX_BATCH_SIZE = 100;

/**
 * Returns a function whose calls within one event loop iteration share a call of `processBatch`,
 * which returns one output per input, in order. Nothing is cached, and no batch waits for another.
 */
export const batchCalls = <Input, Output>(
  processBatch: (inputs: readonly Input[]) => Promise<Output[]>,
  maxBatchSize: number = DEFAULT_MAX_BATCH_SIZE,
): ((input: Input) => Promise<Output>) => {
  const loader = new DataLoader(processBatch, {
    cache: false,
    batchScheduleFn: setImmediate,
    maxBatchSize,
  });
  return input => loader.load(input);
};
