import { answerKind, checkKind, fixKind } from '@home-safety/domain';
import { expect, type Phone, test } from '../../support';
import { checkEdits, THREE_HAZARDS } from '../safety/steps';
import { fitFaultyDisk, readDisk, writeDisk } from './disk';

const SENT = 'Everything is saved and sent.';

async function addOwnFix(phone: Phone, title: string): Promise<void> {
  await phone.press(/^Action plan/);
  await phone.press('Add my own fix');
  await phone.field('What needs fixing?').fill(title);
  await phone.press('Add to my plan');
  for (const screen of [title, 'Action plan']) {
    await expect(phone.heading(screen)).toBeVisible();
    await phone.press('Back');
  }
}

async function signOut(phone: Phone, warning: string): Promise<void> {
  await phone.press('Settings');
  await phone.press('Sign out');
  await expect(phone.role('dialog')).toContainText(warning);
  await phone.press(phone.role('dialog').getByRole('button', { name: 'Sign out' }));
  await expect(phone.field('Email')).toHaveValue('');
}

test('A check finished offline outlasts a restart, reaches the server once, and shows on a second device', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({ account: member });
  await phone.goOffline();
  await phone.tap(/^Safety check/);
  await phone.tap(/^Bathroom/);
  const count = Number((await phone.text(/^Question 1 of/).innerText()).split(' ').at(-1));
  for (let number = 1; number <= count; number++) {
    await expect(phone.text(`Question ${number} of`)).toBeVisible();
    await phone.press(number <= 2 ? 'Yes' : 'No');
  }
  await phone.press('Skip the photo');
  await expect(phone.text('2 hazards found').first()).toBeVisible();

  await phone.restart();
  await expect(phone.button('Action plan, 2 open fixes')).toBeVisible();
  await expect(phone.text(/changes are saved on this phone. We'll send them/)).toBeVisible();
  await phone.audit('home-offline');
  expect(await member.records(checkKind)).toEqual([]);

  // The server stores the first push, but its reply never arrives.
  await phone.context.route('**/checks', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await phone.goOnline();
  await expect(phone.text(SENT)).toBeVisible();
  expect(await member.records(checkKind)).toHaveLength(1);
  expect(await member.records(answerKind)).toHaveLength(count);
  expect(await member.records(fixKind)).toHaveLength(2);

  const tablet = await openPhone({ account: member });
  await expect(tablet.button('Action plan, 2 open fixes')).toBeVisible();
  for (const device of [phone, tablet]) await device.goOffline();
  await addOwnFix(phone, 'Oil the gate');
  await tablet.press(/^Action plan/);
  await tablet.press(tablet.button(/^Mark done/).first());
  await tablet.press('Back');
  await addOwnFix(tablet, 'Tape the cord');
  for (const device of [phone, tablet, phone]) {
    await device.goOnline();
    await device.resume();
    await expect(device.text(SENT)).toBeVisible();
  }
  const plans: string[] = [];
  for (const device of [phone, tablet]) {
    await device.press('Action plan, 3 open fixes');
    await expect(device.button(/^Mark done/)).toHaveCount(3);
    plans.push(
      await device.button(/^Mark done/).evaluateAll((all) => all.map((one) => one.ariaLabel).join()),
    );
  }
  expect(plans[0]).toBe(plans[1]);
});

test('An ended session loses nothing, and a second account sees nothing of the first', async ({
  openPhone,
  member,
  accounts,
  database,
}) => {
  const phone = await openPhone({ account: member });
  await phone.goOffline();
  await addOwnFix(phone, 'Oil the gate');
  await database.collection('accounts').updateOne({ email: member.email }, { $set: { sessions: [] } });
  await phone.goOnline();
  await expect(phone.text('Please sign in again.')).toBeVisible();
  await phone.restart();
  await phone.audit('sign-in-again');

  const frank = await accounts.member('Frank');
  await phone.trySignIn(frank);
  await expect(phone.role('dialog')).toContainText(/reminders will stop.*not been sent/);
  await phone.tap('Sign out Ruth');
  await expect(phone.heading(/Frank$/)).toBeVisible();
  await expect(phone.text(SENT)).toBeVisible();
  await expect(phone.button(/^Action plan, (0|No) open fixes/)).toBeVisible();
  expect(await frank.records(fixKind)).toEqual([]);
  await signOut(phone, 'Medicine reminders will stop');
  expect(JSON.stringify(await readDisk(phone.page))).not.toContain(frank.id);

  await phone.signIn(member);
  await expect(phone.button('Action plan, 1 open fix')).toBeVisible();
  await expect(phone.text(SENT)).toBeVisible();
  expect(await database.collection('records').countDocuments({ owner: member.id, kind: 'fixes' })).toBe(1);
});

test('A failed or slow read, a full phone and a second tab never cost a record', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({ account: member, now: Date.now() });
  const setFault = await fitFaultyDisk(phone.page);
  await expect(phone.text(SENT)).toBeVisible();
  await phone.goOffline();
  await addOwnFix(phone, 'Oil the gate');
  await phone.restart();
  const before = await readDisk(phone.page);

  await setFault('unreadable');
  await phone.restart();
  await expect(phone.heading("We couldn't open your information")).toBeVisible();
  await phone.audit('launch-failed');
  await phone.tap(/^Emergency/);
  await expect.poll(() => phone.handed.dialed).toEqual(['tel:911']);
  await setFault('');
  expect(await readDisk(phone.page)).toEqual(before);
  await phone.tap('Try again');
  await expect(phone.button('Action plan, 1 open fix')).toBeVisible();

  await setFault('slow');
  await phone.restart();
  await expect(phone.heading('Opening your information…')).toBeVisible();
  await phone.advanceTo(Date.now() + 60_000);
  await setFault('');
  await phone.tap('Action plan, 1 open fix');

  await setFault('full');
  await phone.tap(/^Mark done/);
  await expect(phone.role('dialog', "That wasn't saved")).toBeVisible();
  await phone.audit('phone-full');
  await setFault('');
  await phone.tap('OK');
  await expect(phone.button(/^Mark done: Oil the gate/)).toBeVisible();

  const secondTab = await phone.context.newPage();
  await secondTab.goto('/app/');
  await expect(secondTab.getByText('open in another tab')).toBeVisible();
  await phone.page.close();
  await expect(secondTab.getByRole('button', { name: 'Action plan, 1 open fix' })).toBeVisible();
});

test('Damaged values are set aside, the member is told, and the records come back', async ({
  openPhone,
  member,
}) => {
  await member.save(checkEdits('bathroom', THREE_HAZARDS));
  const phone = await openPhone({ account: member });
  await phone.button('Action plan, 3 open fixes').waitFor();
  await phone.goOffline();
  await addOwnFix(phone, 'Oil the gate');

  await phone.quit();
  const cutShort = Object.entries(await readDisk(phone.page))
    .filter(([key]) => /\/(shelf\/fixes\/|state\/|progress$)/.test(key))
    .map(([key, text]) => [key, text.slice(0, -9)]);
  await writeDisk(phone.page, Object.fromEntries(cutShort));
  await phone.page.goto('/app/');
  await expect(phone.role('dialog', 'Some saved information was damaged')).toBeVisible();
  await phone.audit('damaged');
  await phone.tap('OK');
  await expect(phone.button('Action plan, 1 open fix')).toBeVisible();
  expect(await readDisk(phone.page)).toMatchObject(
    Object.fromEntries(cutShort.map(([key, text]) => [`${key}#damaged`, text])),
  );

  await phone.goOnline();
  await expect(phone.button('Action plan, 4 open fixes')).toBeVisible();
  await expect.poll(() => member.records(fixKind)).toHaveLength(4);
  await phone.restart();
  await expect(phone.text(SENT)).toBeVisible();
  await expect(phone.role('dialog')).toBeHidden();
});
