import DataLoader from 'dataloader';

/**
 * Returns a function whose calls are handled together: those of one turn of the event loop, or
 * those that arrive within `minIntervalMs` of the previous batch. An idle server adds no delay.
 * `handleBatch` returns a result or an error for each input, in order.
 */
export function createBatcher<Input, Result>(
  handleBatch: (inputs: readonly Input[]) => Promise<(Result | Error)[]>,
  minIntervalMs = 0,
): (input: Input) => Promise<Result> {
  let batchStartMs = -Infinity;
  const scheduleBatch = (startBatch: () => void): void => {
    const nowMs = performance.now();
    batchStartMs = Math.max(nowMs, batchStartMs + minIntervalMs);
    if (batchStartMs > nowMs) setTimeout(startBatch, batchStartMs - nowMs);
    else setImmediate(startBatch);
  };
  const loader = new DataLoader(handleBatch, { cache: false, batchScheduleFn: scheduleBatch });
  return (input) => loader.load(input);
}
