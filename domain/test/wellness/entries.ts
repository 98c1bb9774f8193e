import { applyEdit, toEntry, wellnessEdit } from '../../src';

export const TODAY = '2027-01-06';

export const entry = (readings, provider = null, day = TODAY) =>
  toEntry(applyEdit(undefined, wellnessEdit(day, provider, readings), { now: 1, deviceId: 'test' }));
