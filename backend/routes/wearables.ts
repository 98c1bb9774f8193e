import type { Route } from './route';

export const wearableRoutes: Route[] = [];
