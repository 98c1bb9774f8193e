import { questionsOfRoom } from '@home-safety/domain';
import { expect, type Phone, test } from '../support';
import { boardOf } from './help/support';
import { giveMedicines, logOf, monday } from './medicines/support';
import { BAR, expectPlan, MAT, OUTLETS, THREE_HAZARDS } from './safety/steps';

const MOST_TABS = 60;

/** Real keys only: nothing here clicks a control or hands it the focus. */
function keysOf(phone: Phone) {
  const { keyboard } = phone.page;
  const hasFocus = (control) => control.evaluate((element) => element === document.activeElement);
  async function tabTo(control) {
    await expect(control).toBeEnabled();
    for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus(control)); tabs++) await keyboard.press('Tab');
    await expect(control).toBeFocused();
    await expect(control).toBeInViewport();
  }
  return {
    keyboard,
    async press(name) {
      await tabTo(phone.button(name).first());
      await keyboard.press('Enter');
    },
    async choose(role, name) {
      await tabTo(phone.role(role, name));
      await keyboard.press('Space');
    },
    async type(label, text) {
      await tabTo(phone.field(label));
      await keyboard.type(text);
    },
  };
}

test('by keyboard alone: sign in, check a room, order the plan, finish a fix and ask for help', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone();
  const { keyboard, press, type } = keysOf(phone);
  await type('Email', member.email);
  await type('Password', member.password);
  await keyboard.press('Enter');

  await press(/^Safety check/);
  await press(/^Bathroom/);
  for (const { id, ask } of questionsOfRoom('bathroom')) {
    await phone.heading(ask).waitFor();
    await press(id in THREE_HAZARDS ? 'Yes' : 'No');
  }
  await press('Skip the photo');
  await press('See my action plan');

  await test.step('the focus stays with a card that moves', async () => {
    await press(new RegExp(`^Down: ${BAR}`));
    await expectPlan(phone, [MAT, BAR, OUTLETS]);
    await keyboard.press('Enter');
    await expectPlan(phone, [MAT, OUTLETS, BAR]);
  });

  await test.step('Undo is the next stop after Mark done', async () => {
    await press(new RegExp(`^Mark done: ${OUTLETS}`));
    await expectPlan(phone, [MAT, BAR]);
    await keyboard.press('Tab');
    await expect(phone.button(/^Undo/)).toBeFocused();
  });

  await press(`Ask for help: ${BAR}`);
  await press('Send request');
  await expect.poll(() => boardOf(member)).toMatchObject([{ title: BAR }]);
});

test('by keyboard alone: add a medicine, take it, call the pharmacy, and leave a dialog', async ({
  openPhone,
  member,
}) => {
  await giveMedicines(member, {});
  const phone = await openPhone({ account: member, now: monday('07:30'), permissions: ['notifications'] });
  const { keyboard, press, choose, type } = keysOf(phone);

  await press(/^Medicines/);
  await press('Add a medicine');
  await type('Medicine name', 'Lisinopril');
  await press('Next');
  await press(/^(Go on without a label|None of these)/);
  await type('Dose', '10 mg');
  await press('Next');
  await choose('radio', 'Every day');
  await press('Next');
  await choose('checkbox', '8:00 AM');
  await press('Next');
  await phone.field('Prescription number').waitFor();
  await press('Next');
  await press('Save');

  await press('Taken: Lisinopril, 8:00 AM');
  await expect.poll(async () => Object.values(await logOf(member))).toEqual(['taken']);
  await press(/^Call /);
  await expect.poll(() => phone.handed.dialed).toHaveLength(1);
  await press('Back');

  await press(/^Lisinopril, 10 mg/);
  await press('Delete this medicine');
  await phone.role('dialog').waitFor();
  await keyboard.press('Escape');
  await expect(phone.button('Delete this medicine')).toBeFocused();
});
