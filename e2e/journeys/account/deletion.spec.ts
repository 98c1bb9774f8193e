import { format } from 'date-fns';
import { expect, test } from '../../support';
import { readDisk } from './disk';

test('A deletion request locks the account, shows its date and wipes every device', async ({
  openPhone,
  member,
}) => {
  await member.addHistory();
  const timezoneId = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const phone = await openPhone({ account: member, timezoneId });
  const tablet = await openPhone({ account: member, timezoneId });
  await expect(tablet.text('Everything is saved and sent.')).toBeVisible();
  expect(JSON.stringify(await readDisk(tablet.page))).toContain(`account/${member.id}/shelf`);

  await phone.tap('Settings');
  await phone.tap('Request data deletion');
  await phone.goOffline();
  await expect(phone.button('Delete my data')).toBeDisabled();
  await phone.audit('deletion-offline');
  await phone.goOnline();
  await phone.tap('Delete my data');
  await phone.audit('deletion-confirm');
  await phone.tap('Yes, delete it');

  const locked = `You asked us to delete your data on ${format(new Date(), 'MMMM d')}`;
  await expect(phone.text(locked)).toBeVisible();
  await tablet.resume();
  for (const device of [phone, tablet]) {
    await expect(device.text(locked)).toBeVisible();
    await expect.poll(async () => JSON.stringify(await readDisk(device.page))).not.toContain(member.id);
  }

  const another = await openPhone({ timezoneId });
  await another.trySignIn(member);
  await expect(another.text(locked)).toBeVisible();
});
