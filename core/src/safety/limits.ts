import { DAY_MS, MINUTE_MS } from '../time';

export const DEFAULT_EMERGENCY_NUMBERS = { police: '991', ambulance: '939', desk: null };

export const SOS_ESCALATION_DELAY_MS = MINUTE_MS;
export const MAX_INCIDENT_TEXT_LENGTH = 1000;
export const MAX_OPEN_REPORTS = 10;
const REPORT_WINDOW_MS = 7 * DAY_MS;

export const MAX_TRUSTED_CONTACTS = 5;
/** Night is the twelve dark hours of the Ethiopian clock. */
export const NIGHT_START_HOUR = 18;
export const NIGHT_END_HOUR = 6;
export const MAX_TRIP_SMS_PER_DAY = 40;
export const MAX_SOS_SMS_PER_HOUR = 30;
/** How long a link still opens after its trip ended or its incident was closed. */
export const SHARE_LINK_GRACE_MS = 30 * MINUTE_MS;

export const MAX_MESSAGE_LENGTH = 200;
export const MAX_MESSAGES_PER_SENDER = 50;

export const RIDE_CHECK_TIMEOUT_MS = MINUTE_MS;

/** Reporting and blocking are open during a trip (`endedAt` is null) and for 7 days after it. */
export function isReportWindowOpen(endedAt: Date | null, now: Date): boolean {
  return endedAt === null || now.getTime() - endedAt.getTime() <= REPORT_WINDOW_MS;
}

/** A driver on a trip whose phone is silent for this long is reported to the desk. */
export const SILENT_PHONE_MS = 4 * MINUTE_MS;
