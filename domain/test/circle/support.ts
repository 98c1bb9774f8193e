import { acceptInvite, addHelpRequest, addInvite, applyHelpAction } from '../../src';

export const NOW = Date.UTC(2027, 0, 6, 12);
export const ruth = { id: 'ruth', name: 'Ruth' };
export const sam = { id: 'sam', name: 'Sam' };
export const lena = { id: 'lena', name: 'Lena' };

export function joined(circle, person, memberId = `seat-${person.id}`) {
  const invited = addInvite(circle, { id: memberId, name: person.name, role: 'family' }, memberId, NOW);
  return acceptInvite(invited, memberId, person, NOW);
}

export function circleOf(...helpers) {
  const empty = { id: ruth.id, ownerName: ruth.name, members: [], requests: [] };
  return helpers.reduce((circle, helper) => joined(circle, helper), empty);
}

export const fixSubject = (id, urgent = false) => ({ kind: 'fix', id, room: 'Bathroom', steps: [], urgent });

export function asking(circle, id, fields = {}, now = NOW) {
  const request = { id, title: id, details: '', neededBy: null, subject: null, photoKey: null, ...fields };
  return addHelpRequest(circle, request, now);
}

/** Applies each `[person, action]` to one request, a millisecond apart. */
export function acting(circle, id, ...steps) {
  return steps.reduce(
    (state, [person, action], index) =>
      applyHelpAction(
        state,
        id,
        typeof action === 'string' ? { type: action } : action,
        person.id,
        NOW + 1 + index,
      ),
    circle,
  );
}

export function refusalOf(attempt) {
  try {
    attempt();
    return null;
  } catch (error) {
    return error.code;
  }
}
