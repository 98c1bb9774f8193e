import type { ScreenTable } from '../../navigation/routes';

export const circleScreens: ScreenTable = {};
