import { createBatcher } from './batcher';

function createDoubler() {
  const batches: number[][] = [];
  const double = createBatcher<number, number>(async (inputs) => {
    batches.push(inputs);
    if (inputs.includes(0)) throw new Error('The batch failed');
    return inputs.map((input) => (input < 0 ? new Error('Negative input') : input * 2));
  });
  return { batches, double };
}

it('handles the calls of one turn together, and gives each its own result', async () => {
  const { batches, double } = createDoubler();
  expect(await Promise.all([double(1), double(2), double(1)])).toEqual([2, 4, 2]);
  expect(batches).toEqual([[1, 2, 1]]);
});

it('rejects only the call whose result is an error', async () => {
  const { double } = createDoubler();
  const results = await Promise.allSettled([double(-1), double(2)]);
  expect(results).toMatchObject([{ status: 'rejected' }, { value: 4 }]);
});

it('rejects every call of a failed batch, and handles the next batch', async () => {
  const { double } = createDoubler();
  const results = await Promise.allSettled([double(0), double(2)]);
  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
  expect(await double(3)).toBe(6);
});

it('never adds a call to a batch that has started', async () => {
  let lateCall: Promise<string[]> | undefined;
  const listBatch = createBatcher<string, string[]>(async (inputs) => {
    lateCall ??= listBatch('late');
    return inputs.map(() => inputs);
  });
  expect(await listBatch('early')).toEqual(['early']);
  expect(await lateCall).toEqual(['late']);
});
