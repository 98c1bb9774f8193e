/** A closed page cannot be woken, and an open one keeps itself up to date. */
export const scheduleBackgroundRun: (run: () => Promise<void>) => void = () => undefined;
