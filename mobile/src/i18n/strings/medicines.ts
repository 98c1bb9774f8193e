export const medicinesStrings = {} as const;
