import path from 'node:path';
import { wellnessKind } from '@home-safety/domain';
import { safetySample } from '@home-safety/domain/src/samples/safety';
import { expect, type Phone, test } from '../../support';
import { dialogButton, feedOf, personId, post, posts } from './support';

const OFFLINE = "You're offline; we'll send this when you're back.";
const PICTURE = path.join(import.meta.dirname, '../../../mobile/assets/icon.png');

async function startSharing(phone: Phone, type: RegExp) {
  await phone.press('Share something');
  await phone.press(type);
}

async function previewAndSend(phone: Phone) {
  await phone.press('Preview');
  await phone.press('Send');
}

test('Acceptance check 9: an offline check-in reaches the server, and the feed only if it was shared', async ({
  openPhone,
  member,
  accounts,
}) => {
  const samAccount = await accounts.helper(member, 'Sam');
  const ruth = await openPhone({ account: member });
  await expect(ruth.button('Sam')).toBeVisible();
  await ruth.goOffline();
  await ruth.press('Daily check-in');
  await ruth.field('Steps today').fill('4200');
  await ruth.press('Save');
  await expect(ruth.text('Checked in today')).toBeVisible();
  expect(await member.records(wellnessKind)).toEqual([]);
  await ruth.goOnline();
  await expect.poll(() => member.records(wellnessKind)).toMatchObject([{ values: { steps: 4200 } }]);

  const sam = await openPhone({ account: samAccount });
  await sam.press(/^Circle feed/);
  await expect(sam.heading('Nothing shared yet')).toBeVisible();
  await sam.audit('feed-empty');

  await ruth.goOffline();
  await ruth.press(/^Circle feed/);
  await startSharing(ruth, /^Check-in/);
  await ruth.field('Add a few words (optional)').fill('Second thoughts');
  await previewAndSend(ruth);
  await ruth.press(/^Don't send/);
  await ruth.press(dialogButton(ruth, 'Throw it away'));
  await startSharing(ruth, /^Check-in/);
  await ruth.field('Add a few words (optional)').fill('A good walk');
  await ruth.press('Preview');
  await ruth.audit('preview-check-in');
  await ruth.button('Send').dblclick();
  await expect(ruth.text(OFFLINE)).toHaveCount(1);
  await expect(ruth.text(/You're offline|Nothing shared yet/)).toHaveCount(1);
  await ruth.audit('feed-waiting');
  await ruth.restart();
  await ruth.goOnline();
  await expect.poll(() => feedOf(member)).toMatchObject([{ body: 'A good walk' }]);

  await sam.press('Check for new posts');
  await expect(posts(sam)).toHaveText([/A good walk.*Steps: 4,200/]);
  await sam.press(/^Reply/);
  await sam.field('Your reply').fill('Well done!');
  await sam.goOffline();
  await sam.press('Send reply');
  await expect(sam.field('Your reply')).toHaveAttribute('aria-invalid', 'true');
  await sam.audit('reply-failed');
  await sam.goOnline();
  await sam.press('Send reply');
  await expect(sam.heading('1 reply')).toBeVisible();

  await ruth.press(/^Circle feed/);
  await expect(posts(ruth)).toHaveText([/To Sam.*Well done!/]);
  await ruth.press(/^See the post/);
  await ruth.press('Take this post back');
  await ruth.press(dialogButton(ruth, 'Take it back'));
  await expect(ruth.heading('Nothing shared yet')).toBeVisible();
  await sam.press('Back');
  await sam.press('Check for new posts');
  await expect(sam.heading('Nothing shared yet')).toBeVisible();
});

test('a summary, a photo and a location go to the chosen people', async ({ openPhone, member, accounts }) => {
  await member.save(safetySample({ now: Date.now(), days: 30, seed: 1 }));
  const samAccount = await accounts.helper(member, 'Sam');
  const lena = await accounts.helper(member, 'Lena');
  const geolocation = { latitude: 40.7128, longitude: -74.006, accuracy: 20 };
  const ruth = await openPhone({ account: member, permissions: ['geolocation'], geolocation });
  await ruth.press(/^Circle feed/);
  await ruth.press('Share something');
  await ruth.audit('share-types');
  await ruth.press(/^Safety summary/);
  await ruth.tap(ruth.role('checkbox', 'Sam'));
  await ruth.role('checkbox', 'Lena').press('Space');
  await ruth.press('Preview');
  await expect(ruth.text('Choose at least one person.')).toBeVisible();
  await ruth.audit('composer');
  await ruth.role('checkbox', 'Sam').press('Space');
  await ruth.press('Preview');
  const previewed = await ruth.page.getByTestId('preview').innerText();
  await ruth.press('Send');

  await startSharing(ruth, /^Photo/);
  const chooser = ruth.page.waitForEvent('filechooser');
  await ruth.tap('Choose a photo');
  await (await chooser).setFiles(PICTURE);
  await previewAndSend(ruth);

  await startSharing(ruth, /^Location/);
  await expect(ruth.heading('Nobody can be sent your location')).toBeVisible();
  await ruth.press('See your circle');
  await ruth.tap(ruth.role('switch', 'Can be sent my location: Sam'));
  await expect(ruth.role('switch', 'Can be sent my location: Sam')).toBeChecked();
  await ruth.press('Back');
  await ruth.audit('location-why');
  await ruth.press('Find my location');
  await expect(ruth.role('checkbox')).toHaveText([/Sam/]);
  await previewAndSend(ruth);
  await expect(posts(ruth)).toHaveCount(3);
  await ruth.audit('feed-full');
  expect((await feedOf(lena, member)).map(({ content }) => content.type)).toEqual(['photo']);

  const sam = await openPhone({ account: samAccount });
  await sam.press(/^Circle feed/);
  await expect
    .poll(() =>
      posts(sam)
        .locator('img')
        .first()
        .evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
  await sam.tap('Open in maps');
  await expect.poll(() => sam.handed.opened).toEqual(['geo:40.7128,-74.006?q=40.7128,-74.006']);
  await sam.press(/^See the summary/);
  await expect(sam.page.getByRole('main')).toContainText(previewed.slice(previewed.indexOf('For ')), {
    useInnerText: true,
  });
  await sam.audit('shared-summary');
});

test('a location that waited over 15 minutes is sent only once it is confirmed again', async ({
  openPhone,
  member,
  accounts,
}) => {
  await accounts.helper(member, 'Sam');
  const now = Date.now();
  const geolocation = { latitude: 40.7128, longitude: -74.006, accuracy: 20 };
  const ruth = await openPhone({ account: member, now, permissions: ['geolocation'], geolocation });
  await ruth.press('Sam');
  await ruth.tap(ruth.role('switch', 'Can be sent my location: Sam'));
  await expect(ruth.role('switch', 'Can be sent my location: Sam')).toBeChecked();
  await ruth.press('Back');
  await ruth.press(/^Circle feed/);
  await ruth.goOffline();
  await startSharing(ruth, /^Location/);
  await ruth.press('Find my location');
  await previewAndSend(ruth);
  await expect(ruth.text(OFFLINE)).toBeVisible();
  await ruth.advanceTo(now + 20 * 60_000);
  await ruth.goOnline();
  await expect(ruth.text('This location is more than 15 minutes old.')).toBeVisible();
  await ruth.audit('feed-old-location');
  expect(await feedOf(member)).toEqual([]);
  await ruth.press('Send it anyway: Location');
  await expect.poll(() => feedOf(member)).toMatchObject([{ content: { type: 'location' } }]);
});

test('the feed pages and reads offline, and a refused post can be readdressed', async ({
  openPhone,
  member,
  accounts,
}) => {
  const samAccount = await accounts.helper(member, 'Sam');
  await accounts.helper(member, 'Lena');
  const samId = await personId(member, 'Sam');
  for (let number = 1; number <= 22; number++) await post(member, `Post number ${number}.`, [samId]);
  await member.save(safetySample({ now: Date.now(), days: 30, seed: 1 }));

  const ruth = await openPhone({ account: member });
  await ruth.press(/^Circle feed/);
  await expect(posts(ruth).first()).toContainText('Post number 22.');
  await ruth.press('Show older posts');
  await expect(async () => {
    await ruth.page
      .getByTestId('screen-scroll')
      .last()
      .evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(ruth.text('Post number 1.')).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(ruth.button('Show older posts')).toHaveCount(0);

  await ruth.goOffline();
  await ruth.restart();
  await ruth.press(/^Circle feed/);
  await expect(ruth.text('These are the posts saved on this phone.')).toBeVisible();
  await expect(posts(ruth).first()).toContainText('Post number 22.');
  await startSharing(ruth, /^Safety summary/);
  await ruth.role('checkbox', 'Lena').press('Space');
  await ruth.field('Add a few words (optional)').fill('Nearly there');
  await previewAndSend(ruth);
  await samAccount.api.post('/circle/leave', {}, { params: { circle: member.id } });
  await ruth.goOnline();
  await expect(ruth.text('Nobody you chose can get this now.')).toBeVisible();
  await ruth.press('Change something');
  await expect(ruth.field('Add a few words (optional)')).toHaveValue('Nearly there');
  await ruth.role('checkbox', 'Lena').press('Space');
  await previewAndSend(ruth);
  await expect(posts(ruth).first()).toContainText(/To Lena.*Nearly there/);
});
