import { randomUUID } from 'node:crypto';
import { expect, test } from '../../support';
import { ask, boardOf, inDays } from './support';

test('Acceptance check 11: a helper claims a request, and the member sees "Claimed by" with their name', async ({
  openPhone,
  member,
  accounts,
}) => {
  const helper = await accounts.helper(member, 'Sam Ortiz');
  const ruth = await openPhone({ account: member });
  await ruth.tap(/^Help board/);
  await expect(ruth.heading('Nothing is needed right now')).toBeVisible();
  await ruth.audit('help-board-empty');
  await ruth.tap('Ask for help');
  await ruth.audit('help-pick');
  await ruth.tap('A ride');
  await expect(ruth.text('Your whole circle will see this: Sam Ortiz.')).toBeVisible();
  await ruth.audit('help-ask');
  await ruth.button('Send request').dblclick();
  await expect(ruth.text("They'll see this when they open the app.")).toBeVisible();
  await ruth.audit('help-request-open');
  await ruth.tap('Send a message too');
  await expect.poll(() => ruth.handed.shared[0]?.text).toContain('A ride');
  await ruth.tap('OK');
  await expect(ruth.text('Updated just now')).toBeVisible();
  expect(await boardOf(member)).toHaveLength(1);

  const sam = await openPhone({ account: helper });
  await expect(sam.button('Ruth asked for help, A ride')).toBeVisible();
  await sam.audit('helper-home');
  await sam.tap('Help board, 1 open');
  await expect(sam.text("Ruth's circle")).toBeVisible();
  await sam.tap('I can help: A ride');
  await expect(ruth.text('Claimed by Sam Ortiz')).toBeVisible();

  await sam.tap('Say which day: A ride');
  await sam.tap(sam.role('radio', 'Tomorrow'));
  await sam.audit('help-day');
  await sam.tap('Save');
  await sam.tap(/^A ride\. Claimed by you/);
  await sam.field('Write a note').fill('See you at ten.');
  await sam.press('Send note');
  await expect(sam.text('You, just now')).toBeVisible();
  await sam.audit('help-request-claimed');
  await expect(ruth.text('Plans to come tomorrow')).toBeVisible();
  await expect(ruth.text('Read the new note')).toBeVisible();
  await ruth.tap('Back');
  await sam.tap("I've finished");
  await expect(sam.text("You've finished")).toBeVisible();

  await ruth.resume();
  await ruth.tap('Help board, New: Sam Ortiz has finished');
  await expect(ruth.heading('Ready to mark done')).toBeVisible();
  await ruth.press('Mark done: A ride');
  await ruth.press('Undo: A ride');
  await expect(ruth.text('Claimed by Sam Ortiz')).toBeVisible();
  await ruth.press('Mark done: A ride');
  await ruth.audit('help-board-just-done');
  await ruth.press('Say thank you: A ride');
  await expect(sam.text('Ruth says thank you')).toBeVisible();
  expect(await boardOf(member)).toMatchObject([{ status: 'done', claim: { thanked: true } }]);
  await ruth.tap('Back');
  await expect(ruth.button('Help board, Ask for help')).toBeVisible();
});

test('the board holds still while others act, and the slower helper is told who came first', async ({
  openPhone,
  member,
  accounts,
}) => {
  const [helper, lena] = [await accounts.helper(member, 'Sam'), await accounts.helper(member, 'Lena')];
  const subject = { kind: 'fix', id: 'alarm', room: 'Upstairs hall', steps: ['Buy an alarm.'], urgent: true };
  const alarm = await ask(member, 'Put up a smoke alarm', { subject });
  const ride = await ask(member, 'A ride to the eye doctor', { neededBy: inDays(9) });
  await ask(member, 'Help with groceries');
  const [bar, bulb] = [
    await ask(member, 'Have a grab bar fitted by the shower'),
    await ask(member, 'Change the stair bulb'),
  ];
  for (const act of [bar, bulb]) await act(lena, 'claim');
  await bar(lena, 'note', { id: randomUUID(), body: 'I have the bar. See you at ten.' });
  await bulb(member, 'done');

  const sam = await openPhone({ account: helper });
  await sam.tap(/^Help board/);
  await sam.audit('help-board-helper');
  const groceries = sam.button('I can help: Help with groceries');
  const place = await groceries.boundingBox();
  await alarm(lena, 'claim');
  await alarm(lena, 'note', { id: randomUUID(), body: 'On my way.' });
  await ask(member, 'A pharmacy pick-up', { neededBy: inDays(1) });
  await expect(sam.button('Show 1 new request')).toBeVisible();
  await expect(sam.button(/^Put up a smoke alarm\. Claimed by Lena/)).toBeVisible();
  expect(await groceries.boundingBox()).toEqual(place);
  await sam.tap('Show 1 new request');
  await expect(sam.button('I can help: A pharmacy pick-up')).toBeVisible();

  await sam.page.route(
    '**/actions*',
    async (route) => {
      await ride(lena, 'claim');
      await route.continue();
    },
    { times: 1 },
  );
  await sam.tap('I can help: A ride to the eye doctor');
  await expect(sam.text('Lena has already claimed this.')).toBeVisible();

  await sam.tap(groceries);
  await sam.tap(/^Help with groceries\. Claimed by you/);
  await sam.tap("I can't help after all");
  await expect(sam.role('dialog').getByText(/Ruth's circle/)).toBeVisible();
  await sam.tap('Give it up');
  await expect(sam.button('I can help')).toBeVisible();
  await sam.goOffline();
  await sam.tap('I can help');
  await expect(sam.text('This needs a connection.')).toBeVisible();
  await sam.restart();
  await sam.tap(/^Help board/);
  await expect(sam.text(/^Offline\. Updated/)).toBeVisible();
  await expect(groceries).toBeVisible();
});

test('at large text, a claim under a long name moves nothing below it', async ({
  openPhone,
  member,
  accounts,
}) => {
  const helper = await accounts.helper(member, 'Sam');
  const other = await accounts.helper(member, 'Maria Guadalupe de la Cruz');
  const ride = await ask(member, 'A ride', { neededBy: inDays(2) });
  await ask(member, 'Help with groceries');
  const sam = await openPhone({ account: helper, large: true });
  await sam.press(/^Help board/);
  await sam.auditIfNew();
  const groceries = sam.button('I can help: Help with groceries');
  const place = await groceries.boundingBox();
  await ride(other, 'claim');
  await expect(sam.button(/^A ride\. Claimed by Maria/)).toContainText('Claimed by Maria');
  await expect(sam.button('I can help: A ride')).toBeDisabled();
  expect(await groceries.boundingBox()).toEqual(place);
});
