import { captureException, init, rewriteFramesIntegration, type StackFrame } from '@sentry/browser';
import { CRASH_REPORT_OPTIONS } from './crashReportOptions';

/** An error without a stack trace gets the page's URL as its only frame. */
function removePageUrl(frame: StackFrame): StackFrame {
  return frame.filename?.endsWith('.js') ? frame : { ...frame, filename: undefined };
}

/** Uses Sentry's browser SDK, which is a smaller download than the React Native one. */
export function startCrashReports(dsn: string | undefined): ((error: Error) => void) | undefined {
  if (!dsn) return undefined;

  init({
    ...CRASH_REPORT_OPTIONS,
    dsn,
    integrations: (defaults) => [
      ...defaults.filter(({ name }) => name !== 'BrowserSession'),
      rewriteFramesIntegration({ iteratee: removePageUrl }),
    ],
  });
  return (error) => captureException(error);
}
