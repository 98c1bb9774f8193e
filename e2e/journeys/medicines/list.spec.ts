import { medicineKind } from '@home-safety/domain';
import { expect, test } from '../../support';
import { giveMedicines, logOf, MONDAY, monday, startAdding, tuesday } from './support';

const permissions = ['notifications'];

test('a day on the list: marking, Undo, an early dose, offline, and correcting yesterday', async ({
  openPhone,
  member,
}) => {
  await giveMedicines(member, {
    Atorvastatin: { times: ['19:00'], doseText: '20 mg, one tablet' },
    Hydrochlorothiazide: { times: ['11:00', '19:00'] },
    Methotrexate: { howOften: 'someDays', weekdays: [5], times: ['19:00'] },
    Tylenol: { howOften: 'noReminders', doseText: 'Two tablets' },
    Warfarin: { times: ['22:00'], doseText: '5 mg' },
  });
  const phone = await openPhone({ account: member, now: monday('19:10'), permissions });
  await expect(phone.button(/^Medicines, Due 7:00\sPM 2 medicines 1 not marked/)).toBeVisible();
  await phone.audit('home-with-doses');
  await phone.press(/^Medicines/);
  await expect(phone.text('Today: 0 of 4 taken')).toBeVisible();
  await expect(phone.text('Did you take this at 11:00 AM?')).toBeVisible();
  await expect(phone.button('Call Main Street Pharmacy')).toHaveCount(2);
  await expect(phone.button(/^Taken: (Methotrexate|Tylenol)/)).toHaveCount(0);

  await phone.goOffline();
  const first = phone.button('Taken: Atorvastatin, 7:00 PM');
  const second = phone.button('Taken: Hydrochlorothiazide, 7:00 PM');
  await first.scrollIntoViewIfNeeded();
  const place = await second.boundingBox();
  await first.dblclick();
  await expect(phone.text(/^Taken at 7:1\d\sPM$/)).toHaveCount(1);
  expect(await second.boundingBox()).toEqual(place);
  await phone.press('Not taking this one: Hydrochlorothiazide, 7:00 PM');
  await phone.audit('medicines-full');
  await phone.press('Undo: Hydrochlorothiazide, 7:00 PM');
  await expect(second).toBeVisible();

  await phone.press(/^Warfarin, 10:00\sPM/);
  await phone.press('Taken: Warfarin, 10:00 PM');
  await expect(phone.role('dialog')).toContainText('Warfarin is not due until today at 10:00 PM.');
  await phone.press('Cancel');
  await phone.press('Taken: Warfarin, 10:00 PM');
  await phone.press('Yes, I took it');
  await expect(phone.button('Undo: Warfarin, 10:00 PM')).toBeVisible();

  await phone.advanceTo(tuesday('09:00'));
  await phone.restart();
  await phone.goOnline();
  await phone.press(/^Medicines/);
  await phone.press('Last 7 days');
  await expect(phone.heading('Yesterday · 2 of 4 taken')).toBeVisible();
  await phone.audit('dose-history');
  await expect.poll(() => logOf(member)).toMatchObject({ [`${MONDAY}.Hydrochlorothiazide.0`]: 'skipped' });
  await phone.press(/^Hydrochlorothiazide, 11:00\sAM.*Not marked/);
  await expect(phone.text('Did you take this yesterday at 11:00 AM?')).toBeVisible();
  await phone.press('Taken: Hydrochlorothiazide, 11:00 AM');
  await phone.press('Back');
  await expect(phone.heading('Yesterday · 3 of 4 taken')).toBeVisible();
  await expect
    .poll(() => logOf(member))
    .toMatchObject({ [`${MONDAY}.Hydrochlorothiazide.0`]: 'taken', [`${MONDAY}.Warfarin.0`]: 'taken' });
});

