export const buildSettings = {
  serverAddress: (process.env.EXPO_PUBLIC_API_URL as string | undefined) ?? window.location.origin,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN as string | undefined,
};
