import { createPoint, displacePoint } from '../../test/gps-simulator';
import { createSteadyTrack, STRAIGHT_ROUTE } from '../../test/steady-track';
import { filterTrack } from './filter-track';

const TRACK = createSteadyTrack(STRAIGHT_ROUTE, 169, 5);

describe('filterTrack', () => {
  it('returns each point once, in time order', () => {
    expect(filterTrack([...TRACK, ...TRACK].reverse())).toEqual(TRACK);
  });

  it('drops a fix that reports an accuracy worse than 50 m', () => {
    const points = [50, 51, 50].map((accuracy, index) => ({ ...TRACK[index]!, accuracy }));
    expect(filterTrack(points)).toEqual([points[0], points[2]]);
  });

  it.each([
    { name: 'a spike at a possible speed', start: 80, count: 1, metres: 120 },
    { name: 'an impossible jump', start: 80, count: 1, metres: 3000 },
    { name: 'a minute of displaced fixes', start: 80, count: 12, metres: 1500 },
    { name: 'five minutes on another continent', start: 50, count: 60, metres: -3_000_000 },
    { name: 'a displaced first fix', start: 0, count: 1, metres: 150 },
    { name: 'a stale position during the first 30 s', start: 0, count: 6, metres: 800 },
    { name: 'a displaced second fix', start: 1, count: 1, metres: 800 },
    { name: 'a displaced last fix', start: 168, count: 1, metres: 150 },
  ])('drops $name that claims good accuracy', ({ start, count, metres }) => {
    const isDisplaced = (index: number) => index >= start && index < start + count;
    const points = TRACK.map((point, index) =>
      isDisplaced(index) ? displacePoint(point, 0, metres) : point,
    );
    expect(filterTrack(points)).toEqual(TRACK.filter((_, index) => !isDisplaced(index)));
  });

  it.each([
    { name: 'in the middle', nearIndex: 20, farIndex: 21 },
    { name: 'at the start', nearIndex: 0, farIndex: 1 },
    { name: 'at the end', nearIndex: 39, farIndex: 38 },
  ])('drops a near outlier beside a far one $name of a stop', ({ nearIndex, farIndex }) => {
    const stop = Array.from({ length: 40 }, (_, index) => createPoint({ x: 0, y: 0 }, index * 15));
    const points = [...stop];
    points[nearIndex] = displacePoint(stop[nearIndex]!, 200, 0);
    points[farIndex] = displacePoint(stop[farIndex]!, 0, 2000);
    expect(filterTrack(points)).toEqual(stop.filter((point) => points.includes(point)));
  });

  it('keeps a drive at 120 km/h', () => {
    const points = TRACK.map((_, index) => createPoint({ x: index * 167, y: 0 }, index * 5));
    expect(filterTrack(points)).toEqual(points);
  });
});
