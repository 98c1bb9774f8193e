import type { NewHelpRequest } from '@home-safety/domain';

export type HelpRoutes = {
  HelpBoard: { circleId: string };
  HelpRequest: { circleId: string; requestId: string; opening?: 'justAsked' | 'toWrite' };
  /** Common requests to pick from. */
  HelpPick: undefined;
  /** The preview. `photoKey` is only offered. */
  HelpAsk: Partial<Pick<NewHelpRequest, 'title' | 'subject' | 'photoKey'>>;
  HelpEdit: { requestId: string };
  HelpDay: { circleId: string; requestId: string };
};
