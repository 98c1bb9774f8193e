import { describe, expect, it } from 'vitest';
import { applyEdit, trendMonths, trendOf } from '../../src';
import { wellnessSample } from '../../src/samples/wellness';
import { entry, TODAY } from './entries';

describe('a trend', () => {
  it('keeps missing days empty and zero as zero', () => {
    const entries = [
      entry({ steps: 9 }, null, '2026-12-30'),
      entry({ steps: 0 }, null, '2026-12-31'),
      entry({ mood: 2 }, null, '2027-01-03'),
      entry({ steps: 40 }),
      entry({ steps: 9 }, 'oura', '2027-01-07'),
    ];
    expect(trendOf(entries, 'steps', TODAY, 7).map((day) => day.value)).toEqual([
      0,
      null,
      null,
      null,
      null,
      null,
      40,
    ]);
  });

  it('keeps both values of a day and follows the wearable', () => {
    expect(trendOf([entry({ steps: 100 }), entry({ steps: 250 }, 'oura')], 'steps', TODAY, 1)).toEqual([
      { day: TODAY, manual: 100, wearable: { provider: 'oura', value: 250 }, value: 250 },
    ]);
  });

  it.each([
    ['steps', ['fitbit', 'oura', 'withings']],
    ['sleepMinutes', ['oura', 'fitbit', 'withings']],
    ['weightKg', ['withings', 'fitbit']],
  ])('takes %s from one brand, in the order %j', (metric, order) => {
    order.forEach((provider, place) => {
      const entries = order.map((brand, index) =>
        entry({ [metric]: index < place ? null : 50 + index }, brand),
      );
      expect(trendOf(entries, metric, TODAY, 1)[0].wearable).toEqual({ provider, value: 50 + place });
    });
  });

  it('names the months that it reads', () => {
    expect(trendMonths(TODAY, 90)).toEqual(['2026-10', '2026-11', '2026-12', '2027-01']);
  });
});

it('invents five years of valid check-ins and scores', () => {
  const edits = wellnessSample({ now: Date.parse(TODAY), days: 1826, seed: 1 });
  expect(edits.map((edit) => applyEdit(undefined, edit, { now: 1, deviceId: 'test' }))).toHaveLength(
    2 * 1825,
  );
});
