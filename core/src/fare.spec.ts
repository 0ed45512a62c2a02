import fc from 'fast-check';
import { calculateFare, DEFAULT_FARE_RATES } from './fare';

describe('calculateFare', () => {
  it.each([
    ['adds the base, distance and time', 6, 14, 168],
    ['charges the minimum for a short trip', 1, 3, 80],
    ['rounds down below half a birr', 6.02, 14, 168],
    ['rounds half a birr up', 4.1, 0, 112],
  ])('%s', (_name, km, minutes, expected) => {
    expect(calculateFare(DEFAULT_FARE_RATES, km, minutes)).toBe(expected);
  });

  it('equals the same formula in exact integer arithmetic', () => {
    const rates = fc.record({
      base: fc.nat(500),
      perKm: fc.nat(200),
      perMin: fc.nat(50),
      minimum: fc.nat(500),
    });
    const property = fc.property(
      rates,
      fc.nat(5000),
      fc.nat(180),
      (rate, hundredthsKm, minutes) => {
        const hundredthsBirr =
          100 * (rate.base + rate.perMin * minutes) + rate.perKm * hundredthsKm;
        const expected = Math.max(rate.minimum, Math.floor((hundredthsBirr + 50) / 100));
        expect(calculateFare(rate, hundredthsKm / 100, minutes)).toBe(expected);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
