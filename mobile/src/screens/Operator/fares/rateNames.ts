export const RATE_NAMES = ['base', 'perKm', 'perMin', 'minimum'] as const;
