import type { ScreenTable } from '../../navigation/routes';
import { ChangeAnswerScreen } from './check/ChangeAnswerScreen';
import { CheckSummaryScreen } from './check/CheckSummaryScreen';
import { RoomCheckScreen } from './check/RoomCheckScreen';
import { SecondLookScreen } from './check/SecondLookScreen';
import { FinishedFixesScreen } from './fix/FinishedFixesScreen';
import { FixDetailsScreen } from './fix/FixDetailsScreen';
import { OwnFixScreen } from './fix/OwnFixScreen';
import { SafetyHistoryScreen } from './history/SafetyHistoryScreen';
import { ActionPlanScreen } from './plan/ActionPlanScreen';
import { PrintPlanScreen } from './plan/PrintPlanScreen';
import { RoomFormScreen } from './rooms/RoomFormScreen';
import { RoomNamesScreen } from './rooms/RoomNamesScreen';
import { RoomsScreen } from './rooms/RoomsScreen';

export const safetyScreens: ScreenTable = {
  Rooms: RoomsScreen,
  RoomNames: RoomNamesScreen,
  RoomForm: RoomFormScreen,
  RoomCheck: RoomCheckScreen,
  ChangeAnswer: ChangeAnswerScreen,
  CheckSummary: CheckSummaryScreen,
  SecondLook: SecondLookScreen,
  ActionPlan: ActionPlanScreen,
  FixDetails: FixDetailsScreen,
  OwnFix: OwnFixScreen,
  FinishedFixes: FinishedFixesScreen,
  PrintPlan: PrintPlanScreen,
  SafetyHistory: SafetyHistoryScreen,
};
