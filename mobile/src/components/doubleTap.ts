/** A second press this soon, and this near the first, is a tremor or a habit and not a new choice. */
export const DOUBLE_TAP_MS = 500;
export const DOUBLE_TAP_RADIUS = 40;
