import type { ReactNode } from 'react';

export function HomeScore(): ReactNode {
  return null;
}

export function HomeTrendsRow(): ReactNode {
  return null;
}
