export type MedicinesRoutes = {
  /** `notice` says what was just done. */
  Medicines: { notice?: string } | undefined;
  Medicine: { medicineId: string; notice?: string };
  /** Without an id it adds a medicine. */
  MedicineEdit: { medicineId: string } | undefined;
  /** What a reminder opens. */
  Doses: { doseIds: string[] };
  DoseHistory: undefined;
  MyList: undefined;
};
