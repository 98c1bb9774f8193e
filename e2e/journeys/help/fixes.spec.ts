import { randomUUID } from 'node:crypto';
import { expect, JOURNEY_PASSWORD, test } from '../../support';
import { answerAll, BAR, checkEdits, choosePhoto, MAT } from '../safety/steps';
import { boardOf } from './support';

const newPerson = () => ({ email: `${randomUUID().slice(0, 8)}@example.com`, password: JOURNEY_PASSWORD });
const about = (label: string, title: string) => new RegExp(`^${label}: ${title}`);

async function fillSignUp(site, name: string, { email, password }) {
  await site.field('Your name').fill(name);
  await site.field('Email').fill(email);
  await site.field('Password').fill(password);
}

test('from no accounts to a fixed hazard: sign up, check, invite, claim, done, and the chart drops', async ({
  openPhone,
}) => {
  const [member, helper] = [newPerson(), newPerson()];
  const ruth = await openPhone({ path: '/' });
  await ruth.tap(ruth.role('link', 'Make an account'));
  await fillSignUp(ruth, 'Ruth', member);
  await ruth.press('Make my account');
  await ruth.press('Fill in a free code');
  await expect(ruth.field('Plan code')).not.toBeEmpty();
  await Promise.all([ruth.page.waitForResponse('**/account/plan'), ruth.press('Start my plan')]);
  await ruth.restart();
  await ruth.signIn(member);

  await ruth.press(/^Safety check/);
  await ruth.press(/^Bathroom/);
  await answerAll(ruth, 'bathroom', { 'no-bath-grab-bar': 'yes', 'slick-tub': 'yes' });
  await ruth.press('Skip the photo');
  await ruth.press('See my action plan');
  await ruth.press(about('Ask for help', BAR));
  await ruth.press('Send request');
  await ruth.press('Invite someone');
  await ruth.field('Their name').fill('Sam');
  await ruth.tap(ruth.role('radio', 'Family'));
  await ruth.press('Make the invite');
  await ruth.press('Send the invite');
  await expect.poll(() => ruth.handed.shared).toHaveLength(1);

  const sam = await openPhone({ path: /\/join\/\w+/.exec(ruth.handed.shared[0].text)[0] });
  await fillSignUp(sam, 'Sam', helper);
  await sam.press('Make my account and join');
  await expect(sam.heading("You are in Ruth's circle")).toBeVisible();
  await sam.restart();
  await sam.signIn(helper);
  await sam.press(`Ruth asked for help, ${BAR}`);
  await expect(sam.text('What to do')).toBeVisible();
  await sam.audit('help-request-fix');
  await sam.press('I can help');
  await expect(sam.text('Claimed by you')).toBeVisible();

  await ruth.restart();
  await ruth.press('Action plan, 2 open fixes');
  await expect(ruth.text('Claimed by Sam')).toBeVisible();
  await ruth.audit('plan-with-helper');
  await ruth.press('Safety history');
  await expect(ruth.role('img', /2 fixes are open today/)).toBeVisible();
  await ruth.press('Back');
  await ruth.press(about('See help request', BAR));
  await ruth.press('Mark done');
  await ruth.audit('help-request-done');
  await ruth.press('Mark the fix done');
  await expect(sam.text(/^You helped/)).toBeVisible();
  await ruth.press('Back');
  await ruth.press('Safety history');
  await expect(ruth.role('img', /1 fix is open today/)).toBeVisible();
});

test('a photo goes only by choice, "Not sure" asks for a look, and closing a fix offers to close its request', async ({
  openPhone,
  member,
  accounts,
}) => {
  const helper = await accounts.helper(member);
  await member.save(checkEdits('bathroom', { 'slick-tub': 'yes', 'no-gfci': 'unsure' }));
  const ruth = await openPhone({ account: member });
  await ruth.press('Action plan, 1 open fix');
  await ruth.press(new RegExp(`^${MAT}`));
  await choosePhoto(ruth);
  await expect(ruth.role('img', 'The fix')).toBeVisible();
  await ruth.press(about('Ask for help', MAT));
  const photo = 'Photo for this request';
  await expect(ruth.role('switch', 'Include the photo')).not.toBeChecked();
  await expect(ruth.role('img', photo)).toHaveCount(0);
  await ruth.tap(ruth.role('switch', 'Include the photo'));
  await expect(ruth.role('img', photo)).toBeVisible();
  await ruth.audit('help-ask-fix');
  await ruth.press('Send request');
  await expect.poll(() => boardOf(member)).toMatchObject([{ subject: { room: 'Bathroom' } }]);

  const sam = await openPhone({ account: helper });
  await sam.press(`Ruth asked for help, ${MAT}`);
  await expect.poll(() => sam.role('img', photo).evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await sam.press('I can help');
  await expect(ruth.text('Claimed by Sam')).toBeVisible();

  await ruth.press('Back');
  await ruth.press(about('Mark done', MAT));
  await expect(ruth.text('Sam has claimed this on the help board.')).toBeVisible();
  await ruth.press('Mark the request done');
  await ruth.press('Back');
  await ruth.press('Back');
  await ruth.press(/^Safety check/);
  await ruth.press(/^Take another look/);
  await ruth.press(/^Ask for help/);
  await ruth.press('Send request');
  await expect
    .poll(() => boardOf(member))
    .toMatchObject([
      { status: 'done' },
      { title: expect.stringMatching(/^Could you take a look\?/), photoKey: null },
    ]);
});
