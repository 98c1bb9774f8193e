export const wellnessStrings = {} as const;
