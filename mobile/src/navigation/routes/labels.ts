export type LabelsRoutes = Record<never, undefined>;
