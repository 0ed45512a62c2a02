import { expect } from '@playwright/test';

/** Polls `readValue` until it returns a value. `description` names that value in the timeout error. */
export async function waitForValue<Value>(
  description: string,
  readValue: () => Promise<Value | null | undefined>,
): Promise<Value> {
  let value: Value | null | undefined;
  await expect
    .poll(async () => (value = await readValue()), { message: `Expected ${description}` })
    .toBeTruthy();
  return value!;
}
