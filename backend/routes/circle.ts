import type { Route } from './route';

export const circleRoutes: Route[] = [];
