export type PharmacyRoutes = Record<never, undefined>;
