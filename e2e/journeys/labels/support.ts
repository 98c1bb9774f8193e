import { medicineKind } from '@home-safety/domain';
import { answerLabelQuery, type Answer } from '../../stand-ins/openFda/answer';
import type { LabelRecord } from '../../stand-ins/openFda/search';
import type { Account, Phone } from '../../support';

export const LABEL_SERVICE = /\/drug\/label\.json/;

export const readable = (answer: Answer) => ({ ...answer, headers: { 'access-control-allow-origin': '*' } });

/** Answers this phone from `records`, in place of the samples. */
export async function serveLabels(phone: Phone, records: readonly LabelRecord[]) {
  await phone.page.route(LABEL_SERVICE, (route) =>
    route.fulfill(readable(answerLabelQuery(records, new URL(route.request().url()).searchParams))),
  );
}

export async function openAdding(phone: Phone) {
  await phone.press(/^Medicines/);
  await phone.press('Add a medicine');
}

export async function openMedicine(phone: Phone, name: string) {
  await phone.press(/^Medicines/);
  await phone.press(new RegExp(`^${name}, `));
}

export async function identitiesOf(member: Account) {
  return (await member.records(medicineKind)).map(({ values }) => values.identity);
}

/** From the step after the label, to the end of adding a medicine. */
export async function finishAdding(phone: Phone) {
  await phone.field('Dose').fill('1 tablet');
  await phone.press('Next');
  await phone.tap(phone.role('radio', /^When needed/));
  await phone.press('Next');
  await phone.heading('Where do you get it?').waitFor();
  await phone.press('Next');
  await phone.press('Save');
}
