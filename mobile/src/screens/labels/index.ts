import type { ScreenTable } from '../../navigation/routes';

export const labelsScreens: ScreenTable = {};
