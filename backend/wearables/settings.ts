export type WearableSettings = Record<string, never>;

/** With no variables, no brand is set up. */
export const readWearableSettings: (variables: NodeJS.ProcessEnv) => WearableSettings = () => ({});
