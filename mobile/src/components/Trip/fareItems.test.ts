import { DEFAULT_FARE_RATES } from '@adey/core';
import fc from 'fast-check';
import { itemizeFare } from './fareItems';

function itemizeDefaultFare(actualKm, actualMin, finalFare) {
  return itemizeFare({ fareRates: DEFAULT_FARE_RATES, actualKm, actualMin, finalFare });
}

it('itemizes 6 km in 14 minutes', () => {
  expect(itemizeDefaultFare(6, 14, 168)).toEqual({
    base: 50,
    distance: 90,
    time: 28,
    minimumSurcharge: 0,
    correction: 0,
    total: 168,
  });
});

it('raises a short trip to the minimum fare', () => {
  expect(itemizeDefaultFare(0.5, 2, 80)).toMatchObject({
    distance: 8,
    minimumSurcharge: 18,
    correction: 0,
  });
});

it("shows an operator's correction as the difference from the metered fare", () => {
  expect(itemizeDefaultFare(6, 14, 120).correction).toBe(-48);
});

it('gives whole-birr items that add up to the final fare', () => {
  fc.assert(
    fc.property(fc.nat(5000), fc.nat(200), fc.nat(2000), (decametres, minutes, finalFare) => {
      const { total, ...items } = itemizeDefaultFare(decametres / 100, minutes, finalFare);
      expect(Object.values(items).every(Number.isInteger)).toBe(true);
      expect(Object.values(items).reduce((sum, amount) => sum + amount)).toBe(finalFare);
    }),
    { seed: 1 },
  );
});
