import { dayOf, type HelpAction, shiftDay } from '@home-safety/domain';
import { readAccount } from '../services/accountReader';
import { invitePerson, joinByCode } from '../services/circleMembers';
import { readCircle } from '../services/circles';
import { actOnHelpRequest, askForHelp } from '../services/helpRequests';

const INVITE_ID = 'sample-helper';

/** Puts the demo helper in the demo member's circle, with a request in each state. Safe to repeat. */
export async function seedCircle(
  { memberId, helperId }: { memberId: string; helperId: string },
  now: number,
): Promise<void> {
  const [empty, helper] = await Promise.all([readCircle(memberId), readAccount(helperId)]);
  if (!empty || !helper) throw new Error('The demo accounts are missing.');
  const invited = await invitePerson(empty, { id: INVITE_ID, name: helper.displayName, role: 'family' }, now);
  const code = invited.members.find(({ id }) => id === INVITE_ID)?.inviteCode ?? '';
  let circle = await joinByCode({ id: helperId, name: helper.displayName }, code, now);

  const inDays = (days: number): string => shiftDay(dayOf(now), days);
  const ask = async (
    id: string,
    title: string,
    neededBy: string | null,
    ...steps: [string, HelpAction][]
  ) => {
    circle = await askForHelp(
      circle,
      { id, title, neededBy, details: '', subject: null, photoKey: null },
      now,
    );
    for (const [userId, action] of steps) {
      circle = await actOnHelpRequest(circle, { requestId: id, action, userId }, now);
    }
  };
  await ask(
    'sample-bulb',
    'Change the stair bulb',
    null,
    [helperId, { type: 'claim' }],
    [memberId, { type: 'done' }],
  );
  await ask(
    'sample-groceries',
    'Help with groceries',
    null,
    [helperId, { type: 'claim' }],
    [helperId, { type: 'plan', day: inDays(2) }],
    [helperId, { type: 'note', id: 'sample-note', body: "I'll come by at ten. Is there anything to add?" }],
  );
  await ask('sample-ride', 'A ride to the eye doctor', inDays(6));
}
