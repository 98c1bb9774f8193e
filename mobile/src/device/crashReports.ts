import * as Sentry from '@sentry/react-native';

const ERROR_TYPE = /^\w{0,40}Error$/;

/**
 * Keeps where the code failed and nothing else. A message, a breadcrumb or a URL can hold a medicine's
 * name or a reading, so the event is rebuilt from what is known to be safe.
 */
function withoutPersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const values = event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    type: type && ERROR_TYPE.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      // Lines of a long message can be parsed as frames, but those have no position.
      frames: stacktrace?.frames
        ?.filter((frame) => frame.colno !== undefined)
        .map((frame) => ({
          filename: frame.filename?.split(/[?#]/)[0],
          function: frame.function,
          lineno: frame.lineno,
          colno: frame.colno,
          in_app: frame.in_app,
        })),
    },
  }));
  const origin = { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta };
  return { ...origin, type: undefined, contexts: { os: event.contexts?.os }, exception: { values } };
}

export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    // Reports made by native code never pass through `beforeSend`.
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    beforeSend: withoutPersonalData,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
