export const pharmacyStrings = {} as const;
