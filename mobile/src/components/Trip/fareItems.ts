import { calculateFare, type Trip } from '@adey/core';

export type MeteredTrip = Pick<Trip, 'fareRates' | 'actualKm' | 'actualMin' | 'finalFare'>;

/** Whole birr. The other items add up to `total`. */
interface FareItems {
  base: number;
  distance: number;
  time: number;
  minimumSurcharge: number;
  correction: number;
  total: number;
}

export function itemizeFare({ fareRates, actualKm, actualMin, finalFare }: MeteredTrip): FareItems {
  const km = actualKm ?? 0;
  const minutes = actualMin ?? 0;
  const subtotal = calculateFare({ ...fareRates, minimum: 0 }, km, minutes);
  const meteredFare = calculateFare(fareRates, km, minutes);
  const time = fareRates.perMin * minutes;
  const total = finalFare ?? meteredFare;

  return {
    base: fareRates.base,
    // Distance is the only fractional charge, so it takes the fare's one rounding.
    distance: subtotal - fareRates.base - time,
    time,
    minimumSurcharge: meteredFare - subtotal,
    correction: total - meteredFare,
    total,
  };
}
