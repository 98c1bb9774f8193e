import type { ScreenTable } from '../../navigation/routes';
import { PharmaciesScreen } from './PharmaciesScreen';
import { PharmacyCallScreen } from './PharmacyCallScreen';
import { PharmacyEditScreen } from './PharmacyEditScreen';

export const pharmacyScreens: ScreenTable = {
  Pharmacies: PharmaciesScreen,
  PharmacyEdit: PharmacyEditScreen,
  PharmacyCall: PharmacyCallScreen,
};
