import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  applyEdit,
  checkInFormOf,
  merge,
  NO_READINGS,
  readCheckIn,
  weightIn,
  wellnessEdit,
  wellnessKind,
} from '../../src';

const DAY = '2027-01-06';
const read = (typed, unit = 'kg') =>
  readCheckIn({ ...checkInFormOf(undefined, unit), ...typed }, undefined, unit);
const save = (held, changes, deviceId = 'phone', now = 1000) =>
  applyEdit(held, wellnessEdit(DAY, null, changes), { now, deviceId });

describe('the check-in form', () => {
  it('reads every field as it was typed', () => {
    const typed = {
      mood: 4,
      steps: '6,000',
      sleep: '7:20',
      weight: '72,5',
      systolic: '120',
      diastolic: '80',
    };
    expect(read({ ...typed, note: ' <b>Fine</b> ' }).changes).toEqual({
      mood: 4,
      steps: 6000,
      sleepMinutes: 440,
      weightKg: 72.5,
      pressure: { systolic: 120, diastolic: 80 },
      note: '<b>Fine</b>',
    });
  });

  it('needs one field, and zero counts as one', () => {
    expect(read({ note: '  ' }).errors).toEqual({ form: 'Choose a face or fill in one box, then save.' });
    expect(read({ steps: '0' }).changes).toEqual({ steps: 0 });
    expect(read({ sleep: '0' }).changes).toEqual({ sleepMinutes: 0 });
  });

  it.each([
    ['80', '120'],
    ['100', '100'],
    ['80/120', ''],
  ])('refuses the pressures %j and %j', (systolic, diastolic) => {
    expect(read({ systolic, diastolic }).errors).toEqual({ diastolic: 'Lower number must be smaller' });
  });

  it('takes both pressures from one box', () => {
    expect(read({ systolic: '120/80 mmHg' }).changes).toEqual({ pressure: { systolic: 120, diastolic: 80 } });
  });

  it.each([
    [
      {
        steps: '100000',
        sleep: '24',
        weight: '300',
        systolic: '260',
        diastolic: '160',
        note: 'a'.repeat(280),
      },
    ],
    [{ steps: '0', sleep: '0', weight: '20', systolic: '60', diastolic: '30' }],
  ])('accepts values at the limits', (typed) => {
    expect(read(typed).errors).toBeUndefined();
  });

  it.each([
    [{ steps: '100001' }, 'steps', '0 to 100,000'],
    [{ steps: '6,00' }, 'steps', 'commas and periods'],
    [{ steps: '-4' }, 'steps', 'minus sign'],
    [{ sleep: '24.1' }, 'sleep', '0 to 24'],
    [{ sleep: '7-8' }, 'sleep', 'two numbers'],
    [{ sleep: '7.30' }, 'sleep', 'two ways'],
    [{ sleep: 'badly' }, 'sleep', 'digits'],
    [{ weight: '19.9' }, 'weight', '20 to 300 kilograms'],
    [{ weight: '662 lb' }, 'weight', '45 to 661 pounds'],
    [{ systolic: '261', diastolic: '80' }, 'systolic', '60 to 260'],
    [{ systolic: '12', diastolic: '80' }, 'systolic', '60 to 260'],
    [{ systolic: '120', diastolic: '29' }, 'diastolic', '30 to 160'],
    [{ systolic: '120' }, 'diastolic', 'lower number too'],
    [{ diastolic: '80' }, 'systolic', 'top number too'],
    [{ note: 'a'.repeat(281) }, 'note', '280 characters'],
  ])('names the cause for %j', (typed, field, words) => {
    expect(read(typed).errors).toEqual({ [field]: expect.stringContaining(words) });
  });

  it('follows a unit that was typed, whatever the setting', () => {
    expect(read({ weight: '72 kg' }, 'lb').changes).toEqual({ weightKg: 72 });
    expect(read({ weight: '160 lbs' }, 'kg').changes).toEqual({ weightKg: 72.5748 });
  });

  it('shows a weight as it was typed', () => {
    fc.assert(
      fc.property(fc.integer({ min: 4500, max: 30_000 }), fc.constantFrom('lb', 'kg'), (hundredths, unit) => {
        const { weightKg } = read({ weight: String(hundredths / 100) }, unit).changes;
        expect(weightIn(unit, weightKg)).toBe(hundredths / 100);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('changes nothing when it is opened and saved again, in either unit', () => {
    const readings = fc.record({
      steps: fc.nat(100_000),
      sleepMinutes: fc.nat(1440),
      weightKg: fc.integer({ min: 200_000, max: 3_000_000 }).map((value) => value / 10_000),
    });
    fc.assert(
      fc.property(readings, fc.constantFrom('lb', 'kg'), (some, unit) => {
        const saved = { ...NO_READINGS, ...some };
        expect(readCheckIn(checkInFormOf(saved, unit), saved, unit)).toEqual({ changes: {} });
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('clears a field that was emptied', () => {
    const saved = { ...NO_READINGS, mood: 3, steps: 100 };
    const form = { ...checkInFormOf(saved, 'kg'), steps: '' };
    expect(readCheckIn(form, saved, 'kg')).toEqual({ changes: { steps: null } });
  });
});

describe('the check-in record', () => {
  it('joins two devices’ check-ins, and never mixes their pressures', () => {
    const phone = save(undefined, { steps: 100, pressure: { systolic: 90, diastolic: 60 } });
    const tablet = save(undefined, { mood: 5, pressure: { systolic: 150, diastolic: 95 } }, 'tablet', 2000);
    expect(merge(wellnessKind, phone, tablet).values).toMatchObject({
      steps: 100,
      mood: 5,
      pressure: { systolic: 150, diastolic: 95 },
    });
  });

  it.each([{ source: 'wearable' }, { source: 'wearable', provider: 'oura' }, { date: '2027-01-05' }])(
    'refuses a check-in that claims %j',
    (claim) => {
      const record = save(undefined, { steps: 1 });
      expect(
        wellnessKind.schema.safeParse({ ...record, values: { ...record.values, ...claim } }).success,
      ).toBe(false);
    },
  );

  it('leaves wearable entries to the server', () => {
    expect(wellnessKind.serverOnly(wellnessEdit(DAY, 'oura', {}).id)).toBe(true);
    expect(wellnessKind.serverOnly(wellnessEdit(DAY, null, {}).id)).toBe(false);
  });
});