test('adding a weekly medicine, changing it after its dose, and deleting it', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({ account: member, now: monday('07:00'), permissions });
  await phone.press('Medicines, Add your first');
  await phone.audit('medicines-empty');
  await phone.goOffline();
  await startAdding(phone, 'Methotrexate', '2,5 mg × 4');

  await expect(phone.role('radio').and(phone.page.locator('[aria-checked=true]'))).toHaveCount(0);
  await phone.press('Next');
  await expect(phone.text('Choose how often you take it.')).toBeVisible();
  await phone.audit('edit-how-often');
  await phone.press(phone.role('radio', 'Certain days of the week'));
  await phone.press('Next');
  await phone.press(phone.role('checkbox', 'Mondays'));
  await phone.press('Next');
  await phone.press('Another time');
  await phone.field('Hour').fill('7');
  await phone.field('Minutes').fill('45');
  await phone.press('Add this time');
  await expect(phone.text('Choose AM or PM.')).toBeVisible();
  await phone.audit('edit-other-time');
  await phone.press(phone.role('radio', /^AM/));
  await phone.press('Add this time');
  await expect(phone.role('checkbox', '7:45 AM')).toBeChecked();
  await phone.audit('edit-times');
  await phone.press('Next');
  await phone.field('Prescription number').fill('RX 0042');
  await phone.press('Next');
  await expect(phone.text('Only on Mondays, at 7:45 AM')).toBeVisible();
  await expect(phone.text('Next dose: today at 7:45 AM')).toBeVisible();
  await phone.audit('edit-review');
  await phone.button('Save').dblclick();
  await expect(phone.text('Methotrexate is saved.')).toBeVisible();
  await phone.press('Taken: Methotrexate, 7:45 AM');

  await phone.press('Add a medicine');
  await phone.field('Medicine name').fill(' METHOTREXATE');
  await phone.press('Next');
  await expect(phone.role('dialog', 'Methotrexate is already on your list')).toBeVisible();
  await phone.press('Go back');
  await phone.press('Back');
  await phone.press('Leave');

  await phone.press(/^Methotrexate, 2,5 mg × 4/);
  await phone.press('Change this medicine');
  await phone.press(/^Dose/);
  await phone.field('Dose').fill('');
  await phone.press('Back');
  await expect(phone.button('Dose, 2,5 mg × 4')).toBeVisible();
  await phone.press(/^Times/);
  await phone.press(phone.role('checkbox', '7:45 AM'));
  await phone.press(phone.role('checkbox', '12:00 PM'));
  await phone.press('Next');
  await expect(phone.text('This change starts tomorrow.')).toBeVisible();
  await expect(phone.text('Next dose: January 11 at 12:00 PM')).toBeVisible();
  await phone.press('Save');
  await expect(phone.text('Methotrexate is saved.')).toBeVisible();
  await expect(phone.text("Today's list has it at 7:45 AM.")).toBeVisible();
  await phone.audit('medicine');

  await phone.press('Delete this medicine');
  await phone.press('Delete');
  await expect(phone.heading('No medicines yet')).toBeVisible();
  await expect(phone.text(/^Taken at 7:0\d\sAM$/)).toBeVisible();
  await phone.goOnline();
  await expect.poll(async () => Object.values(await logOf(member))).toEqual(['taken']);
  expect(await member.records(medicineKind)).toMatchObject([
    { values: { removed: true, doseText: '2,5 mg × 4', prescriptionNumber: 'RX 0042' } },
  ]);
});

test('"Show my list" has every medicine and pharmacy, and markup stays text when printed', async ({
  openPhone,
  member,
}) => {
  const name = '<img src=x> & "Co"';
  const doseText = '<b>5</b> mg </p><script>1</script>';
  await giveMedicines(member, {
    marked: { name, doseText, howOften: 'noReminders' },
    Warfarin: { times: ['08:00', '20:00'], doseText: '5 mg', prescriptionNumber: 'RX 4400' },
  });
  const phone = await openPhone({ account: member, now: monday('12:00'), permissions });
  await phone.press(/^Medicines/);
  await phone.press('Show my list');
  await expect(phone.heading(name)).toBeVisible();
  await phone.audit('my-list');

  const paper = await phone.print();
  await expect(paper.locator('img, b, script')).toHaveCount(0);
  for (const words of [name, doseText, 'Every day at 8:00 AM and 8:00 PM', 'RX 4400', '(212) 555-0142'])
    await expect(paper.locator('body')).toContainText(words);
});
