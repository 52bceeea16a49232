import * as Sentry from '@sentry/react-native';

import { scrubEvent } from '../crashReportScrubbing';
import type { CrashReporter } from '../services';

/** Starts Sentry if `dsn` is set. Without it, reports are dropped. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      // Breadcrumbs hold URLs, console output and tapped labels, and those of a native crash
      // never pass through `beforeSend`.
      maxBreadcrumbs: 0,
      beforeSend: scrubEvent,
    });
  }
  return { captureException: (error) => void Sentry.captureException(error) };
}
