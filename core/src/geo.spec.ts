import fc from 'fast-check';
import { getDistanceKm, moveToward, snapToPrivacyGrid, type LatLng } from './geo';

const EARTH_RADIUS_KM = 6371.0088;
const cityPoint = fc.record({
  lat: fc.double({ min: 8.83, max: 9.1, noNaN: true }),
  lng: fc.double({ min: 38.63, max: 38.91, noNaN: true }),
});

function getHaversineKm(from: LatLng, to: LatLng) {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const cosines = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latTerm + cosines * lngTerm));
}

it('measures within 1 m of the haversine distance across the city', () => {
  const property = fc.property(cityPoint, cityPoint, (from, to) => {
    expect(Math.abs(getDistanceKm(from, to) - getHaversineKm(from, to))).toBeLessThan(0.001);
  });
  fc.assert(property, { seed: 1 });
});

it('snaps points about 200 m apart in one cell to the same grid point', () => {
  expect(snapToPrivacyGrid({ lat: 9.001, lng: 38.751 })).toEqual({ lat: 9, lng: 38.7495 });
  expect(snapToPrivacyGrid({ lat: 8.9995, lng: 38.7498 })).toEqual({ lat: 9, lng: 38.7495 });
});

describe('moveToward', () => {
  const from = { lat: 9, lng: 38.75 };
  const to = { lat: 9, lng: 38.7 };

  it('moves by the given distance, facing the target', () => {
    const position = moveToward(from, to, 2);
    expect(getDistanceKm(from, position)).toBeCloseTo(2);
    expect(position.heading).toBe(270);
  });

  it('stops at the target', () => {
    expect(moveToward(from, to, 50)).toMatchObject(to);
  });
});
