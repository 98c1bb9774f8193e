import { editOf, labelsKind, labelTopics, medicineKind } from '@home-safety/domain';
import { SAMPLE_HEARTWELL } from '@home-safety/domain/src/samples/labelRecords';
import { expect, type Phone, test } from '../../support';
import { readDisk } from '../account/disk';
import { labeledMedicineEdits, notesOf, twelveLargestLabels } from './labelData';
import { openMedicine, serveLabels } from './support';

const isSpeaking = (phone: Phone) => phone.page.evaluate(() => speechSynthesis.speaking);

async function storedSizes(phone: Phone) {
  const disk = await readDisk(phone.page);
  return Object.entries(disk).map(([key, text]) => ({ key, bytes: Buffer.byteLength(text) }));
}

test('label notes are read and heard offline, refreshed, and detached by a rename', async ({
  openPhone,
  member,
}) => {
  await member.save(labeledMedicineEdits('Heartwell', notesOf(SAMPLE_HEARTWELL)));
  const phone = await openPhone({ account: member });
  await expect
    .poll(async () => (await storedSizes(phone)).some(({ key }) => key.endsWith('sample-heartwell')))
    .toBe(true);
  await phone.goOffline();
  await phone.restart();
  await openMedicine(phone, 'Heartwell');

  await expect(phone.heading(/^(Written for patients|Boxed warning)$/)).toHaveText([
    'Written for patients',
    'Boxed warning',
  ]);
  for (const text of [
    'WARNING: SAMPLE RISK',
    'Source: public drug label',
    'Label dated March 10, 2025',
    'no medical advice',
  ])
    await expect(phone.text(text)).toBeVisible();
  await phone.audit('label-notes');

  await phone.press('Read aloud: Boxed warning');
  await expect.poll(() => phone.handed.spoken).toEqual(SAMPLE_HEARTWELL.boxed_warning);
  await phone.press('Stop: Boxed warning');
  expect(await isSpeaking(phone)).toBe(false);

  await phone.press('Keep reading: Written for patients');
  await phone.press('Read aloud: What is Sample Heartwell?');
  await phone.finishSpeaking();
  await expect
    .poll(() => phone.handed.spoken.slice(1))
    .toEqual(['What is Sample Heartwell?', 'It is an invented product for trying this app.']);
  await phone.audit('label-guide');
  await phone.press('Back');
  await expect.poll(() => isSpeaking(phone)).toBe(false);

  await phone.press('Label directions');
  await expect(phone.text('It is not your own dose')).toBeVisible();
  await phone.audit('label-directions');
  await phone.press('Back');

  await phone.press('Check for a newer label');
  await expect(phone.text("You're offline")).toBeVisible();
  await phone.goOnline();
  await serveLabels(phone, [{ ...SAMPLE_HEARTWELL, version: '2', effective_time: '20261201' }]);
  await phone.press('Check for a newer label');
  await expect(phone.text('Label dated December 1, 2026')).toBeVisible();

  await phone.press('Warnings');
  await expect(phone.text('5.1 Invented Wording')).toBeVisible();
  await member.save([
    editOf(medicineKind, 'Heartwell', { set: { identity: { name: 'Other', label: null } } }),
  ]);
  await phone.resume();
  await expect(phone.text('No label is attached')).toBeVisible();
  await expect(phone.text('5.1 Invented Wording')).toHaveCount(0);
});

test('twelve of the largest labels are synced, stored under 1 MB each, and opened', async ({
  openPhone,
  member,
}) => {
  const labels = twelveLargestLabels();
  await member.save(labels.flatMap((notes, index) => labeledMedicineEdits(`Large ${index}`, notes)));
  expect(await member.records(labelsKind)).toHaveLength(12);
  const phone = await openPhone({ account: member });
  const labelValues = async () =>
    (await storedSizes(phone)).filter(({ key }) => labels.some(({ setId }) => key.endsWith(setId)));
  await expect.poll(labelValues).toHaveLength(12);
  expect(Math.max(...(await storedSizes(phone)).map(({ bytes }) => bytes))).toBeLessThan(1_000_000);

  await phone.goOffline();
  await phone.restart();
  await phone.press(/^Medicines/);
  // These screens differ only in their text, so the plain press spares them an audit each.
  for (const [index, notes] of labels.entries()) {
    await phone.button(new RegExp(`^Large ${index}, `)).press('Enter');
    await phone.button('Warnings').press('Enter');
    const opening = labelTopics(notes.sections)
      .find(({ name }) => name === 'warnings')!
      .texts[0]!.slice(0, 8);
    await expect(phone.heading('Warnings')).toBeVisible();
    await expect(phone.text(opening).first()).toBeVisible();
    await phone.button('Back').press('Enter');
    await phone.heading(`Large ${index}`).waitFor();
    await phone.button('Back').press('Enter');
  }

  await phone.press(/^Large 0, /);
  await phone.press('Warnings');
  const keepReading = phone.button('Keep reading');
  await keepReading.waitFor();
  for (let press = 0; press < 40 && (await keepReading.isVisible()); press++)
    await keepReading.press('Enter');
  await expect(phone.text('End of this section')).toBeVisible();
  const unspaced = (text: string) => text.replace(/\s/g, '');
  const shown = unspaced(await phone.page.getByTestId('screen-scroll').last().innerText());
  const source = labelTopics(labels[0]!.sections)
    .find(({ name }) => name === 'warnings')!
    .texts.join('');
  expect(shown.includes(unspaced(source))).toBe(true);
});
