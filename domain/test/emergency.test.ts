import { expect, it } from 'vitest';
import { emergencyNumberFor, emergencyNumberSchema } from '../src';

it.each([
  ['US', '911'],
  ['ca', '911'],
  ['GB', '999'],
  ['AU', '000'],
  ['DE', '112'],
  [null, '112'],
])('the emergency number for %s is %s', (region, number) => {
  expect(emergencyNumberFor(region)).toBe(number);
});

it.each([
  [' 9 1 1 ', '911'],
  ['9-1-1', '911'],
  ['９１１', '911'],
  ['\u202a+1 (212) 555\u20110142\u202c', '+12125550142'],
])('reads %j as %s', (typed, digits) => {
  expect(emergencyNumberSchema.parse(typed)).toBe(digits);
});

it.each(['', '9', '911 or 112', '911,112', '*#06#', '9'.repeat(16)])('refuses %j', (typed) => {
  expect(emergencyNumberSchema.safeParse(typed).success).toBe(false);
});
