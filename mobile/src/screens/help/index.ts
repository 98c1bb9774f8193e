import type { ScreenTable } from '../../navigation/routes';

export const helpScreens: ScreenTable = {};
