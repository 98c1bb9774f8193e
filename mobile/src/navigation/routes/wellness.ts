export type WellnessRoutes = Record<never, undefined>;
