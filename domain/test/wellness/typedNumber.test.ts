import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseTypedNumber } from '../../src';

// prettier-ignore
const READ = {
  steps: [
    ['6000', 6000], ['6,000', 6000], ['6.000', 6000], ['6 000', 6000], ['6\u202f000', 6000], ['6’000', 6000],
    ['1,00,000', 100_000], ['12,345 steps', 12_345], [' 0 ', 0], ['0450', 450], ['6k', 6000], ['6.5K steps', 6500],
    ['about 3000', 3000], ['6,000.00', 6000], ['6.000,0', 6000], ['6000.', 6000], ['\u200e6,000\n', 6000],
    ['٦٬٠٠٠', 6000], ['۶۰۰۰', 6000], ['६०००', 6000], ['৬০০০', 6000], ['６，０００', 6000], ['250,000', 250_000],
  ],
  sleepHours: [
    ['8', 8], ['7.5', 7.5], ['7,5', 7.5], ['7.25', 7.25], ['7.50', 7.5], ['.5', 0.5], ['7:30', 7.5], ['07:45', 7.75],
    ['7:30 hrs', 7.5], ['7h30', 7.5], ['7h 30m', 7.5], ['7 hr 6 min', 7.1], ['7 hours and 15 minutes', 7.25],
    ['450 min', 7.5], ['8 Hours.', 8], ['7½', 7.5], ['7 ½ h', 7.5], ['7 1/2', 7.5], ['7-1/2', 7.5],
    ['7 and a half hours', 7.5], ['٧٫٥', 7.5], ['７：３０', 7.5],
  ],
  weight: [
    ['72,5', 72.5], ['72.5', 72.5], ['72,55', 72.55], ['72.575', 72.575], ['72.5kg', 72.5], ['160 lbs.', 160],
    ['160 Pounds', 160], ['160#', 160], ['160½', 160.5], ['160.', 160], ['72,5\u00a0kg', 72.5], ['72.30', 72.3],
  ],
  pressure: [['120', 120], ['080', 80], ['120 mmHg', 120], ['120 mm Hg', 120], ['120.0', 120], ['١٢٠', 120]],
};

// prettier-ignore
const REFUSED = {
  steps: ['6,00', '6.5', '60,00', '6,0000', '6000,000', '0,500', '6,000.000', '1,234.5', '5000-6000', '3 miles', '6OOO'],
  sleepHours: ['7.30', '7,45', '7:5', '7:75', '7h5', '7-8', '7 or 8', '7 30', '7:30 pm', '7,500', '71/2', 'eight'],
  weight: ['72,500', '11 st 4', '160 lb 8 oz', '72 5', '72,5,1', '72..5', '72 kg lb', '72500 g', '7:30'],
  pressure: ['120/80', '120 over 80', '12.8', '120,5', '1,200', '120 80', '120 kg'],
};

const NEVER = [
  '',
  ' ',
  '.',
  ',',
  '-5',
  '−5',
  '1e3',
  '0x10',
  'NaN',
  'Infinity',
  '7²',
  '12abc',
  '9'.repeat(30),
];

describe.each(Object.keys(READ))('parseTypedNumber for %s', (kind) => {
  it.each(READ[kind])('reads %j as %d', (typed, value) => {
    expect(parseTypedNumber(typed, kind)).toBe(value);
  });

  it.each([...REFUSED[kind], ...NEVER])('does not guess at %j', (typed) => {
    expect(parseTypedNumber(typed, kind)).toBeNull();
  });

  it('gives null or a finite number, never below zero, for any text', () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d.,:/ hmk'-]{0,9}$/));
    fc.assert(
      fc.property(text, (typed) => {
        const value = parseTypedNumber(typed, kind);
        return value === null || (Number.isFinite(value) && value >= 0);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

it('reads steps and weights as each locale writes them', () => {
  const locales = ['en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'ar-EG', 'fa-IR', 'bn-BD', 'mr-IN', 'my-MM'];
  fc.assert(
    fc.property(fc.constantFrom(...locales), fc.nat(100_000), fc.nat(66_000), (locale, steps, hundredths) => {
      expect(parseTypedNumber(steps.toLocaleString(locale), 'steps')).toBe(steps);
      expect(parseTypedNumber((hundredths / 100).toLocaleString(locale), 'weight')).toBe(hundredths / 100);
    }),
    { seed: 1, numRuns: 500 },
  );
});
