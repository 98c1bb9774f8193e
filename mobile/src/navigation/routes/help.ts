export type HelpRoutes = Record<never, undefined>;
