export const helpStrings = {} as const;
