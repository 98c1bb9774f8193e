import {
  answerDoses,
  applyEdit,
  BLANK_MEDICINE,
  dailyScoreKind,
  doseIdOf,
  saveMedicine,
  startOf,
  toEntry,
  wellnessKind,
} from '@home-safety/domain';
import { expect, test } from '../../support';

const DAY = '2026-06-10';
const EVENING = `${DAY}T21:00:00-04:00`;

test('Acceptance check 1: a new member sees a dash, no open fixes and an Invite prompt', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({ account: member });
  await expect(phone.role('img', 'No score yet')).toHaveText('–');
  await expect(phone.button('Action plan, 0 open fixes')).toBeVisible();
  await expect(phone.heading('Your circle')).toBeVisible();
  await expect(phone.button(/^Invite/)).toBeVisible();
  expect(await member.records(dailyScoreKind)).toEqual([]);

  await phone.tap('Trends');
  await expect(phone.text('There is nothing for the last 7 days')).toBeVisible();
  await phone.audit('trends-empty');
});

test('Acceptance check 6: 80 over 120 is not saved, and nothing typed is lost', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({ account: member, now: EVENING });
  const saved = async () => (await member.records(wellnessKind)).map((record) => record.values);
  await phone.tap('Daily check-in');
  await phone.audit('check-in-empty');
  await phone.tap('Save');
  await expect(phone.text('Choose a face or fill in one box')).toBeInViewport();

  await phone.tap(phone.role('radio', 'Good'));
  await phone.field('Weight in pounds').fill('152,4');
  await phone.field('Top number').fill('80');
  await phone.field('Lower number').fill('120');
  await phone.tap('Save');
  await expect(phone.text(/^Lower number must be smaller$/)).toBeInViewport();
  await phone.audit('check-in-refused');
  await phone.tap('Back');
  await phone.tap('Stay here');
  await expect(phone.field('Weight in pounds')).toHaveValue('152,4');
  expect(await saved()).toEqual([]);

  await phone.field('Top number').fill('120');
  await phone.field('Lower number').fill('80');
  await phone.tap('Save');
  await expect(phone.text('Checked in today')).toBeVisible();
  const first = { date: DAY, mood: 4, weightKg: 69.1275, pressure: { systolic: 120, diastolic: 80 } };
  await expect.poll(saved).toMatchObject([first]);

  await test.step('a second check-in edits the first, and the weight does not drift in another unit', async () => {
    await phone.tap('Settings');
    await phone.tap(phone.role('radio', 'Kilograms'));
    await phone.tap('Back');
    await phone.tap('Daily check-in');
    await expect(phone.field('Weight in kilograms')).toHaveValue('69.1');
    await expect(phone.role('radio', 'Good')).toBeChecked();
    await phone.field('Note').fill('Walked to the park.');
    await phone.tap('Save');
    await expect.poll(saved).toMatchObject([{ ...first, note: 'Walked to the park.' }]);
  });
});

test('Acceptance check 7: 6,000 steps, 8 hours, a check-in and 2 of 2 doses score 85', async ({
  openPhone,
  member,
  accounts,
}) => {
  const added = startOf('2026-06-08');
  const draft = {
    ...BLANK_MEDICINE,
    name: 'Sample',
    doseText: '1 tablet',
    howOften: 'daily',
    times: ['08:00', '20:00'],
  };
  const [medicine] = saveMedicine({ medicines: [], logs: [] }, { id: 'm1', draft }, added);
  const medicines = [toEntry(applyEdit(undefined, medicine, { now: added, deviceId: 'test' }))];
  const doseIds = [0, 1].map((slot) => doseIdOf(DAY, 'm1', slot));
  await member.save([
    medicine,
    ...answerDoses({ medicines, logs: [] }, { doseIds, answer: 'taken' }, Date.parse(EVENING)),
  ]);
  await accounts.helper(member);

  const phone = await openPhone({ account: member, now: EVENING });
  await expect(phone.role('img', '20 out of 100')).toBeVisible();
  await phone.tap('Daily check-in');
  await phone.field('Steps today').fill('6,000');
  await phone.field('Hours of sleep').fill('8');
  await phone.tap('Save');
  await expect(phone.role('img', '85 out of 100')).toHaveText('85');
  await expect(phone.text('Nice work moving today.')).toBeVisible();
  await phone.audit('home-score');
  const scores = async () =>
    (await member.records(dailyScoreKind)).map(({ id, values }) => ({ id, ...values }));
  const kept = [
    { id: DAY, score: { value: 85, parts: { steps: 25, sleep: 25, checkIn: 15, doses: 20, fix: 0 } } },
  ];
  await expect.poll(scores).toEqual(kept);

  await phone.tap('Share my check-in');
  await phone.tap('Preview');
  await expect(phone.text('Steps: 6,000')).toBeVisible();
  await expect(phone.text('Sleep: 8 hours')).toBeVisible();
  await phone.restart();

  await phone.advanceTo('2026-06-11T00:01:00-04:00');
  await expect(phone.role('img', 'No score yet')).toBeVisible();
  expect(await scores()).toEqual(kept);
});
