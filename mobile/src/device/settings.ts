/** What a build is told about the world outside it. */
export const buildSettings = {
  serverAddress: process.env.EXPO_PUBLIC_API_URL,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
};
