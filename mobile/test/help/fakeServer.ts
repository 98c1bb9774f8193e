import { addHelpRequest, applyHelpAction } from '@home-safety/domain';
import axios, { AxiosError } from 'axios';

export const SAM = '22222222-2222-4222-8222-222222222222';

/** A circle with Sam in it, run by the domain's own rules. */
export function circleOf(ownerId: string) {
  const sam = { id: 'seat-of-sam', userId: SAM, name: 'Sam', role: 'family', status: 'active' };
  let state = { id: ownerId, ownerName: 'Ruth', members: [{ ...sam, shareLocation: true }], requests: [] };
  let now = Date.now();
  return {
    ask(id: string, title: string) {
      const request = { id, title, details: '', neededBy: null, subject: null, photoKey: null };
      state = addHelpRequest(state, request, ++now);
    },
    act(id: string, userId: string, action: object) {
      state = applyHelpAction(state, id, action, userId, ++now);
    },
    get reply() {
      const people = state.members.map((member) => ({ ...member, invite: null }));
      return { id: ownerId, ownerName: 'Ruth', paused: false, people, requests: state.requests };
    },
  };
}

/** Answers the listed routes and gives the calls made to any. The rest get no answer. */
export function serve(routes: Record<string, (body) => unknown>) {
  const calls: string[] = [];
  axios.defaults.adapter = async (request) => {
    const route = `${request.method.toUpperCase()} ${request.url}`;
    calls.push(route);
    if (!routes[route]) throw new AxiosError('No signal', 'ERR_NETWORK', request);
    const data = await routes[route](request.data && JSON.parse(request.data));
    return { data, status: 200, statusText: 'OK', headers: {}, config: request };
  };
  return calls;
}
