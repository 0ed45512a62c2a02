import { getKmPerLngDegree, KM_PER_DEGREE, MINUTE_MS } from '@adey/core';
import fc from 'fast-check';
import { assessRide, createMonitorState } from './ride-monitor';

type Offset = [northKm: number, eastKm: number];
type Route = (minute: number, sampleIndex: number) => Offset;

const SAMPLES_PER_MINUTE = 12;
const PROPERTY_OPTIONS = { seed: 6, numRuns: 50 };

function toPosition([northKm, eastKm]: Offset) {
  return { lat: 9 + northKm / KM_PER_DEGREE, lng: 38.76 + eastKm / getKmPerLngDegree(9) };
}

const destination = toPosition([6, 0]);

/** Up to 15 m of error on each axis, for every sample of a 30-minute drive. */
const driftKm = fc.integer({ min: -15, max: 15 }).map((metres) => metres / 1000);
const drifts = fc.array(fc.tuple(driftKm, driftKm), { minLength: 361, maxLength: 361 });

function addDrift(route: Route, offsets: Offset[]): Route {
  return (minute, index) => {
    const [northKm, eastKm] = route(minute, index);
    return [northKm + offsets[index]![0], eastKm + offsets[index]![1]];
  };
}

function listChecks(route: Route, minutes: number) {
  let state = createMonitorState({ ...toPosition([0, 0]), atMs: 0 }, destination);
  const checks = [];
  for (let index = 1; index <= minutes * SAMPLES_PER_MINUTE; index += 1) {
    const minute = index / SAMPLES_PER_MINUTE;
    const atMs = Math.round(minute * MINUTE_MS);
    const samples = [{ ...toPosition(route(minute, index)), atMs }];
    const assessment = assessRide(state, {
      destination,
      samples,
      heartbeatAtMs: atMs,
      nowMs: atMs,
    });
    state = assessment.state;
    if (assessment.cause) checks.push({ cause: assessment.cause, minute: Math.round(minute) });
  }
  return checks;
}

function expectChecksWithDrift(route: Route, minutes: number, expected: unknown[]) {
  const property = fc.property(drifts, (offsets) => {
    expect(listChecks(addDrift(route, offsets), minutes)).toEqual(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

describe('a long stop', () => {
  const stopAtMinuteFive: Route = (minute) => [Math.min(minute, 5) * 0.4, 0];

  it('is reported 8 minutes after the car stops', () => {
    expectChecksWithDrift(stopAtMinuteFive, 16, [{ cause: 'long_stop', minute: 13 }]);
  });

  it('is reported when the car creeps less than 50 m', () => {
    expect(listChecks((minute) => [minute * 0.005, 0], 9)).toEqual([
      { cause: 'long_stop', minute: 8 },
    ]);
  });

  it('is not postponed by a wild fix', () => {
    expect(listChecks((minute) => (minute === 4 ? [0.8, 0.5] : [0, 0]), 9)).toEqual([
      { cause: 'long_stop', minute: 8 },
    ]);
  });

  it('is reported again after 8 more minutes', () => {
    expect(listChecks(() => [0, 0], 17).map(({ minute }) => minute)).toEqual([8, 16]);
  });

  it('is not reported in a jam that crawls 12 m a minute', () => {
    expectChecksWithDrift((minute) => [minute * 0.012, 0], 30, []);
  });

  it('is not reported in a jam that moves 100 m every 7 minutes', () => {
    expectChecksWithDrift((minute) => [Math.floor(minute / 7) * 0.1, 0], 30, []);
  });
});

describe('a wrong direction', () => {
  it('is measured from the closest approach, not from the pickup', () => {
    const turnBackAtMinuteTen: Route = (minute) => [5 - Math.abs(minute - 10) * 0.5, 0];
    expectChecksWithDrift(turnBackAtMinuteTen, 18, [{ cause: 'off_route', minute: 16 }]);
  });

  it('is not reported on a detour out to a ring road and around it', () => {
    const ringRoadDetour: Route = (minute) => {
      const radiusKm = Math.min(6 + minute * 0.5, 8.5, 8.5 - (minute - 18) * 0.7);
      const angle = Math.min(Math.max(minute - 5, 0), 13) * 0.1;
      return [6 - radiusKm * Math.cos(angle), radiusKm * Math.sin(angle)];
    };
    expectChecksWithDrift(ringRoadDetour, 30, []);
  });

  it.each<[string, Offset]>([
    ['far from', [-20, 0]],
    ['at', [6, 0]],
  ])('is not reported after one wild fix %s the destination', (_name, wildFix) => {
    expect(listChecks((minute) => (minute === 2 ? wildFix : [minute * 0.3, 0]), 10)).toEqual([]);
  });
});
