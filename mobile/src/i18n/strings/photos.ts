export const photosStrings = {} as const;
