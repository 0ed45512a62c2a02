import { isRatingWindowOpen, type Trip } from '@adey/core';
import { getServerNow } from '../../api/serverClock';

export function canRateTrip({ status, endedAt, givenStars }: Trip): boolean {
  if (status !== 'completed' || endedAt === null || givenStars !== null) return false;
  return isRatingWindowOpen(new Date(endedAt), getServerNow());
}
