import { expect, test } from '../../support';
import { REAL_RECORDS } from './labelData';
import { finishAdding, openAdding, serveLabels } from './support';

test.skip(REAL_RECORDS.length === 0, 'Needs LABELS_FILE, with Advil and warfarin among its records.');

test('plain Advil is kept apart from its combinations, and warfarin shows its boxed warning', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({ account: member });
  await serveLabels(phone, REAL_RECORDS);
  await openAdding(phone);
  await phone.field('Medicine name').fill('advil');
  await phone.press('Show others');
  await expect(phone.button(/Advil/).first()).toHaveAccessibleName('Advil');
  await expect(phone.button('Advil PM')).toBeVisible();
  await expect(phone.button('Advil Cold and Sinus')).toBeVisible();
  await phone.press('Advil');

  const plain = phone.button(/^Advil\. Contains Ibuprofen( Sodium)?\. /);
  await expect(plain).toHaveCount(3);
  await expect(phone.button(/Advil/)).toHaveCount(3);
  await phone.audit('real-advil-products');
  await phone.press(plain.first());
  await phone.audit('real-advil-confirm');
  await phone.press('Yes, this matches');
  await finishAdding(phone);
  await phone.press(/^Advil, /);
  await phone.audit('real-advil');
  await phone.press('Warnings');
  await expect(phone.text('Stomach bleeding warning:')).toBeVisible();
  await phone.audit('real-advil-warnings');
  await phone.press('Back');
  await phone.heading('Advil').waitFor();
  await phone.press('Back');

  await phone.press('Add a medicine');
  await phone.field('Medicine name').fill('Warfarin 5mg');
  await phone.press('Warfarin Sodium');
  await phone.press(/^Warfarin Sodium\. /);
  await phone.audit('real-warfarin-confirm');
  await phone.press('Yes, this matches');
  await finishAdding(phone);
  await phone.press(/^Warfarin Sodium, /);
  await expect(
    phone.text('WARNING: BLEEDING RISK Warfarin sodium can cause major or fatal bleeding'),
  ).toBeVisible();
  await phone.audit('real-warfarin');
  await phone.press('Keep reading: Written for patients');
  await phone.audit('real-warfarin-guide');
});
