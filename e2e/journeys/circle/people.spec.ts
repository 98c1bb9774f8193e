import { medicineKind } from '@home-safety/domain';
import { expect, test } from '../../support';
import { dialogButton, peopleOf, personId, post, posts } from './support';

test('Acceptance check 10: an invite accepted on a second device shows only addressed posts, and no medicines', async ({
  openPhone,
  member,
  accounts,
}) => {
  await member.addHistory({ days: 3 });
  await accounts.helper(member, 'Lena', 'friend');
  const ruth = await openPhone({ account: member });
  await ruth.tap('Invite');
  await ruth.tap('Make the invite');
  await expect(ruth.text('Type the name of the person you are inviting.')).toBeVisible();
  await expect(ruth.text('Choose family, friend or caregiver.')).toBeVisible();
  await ruth.audit('invite-errors');
  await ruth.field('Their name').fill('  Sam ');
  await ruth.tap(ruth.role('radio', 'Family'));
  await ruth.press('Make the invite');
  const code = await ruth.page.getByTestId('invite-code').innerText();
  await expect(ruth.field('Invite link')).toHaveValue(new RegExp(`^\\S+/join/${code.replace('-', '')}$`));
  await ruth.audit('invite-code');
  await ruth.tap('Send the invite');
  await expect.poll(() => ruth.handed.shared[0]?.text).toContain(`/join/${code.replace('-', '')}`);
  await post(member, 'From before Sam joined', [await personId(member, 'Lena')]);

  // Sam already helps a neighbor, so the app lets him in without a plan of his own.
  const samAccount = await accounts.helper(await accounts.member('Walter'), 'Sam');
  const sam = await openPhone({ account: samAccount });
  await sam.tap("People in Walter's circle");
  await sam.tap('Join a circle');
  await sam.field('Invite code').fill('AAAA-AAAA');
  await sam.press('Join');
  await expect(sam.text("We can't find that invite.")).toBeVisible();
  await sam.audit('join-refused');
  await sam.field('Invite code').fill(` ${code.toLowerCase().replace('-', ' ')} `);
  await sam.press('Join');
  await expect(sam.heading("You are in Ruth's circle")).toBeVisible();

  await post(member, 'Only for Lena', [await personId(member, 'Lena')]);
  await post(member, 'For <b>Sam</b>', [await personId(member, 'Sam')]);
  await sam.tap('Go to Home');
  await expect(sam.button(/^Circle feed/)).toBeVisible();
  await expect(sam.button(/Medicines/)).toHaveCount(0);
  await sam.press(/^Circle feed/);
  await expect(posts(sam)).toHaveText([/For <b>Sam<\/b>/]);
  await expect(sam.text("Ruth's circle")).toBeVisible();
  await expect(sam.button('Share something')).toHaveCount(0);
  await sam.audit('feed-helper');

  const medicines = await member.records(medicineKind);
  expect(medicines.length).toBeGreaterThan(0);
  await expect(samAccount.push(medicineKind, medicines)).rejects.toMatchObject({ status: 403 });

  await ruth.resume();
  await expect(ruth.text('Sam has joined your circle.')).toBeVisible();
  await ruth.press('Done');
  await ruth.press('Sam');
  await ruth.tap('Remove: Sam');
  await ruth.audit('remove-question');
  await ruth.press(dialogButton(ruth, 'Remove Sam'));
  await expect(ruth.heading('Sam')).toHaveCount(0);

  await sam.tap('Check for new posts');
  await expect(sam.heading('This circle is not available')).toBeVisible();
  await expect(posts(sam)).toHaveCount(0);
});

test('invites wait offline, are canceled and are renewed, and a helper leaves', async ({
  openPhone,
  member,
  accounts,
  database,
}) => {
  const ruth = await openPhone({ account: member });
  await ruth.goOffline();
  await ruth.press('Invite');
  await ruth.field('Their name').fill('Maria-Guadalupe Featherstonehaugh');
  await ruth.press(ruth.role('radio', 'Caregiver'));
  await ruth.press('Make the invite');
  await expect(ruth.text("You're offline; we'll send this when you're back.")).toBeVisible();
  await ruth.audit('invite-offline');
  await ruth.restart();
  await ruth.goOnline();
  await expect.poll(async () => (await peopleOf(member)).length).toBe(1);
  const [first] = await peopleOf(member);

  await database
    .collection<{ _id: string }>('circles')
    .updateOne({ _id: member.id }, { $set: { 'members.0.inviteExpiresAt': 1 }, $inc: { changedAt: 1 } });
  const marcoAccount = await accounts.member('Marco');
  await accounts.join(member, marcoAccount, 'friend');
  await ruth.press('See your circle');
  await expect(ruth.text('Invite expired')).toBeVisible();
  await ruth.audit('people');
  await ruth.press(/^Invite again/);
  await ruth.press('Make the invite');
  await expect(ruth.page.getByTestId('invite-code')).toBeVisible();
  await expect.poll(async () => (await peopleOf(member)).map(({ id }) => id)).not.toContain(first!.id);
  await ruth.press('Done');

  await ruth.goOffline();
  await ruth.tap(ruth.role('switch', 'Can be sent my location: Marco'));
  await expect(ruth.text(/connection|reach/)).toBeVisible();
  await expect(ruth.role('switch', 'Can be sent my location: Marco')).not.toBeChecked();
  await ruth.goOnline();
  await ruth.press(/^Cancel invite/);
  await ruth.press(dialogButton(ruth, 'Cancel invite'));
  await expect.poll(async () => (await peopleOf(member)).map(({ name }) => name)).toEqual(['Marco']);

  const marco = await openPhone({ account: marcoAccount });
  await marco.tap(/^Switch circle/);
  await marco.tap(/Ruth/);
  await marco.tap("People in Ruth's circle");
  await expect(marco.heading('Marco (you)')).toBeVisible();
  await marco.audit('people-helper');
  await marco.press('Leave this circle');
  await marco.press(dialogButton(marco, 'Leave this circle'));
  await expect(marco.button('Daily check-in')).toBeVisible();
  await ruth.resume();
  await expect(ruth.heading('Nobody is in your circle yet')).toBeVisible();
  await ruth.audit('people-empty');
});
