import { checkKind, DAY_MS, fixKind, PHOTO_EDGE } from '@home-safety/domain';
import sharp from 'sharp';
import { expect, type Phone, test } from '../../support';
import { answerAll, checkEdits, choosePhoto } from './steps';

const RUG = 'Take up or tape down the loose rug';

async function expectShown(phone: Phone, name) {
  await expect.poll(() => phone.role('img', name).evaluate((image) => image.naturalWidth)).toBe(PHOTO_EDGE);
}

const storedPhotos = (phone: Phone) =>
  phone.page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('home-safety-photos'));
    return resultOf(database.transaction('photos').objectStore('photos').getAllKeys());
  });

test('A photo taken offline survives a restart, uploads once without its location, and can be removed', async ({
  openPhone,
  member,
}) => {
  await member.save(checkEdits('entry', { 'loose-rug': 'yes' }, Date.now() - 2 * DAY_MS));
  const phone = await openPhone({ account: member });
  const uploads = [];
  phone.context.on('response', (reply) => reply.url().includes('/media?') && uploads.push(reply.status()));
  await phone.button('Action plan, 1 open fix').waitFor();
  await phone.goOffline();
  const recheck = async () => {
    await phone.tap(/^Safety check/);
    await phone.tap(/^Entry, Checked/);
    await answerAll(phone, 'entry', { 'loose-rug': 'yes' });
  };
  await recheck();

  for (const mimeType of ['text/plain', 'image/jpeg']) {
    await choosePhoto(phone, { file: { name: 'notes.jpg', mimeType, buffer: Buffer.from('not a picture') } });
    await expect(phone.text('That file is not a photo we can open.')).toBeVisible();
  }
  await phone.audit('photo-refused');
  await choosePhoto(phone, { button: 'Take a photo' });
  await expectShown(phone, 'The room this time');
  await expect(phone.text('Saved on this phone.')).toBeVisible();
  await phone.audit('photo-offline');

  await phone.restart();
  await phone.tap(/^Action plan/);
  await phone.tap(`${RUG}, Entry, See the steps`);
  await expectShown(phone, 'The room');
  await choosePhoto(phone);
  await expectShown(phone, 'The fix');
  await phone.audit('fix-photos');
  await phone.goOnline();
  await expect.poll(() => uploads).toEqual([200, 200]);
  await phone.tap('Back');
  await phone.tap('Back');
  await expect(phone.text('Everything is saved and sent.')).toBeVisible();

  const { photoKey } = (await member.records(checkKind)).find(({ values }) => values.photoKey).values;
  const { url } = (await member.api.get(`/media/${photoKey}/link`)).data;
  const stored = await sharp((await member.api.get(url, { responseType: 'arraybuffer' })).data).metadata();
  expect([stored.format, stored.width, stored.exif]).toEqual(['jpeg', PHOTO_EDGE, undefined]);

  await test.step("the next check shows last time's photo", async () => {
    await recheck();
    await expectShown(phone, 'The room last time');
    expect(uploads).toEqual([200, 200]);
  });

  await test.step('a second device sees it through a link, and removes it', async () => {
    const tablet = await openPhone({ account: member });
    await expect.poll(() => member.records(checkKind)).toHaveLength(3);
    await tablet.restart();
    await tablet.tap('Action plan, 1 open fix');
    await tablet.tap('Safety history');
    await expect(tablet.button(/^Entry, /)).toHaveCount(3);
    await tablet.goOffline();
    await tablet.tap(tablet.button(/^Entry, /).nth(1));
    await expect(tablet.text("You can see this photo when you're back online.")).toBeVisible();
    await tablet.goOnline();
    await expectShown(tablet, 'The room this time');
    await tablet.tap('Remove photo');
    await tablet.tap(tablet.role('dialog').getByRole('button', { name: 'Remove photo' }));
    await expect(tablet.role('img', 'The room this time')).toBeHidden();
    await expect.poll(async () => (await member.api.get(url, { validateStatus: null })).status).toBe(404);
  });

  await test.step("the phone that took it deletes its copy, and keeps the fix's", async () => {
    await expect
      .poll(async () => (await member.records(checkKind)).some(({ values }) => values.photoKey))
      .toBe(false);
    await phone.restart();
    const [fix] = await member.records(fixKind);
    await expect.poll(() => storedPhotos(phone)).toEqual([expect.stringContaining(fix.values.photoKey)]);
  });
});
