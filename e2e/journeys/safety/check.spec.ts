import { answerKind, checkKind, fixKind, questionsOfRoom } from '@home-safety/domain';
import { expect, test } from '../../support';
import { answerAll, BAR, expectPlan, MAT, OUTLETS, THREE_HAZARDS } from './steps';

const QUESTIONS = questionsOfRoom('bathroom');

test('Acceptance check 3: a bathroom check with three Yes answers gives fixes 1 to 3', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({ account: member });
  await phone.tap('Action plan, 0 open fixes');
  await phone.audit('plan-empty');
  await phone.tap('Check a room');
  await phone.audit('rooms-new');
  await phone.goOffline();
  await phone.tap(/^Bathroom, Not checked yet/);
  await phone.audit('question');
  await phone.tap(/^Read aloud/);
  await expect.poll(() => phone.handed.spoken.join(' ')).toContain(QUESTIONS[0].ask);

  await test.step('a double tap answers one question', async () => {
    await phone.button('Yes').dblclick({ delay: 60 });
    await expect(phone.text('Question 2 of 13')).toBeVisible();
    await expect(phone.button('Yes')).toBeVisible();
  });

  await test.step('Back changes an answer, which withdraws its fix', async () => {
    await answerAll(
      phone,
      'bathroom',
      { 'slick-tub': 'yes', 'bath-hard-to-enter': 'yes' },
      { from: 1, to: 3 },
    );
    await phone.heading(QUESTIONS[3].ask).waitFor();
    await phone.tap('Back');
    await expect(phone.button('Yes, your answer')).toBeVisible();
    await phone.tap('No');
    await phone.tap('Finish later');
  });

  await test.step('the check resumes after a restart', async () => {
    await phone.restart();
    await expect(phone.button('Action plan, 2 open fixes')).toBeVisible();
    await phone.tap('Safety check, Continue');
    await expect(phone.text('3 of 13 answered')).toBeVisible();
    await phone.tap('Continue: Bathroom');
    await answerAll(phone, 'bathroom', { ...THREE_HAZARDS, 'loose-rug': 'unsure' }, { from: 3 });
  });

  await phone.button('Skip the photo').waitFor();
  await phone.audit('photo-step');
  await phone.tap('Skip the photo');
  await expect(phone.heading('3 hazards found')).toBeVisible();
  await expect(phone.heading('Take another look')).toBeVisible();
  await phone.audit('summary');
  await phone.tap('See my action plan');
  await expectPlan(phone, [BAR, MAT, OUTLETS]);
  await expect(phone.text("Shock risk. Don't wait.")).toBeVisible();
  await phone.audit('plan');

  await test.step('it reaches the server once, and a second device', async () => {
    await phone.restart();
    await phone.goOnline();
    await expect(phone.text('Everything is saved and sent.')).toBeVisible();
    expect(await member.records(checkKind)).toHaveLength(1);
    expect(await member.records(answerKind)).toHaveLength(13);
    expect(await member.records(fixKind)).toHaveLength(4);
    const tablet = await openPhone({ account: member });
    await tablet.tap('Action plan, 3 open fixes');
    await expectPlan(tablet, [BAR, MAT, OUTLETS]);
  });

  await test.step('Not sure waits under "Take another look" until it is answered', async () => {
    await phone.tap(/^Safety check/);
    await phone.button('Bathroom, Checked today, 3 open fixes, 1 not sure').waitFor();
    await phone.audit('rooms');
    await phone.tap(/^Take another look/);
    await phone.audit('second-look');
    await phone.tap(/^Answer now/);
    await phone.tap('Yes');
    await expect(phone.text('Its fix is on your action plan.')).toBeVisible();
    await phone.tap('Back');
    await expect(phone.button('Bathroom, Checked today, 4 open fixes')).toBeVisible();
    await expect(phone.button(/^Take another look/)).toBeHidden();
  });
});

