import {
  compareNames,
  doseKind,
  type Medicine,
  medicineKind,
  type MedicineRecords,
} from '@home-safety/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecords } from '../records/selectors';
import type { RootState } from '../types';

/** By name. */
export const selectMedicines: (state: RootState) => readonly Medicine[] = createSelector(
  [(state: RootState) => selectRecords(state, medicineKind)],
  (medicines) => [...medicines].sort((a, b) => compareNames(a.identity.name, b.identity.name)),
);

export const selectMedicineRecords: (state: RootState) => MedicineRecords = createSelector(
  [selectMedicines, (state: RootState) => selectRecords(state, doseKind)],
  (medicines, logs) => ({ medicines, logs }),
);
