import { medicineKind } from '@home-safety/domain';
import { expect, test } from '../../support';
import { giveMedicines, logOf, MONDAY, monday, startAdding, tuesday } from './support';

const permissions = ['notifications'];

test('Acceptance check 8: a medicine added for 08:00 reminds at 08:00, and Taken logs the dose', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({ account: member, now: monday('07:40'), permissions });
  await phone.press(/^Medicines/);
  await startAdding(phone, 'Zzyzxamine', '0,5 mg');
  await phone.press(phone.role('radio', 'Every day'));
  await phone.press('Next');
  await phone.press(phone.role('checkbox', '8:00 AM'));
  await phone.press('Next');
  await phone.press('Next');
  await phone.press('Save');
  await expect(phone.text('Next reminder: today at 8:00 AM')).toBeVisible();
  await expect(phone.text('In a browser, reminders come only while this page is open.')).toBeVisible();

  await phone.advanceTo(monday('08:00'));
  const reminder = phone.role('dialog', 'Medicine reminder');
  await expect(reminder).toContainText('Did you take your 8:00 AM medicine?');
  await expect(reminder).toContainText('Zzyzxamine: 0,5 mg');
  await phone.audit('reminder-in-page');
  await phone.tap(reminder.getByRole('button', { name: 'Taken' }));
  await expect(phone.text(/^Taken at 8:0\d\sAM$/)).toBeVisible();
  const [{ id }] = await member.records(medicineKind);
  await expect.poll(() => logOf(member)).toEqual({ [`${MONDAY}.${id}.0`]: 'taken' });

  await phone.press('All my medicines');
  await expect(phone.text('Next reminder: tomorrow at 8:00 AM')).toBeVisible();
  await phone.press('Send a test reminder');
  await expect(phone.text('A test should come in about 10 seconds.')).toBeVisible();
  await phone.context.clock.fastForward(10_000);
  await expect(phone.role('dialog', 'Test reminder')).toBeVisible();
  await phone.press('OK');
});

test('several doses share a reminder, the follow-up names what is left, and both outlast the session', async ({
  openPhone,
  member,
}) => {
  await giveMedicines(member, {
    Aspirin: { times: ['08:00'] },
    Lisinopril: { times: ['08:00'] },
    Metformin: { times: ['08:00', '23:30'] },
  });
  const phone = await openPhone({ account: member, now: monday('07:40'), permissions });
  await phone.press(/^Medicines, Next: 8:00\sAM 3 medicines/);
  await expect(phone.text('Next reminder: today at 8:00 AM')).toBeVisible();

  await phone.advanceTo(monday('08:00'));
  await expect(phone.role('dialog', 'Medicine reminder')).toContainText(
    'Did you take your 8:00 AM medicines?',
  );
  await phone.press('Open');
  await expect(phone.heading('Your doses')).toBeVisible();
  await phone.press('Taken: Aspirin, 8:00 AM');
  await phone.audit('doses-of-a-reminder');
  await phone.press('Back');
  await expect(phone.text('Next reminder: today at 9:00 AM')).toBeVisible();

  await phone.advanceTo(monday('09:00'));
  const followUp = phone.role('dialog', 'Just checking');
  await expect(followUp).toContainText('Lisinopril');
  await expect(followUp).not.toContainText('Aspirin');
  await phone.press('Open');
  await phone.press('All taken');
  await expect(phone.button('All taken')).toBeDisabled();
  await expect.poll(async () => Object.values(await logOf(member))).toEqual(['taken', 'taken', 'taken']);

  await phone.context.route('**/changes*', (route) =>
    route.fulfill({
      status: 401,
      json: { error: { code: 'session_ended', message: 'Please sign in again.' } },
    }),
  );
  await phone.resume();
  await expect(phone.heading("Today's other doses")).toBeVisible();
  await phone.press('Back');
  await expect(phone.button('Sign in')).toBeVisible();

  await phone.advanceTo(monday('23:30'));
  await phone.press('Not now');
  await phone.advanceTo(tuesday('00:30'));
  await expect(followUp).toContainText('Did you take your 11:30 PM medicine?');
  await phone.press('Taken');
  await expect(phone.heading('Yesterday · 11:30 PM')).toBeVisible();
  await expect(phone.text('Taken, marked today')).toBeVisible();
  await phone.audit('doses-after-session-end');
  await phone.press(phone.button('Call Main Street Pharmacy').first());
  await expect.poll(() => phone.handed.dialed).toEqual(['tel:+12125550142']);

  await phone.context.unroute('**/changes*');
  await phone.restart();
  await phone.signIn(member);
  await expect.poll(() => logOf(member)).toMatchObject({ [`${MONDAY}.Metformin.1`]: 'taken' });
});

test('Medicines says when notifications are refused, and once when the time zone changes', async ({
  openPhone,
  member,
}) => {
  await giveMedicines(member, { Lisinopril: { times: ['08:00', '20:00'] } });
  const phone = await openPhone({ account: member, now: monday('10:30'), permissions: [] });
  await phone.press(/^Medicines/);
  await expect(phone.heading('Turn on reminders?')).toBeVisible();
  await phone.audit('medicines-permission');
  await phone.press('Not now');
  await expect(phone.text('Reminders are off')).toBeVisible();
  await phone.press('Taken: Lisinopril, 8:00 AM');

  await phone.page.evaluate(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolvedOptions.call(this), timeZone: 'America/Toronto' };
    };
  });
  await phone.resume();
  await expect(phone.text('Ask a pharmacist about the timing of your medicines.')).toBeVisible();
  await phone.audit('medicines-banners');
  await phone.press('OK');
  await phone.context.grantPermissions(permissions);
  await phone.resume();
  await expect(phone.text('Reminders are off')).toBeHidden();
  await expect(phone.text('Your time zone changed')).toBeHidden();
});
