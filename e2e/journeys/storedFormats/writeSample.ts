import { addRoom, dayOf, instantOf, lastDays } from '@home-safety/domain';
import type { Db } from 'mongodb';
import sharp from 'sharp';
import { type Account, expect, type OpenPhone } from '../../support';
import { type Disk, readDisk } from '../account/disk';
import { personId, post } from '../circle/support';
import { ask } from '../help/support';
import { BAR, checkEdits, choosePhoto, MAT, THREE_HAZARDS } from '../safety/steps';

export interface Sample {
  writtenAt: number;
  /** These belonged to a throw-away server. */
  identity: { memberId: string; token: string; helperId: string; helperSeat: string };
  values: Disk;
  photos: Disk;
}

interface Household {
  member: Account;
  helper: Account;
  database: Db;
  openPhone: OpenPhone;
}

/** Connects a stand-in scale, and keeps only its last two days, so that the sample stays small. */
async function connectDevice({ member, database, openPhone }: Household, now: number): Promise<void> {
  const tablet = await openPhone({ account: member });
  await tablet.tap('Trends');
  await tablet.tap(/^Devices/);
  const opening = tablet.page.waitForEvent('popup');
  await tablet.tap('Connect Withings');
  await (await opening).getByRole('button', { name: 'Allow' }).click();
  await expect(tablet.role('group', 'Withings')).toContainText('Last updated just now');
  await tablet.context.close();
  const recent = new RegExp(lastDays(dayOf(now), 2).join('|'));
  await database.collection('records').deleteMany({ owner: member.id, json: { $not: recent } });
}

/** Uses the app until it has stored every kind of value, some of them unsent, and copies its storage. */
export async function writeSample(household: Household): Promise<Sample> {
  const { member, helper, openPhone } = household;
  // The sample doses are timed in this process's zone, which must be the phone's.
  process.env.TZ = 'America/New_York';
  const now = instantOf(dayOf(Date.now()), '17:20');
  await connectDevice(household, now);
  await member.addHistory({ days: 2, now });
  await member.save([
    ...addRoom('bedroom-guest', 'Guest room', now),
    ...checkEdits('bathroom', THREE_HAZARDS),
  ]);
  const helperSeat = await personId(member, 'Sam');
  await post(member, 'A good walk', [helperSeat]);
  await (
    await ask(member, 'Change the stair bulb')
  )(helper, 'claim');

  const phone = await openPhone({ account: member, now, permissions: ['notifications'] });
  const steps = async (...names: (string | RegExp)[]) => {
    await phone.restart();
    for (const name of names) await phone.tap(name);
  };
  await expect(phone.text('Everything is saved and sent.')).toBeVisible();
  await steps(/^Action plan/, `Up: ${MAT}, Bathroom`, 'Back');
  await expect(phone.text('Everything is saved and sent.')).toBeVisible();
  await steps(/^Help board/, /^Change the stair bulb/, 'Back');
  await steps('Trends', /^Devices/);
  await expect(phone.role('group', 'Withings')).toContainText('Last updated');
  await steps(/^Circle feed/);
  await expect(phone.text('A good walk')).toBeVisible();
  await steps('Settings', phone.role('switch', 'Larger text'), phone.role('radio', 'Kilograms'));
  await phone.tap(/^Emergency number/);
  await phone.field('Number to call').fill('112');
  await phone.tap('Save');
  await phone.button('Emergency number, 112').waitFor();

  await phone.goOffline();
  await steps('Daily check-in');
  await phone.field('Steps today').fill('4200');
  await phone.tap('Save');
  await phone.text('Checked in today').waitFor();
  await steps(/^Medicines/, 'Taken: Metformin, 6:00 PM');
  await phone.button('Undo: Metformin, 6:00 PM').waitFor();
  await steps(/^Action plan/, `${BAR}, Bathroom, See the steps`);
  const picture = sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } });
  const buffer = await picture.jpeg().toBuffer();
  await choosePhoto(phone, { file: { name: 'bar.jpg', mimeType: 'image/jpeg', buffer } });
  await phone.role('img', 'The fix').waitFor();
  await steps(/^Help board/, 'Ask for help', 'A ride', 'Send request');
  await phone.text("You're offline; we'll send this").waitFor();
  await steps(/^Circle feed/, 'Share something', /^Check-in/);
  await phone.field('Add a few words (optional)').fill('Home again');
  for (const name of ['Preview', 'Send']) await phone.tap(name);
  await phone.text("You're offline; we'll send this").waitFor();
  await steps('Invite');
  await phone.field('Their name').fill('Lena');
  await phone.tap(phone.role('radio', 'Friend'));
  await phone.tap('Make the invite');
  await phone.text('The code will appear here.').waitFor();

  await phone.restart();
  const values = await readDisk(phone.page);
  return {
    writtenAt: await phone.page.evaluate(() => Date.now()),
    identity: { memberId: member.id, token: values[`token/${member.id}`], helperId: helper.id, helperSeat },
    values,
    photos: await readDisk(phone.page, 'photos'),
  };
}
