export const labelsStrings = {} as const;
