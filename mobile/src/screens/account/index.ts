import type { ScreenTable } from '../../navigation/routes';
import { DeletionScreen } from './DeletionScreen';
import { EmergencyNumberScreen } from './EmergencyNumberScreen';
import { SettingsScreen } from './SettingsScreen';

export const accountScreens: ScreenTable = {
  Settings: SettingsScreen,
  EmergencyNumber: EmergencyNumberScreen,
  Deletion: DeletionScreen,
};
