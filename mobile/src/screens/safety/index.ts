import type { ScreenTable } from '../../navigation/routes';

export const safetyScreens: ScreenTable = {};
