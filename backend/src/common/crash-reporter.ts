const FLUSH_TIMEOUT_MS = 2000;

export interface CrashReporter {
  reportError(error: Error): void;
  flushReports(): Promise<unknown>;
}

export async function startSentry(dsn: string): Promise<CrashReporter> {
  // Imported here, so that a server without a DSN does not pay the SDK's memory.
  const sentry = await import('@sentry/node');
  // The default integrations attach requests, breadcrumbs and source lines, which hold personal
  // data. Without them, an event is only the scrubbed error that `reportError` receives.
  sentry.initWithoutDefaultIntegrations({
    dsn,
    integrations: [sentry.linkedErrorsIntegration(), sentry.dedupeIntegration()],
    skipOpenTelemetrySetup: true,
    registerEsmLoaderHooks: false,
    sendClientReports: false,
  });
  return {
    reportError: (error) => void sentry.captureException(error),
    flushReports: () => sentry.flush(FLUSH_TIMEOUT_MS),
  };
}
