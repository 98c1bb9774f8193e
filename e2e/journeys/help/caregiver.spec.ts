import { expect, test } from '../../support';
import { ask, inDays } from './support';

const CLIENTS = ['Ada Lindqvist', 'Bernard', 'Clara', 'Dolores Featherstonehaugh', 'Eugene', 'Florence'];

test('a caregiver with six circles sees what is open and promised, and loses a circle on removal', async ({
  openPhone,
  accounts,
  database,
}) => {
  const caregiver = await accounts.noPlan('Marisol');
  const clients = await Promise.all(CLIENTS.map((name) => accounts.member(name)));
  const seats = await Promise.all(clients.map((client) => accounts.join(client, caregiver, 'caregiver')));
  const [ada, bernard, clara, dolores, eugene] = clients;
  await Promise.all([
    ask(bernard, 'A ride'),
    ask(bernard, 'Help with groceries'),
    ask(dolores, 'Rake the leaves'),
  ]);
  for (const [client, title, days] of [
    [ada, 'Move the sofa', 4],
    [clara, 'A pharmacy pick-up', 1],
  ] as const) {
    const act = await ask(client, title);
    await act(caregiver, 'claim');
    await act(caregiver, 'plan', { day: inDays(days) });
  }
  await database
    .collection('circles')
    .updateOne({ ownerName: 'Eugene', joinedIds: caregiver.id }, { $set: { planEndsAt: 1 } });

  const phone = await openPhone({ account: caregiver, timezoneId: 'UTC' });
  await expect(phone.button(/, For /)).toHaveText([
    /A pharmacy pick-up.*Clara.*tomorrow/,
    /Move the sofa.*Ada/,
  ]);
  await expect(phone.text('Bernard: 2 open')).toBeVisible();
  await phone.audit('helper-home-six');
  await phone.tap(/^Switch circle/);
  await expect(phone.button("Dolores Featherstonehaugh's circle, 1 open")).toBeVisible();
  await phone.audit('helper-switcher');
  await phone.tap(`${eugene.name}'s circle, Paused`);
  await expect(phone.heading("Eugene's circle is paused")).toBeVisible();
  await phone.tap(/^Switch circle/);
  await phone.tap("Bernard's circle, 2 open");
  await phone.tap('Help board, 2 open');
  await phone.tap('I can help: A ride');
  await expect(phone.text('Claimed by you')).toBeVisible();

  await bernard.api.delete(`/circle/members/${seats[1]}`);
  await expect(phone.heading('This circle is not available')).toBeVisible();
  await phone.audit('help-circle-gone');
  await phone.tap('Go to Home');
  await expect(phone.button(/Viewing: Ada Lindqvist's circle/)).toBeVisible();
  await phone.goOffline();
  await phone.restart();
  await expect(phone.button(/, For /)).toHaveCount(2);
  await expect(phone.text('Bernard')).toHaveCount(0);
});

test('a member who also helps switches between her own Home and the other circle', async ({
  openPhone,
  member,
  accounts,
}) => {
  const walter = await accounts.member('Walter');
  await accounts.join(walter, member, 'friend');
  await ask(walter, 'A visit or a call');
  const phone = await openPhone({ account: member });
  await expect(phone.text('Walter: 1 open')).toBeVisible();
  await phone.audit('home-with-switcher');
  await phone.press(/^Switch circle/);
  await phone.press("Walter's circle, 1 open");
  await expect(phone.button(/^Medicines/)).toHaveCount(0);
  await phone.press('Walter asked for help, A visit or a call');
  await phone.press('Back');
  await expect(phone.heading("What's new")).toHaveCount(0);
  await phone.press(/^Switch circle/);
  await phone.press('My home, Nothing open');
  await expect(phone.button('Help board, Ask for help')).toBeVisible();
});
