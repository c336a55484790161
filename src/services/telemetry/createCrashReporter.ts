import * as Sentry from '@sentry/react-native';

import { scrubBreadcrumb, scrubEvent } from '@/services/telemetry/scrubEvent';

export interface CrashReporter {
  /** Reports an error that an error boundary caught. Uncaught errors are reported by themselves. */
  report(error: unknown): void;
}

/** Starts Sentry if `options` has a DSN. Without one, nothing leaves the phone. */
export function createCrashReporter(options: Sentry.ReactNativeOptions): CrashReporter {
  if (!options.dsn) return { report: () => undefined };
  Sentry.init({
    ...options,
    sendDefaultPii: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
  });
  return { report: (error) => void Sentry.captureException(error) };
}
