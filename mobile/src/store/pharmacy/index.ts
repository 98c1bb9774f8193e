import {
  keepPharmacy,
  makeUsualPharmacy,
  orderPharmacies,
  pharmaciesKind,
  type Pharmacy,
  type PharmacyDetails,
  removePharmacy,
} from '@home-safety/domain';
import { useMemo } from 'react';
import { saveRecords, selectRecords, useRecords } from '../records';
import type { AppThunk } from '../types';

/** The usual pharmacy first. */
export function usePharmacies(): readonly Pharmacy[] {
  const pharmacies = useRecords(pharmaciesKind);
  return useMemo(() => orderPharmacies(pharmacies), [pharmacies]);
}

export function savePharmacy(
  pharmacy: PharmacyDetails & { id: string },
  makeUsual: boolean,
): AppThunk<Promise<boolean>> {
  return saveRecords((state) => {
    const pharmacies = selectRecords(state, pharmaciesKind);
    const now = Date.now();
    const usual = makeUsual ? makeUsualPharmacy(pharmacies, pharmacy.id, now + 1) : [];
    return [...keepPharmacy(pharmacies, pharmacy, now), ...usual];
  });
}

export function deletePharmacy(id: string): AppThunk<Promise<boolean>> {
  return saveRecords(() => removePharmacy(id));
}
