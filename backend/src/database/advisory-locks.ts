/** The first key of each two-key PostgreSQL advisory lock. */
export const ADVISORY_LOCKS = {
  migration: 1,
  runningServer: 2,
  contact: 3,
  operators: 4,
  places: 5,
} as const;
