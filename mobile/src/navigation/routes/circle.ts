export type CircleRoutes = Record<never, undefined>;
