export const OPERATOR_REFUSALS = {} as const;
export type OperatorEvents = Record<never, never>;
