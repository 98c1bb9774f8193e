import type { ReactNode } from 'react';

export function HomeCallPharmacy(): ReactNode {
  return null;
}
