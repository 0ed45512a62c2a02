import { scrubText } from '@adey/core';
import type { ErrorEvent } from '@sentry/react-native';

/** Keeps the stack trace and device details, and removes whatever can hold a user's data. */
function scrubEvent({ breadcrumbs, extra, request, user, ...event }: ErrorEvent): ErrorEvent {
  if (event.message) event.message = scrubText(event.message);
  for (const exception of event.exception?.values ?? []) {
    if (exception.value) exception.value = scrubText(exception.value);
  }
  return event;
}

/** The Sentry options that the phone and browser SDKs share. */
export const CRASH_REPORT_OPTIONS = {
  beforeSend: scrubEvent,
  // Native crash reports bypass `beforeSend`, and their breadcrumbs would list request URLs.
  maxBreadcrumbs: 0,
  // Nothing is sent until there is an error, since users pay for their mobile data.
  sendClientReports: false,
};
