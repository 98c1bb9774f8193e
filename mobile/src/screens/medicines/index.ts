import type { ScreenTable } from '../../navigation/routes';

export const medicinesScreens: ScreenTable = {};

/** Screens that a reminder can still open after the session or the plan has ended. */
export const screensAfterSessionEnd: ScreenTable = {};
