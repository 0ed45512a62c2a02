import { simulateParkedCar } from '../../test/drive-simulator';
import {
  createPoint,
  displacePoint,
  recordDrive,
  sumRawKm,
  START_TIME,
} from '../../test/gps-simulator';
import {
  createNoisyDrive,
  measureErrorPercent,
  measureParkedKm,
  measurePoints,
} from '../../test/meter-scenarios';
import { createRandom } from '../../test/random';
import { createSteadyTrack, STRAIGHT_ROUTE, type Route } from '../../test/steady-track';
import { DEFAULT_FARE_RATES } from '../fare';
import { addMs, SECOND_MS } from '../time';
import type { TripPoint } from '../trips';
import { measureTrip } from './measure-trip';
import { getMedian } from './statistics';

/** Six legs of 1 km, with a right angle after each. */
const STAIRCASE_ROUTE: Route = [0, 1, 2, 3, 4, 5, 6].map((index) => ({
  x: Math.ceil(index / 2) * 1000,
  y: Math.floor(index / 2) * 1000,
}));

function measureTripOf(points: TripPoint[], durationSeconds = 14 * 60) {
  const endedAt = addMs(START_TIME, durationSeconds * SECOND_MS);
  return measureTrip({
    points,
    startedAt: START_TIME,
    endedAt,
    estKm: 7,
    fareRates: DEFAULT_FARE_RATES,
  });
}

function createSeeds(count: number) {
  return Array.from({ length: count }, (_, index) => index);
}

describe('a clean track of 6 km in 14 minutes', () => {
  describe.each([undefined, 5, 20])('with accuracy %s', (accuracy) => {
    it.each([2, 7, 170])('costs 168 birr as %i points on a straight road', (pointCount) => {
      const points = createSteadyTrack(STRAIGHT_ROUTE, pointCount, accuracy);
      expect(measureTripOf(points)).toEqual({
        actualKm: 6,
        actualMin: 14,
        fare: 168,
        hasUsableTrack: true,
      });
    });

    it.each([7, 55, 169, 170])(
      'costs 168 birr as %i points with right-angle corners',
      (pointCount) => {
        expect(measureTripOf(createSteadyTrack(STAIRCASE_ROUTE, pointCount, accuracy)).fare).toBe(
          168,
        );
      },
    );
  });

  it('counts driving back along the same street', () => {
    const route = [0, 3000, 2000, 4000].map((x) => ({ x, y: 0 }));
    expect(measureTripOf(createSteadyTrack(route, 169)).actualKm).toBe(6);
  });

  it('counts a round trip of three points', () => {
    const route = [0, 3000, 0].map((x) => ({ x, y: 0 }));
    expect(measureTripOf(createSteadyTrack(route, 3)).actualKm).toBe(6);
  });

  it('counts a drive there and back between two stops, with points 30 s apart', () => {
    const points = [0, 0, 300, 0, 0].map((x, index) => createPoint({ x, y: 0 }, index * 30));
    expect(measurePoints(points).actualKm).toBe(0.6);
  });

  it('counts a gap as a straight line', () => {
    const points = createSteadyTrack(STAIRCASE_ROUTE, 169);
    points.splice(1, 55);
    expect(measureTripOf(points).actualKm).toBeCloseTo(4 + Math.SQRT2, 2);
  });

  it('keeps the End point of a phone whose clock is a second ahead', () => {
    expect(measureTripOf(createSteadyTrack(STRAIGHT_ROUTE, 2), 14 * 60 - 1).actualKm).toBe(6);
  });

  it('leaves out points before Start and after End', () => {
    const outsidePoints = [
      createPoint({ x: -400, y: 0 }, -60),
      createPoint({ x: 6400, y: 0 }, 900),
    ];
    expect(
      measureTripOf([...createSteadyTrack(STRAIGHT_ROUTE, 169), ...outsidePoints]).actualKm,
    ).toBe(6);
  });
});

describe('minutes', () => {
  it.each([
    [29, 0],
    [30, 1],
    [14 * 60 + 29, 14],
  ])('rounds %i s to %i min', (seconds, expectedMinutes) => {
    expect(measureTripOf([], seconds).actualMin).toBe(expectedMinutes);
  });
});

describe('without a usable track', () => {
  const track = createSteadyTrack(STRAIGHT_ROUTE, 169);

  it.each([
    ['no points', []],
    ['one point', track.slice(0, 1)],
    ['only the first minute', track.slice(0, 13)],
    [
      'poor fixes in the last 6 of 14 minutes',
      track.map((point, index) => (index > 96 ? { ...point, accuracy: 300 } : point)),
    ],
    ['only poor fixes', createSteadyTrack(STRAIGHT_ROUTE, 169, 300)],
  ])('bills the estimated distance for %s', (_description, points) => {
    expect(measureTripOf(points)).toMatchObject({ actualKm: 7, fare: 183, hasUsableTrack: false });
  });
});

