import { DEFAULT_FARE_RATES, measureTrip, type TripPoint } from '../src';
import { JAM_KINDS, simulateDrive, simulateParkedCar, type Drive } from './drive-simulator';
import { addOutliers, createPoint, recordDrive, sumRawKm, type Receiver } from './gps-simulator';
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
  const pointsBeforeOutliers = recordDrive(random, drive, receiver);
  return { pointsBeforeOutliers, points: addOutliers(random, pointsBeforeOutliers) };
}

/** A city drive of 3–12 km with 4–15 m of drift, outliers and, in three of four, a jam. */
export function createNoisyDrive(seed: number, profile: ReceiverProfile) {
  const random = createRandom(seed);
  const drive = simulateDrive(random, random.getUniform(3, 12), random.pickItem(JAM_KINDS));
  return { drive, ...recordNoisyTrack(random, drive, profile) };
}

/** The reading of a car parked for 20 minutes, with 4–15 m of drift and outliers. */
export function measureParkedKm(seed: number, profile: ReceiverProfile) {
  const { points } = recordNoisyTrack(createRandom(seed), simulateParkedCar(20), profile);
  return measurePoints(points).actualKm;
}

function getErrorPercent(km: number, { trueKm }: Drive) {
  return (km / trueKm - 1) * 100;
}

/** `knownOutliers` and `truePositions` use the simulator's truth, to show the limits of the data. */
export function measureErrorPercent(seed: number, profile: ReceiverProfile) {
  const { drive, points, pointsBeforeOutliers } = createNoisyDrive(seed, profile);
  const labelledPoints = points.map((point, index) =>
    point === pointsBeforeOutliers[index] ? point : { ...point, accuracy: Infinity },
  );
  const truePoints = drive.states.flatMap((state, second) => {
    const isSampled = second % profile.intervalSeconds === 0 || second === drive.states.length - 1;
    return isSampled ? createPoint(state, second) : [];
  });
  return {
    meter: getErrorPercent(measurePoints(points).actualKm, drive),
    rawSum: getErrorPercent(sumRawKm(points), drive),
    knownOutliers: getErrorPercent(measurePoints(labelledPoints).actualKm, drive),
    truePositions: getErrorPercent(sumRawKm(truePoints), drive),
  };
}
