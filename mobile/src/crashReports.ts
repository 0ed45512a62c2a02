import { captureException, init } from '@sentry/react-native';
import { CRASH_REPORT_OPTIONS } from './crashReportOptions';

/** Starts Sentry and returns its function for caught errors. Without `dsn` it starts nothing. */
export function startCrashReports(dsn: string | undefined): ((error: Error) => void) | undefined {
  if (!dsn) return undefined;

  init({ ...CRASH_REPORT_OPTIONS, dsn, enableAutoSessionTracking: false });
  return (error) => captureException(error);
}