it('measures a track that misses less than 5 minutes of a short trip', () => {
  const firstTenMinutes = createSteadyTrack(STRAIGHT_ROUTE, 169).slice(0, 121);
  expect(measureTripOf(firstTenMinutes)).toMatchObject({ actualKm: 4.29, hasUsableTrack: true });
});

describe('a standing car', () => {
  const recordParkedCar = (seed: number, correlationSeconds: number) =>
    recordDrive(createRandom(seed), simulateParkedCar(20), {
      intervalSeconds: 15,
      driftMetres: 15,
      correlationSeconds,
      reportsAccuracy: false,
    });

  it('adds nothing when slow drift of 15 m claims an accuracy of 3 m', () => {
    const distances = createSeeds(12).map((seed) => {
      const points = recordParkedCar(seed, 120).map((point) => ({ ...point, accuracy: 3 }));
      return measurePoints(points).actualKm;
    });
    expect(distances).toEqual(Array(12).fill(0));
  });

  it('adds nothing when three fixes stray by a drivable 110 m', () => {
    const points = recordParkedCar(1, 20).map((point, index) =>
      index >= 40 && index < 43 ? displacePoint(point, 110, 0) : point,
    );
    expect(measurePoints(points).actualKm).toBe(0);
  });

  it.each([0, 20, 120])(
    'adds nothing in 20 minutes of drift with a time constant of %i s',
    (correlationSeconds) => {
      const distances = createSeeds(12).map((seed) =>
        measureParkedKm(seed, { intervalSeconds: seed % 2 === 0 ? 5 : 15, correlationSeconds }),
      );
      expect(distances).toEqual(Array(12).fill(0));
    },
  );

  it('adds nothing to a drive that is otherwise free of noise', () => {
    const receiver = {
      intervalSeconds: 5,
      driftMetres: 10,
      correlationSeconds: 0,
      reportsAccuracy: false,
    };
    const stop = recordDrive(createRandom(1), simulateParkedCar(5), receiver).map((point) => ({
      ...displacePoint(point, 6000, 0),
      at: addMs(new Date(point.at), 845 * SECOND_MS).toISOString(),
    }));
    expect(
      measurePoints([...createSteadyTrack(STRAIGHT_ROUTE, 169), ...stop]).actualKm,
    ).toBeCloseTo(6, 1);
  });
});

it('does not overcharge a crawl at 3 km/h whose drift claims an accuracy of 3 m', () => {
  const states = Array.from({ length: 1801 }, (_, second) => ({ x: second / 1.2, y: 0 }));
  const receiver = {
    intervalSeconds: 15,
    driftMetres: 12,
    correlationSeconds: 60,
    reportsAccuracy: false,
  };
  const distances = createSeeds(12).map((seed) => {
    const points = recordDrive(createRandom(seed), { states, trueKm: 1.5 }, receiver);
    return measurePoints(points.map((point) => ({ ...point, accuracy: 3 }))).actualKm;
  });
  expect(Math.abs(getMedian(distances) / 1.5 - 1)).toBeLessThan(0.03);
});

it('does not take slow loops on a precise track for drift', () => {
  const street = createSteadyTrack(STRAIGHT_ROUTE, 169);
  const loops = Array.from({ length: 48 }, (_, index) => {
    const angle = (index + 1) * 0.6;
    const position = { x: 6000 + 35 * Math.sin(angle), y: 35 - 35 * Math.cos(angle) };
    return createPoint(position, 845 + index * 5);
  });
  const points = [...street, ...loops];
  expect(measurePoints(points).actualKm).toBeCloseTo(sumRawKm(points), 1);
});

describe.each([0, 20, 120])(
  'city drives with outliers and a drift time constant of %i s',
  (correlationSeconds) => {
    const measureErrors = (intervalSeconds: number) =>
      createSeeds(40).map((seed) =>
        measureErrorPercent(seed + 100 * correlationSeconds, {
          intervalSeconds,
          correlationSeconds,
        }),
      );

    it.each([
      { intervalSeconds: 5, minAccurateCount: 38 },
      { intervalSeconds: 15, minAccurateCount: 36 },
    ])(
      'measures $minAccurateCount of 40 within 3% at $intervalSeconds s, where a raw sum fails',
      ({ intervalSeconds, minAccurateCount }) => {
        const errors = measureErrors(intervalSeconds);
        expect(errors.filter(({ meter }) => Math.abs(meter) <= 3).length).toBeGreaterThanOrEqual(
          minAccurateCount,
        );
        expect(errors.filter(({ rawSum }) => Math.abs(rawSum) <= 3).length).toBeLessThanOrEqual(4);
      },
    );
  },
);

it('gives the same reading for batches that arrive twice and out of order', () => {
  const { points } = createNoisyDrive(7, { intervalSeconds: 5, correlationSeconds: 20 });
  const batches = [points.slice(100), points.slice(0, 60), points.slice(40, 120).reverse()];
  expect(measurePoints(batches.flat())).toEqual(measurePoints(points));
});
