import { scrubText } from '@adey/core';
import { captureException, init, type ErrorEvent } from '@sentry/react-native';

/** Keeps the stack trace and device details, and removes whatever can hold a user's data. */
function scrubEvent({ breadcrumbs, extra, request, user, ...event }: ErrorEvent): ErrorEvent {
  if (event.message) event.message = scrubText(event.message);
  for (const exception of event.exception?.values ?? []) {
    if (exception.value) exception.value = scrubText(exception.value);
  }
  return event;
}

/** Starts Sentry and returns its function for caught errors. Without `dsn` it starts nothing. */
export function startCrashReports(dsn: string | undefined): ((error: Error) => void) | undefined {
  if (!dsn) return undefined;

  init({
    dsn,
    beforeSend: scrubEvent,
    // Native crash reports bypass `beforeSend`, and their breadcrumbs would list request URLs.
    maxBreadcrumbs: 0,
    // Nothing is sent until there is an error, since users pay for their mobile data.
    enableAutoSessionTracking: false,
    sendClientReports: false,
  });
  return (error) => captureException(error);
}
