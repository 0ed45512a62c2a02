import { MINUTE_MS, SECOND_MS } from '@adey/core';

/** To one decimal place. */
export function toWaitMinutes(waitSeconds: number | null): number | null {
  return waitSeconds === null ? null : Number(((waitSeconds * SECOND_MS) / MINUTE_MS).toFixed(1));
}
