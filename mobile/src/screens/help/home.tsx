import type { ReactNode } from 'react';

export function HomeSwitcher(): ReactNode {
  return null;
}

export function HomeHelpTile(): ReactNode {
  return null;
}

export function HelperHome(): ReactNode {
  return null;
}

/** False while someone else's circle is being viewed: Home then shows `HelperHome`. */
export function useViewsOwnHome(): boolean {
  return true;
}
