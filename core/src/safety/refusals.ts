export const SAFETY_REFUSALS = {
  trip_not_live: 409,
  trip_not_matched: 409,
  booked_by_phone: 409,
  report_window_closed: 409,
  report_limit_reached: 409,
  contact_limit_reached: 409,
  message_limit_reached: 409,
  incident_taken: 409,
  incident_closed: 409,
  sms_limit_reached: 429,
} as const;
