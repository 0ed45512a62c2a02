export const PLACE_REFUSALS = { outside_service_area: 400, favourite_limit_reached: 409 } as const;
