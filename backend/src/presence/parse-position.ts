import type { Position } from '@adey/core';

function isNumberInRange(value: unknown, min: number, max: number): value is number {
  return typeof value === 'number' && value >= min && value <= max;
}

/**
 * Returns null for a payload without valid coordinates. An invalid heading is dropped: phones
 * report -1 when parked.
 */
export function parsePosition(payload: unknown): Position | null {
  if (typeof payload !== 'object' || payload === null) return null;
  const { lat, lng, heading } = payload as Record<string, unknown>;
  if (!isNumberInRange(lat, -90, 90) || !isNumberInRange(lng, -180, 180)) return null;
  return isNumberInRange(heading, 0, 360)
    ? { lat, lng, heading: Math.round(heading) }
    : { lat, lng };
}
