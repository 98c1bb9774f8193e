export const buildSettings = {
  serverAddress: process.env.EXPO_PUBLIC_API_URL ?? window.location.origin,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
};
