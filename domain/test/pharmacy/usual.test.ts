import { expect, it } from 'vitest';
import {
  applyEdit,
  keepPharmacy,
  makeUsualPharmacy,
  orderPharmacies,
  type Pharmacy,
  pharmacyFor,
  pharmacyFormSchema,
  type RecordEdit,
  removePharmacy,
  toEntry,
  usualPharmacy,
} from '../../src';

function directory() {
  const records = new Map();
  const all = (): Pharmacy[] =>
    [...records.values()].filter(({ values }) => !values.removed).map(toEntry) as Pharmacy[];
  const apply = (edits: RecordEdit[]) =>
    edits.forEach((edit) =>
      records.set(edit.id, applyEdit(records.get(edit.id), edit, { now: 1, deviceId: 'a' })),
    );
  const add = (id: string) => apply(keepPharmacy(all(), { id, name: id, dialUri: 'tel:+12125550142' }, 100));
  return { all, apply, add };
}

it('keeps the first pharmacy as the usual one until another is chosen, even by a clock that is behind', () => {
  const { all, apply, add } = directory();
  ['oak', 'main', 'elm'].forEach(add);
  expect(orderPharmacies(all()).map(({ id }) => id)).toEqual(['oak', 'elm', 'main']);
  apply(makeUsualPharmacy(all(), 'main', 5));
  add('oak');
  expect(usualPharmacy(all())?.id).toBe('main');
});

it('falls back to the usual pharmacy after a removal, and a new one does not take that place', () => {
  const { all, apply, add } = directory();
  ['oak', 'main'].forEach(add);
  expect(pharmacyFor(all(), 'main')?.id).toBe('main');
  apply(removePharmacy('oak'));
  add('elm');
  expect(pharmacyFor(all(), 'oak')?.id).toBe('main');
  expect(pharmacyFor([], null)).toBeUndefined();
});

it('names what is wrong with each field of the form', () => {
  const schema = pharmacyFormSchema('US');
  expect(schema.parse({ name: ' Oak ', phone: '212 555 0142' })).toEqual({
    name: 'Oak',
    dialUri: 'tel:+12125550142',
  });
  expect(schema.safeParse({ name: ' ', phone: '555-0142' }).error?.issues).toMatchObject([
    { path: ['name'], message: 'Type the name of the pharmacy.' },
    { path: ['phone'], message: 'Add the area code at the start.' },
  ]);
});
