import { describe, expect, it } from 'vitest';
import {
  addChoices,
  applyEdit,
  keepLabel,
  labelNotesSchema,
  labelsKind,
  labelUpdate,
  medicineKind,
  merge,
  readProduct,
  renamed,
  searchAttempts,
  searchWords,
  suggestNames,
} from '../../src';
import { SAMPLE_LABEL_RECORDS, SAMPLE_PAINAWAY, sampleLabelRecord } from '../../src/samples/labelRecords';

const idsFor = (name: string, records: readonly unknown[] = SAMPLE_LABEL_RECORDS) =>
  addChoices([], name, records).map(({ notes }) => notes.setId.replace('sample-', ''));

describe('searching', () => {
  it.each([
    ['Lisinopril 10 mg tab', ['lisinopril']],
    ['amoxicillin 250mg/5mL', ['amoxicillin']],
    ['Children’s Advil®', ['children', 'advil']],
    ['losartan-HCTZ 50-12.5 MG', ['losartan', 'hctz']],
    ['Vitamin B12', ['vitamin', 'b12']],
    ['cap', ['cap']],
    ['Ibuprofène', ['ibuprofene']],
    ['"a" OR b*:c', ['a', 'or', 'b', 'c']],
    ['as', []],
    ['阿司匹林', []],
  ])('looks up %j as %j', (typed, words) => {
    expect(searchWords(typed)).toEqual(words);
  });

  it('falls back to the main word', () => {
    expect(searchAttempts('Metoprolol succ ER')).toEqual([['metoprolol', 'succ', 'er'], ['metoprolol']]);
  });

  it('joins spellings, leaves out other names, and lists the typed name first and combinations last', () => {
    const rows = (counts: object) => Object.entries(counts).map(([term, count]) => ({ term, count }));
    const names = suggestNames(
      'samp',
      ['samp'],
      [
        { field: 'openfda.brand_name', rows: rows({ 'SAMP PM': 9, Other: 8, SAMP: 1, Samp: 1 }) },
        { field: 'openfda.generic_name', rows: rows({ 'SAMPROFEN AND CAFFEINE': 50, SAMPROFEN: 5 }) },
      ],
    );
    expect(names.map(({ name }) => name)).toEqual(['Samp', 'Samp PM', 'Samprofen', 'Samprofen and Caffeine']);
    expect(names[0]?.spellings.map(({ term }) => term)).toEqual(['SAMP', 'Samp']);
  });
});

describe('choices', () => {
  it('leave out longer names, and fold a newer copy into the original packager’s label', () => {
    expect(idsFor('sample painaway')).toEqual(['painaway']);
  });

  it('list one ingredient first, then combinations, then labels with no application number', () => {
    expect(idsFor('Sample Relief')).toEqual(['relief', 'a-relief-plus', 'relief-herbal']);
  });

  it('keep salts, release forms, routes and strengths apart under one name and application number', () => {
    const record = (id: string, substance: string, text: string, route = 'ORAL') =>
      sampleLabelRecord(
        {
          id,
          brand: 'Sample',
          substances: [substance],
          application: 'M1',
          route,
          date: id === 'newer' ? '20260101' : '20200101',
        },
        { active_ingredient: text, warnings: 'Sample' },
      );
    const records = [
      record('older', 'A TARTRATE', 'tablet 5 mg'),
      record('newer', 'A TARTRATE', 'tablet 5 mg'),
      record('salt', 'A SUCCINATE', 'tablet 5 mg'),
      record('release', 'A TARTRATE', 'extended-release tablet 5 mg'),
      record('route', 'A TARTRATE', 'tablet 5 mg', 'VAGINAL'),
      record('strength', 'A TARTRATE', 'tablet 50 mg'),
    ];
    expect(idsFor('Sample', records)).toEqual(['newer', 'salt', 'release', 'route', 'strength']);
  });

  it('hold still when a later page arrives', () => {
    const first = addChoices(
      [],
      'Sample Relief',
      SAMPLE_LABEL_RECORDS.filter(({ set_id }) => set_id.endsWith('herbal')),
    );
    const both = addChoices(first, 'Sample Relief', SAMPLE_LABEL_RECORDS);
    expect(both).toHaveLength(3);
    expect(both[0]).toBe(first[0]);
  });
});

describe('a kept label', () => {
  const { notes } = readProduct(SAMPLE_PAINAWAY)!;
  const newer = { ...SAMPLE_PAINAWAY, version: '2', effective_time: '20260901' };

  it('is replaced only by a newer version of the same product', () => {
    const outcome = (...records: unknown[]) => labelUpdate(notes, notes.setId, records).outcome;
    expect(outcome(newer)).toBe('newer');
    expect(outcome(SAMPLE_PAINAWAY)).toBe('current');
    expect(outcome({ ...newer, set_id: 'sample-other' })).toBe('withdrawn');
    expect(outcome({ ...newer, openfda: { ...newer.openfda, substance_name: ['OTHER'] } })).toBe(
      'otherProduct',
    );
  });

  it('keeps the newer version even when another device saves the older one later', () => {
    const early = applyEdit(undefined, keepLabel(readProduct(newer)!.notes)[0]!, { now: 1, deviceId: 'a' });
    const late = applyEdit(undefined, keepLabel(notes)[0]!, { now: 2, deviceId: 'b' });
    expect(merge(labelsKind, early, late)).toEqual(merge(labelsKind, late, early));
    expect(merge(labelsKind, early, late).values.notes).toMatchObject({ version: 2 });
  });

  it('is refused before it could fill a stored value', () => {
    const sections = [{ field: 'warnings', text: '≥'.repeat(300_000) }];
    expect(labelNotesSchema.safeParse({ ...notes, sections }).success).toBe(false);
  });

  it('is detached by a rename, also one made on another device', () => {
    const attached = { name: 'Painaway', label: { setId: notes.setId, product: notes.product } };
    expect(renamed(attached, 'painaway ').label).toEqual(attached.label);
    const copy = (identity: object, stamp: string) => ({
      id: 'm',
      values: { identity },
      stamps: { identity: stamp },
    });
    expect(
      merge(medicineKind, copy(attached, '1'), copy(renamed(attached, 'Painaway PM'), '2')).values.identity,
    ).toEqual({
      name: 'Painaway PM',
      label: null,
    });
  });
});
