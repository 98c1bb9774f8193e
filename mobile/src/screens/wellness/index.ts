import type { ScreenTable } from '../../navigation/routes';
import { CheckInScreen } from './CheckInScreen';
import { DevicesScreen } from './DevicesScreen';
import { TrendsScreen } from './TrendsScreen';

export const wellnessScreens: ScreenTable = {
  CheckIn: CheckInScreen,
  Trends: TrendsScreen,
  Devices: DevicesScreen,
};
