/** Phones always use openFDA itself. */
export const labelServiceOverride: string | undefined = undefined;
