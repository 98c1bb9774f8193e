import type { ReactNode } from 'react';

export function HomeMedicinesTile(): ReactNode {
  return null;
}
