// Prints the meter's error on seeded drives. Usage: measure-simulated-drives.ts [first seed]
import { getMedian, getQuantile } from '../src/meter/statistics';
import {
  measureErrorPercent,
  measureParkedKm,
  type ReceiverProfile,
} from '../test/meter-scenarios';

const DRIVES_PER_PROFILE = 250;
const PROFILES: ReceiverProfile[] = [5, 15].flatMap((intervalSeconds) =>
  [0, 10, 60, 300].map((correlationSeconds) => ({ intervalSeconds, correlationSeconds })),
);

const firstSeed = Number(process.argv[2] ?? 1_000_000);
const rows = PROFILES.map((profile, profileIndex) => {
  const seeds = Array.from(
    { length: DRIVES_PER_PROFILE },
    (_, index) => firstSeed + profileIndex * DRIVES_PER_PROFILE + index,
  );
  const results = seeds.map((seed) => measureErrorPercent(seed, profile));
  const errors = results.map((result) => result.meter);
  return {
    ...profile,
    'within 3%': errors.filter((error) => Math.abs(error) <= 3).length,
    'over +3%': errors.filter((error) => error > 3).length,
    min: Math.min(...errors).toFixed(1),
    p5: getQuantile(errors, 0.05).toFixed(1),
    median: getMedian(errors).toFixed(1),
    p95: getQuantile(errors, 0.95).toFixed(1),
    max: Math.max(...errors).toFixed(1),
    'raw sum median': getMedian(results.map((result) => result.rawSum)).toFixed(0),
    'parked at 0 km': seeds.filter((seed) => measureParkedKm(seed, profile) === 0).length,
  };
});
console.log(`Error in percent of the true distance, ${DRIVES_PER_PROFILE} drives per row`);
console.table(rows);
