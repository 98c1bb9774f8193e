import type { ScreenTable } from '../../navigation/routes';

export const pharmacyScreens: ScreenTable = {};
