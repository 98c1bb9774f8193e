import { expect, test } from '../../support';
import { ask, boardOf } from './support';

const OFFLINE = "You're offline; we'll send this when you're back.";

test('a request made offline arrives once, and a canceled one never does', async ({ openPhone, member }) => {
  const ruth = await openPhone({ account: member });
  await ruth.tap(/^Help board/);
  await expect(ruth.text('Nobody is in your circle yet.')).toBeVisible();
  await ruth.goOffline();
  for (const common of ['Help with groceries', 'A ride']) {
    await ruth.press('Ask for help');
    await ruth.press(common);
    await ruth.press('Send request');
    await expect(ruth.text(OFFLINE)).toBeVisible();
    await ruth.press('Back');
  }
  await ruth.restart();
  await ruth.tap('Help board, 2 not sent yet');
  await ruth.audit('help-board-offline');
  await ruth.press("Don't send: A ride");
  await ruth.press('Throw it away');

  // The server stores the first try, and its answer is lost on the way back.
  let tries = 0;
  await ruth.page.route('**/help-requests', async (route) => {
    tries += 1;
    if (tries > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await ruth.goOnline();
  await expect(ruth.button(/^Help with groceries\. Open/)).toBeVisible();
  await expect.poll(() => tries).toBe(2);
  expect(await boardOf(member)).toMatchObject([{ title: 'Help with groceries' }]);

  await ruth.goOffline();
  await ruth.press('Mark done: Help with groceries');
  await expect(ruth.text(/^Saved on this phone\. Your circle/)).toBeVisible();
  await ruth.goOnline();
  await expect.poll(() => boardOf(member)).toMatchObject([{ status: 'done' }]);
});

test('a member types, changes, withdraws and asks again, and a refusal keeps her words', async ({
  openPhone,
  member,
  accounts,
}) => {
  const helper = await accounts.helper(member, 'Sam');
  const ruth = await openPhone({ account: member });
  await ruth.tap(/^Help board/);
  await ruth.press('Ask for help');
  await ruth.press('Something else');
  await ruth.press('Send request');
  await expect(ruth.text('Say what you need help with.')).toBeVisible();
  await ruth.field('What do you need?').fill('  Move the <b>sofa</b>\n');
  await ruth.press(/^Needed by/);
  await ruth.tap(ruth.role('radio', 'Tomorrow'));
  await ruth.audit('help-ask-typed');
  await ruth.press('Back');
  await ruth.press('Stay here');
  await ruth.press('Send request');
  await expect(ruth.text('Needed by tomorrow')).toBeVisible();
  await expect(ruth.heading('Move the <b>sofa</b>')).toBeVisible();

  await ruth.press('Change request');
  await ruth.field('Details (optional)').fill('It is heavy.');
  await ruth.press('Save');
  await expect(ruth.heading('Help request')).toBeVisible();
  await expect(ruth.text('It is heavy.')).toBeVisible();
  const [{ id }] = await boardOf(member);
  await helper.api.post(`/help-requests/${id}/actions?circle=${member.id}`, { type: 'claim' });
  await ruth.press('Ask someone else');
  await ruth.press('Open it again');
  await expect(ruth.text("They'll see this when they open the app.")).toBeVisible();
  await ruth.press('Withdraw request');
  await expect.poll(() => boardOf(member)).toMatchObject([{ status: 'withdrawn', claim: null }]);
  await ruth.press('Ask again');
  await ruth.press(ruth.role('dialog').getByRole('button', { name: 'Ask again' }));
  await expect.poll(() => boardOf(member)).toMatchObject([{ status: 'open', details: 'It is heavy.' }]);

  await ruth.press('Back');
  await ruth.press('Ask for help');
  await ruth.press('A ride');
  const [first] = await Promise.all(Array.from({ length: 29 }, (_, index) => ask(member, `Chore ${index}`)));
  await ruth.press('Send request');
  await expect(ruth.text('The help board holds 30 requests.')).toBeVisible();
  await ruth.audit('help-request-refused');
  await first(member, 'done');
  await ruth.press('Try again: A ride');
  await expect(ruth.heading('A ride')).toBeVisible();
});
