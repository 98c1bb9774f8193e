export const circleStrings = {} as const;
