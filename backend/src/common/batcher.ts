import { setImmediate, setTimeout } from 'node:timers/promises';

type BatchHandler<Input, Result> = (inputs: Input[]) => Promise<(Result | Error)[]>;

/**
 * Returns a function whose calls are handled together: those of one turn of the event loop, or
 * those that arrive within `minIntervalMs` of the previous batch. An idle server adds no delay.
 * `handleBatch` returns a result or an error for each input, in order.
 */
export function createBatcher<Input, Result>(
  handleBatch: BatchHandler<Input, Result>,
  minIntervalMs = 0,
): (input: Input) => Promise<Result> {
  let openBatch: { inputs: Input[]; results: Promise<(Result | Error)[]> } | undefined;
  let nextStartMs = 0;

  const runBatch = async (inputs: Input[]): Promise<(Result | Error)[]> => {
    const delayMs = nextStartMs - performance.now();
    await (delayMs > 0 ? setTimeout(delayMs) : setImmediate());
    openBatch = undefined;
    nextStartMs = performance.now() + minIntervalMs;
    return handleBatch(inputs);
  };

  return async (input) => {
    if (!openBatch) {
      const inputs: Input[] = [];
      openBatch = { inputs, results: runBatch(inputs) };
    }
    const index = openBatch.inputs.push(input) - 1;
    const result = (await openBatch.results)[index];
    if (result instanceof Error) throw result;
    return result as Result;
  };
}
