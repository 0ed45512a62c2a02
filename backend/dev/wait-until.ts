import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  description = getValue.toString(),
  timeoutMs = 20_000,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
