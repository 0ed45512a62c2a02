import { DEFAULT_FARE_RATES, measureTrip, type TripPoint } from '../src';
import { JAM_KINDS, simulateDrive, simulateParkedCar, type Drive } from './drive-simulator';
import { addOutliers, recordDrive, sumRawKm, type Receiver } from './gps-simulator';
import { createRandom, type Random } from './random';

export type ReceiverProfile = Pick<Receiver, 'intervalSeconds' | 'correlationSeconds'>;

/** Measures a trip that starts at the first of `points` and ends at the last. */
export function measurePoints(points: TripPoint[]) {
  const times = points.map((point) => point.at).sort();
  return measureTrip({
    points,
    startedAt: new Date(times[0]!),
    endedAt: new Date(times.at(-1)!),
    estKm: 99,
    fareRates: DEFAULT_FARE_RATES,
  });
}

function recordNoisyTrack(random: Random, drive: Drive, profile: ReceiverProfile) {
  const receiver = {
    ...profile,
    driftMetres: random.getUniform(4, 15),
    reportsAccuracy: random.pickItem([true, true, true, false]),
  };
  return addOutliers(random, recordDrive(random, drive, receiver));
}

/** A city drive of 3–12 km with 4–15 m of drift, outliers and, in three of four, a jam. */
export function createNoisyDrive(seed: number, profile: ReceiverProfile) {
  const random = createRandom(seed);
  const drive = simulateDrive(random, random.getUniform(3, 12), random.pickItem(JAM_KINDS));
  return { trueKm: drive.trueKm, points: recordNoisyTrack(random, drive, profile) };
}

/** The reading of a car parked for 20 minutes, with 4–15 m of drift and outliers. */
export function measureParkedKm(seed: number, profile: ReceiverProfile) {
  return measurePoints(recordNoisyTrack(createRandom(seed), simulateParkedCar(20), profile))
    .actualKm;
}

export function measureErrorPercent(seed: number, profile: ReceiverProfile) {
  const { points, trueKm } = createNoisyDrive(seed, profile);
  return {
    meter: (measurePoints(points).actualKm / trueKm - 1) * 100,
    rawSum: (sumRawKm(points) / trueKm - 1) * 100,
  };
}
