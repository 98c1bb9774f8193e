import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { doseKind, fixKind, recordKinds, wellnessKind } from '@home-safety/domain';
import { expect, test } from '../../support';
import { writeDisk } from '../account/disk';
import { feedOf, peopleOf, personId, posts } from '../circle/support';
import { boardOf } from '../help/support';
import { BAR, expectPlan, MAT, OUTLETS } from '../safety/steps';
import { type Sample, writeSample } from './writeSample';

const fileOf = (name: string) => new URL(name, import.meta.url);
const SAMPLES = readdirSync(fileOf('.')).filter((name) => name.endsWith('.json'));

// Run with WRITE_STORED_SAMPLE=1 for a new format. A released sample is never written again.
if (process.env.WRITE_STORED_SAMPLE)
  test('writes a sample of the present format', async ({ member, accounts, database, openPhone }) => {
    const sample = await writeSample({ member, helper: await accounts.helper(member), database, openPhone });
    const shelved = Object.keys(sample.values).flatMap((key) => /\/shelf\/([^/]+)/.exec(key)?.[1] ?? []);
    expect(new Set(shelved)).toEqual(new Set(recordKinds.map(({ name }) => name)));
    const text = `${JSON.stringify(sample, undefined, 2)}\n`;
    writeFileSync(fileOf(`format-${sample.values.format}.json`), text, { flag: 'wx' });
  });

/** The sample as it would be had this server's accounts written it. */
function readSample(name: string, identity: Sample['identity']): Sample {
  let text = readFileSync(fileOf(name), 'utf8');
  for (const [part, old] of Object.entries(JSON.parse(text).identity))
    text = text.replaceAll(old, identity[part]);
  return JSON.parse(text);
}

for (const name of SAMPLES)
  test(`A phone holding ${name} opens it whole offline, then sends what was waiting`, async ({
    member,
    accounts,
    openPhone,
  }) => {
    const helper = await accounts.helper(member);
    const sample = readSample(name, {
      memberId: member.id,
      token: member.token,
      helperId: helper.id,
      helperSeat: await personId(member, 'Sam'),
    });
    const phone = await openPhone({ now: sample.writtenAt, permissions: ['notifications'], path: '/health' });
    await writeDisk(phone.page, sample.values);
    await writeDisk(phone.page, sample.photos, 'photos');
    await phone.goOffline();
    const open = async (...names: (string | RegExp)[]) => {
      await phone.page.goto('/app/');
      // Other journeys audit these screens, so the plain press spares them here.
      for (const control of names) await phone.button(control).press('Enter');
    };

    await test.step('the session and the settings', async () => {
      await open();
      await expect(phone.heading(/, Ruth$/)).toBeVisible();
      await expect(phone.role('dialog')).toBeHidden();
      await expect(phone.text("Your changes are saved on this phone. We'll send them")).toBeVisible();
      await expect(phone.button('Emergency: call local number 112')).toBeVisible();
      await phone.press('Settings');
      await expect(phone.role('switch', 'Larger text')).toBeChecked();
      await expect(phone.role('radio', 'Kilograms')).toBeChecked();
    });

    await test.step('rooms, the check, the order of the plan and the photo', async () => {
      await open(/^Safety check/);
      await expect(phone.button(/^Guest room, Not checked yet/)).toBeVisible();
      await expect(phone.button(/^Bathroom, Checked .*, 3 open fixes/)).toBeVisible();
      await open(/^Action plan/);
      await expectPlan(phone, [MAT, BAR, OUTLETS]);
      await phone.press(`${BAR}, Bathroom, See the steps`);
      await expect(phone.role('img', 'The fix')).toHaveJSProperty('naturalWidth', 64);
      await open(/^Action plan/, 'Safety history');
      await expect(phone.button(/^Bathroom, .*, 3 hazards found/)).toBeVisible();
    });

    await test.step('doses, reminders, the label and the pharmacy', async () => {
      await open(/^Medicines/);
      await expect(phone.text('Today: 3 of 4 taken')).toBeVisible();
      await expect(phone.button('Undo: Metformin, 6:00 PM')).toBeVisible();
      await expect(phone.text('Next reminder: today at 8:00 PM')).toBeVisible();
      await phone.press(/^Sample Heartwell, 5 mg/);
      await expect(phone.text('WARNING: SAMPLE RISK')).toBeVisible();
      await phone.press('Call Main Street Pharmacy');
      await expect.poll(() => phone.handed.dialed).toEqual(['tel:+12125550142']);
    });

    await test.step('check-ins and the device', async () => {
      await open('Trends');
      await expect(phone.text('4,200 steps, from your check-in')).toBeVisible();
      await expect(phone.text(/steps, from your check-in$/)).toHaveCount(2);
      await expect(phone.text(/steps, from Withings$/).first()).toBeVisible();
      await phone.press(/^Devices/);
      await expect(phone.role('group', 'Withings')).toContainText('Last updated');
    });

    await test.step('the circle, the board and the feed', async () => {
      await open(/^Help board, .*1 not sent yet/);
      await expect(phone.button(/^Change the stair bulb\. Claimed by Sam/)).toBeVisible();
      await expect(phone.button("Don't send: A ride")).toBeVisible();
      await open(/^Circle feed/);
      await expect(phone.text('Home again')).toBeVisible();
      await expect(posts(phone).last()).toContainText(/To Sam.*A good walk/);
      await open('Sam');
      await expect(phone.button("Don't send: Invite for Lena")).toBeVisible();
    });

    await test.step('what was waiting reaches the server', async () => {
      await open();
      await phone.goOnline();
      await expect(phone.text('Everything is saved and sent.')).toBeVisible();
      const valuesOf = async (kind) => (await member.records(kind)).map(({ values }) => values);
      expect(await valuesOf(wellnessKind)).toContainEqual(expect.objectContaining({ steps: 4200 }));
      expect(await valuesOf(doseKind)).toContainEqual(
        expect.objectContaining({
          mark: expect.objectContaining({ name: 'Metformin', time: '18:00', status: 'taken' }),
        }),
      );
      const { photoKey } = (await valuesOf(fixKind)).find((values) => values.photoKey);
      expect((await member.api.get(`/media/${photoKey}/link`)).status).toBe(200);
      expect(await boardOf(member)).toMatchObject([{ title: 'A ride' }]);
      expect(await feedOf(helper, member)).toMatchObject([{ body: 'Home again' }]);
      expect((await peopleOf(member)).map((person) => person.name)).toEqual(['Sam', 'Lena']);
    });
  });
