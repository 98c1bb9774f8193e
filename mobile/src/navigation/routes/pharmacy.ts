export interface PharmacyRoutes {
  Pharmacies: undefined;
  /** An id that no pharmacy has yet adds one. */
  PharmacyEdit: { pharmacyId: string };
  PharmacyCall: { pharmacyId: string; medicineId?: string; dialed: boolean };
}
