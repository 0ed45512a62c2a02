import { getDistanceKm, getKmPerLngDegree, KM_PER_DEGREE, type TripPoint } from '../src';
import type { CarState, Drive } from './drive-simulator';
import type { Random } from './random';

export interface Receiver {
  intervalSeconds: number;
  /** The standard deviation of the position error on each axis. */
  driftMetres: number;
  /** The time constant of the error: 0 gives white noise, and more gives slow wandering. */
  correlationSeconds: number;
  reportsAccuracy: boolean;
}

export const START_TIME = new Date('2027-03-10T07:00:00Z');
const ORIGIN = { lat: 9.01, lng: 38.76 };
const OUTLIER_PROBABILITY = 0.02;

export function createPoint({ x, y }: CarState, seconds: number, accuracy?: number): TripPoint {
  return {
    lat: ORIGIN.lat + y / 1000 / KM_PER_DEGREE,
    lng: ORIGIN.lng + x / 1000 / getKmPerLngDegree(ORIGIN.lat),
    at: new Date(START_TIME.getTime() + Math.round(seconds * 1000)).toISOString(),
    accuracy,
  };
}

/** Samples the drive at the receiver's interval, and at its first and last second. */
export function recordDrive(random: Random, { states }: Drive, receiver: Receiver): TripPoint[] {
  const { intervalSeconds, driftMetres, correlationSeconds, reportsAccuracy } = receiver;
  const retention = Math.exp(-1 / correlationSeconds);
  const advanceError = (error: number) =>
    retention * error + Math.sqrt(1 - retention ** 2) * driftMetres * random.getGaussian();
  let error = { x: driftMetres * random.getGaussian(), y: driftMetres * random.getGaussian() };

  return states.flatMap(({ x, y }, second) => {
    error = { x: advanceError(error.x), y: advanceError(error.y) };
    if (second % intervalSeconds !== 0 && second !== states.length - 1) return [];
    const accuracy = reportsAccuracy ? driftMetres * random.getUniform(0.8, 2) : undefined;
    return createPoint({ x: x + error.x, y: y + error.y }, second, accuracy);
  });
}

export function displacePoint(point: TripPoint, eastMetres: number, northMetres: number) {
  return {
    ...point,
    lat: point.lat + northMetres / 1000 / KM_PER_DEGREE,
    lng: point.lng + eastMetres / 1000 / getKmPerLngDegree(point.lat),
  };
}

/**
 * Moves runs of one to three fixes by 150 m to 3 km. Half of them claim an accuracy of 5 m.
 * The first and the last fix are each moved in a third of the tracks.
 */
export function addOutliers(random: Random, points: TripPoint[]): TripPoint[] {
  let remainingCount = 0;
  return points.map((point, index) => {
    const isEndpoint = index === 0 || index === points.length - 1;
    if (random.getUniform(0, 1) < (isEndpoint ? 1 / 3 : OUTLIER_PROBABILITY)) {
      remainingCount = isEndpoint ? 1 : random.pickItem([1, 1, 1, 1, 2, 3]);
    }
    if (remainingCount === 0) return point;
    remainingCount--;
    const metres = 150 * 20 ** random.getUniform(0, 1);
    const angle = random.getUniform(0, 2 * Math.PI);
    const outlier = displacePoint(point, metres * Math.cos(angle), metres * Math.sin(angle));
    return { ...outlier, accuracy: point.accuracy && random.pickItem([5, metres]) };
  });
}

export function sumRawKm(points: TripPoint[]): number {
  return points.slice(1).reduce((km, point, index) => km + getDistanceKm(points[index]!, point), 0);
}
