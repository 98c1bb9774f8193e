export type SafetyRoutes = Record<never, undefined>;
