export const PLACE_REFUSALS = {
  outside_service_area: 400,
  favourite_limit_reached: 409,
  place_exists: 409,
  place_changed: 409,
  place_limit_reached: 409,
  import_not_utf8: 400,
  import_header_missing: 400,
  import_too_large: 413,
} as const;
