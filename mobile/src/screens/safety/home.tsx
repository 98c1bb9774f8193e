import type { ReactNode } from 'react';

export function HomeSafetyTile(): ReactNode {
  return null;
}

export function HomePlanTile(): ReactNode {
  return null;
}
