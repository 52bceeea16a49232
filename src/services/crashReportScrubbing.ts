import type { ErrorEvent } from '@sentry/react-native';

/**
 * Reduces an event to error types, stack frames and facts about the device and the build.
 * Error messages go too, because parsers and SQLite quote their input in them.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { app, device, os } = event.contexts ?? {};

  return {
    ...event,
    message: undefined,
    logentry: undefined,
    request: undefined,
    extra: undefined,
    user: undefined,
    contexts: { app, os, device: device && { ...device, name: undefined } },
    breadcrumbs: undefined,
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism,
      })),
    },
  };
}
