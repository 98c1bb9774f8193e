import { randomUUID } from 'node:crypto';

export const newId = () => randomUUID().replaceAll('-', '');

export const refusal = ({ status, body }) => `${status} ${body.error?.code}`;

export async function invite(member, name = 'Guest') {
  const id = newId();
  const { body } = await member.post('/circle/invite', { id, name, role: 'family' });
  return { id, code: body.people.find((person) => person.id === id).invite.code };
}

/** Brings `person` into the member's circle. `seat` is their id in it, and `at` aims a path at it. */
export async function join(member, person) {
  const { id, code } = await invite(member);
  const { status } = await person.post('/circle/join', { code });
  if (status !== 200) throw new Error(`Joining answered ${status}.`);
  return { ...person, seat: id, at: (path) => `${path}?circle=${member.id}` };
}

export const helpRequest = (fields = {}) => ({
  id: newId(),
  title: 'A ride',
  details: '',
  neededBy: null,
  subject: null,
  photoKey: null,
  ...fields,
});

export async function ask(member, fields = {}) {
  const request = helpRequest(fields);
  await member.post('/help-requests', request);
  return (person, action) =>
    person.post(
      `/help-requests/${request.id}/actions?circle=${member.id}`,
      typeof action === 'string' ? { type: action } : action,
    );
}

export const boardOf = async (member) => (await member.get('/help-requests')).body.requests;

const SUMMARY = {
  type: 'safety_summary',
  day: '2027-01-06',
  openCount: 1,
  doneCount: 2,
  rooms: [],
  openFixes: [],
};

export const post = (helpers, content: object = SUMMARY) => ({
  id: newId(),
  content,
  body: '',
  recipientIds: helpers.map(({ seat }) => seat),
});
