import { randomUUID } from 'node:crypto';

/** Puts a request on the member's board, and gives a way to act on it as anyone in the circle. */
export async function ask(member, title: string, fields = {}) {
  const id = randomUUID();
  const request = { id, title, details: '', neededBy: null, subject: null, photoKey: null, ...fields };
  await member.api.post('/help-requests', request);
  return (account, type: string, rest = {}) =>
    account.api.post(`/help-requests/${id}/actions`, { type, ...rest }, { params: { circle: member.id } });
}

export const boardOf = async (member) => (await member.api.get('/help-requests')).data.requests;

export const inDays = (days: number) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);
