// Prints the meter's error on seeded drives.
// Usage: measure-simulated-drives.ts [--seed N] [--interval SECONDS] [--correlation SECONDS]
import { parseArgs } from 'node:util';
import { getMedian, getQuantile } from '../src/meter/statistics';
import { measureErrorPercent, measureParkedKm } from '../test/meter-scenarios';

const DRIVES_PER_PROFILE = 250;

function countAccurate(errors: number[]): number {
  return errors.filter((error) => Math.abs(error) <= 3).length;
}

const { values: options } = parseArgs({
  options: {
    seed: { type: 'string', default: '5000000' },
    interval: { type: 'string', multiple: true, default: ['5', '15'] },
    correlation: { type: 'string', multiple: true, default: ['0', '10', '60', '300'] },
  },
});
const profiles = options.interval.flatMap((interval) =>
  options.correlation.map((correlation) => ({
    intervalSeconds: Number(interval),
    correlationSeconds: Number(correlation),
  })),
);
const rows = profiles.map((profile) => {
  const seeds = Array.from(
    { length: DRIVES_PER_PROFILE },
    (_, index) => Number(options.seed) + profile.correlationSeconds * DRIVES_PER_PROFILE + index,
  );
  const results = seeds.map((seed) => measureErrorPercent(seed, profile));
  const errors = results.map((result) => result.meter);
  return {
    ...profile,
    'within 3%': countAccurate(errors),
    'over +3%': errors.filter((error) => error > 3).length,
    min: Math.min(...errors).toFixed(1),
    p5: getQuantile(errors, 0.05).toFixed(1),
    median: getMedian(errors).toFixed(1),
    p95: getQuantile(errors, 0.95).toFixed(1),
    max: Math.max(...errors).toFixed(1),
    'raw sum median': getMedian(results.map((result) => result.rawSum)).toFixed(0),
    'parked at 0 km': seeds.filter((seed) => measureParkedKm(seed, profile) === 0).length,
    'known outliers': countAccurate(results.map((result) => result.knownOutliers)),
    'true positions': countAccurate(results.map((result) => result.truePositions)),
  };
});
console.log(`Error in percent of the true distance, ${DRIVES_PER_PROFILE} drives per row`);
console.table(rows);
