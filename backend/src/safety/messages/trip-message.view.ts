import type { TripMessage } from '@adey/core';
import type { TripMessageRow } from '../../database/schema/trip-messages';

export function toTripMessageView(message: TripMessageRow): TripMessage {
  const { id, tripId, sender, phrase, text, createdAt } = message;
  return { id, tripId, sender, phrase, text, createdAt: createdAt.toISOString() };
}
