import type { ScreenTable } from '../../navigation/routes';
import { PharmacyCallScreen } from '../pharmacy/PharmacyCallScreen';
import { DoseHistoryScreen } from './DoseHistoryScreen';
import { DosesScreen } from './DosesScreen';
import { MedicineEditScreen } from './edit/MedicineEditScreen';
import { MedicineScreen } from './MedicineScreen';
import { MedicinesScreen } from './MedicinesScreen';
import { MyListScreen } from './MyListScreen';

/** Screens that a reminder can still open after the session or the plan has ended. */
export const screensAfterSessionEnd: ScreenTable = { Doses: DosesScreen, PharmacyCall: PharmacyCallScreen };

export const medicinesScreens: ScreenTable = {
  ...screensAfterSessionEnd,
  Medicines: MedicinesScreen,
  Medicine: MedicineScreen,
  MedicineEdit: MedicineEditScreen,
  DoseHistory: DoseHistoryScreen,
  MyList: MyListScreen,
};
