export const remindersStrings = {} as const;
