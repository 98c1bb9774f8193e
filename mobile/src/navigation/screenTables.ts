import { accountScreens } from '../screens/account';
import { SignInScreen } from '../screens/account/SignInScreen';
import { circleScreens } from '../screens/circle';
import { helpScreens } from '../screens/help';
import { HomeScreen } from '../screens/home/HomeScreen';
import { labelsScreens } from '../screens/labels';
import { medicinesScreens, screensAfterSessionEnd } from '../screens/medicines';
import { pharmacyScreens } from '../screens/pharmacy';
import { safetyScreens } from '../screens/safety';
import { wellnessScreens } from '../screens/wellness';
import { selectHasOwnPlan, selectIsSignedIn, selectUser } from '../store/session/selectors';
import type { RootState } from '../store/types';
import type { ScreenTable } from './routes';

// The first screen of each table is where its stack starts.
const signedOut: ScreenTable = { SignIn: SignInScreen };
const sessionEnded: ScreenTable = { ...signedOut, ...screensAfterSessionEnd };
const helper: ScreenTable = { Home: HomeScreen, ...helpScreens, ...circleScreens, ...accountScreens };
const member: ScreenTable = {
  ...helper,
  ...safetyScreens,
  ...medicinesScreens,
  ...labelsScreens,
  ...pharmacyScreens,
  ...wellnessScreens,
};

// A member whose plan has lapsed may still be someone's helper, and their reminders go on.
const coveredHelper: ScreenTable = { ...helper, ...screensAfterSessionEnd };

export const screenTables = { signedOut, sessionEnded, coveredHelper, member };

export function selectAccess(state: RootState): keyof typeof screenTables {
  if (selectIsSignedIn(state)) return selectHasOwnPlan(state) ? 'member' : 'coveredHelper';
  return selectUser(state) ? 'sessionEnded' : 'signedOut';
}
