export const SAFETY_REFUSALS = {} as const;
export type SafetyEvents = Record<never, never>;
