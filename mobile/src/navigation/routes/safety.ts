export type SafetyRoutes = {
  Rooms: undefined;
  RoomNames: undefined;
  /** Without a room, it adds one. */
  RoomForm: { roomId: string } | undefined;
  RoomCheck: { roomId: string };
  ChangeAnswer: { checkId: string; questionId: string };
  CheckSummary: { checkId: string; justFinished?: boolean };
  SecondLook: undefined;
  ActionPlan: undefined;
  FixDetails: { fixId: string };
  OwnFix: { fixId?: string; roomId?: string } | undefined;
  FinishedFixes: undefined;
  PrintPlan: undefined;
  SafetyHistory: undefined;
};
