import { pharmaciesKind } from '@home-safety/domain';
import { expect, test } from '../../support';
import { medicineEdits } from '../labels/labelData';

const MAIN = 'tel:+12125550142,3';
const MAIL = 'tel:+18005556337';

test('Acceptance check 12: one tap opens the dialer with the pharmacy’s number, offline too', async ({
  openPhone,
  member,
}) => {
  await member.save([
    ...medicineEdits('Hydrochlorothiazide', {
      doseText: '12.5 mg, one capsule',
      prescriptionNumber: '6204817-03',
    }),
    ...medicineEdits('Warfarin'),
  ]);
  const phone = await openPhone({ account: member });
  await phone.press(/^Medicines/);
  await phone.button(/^Warfarin, /).waitFor();
  await phone.goOffline();
  await phone.press('Pharmacies');
  await phone.audit('pharmacies-empty');

  await phone.press('Add your pharmacy');
  await phone.field('Phone number').fill('ask at the desk');
  await phone.press('Save');
  await expect(phone.text('Type the name of the pharmacy.')).toBeVisible();
  await expect(phone.text('There is no phone number here.')).toBeVisible();
  await expect(phone.field('Phone number')).toHaveValue('ask at the desk');
  await phone.audit('pharmacy-refused');
  await phone.field('Pharmacy name').fill('Main Street Pharmacy');
  await phone.field('Phone number').fill('212.555.0142 x3');
  await expect(phone.text('(212) 555-0142 ext. 3')).toBeVisible();
  await phone.press('Save');

  async function call(button: string, uri: string, shows: string[]) {
    const before = phone.handed.dialed.length;
    await phone.button(button).dblclick();
    for (const text of shows) await expect(phone.text(text)).toBeVisible();
    await phone.button('Call again').waitFor();
    expect(phone.handed.dialed.slice(before)).toEqual([uri]);
  }

  await call('Call Main Street Pharmacy', MAIN, [
    'then extension 3',
    'Hydrochlorothiazide',
    '6204817-03',
    'Warfarin',
  ]);
  await phone.audit('pharmacy-call');
  await phone.restart();
  await phone.audit('home-pharmacy');
  await call('Call pharmacy: Main Street Pharmacy', MAIN, ['(212) 555-0142']);
  await phone.press('Back');
  await phone.press(/^Medicines/);
  await call('Call Main Street Pharmacy', MAIN, ['(212) 555-0142']);
  await phone.press('Back');

  await phone.press(/^Warfarin, /);
  await phone.press('Change this medicine');
  await phone.press(/^Pharmacy/);
  await phone.press('Add a pharmacy');
  await phone.field('Pharmacy name').fill('Mail order');
  await phone.field('Phone number').fill('1-800-555-MEDS');
  await phone.audit('pharmacy-edit');
  await phone.press('Save');
  await expect(phone.role('radio', 'Mail order')).toBeChecked();
  await phone.audit('pharmacy-chooser');
  await phone.press('Next');
  await phone.press('Save');
  await call('Call Mail order', MAIL, ['(800) 555-6337', 'Warfarin', '5 mg']);
  await expect(phone.text('Hydrochlorothiazide')).toHaveCount(0);

  await phone.restart();
  await phone.press(/^Pharmacies/);
  await phone.audit('pharmacies');
  await phone.press('Change Mail order');
  await phone.tap(phone.role('switch', /^My usual pharmacy/));
  await phone.press('Save');
  await expect(phone.button(/^Call /).first()).toHaveAccessibleName('Call Mail order');
  await phone.press('Change Mail order');
  await phone.press('Remove pharmacy');
  await phone.press('Remove');
  await expect(phone.button(/^Call /)).toHaveCount(1);

  await phone.goOnline();
  await expect
    .poll(async () => (await member.records(pharmaciesKind)).filter(({ values }) => !values.removed))
    .toMatchObject([{ values: { name: 'Main Street Pharmacy', dialUri: MAIN } }]);
});
