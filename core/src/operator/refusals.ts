export const OPERATOR_REFUSALS = { trip_changed: 409, fares_changed: 409 } as const;
