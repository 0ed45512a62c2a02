import { isInsideServiceArea, type LatLng } from '@adey/core';
import { Refusal } from '../common/refusal';

/** Refuses when any point is outside the city. The refusal's `fields` names each such point. */
export function assertInsideServiceArea(pointsByField: Record<string, LatLng>): void {
  const fields = Object.entries(pointsByField)
    .filter(([, point]) => !isInsideServiceArea(point))
    .map(([field]) => field);
  if (fields.length === 0) return;
  throw new Refusal(
    'outside_service_area',
    `Outside the service area: ${fields.join(', ')}`,
    Object.fromEntries(fields.map((field) => [field, 'outside_service_area'])),
  );
}
