import {
  type HelpAction,
  helpBoardReplySchema,
  type HelpRequest,
  type NewHelpRequest,
} from '@home-safety/domain';
import type { AxiosInstance, AxiosResponse } from 'axios';

const boardIn = (reply: AxiosResponse): HelpRequest[] => helpBoardReplySchema.parse(reply.data).requests;

export async function getHelpBoard(api: AxiosInstance, circle: string): Promise<HelpRequest[]> {
  return boardIn(await api.get('/help-requests', { params: { circle } }));
}

export async function postHelpRequest(api: AxiosInstance, request: NewHelpRequest): Promise<HelpRequest[]> {
  return boardIn(await api.post('/help-requests', request));
}

export async function postHelpAction(
  api: AxiosInstance,
  circle: string,
  requestId: string,
  action: HelpAction,
): Promise<HelpRequest[]> {
  return boardIn(await api.post(`/help-requests/${requestId}/actions`, action, { params: { circle } }));
}
