import { labelsKind } from '@home-safety/domain';
import { SERVER_ERROR, TOO_MANY } from '../../stand-ins/openFda/answer';
import { expect, test } from '../../support';
import { medicineEdits } from './labelData';
import { finishAdding, identitiesOf, LABEL_SERVICE, openAdding, openMedicine, readable } from './support';

test('a label is attached only once it is confirmed, though a combination comes first', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({ account: member });
  await openAdding(phone);
  await phone.field('Medicine name').fill('sample relief 500 mg');
  await expect(phone.button('Sample Relief')).toBeVisible();
  await phone.audit('label-suggestions');
  await phone.tap('Sample Relief');

  const choices = phone.button(/^Sample Relief\. /);
  await expect(choices).toHaveText([
    /Contains Samplophen500 mg/,
    /More than one medicine/,
    /No FDA application number/,
  ]);
  await phone.audit('label-products');
  await phone.tap(choices.nth(1));
  await expect(phone.heading('Check this against your bottle')).toBeVisible();
  await phone.press('Words on the package');
  await expect(phone.text('Sampleine 65 mg 24 Tablets')).toBeVisible();
  await phone.audit('label-confirm');
  await phone.press('No, back to the list');
  await phone.press('None of these');
  await finishAdding(phone);
  await expect.poll(() => identitiesOf(member)).toEqual([{ name: 'Sample Relief', label: null }]);
  expect(await member.records(labelsKind)).toEqual([]);

  await phone.press(/^Sample Relief, /);
  await expect(phone.text('This app gives no medical advice')).toBeVisible();
  await phone.press('Find label');
  await phone.press('Sample Relief');
  await phone.press(choices.first());
  await phone.press('Yes, this matches');
  await expect(phone.text('Sample fever reducer')).toBeVisible();
  await expect.poll(() => identitiesOf(member)).toMatchObject([{ label: { setId: 'sample-relief' } }]);

  await phone.press('Remove this label');
  await phone.press('Remove label');
  await expect(phone.text('No label is attached')).toBeVisible();
  await expect.poll(() => identitiesOf(member)).toMatchObject([{ label: null }]);
});

test('another name, the route and the release form lead to one label', async ({ openPhone, member }) => {
  await member.save(medicineEdits('Big white one'));
  const phone = await openPhone({ account: member });
  await openMedicine(phone, 'Big white one');
  await phone.press('Find label');
  await expect(phone.text('No label was found for “Big white one”')).toBeVisible();
  await phone.press('Look up another name');
  await phone.field('Name to look up').fill('Samploxacin ER');
  await phone.audit('label-no-match');
  await phone.press('Look up');
  await phone.press('Samploxacin');
  await expect(phone.button('In the eye')).toBeVisible();
  await phone.audit('label-routes');
  await phone.press('By mouth');
  await expect(phone.button(/^Sample Clearal\. /)).toHaveText([
    /Tablets · By mouth/,
    /Extended-release, tablets/,
  ]);
  await phone.press(/Extended-release/);
  await phone.press('Yes, this matches');
  await expect
    .poll(() => identitiesOf(member))
    .toEqual([{ name: 'Big white one', label: { setId: 'sample-clearal-er', product: 'Sample Clearal' } }]);
});

test('each failure has its own message, a late reply is dropped, and the medicine saves', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({ account: member });
  await openAdding(phone);
  const name = phone.field('Medicine name');

  // This reply is held back, and the request's own time limit is left to run out.
  await phone.page.route(/label\.json.*slowly/, () => undefined);
  await name.fill('slowly');
  await expect(phone.text('taking too long to answer')).toBeVisible({ timeout: 30_000 });

  const held: (() => Promise<void>)[] = [];
  await phone.page.route(/label\.json.*heart/, (route) => void held.push(() => route.continue()));
  await name.fill('heart');
  await expect.poll(() => held.length).toBe(2);
  await name.fill('painaway');
  const names = phone.button(/^Sample /);
  const painaways = ['Sample Painaway', 'Sample Painaway PM', 'Sample Painaway Cold and Sinus'];
  await expect(names).toContainText(painaways);
  await Promise.all(held.map((release) => release()));
  await phone.page.waitForTimeout(300);
  await expect(names).toContainText(painaways);

  await phone.page.route(LABEL_SERVICE, (route) => route.fulfill(readable(TOO_MANY)));
  await name.fill('Sample Heartwell');
  await expect(phone.text('too many searches')).toBeVisible();
  await phone.page.route(LABEL_SERVICE, (route) => route.abort());
  await phone.press('Next');
  await expect(phone.text("The label service can't be reached")).toBeVisible();
  await phone.page.route(LABEL_SERVICE, (route) => route.fulfill(readable(SERVER_ERROR)));
  await phone.press('Try again');
  await expect(phone.text("isn't working right now")).toBeVisible();
  await phone.audit('label-failed');
  await phone.press('Back');

  await phone.goOffline();
  const asked: string[] = [];
  phone.page.on('request', (request) => LABEL_SERVICE.test(request.url()) && asked.push(request.url()));
  await name.fill('Sample Painaway');
  await expect(phone.text("You're offline, so labels can't be looked up.")).toBeVisible();
  await phone.press('Next');
  await phone.audit('label-offline');
  await phone.press('Go on without a label');
  await finishAdding(phone);
  expect(asked).toEqual([]);
  await phone.goOnline();
  await expect.poll(() => identitiesOf(member)).toEqual([{ name: 'Sample Painaway', label: null }]);
});
