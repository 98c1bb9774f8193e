import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyEdit, dailyScore, dailyScoreEdit, startOf } from '../../src';
import { entry, TODAY } from './entries';

const doses = (taken, due) => ({ due, taken, marked: taken });
const score = (facts) =>
  dailyScore({ today: TODAY, entries: [], doses: doses(0, 0), fixesDoneAt: [], ...facts });

describe('the daily score', () => {
  it('is 85 for 6,000 steps, 8 hours, a check-in, 2 of 2 doses and no fix', () => {
    expect(score({ entries: [entry({ steps: 6000, sleepMinutes: 480 })], doses: doses(2, 2) })).toMatchObject(
      {
        value: 85,
        parts: { steps: 25, sleep: 25, checkIn: 15, doses: 20, fix: 0 },
      },
    );
  });

  it('is a dash until today has something', () => {
    expect(score({})).toBeNull();
    expect(score({ fixesDoneAt: [startOf('2026-12-31') - 1] })).toBeNull();
    expect(score({ doses: doses(0, 2) })).toBeNull();
    expect(score({ entries: [entry({ mood: 5 }, null, '2027-01-05'), entry({}, 'oura')] })).toBeNull();
  });

  it.each([
    ['a check-in', { entries: [entry({ note: 'Hello' })] }, 35, 'checkIn'],
    ['a wearable’s steps', { entries: [entry({ steps: 3000 }, 'oura')] }, 33, 'steps'],
    ['a wearable’s weight', { entries: [entry({ weightKg: 70 }, 'withings')] }, 20, null],
    ['a taken dose', { doses: doses(1, 2) }, 10, 'doses'],
    ['a skipped dose', { doses: { due: 1, taken: 0, marked: 1 } }, 0, null],
    ['a fix six days ago', { fixesDoneAt: [startOf('2026-12-31')] }, 35, 'fix'],
  ])('starts with %s', (_, facts, value, best) => {
    expect(score(facts)).toMatchObject({ value, best });
  });

  // prettier-ignore
  it.each([[0, 5], [359, 5], [360, 15], [419, 15], [420, 25], [540, 25], [541, 15], [600, 15], [601, 5], [null, 0]])(
    'gives %s minutes of sleep %d points',
    (sleepMinutes, points) => {
      expect(score({ entries: [entry({ mood: 3, sleepMinutes })] }).parts.sleep).toBe(points);
    },
  );

  it('follows the wearable over the check-in, even at zero', () => {
    expect(score({ entries: [entry({ steps: 6000 }), entry({ steps: 0 }, 'fitbit')] }).parts.steps).toBe(0);
  });

  it('praises the best part relative to its maximum', () => {
    expect(score({ entries: [entry({ steps: 5900 })] }).best).toBe('checkIn');
  });

  it('rounds once, as whole-number arithmetic does, and can always be stored', () => {
    fc.assert(
      fc.property(fc.nat(7000), fc.nat(20), fc.integer({ min: 1, max: 20 }), (steps, some, due) => {
        const taken = Math.min(some, due);
        const result = score({ entries: [entry({ steps })], doses: doses(taken, due) });
        const in240ths = Math.min(steps, 6000) * due + taken * 20 * 240;
        expect(result.value).toBe(15 + Math.floor((in240ths + 120 * due) / (240 * due)));
        const stored = applyEdit(undefined, dailyScoreEdit(TODAY, result), { now: 1, deviceId: 'test' });
        expect(stored.values.score).toEqual({ value: result.value, parts: result.parts });
      }),
      {
        seed: 1,
        numRuns: 500,
        examples: [
          [200, 1, 3],
          [40, 2, 3],
        ],
      },
    );
  });
});
