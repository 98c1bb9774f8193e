import type { ReactNode } from 'react';

export function HomeCircleStrip(): ReactNode {
  return null;
}

export function HomeFeedRow(): ReactNode {
  return null;
}