test('The longest question and its three answers are in view on a small phone, and at 200% on a usual one', async ({
  openPhone,
  member,
}) => {
  const longest = QUESTIONS.reduce((most, each) => (each.ask.length > most.ask.length ? each : most));
  const phone = await openPhone({ account: member });
  await phone.tap(/^Safety check/);
  await phone.tap(/^Bathroom,/);
  await answerAll(phone, 'bathroom', {}, { to: QUESTIONS.indexOf(longest) });
  for (const [width, height, scale] of [
    [360, 640, 1],
    [375, 667, 1.35],
    [390, 844, 2],
  ]) {
    await phone.page.setViewportSize({ width, height });
    await phone.page.evaluate((size) => (document.documentElement.style.fontSize = size), `${16 * scale}px`);
    await expect(phone.text(longest.why)).toHaveCSS('font-size', `${20 * scale}px`);
    for (const part of [phone.heading(longest.ask), ...['Yes', 'No', 'Not sure'].map((a) => phone.button(a))])
      await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test('A whole home with two bathrooms is checked offline at 200% text, and a re-check makes no duplicate', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({ account: member, large: true });
  await phone.goOffline();
  await phone.tap(/^Safety check/);
  const finish = async (heading) => {
    await phone.press('Skip the photo');
    await expect(phone.heading(heading)).toBeVisible();
    await phone.press('Check another room');
  };

  await phone.press('Add another room');
  await phone.field('Name of the room').fill(' bathroom ');
  await phone.press('Add and start the check');
  await expect(phone.text('Choose the kind of room.')).toBeVisible();
  await expect(phone.text('You already have a room called "Bathroom".')).toBeVisible();
  await phone.audit('room-form');
  await phone.tap(phone.role('radio', 'Bathroom'));
  await phone.field('Name of the room').fill('Upstairs  bathroom ');
  await phone.press('Add and start the check');
  await answerAll(phone, 'bathroom', THREE_HAZARDS);
  await finish('3 hazards found');

  const rooms = {
    Bathroom: ['bathroom', { 'slick-tub': 'yes' }],
    Bedroom: ['bedroom', { 'loose-rug': 'yes' }],
    Kitchen: ['kitchen', { 'loose-rug': 'yes' }],
    'Living room': ['living_room', { 'cord-under-rug': 'yes' }],
    'Stairs and hall': ['stairs_hall', { 'loose-handrail': 'yes' }],
    Entry: ['entry'],
    'Other room': ['other'],
    'Whole home': ['whole_home', { 'smoke-alarm-dead': 'yes' }],
  };
  for (const [name, [roomId, answers]] of Object.entries(rooms)) {
    await phone.press(new RegExp(`^${name},`));
    await answerAll(phone, roomId, answers);
    await finish(answers ? '1 hazard found' : 'No hazards found');
  }
  await expect(phone.button('Entry, Checked today, All clear')).toBeVisible();

  await phone.press('Rename or hide a room');
  await phone.press('Bathroom');
  await phone.field('Name of the room').fill('Downstairs bathroom');
  await phone.press('Save');
  await phone.press('Other room');
  await phone.press('Hide this room');
  await phone.button('Show this room again').waitFor();
  await phone.press('Back');
  await phone.button('Other room, Hidden from your list').waitFor();
  await phone.press('Back');
  await expect(phone.button('Downstairs bathroom, Checked today, 1 open fix')).toBeVisible();
  await expect(phone.button(/^Other room/)).toBeHidden();

  await phone.press('Upstairs bathroom, Checked today, 3 open fixes');
  await expect(phone.text('Last time you said Yes. This fix is still open.')).toBeVisible();
  await phone.audit('question-again');
  await answerAll(phone, 'bathroom', { 'no-bath-grab-bar': 'yes' }, { to: 2 });
  await expect(phone.role('dialog', 'Mark this fixed?')).toContainText(MAT);
  await phone.press('Mark it fixed');
  await answerAll(phone, 'bathroom', THREE_HAZARDS, { from: 2 });
  await phone.press('Skip the photo');
  await expect(phone.heading('Fixed since last time')).toBeVisible();
  await phone.press('See my action plan');
  await expect(phone.text('8 open fixes. Start with the top one.')).toBeVisible();

  await phone.restart();
  await phone.goOnline();
  await expect(phone.text('Everything is saved and sent.')).toBeVisible();
  expect(await member.records(checkKind)).toHaveLength(10);
  expect(await member.records(fixKind)).toHaveLength(9);
});
