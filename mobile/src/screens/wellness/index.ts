import type { ScreenTable } from '../../navigation/routes';

export const wellnessScreens: ScreenTable = {};
