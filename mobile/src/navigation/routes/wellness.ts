export type WellnessRoutes = Record<'CheckIn' | 'Trends' | 'Devices', undefined>;
