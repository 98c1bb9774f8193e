export const accountStrings = {} as const;
