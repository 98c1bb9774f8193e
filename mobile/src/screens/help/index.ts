import type { ScreenTable } from '../../navigation/routes';
import { HelpAskScreen } from './HelpAskScreen';
import { HelpBoardScreen } from './HelpBoardScreen';
import { HelpDayScreen } from './HelpDayScreen';
import { HelpEditScreen } from './HelpEditScreen';
import { HelpPickScreen } from './HelpPickScreen';
import { HelpRequestScreen } from './HelpRequestScreen';

export const helpScreens: ScreenTable = {
  HelpBoard: HelpBoardScreen,
  HelpRequest: HelpRequestScreen,
  HelpPick: HelpPickScreen,
  HelpAsk: HelpAskScreen,
  HelpEdit: HelpEditScreen,
  HelpDay: HelpDayScreen,
};
