import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  BLANK_MEDICINE,
  clockTimeFrom,
  dayOf,
  doseKind,
  dosesOn,
  doseStateOf,
  doseTally,
  joinSchedules,
  medicineFieldProblem,
  medicineKind,
  namesakeOf,
  previewMedicine,
  readTypedTime,
  routineOf,
  timesKeptToday,
  withRoutine,
} from '../../src';
import { medicinesSample } from '../../src/samples/medicines';
import { at, Member } from './member';

const [SUN, MON, TUE] = ['2027-01-03', '2027-01-04', '2027-01-05'];
const mon = (time) => at(`${MON} ${time}`);
const tue = (time) => at(`${TUE} ${time}`);

function memberWith(times) {
  const member = new Member();
  member.save('a', { times }, at(`${SUN} 00:00`));
  return member;
}

beforeEach(() => {
  process.env.TZ = 'America/New_York';
});

describe('an edit', () => {
  test.each([
    ['adds a time before the day begins', ['08:00'], '06:00', ['08:00', '20:00'], ['08:00', '20:00'], false],
    ['adds no dose to a day under way', ['08:00'], '09:00', ['08:00', '20:00'], ['08:00'], true],
    ['removes a time still to come', ['08:00', '20:00'], '09:00', ['08:00'], ['08:00'], false],
    ['keeps a time that has passed', ['08:00', '20:00'], '09:00', ['20:00'], ['08:00', '20:00'], true],
    ['moves nothing into the past', ['16:00'], '15:00', ['14:00'], ['16:00'], true],
    ['moves times in order', ['08:00', '12:00'], '09:00', ['11:00', '15:00'], ['08:00', '15:00'], true],
  ])('%s', (_, before, time, after, today, startsTomorrow) => {
    const member = memberWith(before);
    member.save('a', { times: after }, mon(time));
    expect([member.timesOn(SUN), member.timesOn(MON), member.timesOn(TUE)]).toEqual([before, today, after]);
    expect(timesKeptToday(member.records.medicines[0], [], mon(time))).toEqual(startsTomorrow ? today : null);
  });

  test('adds no dose after one was taken early', () => {
    const member = memberWith(['08:00']);
    member.answer(`${MON}.a.0`, mon('07:10'));
    member.save('a', { times: ['08:00', '20:00'] }, mon('07:20'));
    expect(member.timesOn(MON)).toEqual(['08:00']);
  });

  test('made by deleting and adding again brings no second dose', () => {
    const member = memberWith(['08:00']);
    member.answer(`${MON}.a.0`, mon('08:00'));
    member.delete('a', mon('09:00'));
    const draft = { ...BLANK_MEDICINE, name: 'A', doseText: '5 mg', howOften: 'daily', times: ['10:00'] };
    expect(previewMedicine(member.records, { id: 'b', draft }, mon('09:01'))).toMatchObject({
      next: { dueAt: tue('10:00') },
      keptToday: [],
    });
  });

  const time = fc.integer({ min: 0, max: 47 }).map((half) => clockTimeFrom(half * 30));
  const times = fc.uniqueArray(time, { minLength: 1, maxLength: 6 });

  test('never changes the past, and never adds to a day under way', () => {
    const step = fc.record({
      time,
      times,
      howOften: fc.constantFrom('daily', 'daily', 'noReminders'),
      take: fc.boolean(),
    });
    fc.assert(
      fc.property(times, fc.array(step, { maxLength: 5 }), (first, steps) => {
        const member = memberWith(first);
        for (const { time, take, ...changes } of steps.sort((a, b) => mon(a.time) - mon(b.time))) {
          const now = mon(time);
          if (take) member.answer(member.dosesAt(now).find((dose) => !dose.answer)?.id ?? [], now);
          const before = member.dosesAt(now);
          const settled = (doses) =>
            doses
              .filter((dose) => dose.dueAt < now || dose.answer)
              .map((dose) => [dose.id, dose.time, dose.answer]);
          member.save('a', changes, now);
          const after = member.dosesAt(now);
          expect(settled(after)).toEqual(settled(before));
          if (settled(before).length > 0) expect(after.length).toBeLessThanOrEqual(before.length);
          expect(member.timesOn(SUN)).toEqual([...first].sort());
          expect(member.timesOn(TUE)).toEqual(changes.howOften === 'daily' ? [...changes.times].sort() : []);
        }
      }),
      { seed: 1, numRuns: 1500 },
    );
  });

  test('joins with other devices’ edits in any order', () => {
    const schedule = fc
      .array(fc.tuple(times, time), { minLength: 1, maxLength: 3 })
      .map((edits) =>
        edits.reduce((held, [times, time]) => withRoutine(held, { weekdays: [1], times }, mon(time)), []),
      );
    fc.assert(
      fc.property(schedule, schedule, schedule, (a, b, c) => {
        expect(joinSchedules(a, b)).toEqual(joinSchedules(b, a));
        expect(joinSchedules(joinSchedules(a, b), c)).toEqual(joinSchedules(a, joinSchedules(b, c)));
        expect(joinSchedules(a, a)).toEqual(a);
      }),
      { seed: 2 },
    );
  });

  test('to the times on a stale tablet keeps the phone’s new dose text', () => {
    const phone = memberWith(['08:00']);
    const tablet = new Member('tablet');
    tablet.pullFrom(phone);
    phone.save('a', { doseText: '2 mg' }, mon('10:00'));
    tablet.save('a', { times: ['09:00'] }, mon('11:00'));
    phone.pullFrom(tablet);
    const [medicine] = phone.records.medicines;
    expect([medicine.doseText, routineOf(medicine.schedule).times]).toEqual(['2 mg', ['09:00']]);
  });
});

describe('marks', () => {
  test('a dose is due from an hour before until an hour after', () => {
    const [dose] = memberWith(['08:00']).dosesAt(mon('00:00'));
    const states = ['06:59', '07:00', '08:59', '09:00'].map((time) => doseStateOf(dose, mon(time)));
    expect(states).toEqual(['later', 'due', 'due', 'overdue']);
  });

  test('a mark made offline beats another device’s later automatic skip', () => {
    const phone = memberWith(['08:00']);
    const tablet = new Member('tablet');
    tablet.pullFrom(phone);
    phone.answer(`${MON}.a.0`, mon('08:04'));
    tablet.skipUnmarked(tue('00:00'));
    tablet.pullFrom(phone);
    phone.pullFrom(tablet);
    for (const device of [phone, tablet]) expect(dosesOn(device.records, MON)[0].answer).toBe('taken');
  });

  test('a stale device’s automatic skip does not bring back a removed time', () => {
    const phone = memberWith(['08:00', '20:00']);
    const tablet = new Member('tablet');
    tablet.pullFrom(phone);
    phone.save('a', { times: ['08:00'] }, mon('06:00'));
    tablet.skipUnmarked(tue('00:00'));
    phone.pullFrom(tablet);
    expect(phone.timesOn(MON)).toEqual(['08:00']);
  });

  test('yesterday can be corrected, and the day before cannot', () => {
    const member = memberWith(['08:00']);
    expect(member.answer(`${SUN}.a.0`, tue('09:00'))).toEqual([]);
    expect(member.answer(`${MON}.a.0`, tue('09:00'))).toHaveLength(1);
    member.undo(`${MON}.a.0`, tue('09:01'));
    expect(member.records.logs[0].mark).toMatchObject({ status: 'skipped', at: null });
  });

  test('the score counts doses that have come, and those taken early', () => {
    const member = memberWith(['08:00', '12:00', '20:00']);
    member.answer(`${MON}.a.1`, mon('11:30'));
    expect(doseTally(member.records, MON, mon('11:31'))).toEqual({ due: 2, taken: 1, marked: 1 });
  });
});

describe('the form', () => {
  test('how often has no default, and nothing is saved without it', () => {
    expect(medicineFieldProblem(BLANK_MEDICINE, 'howOften')).toBe('Choose how often you take it.');
    expect(() => new Member().save('a', { howOften: null, times: ['08:00'] }, mon('00:00'))).toThrow(
      'how often',
    );
  });

  test.each([
    ['name', { name: '  ' }, 'Type the name'],
    ['doseText', { doseText: 'x'.repeat(201) }, '200 letters'],
    ['weekdays', { howOften: 'someDays' }, 'at least one day'],
    ['times', { times: [1, 2, 3, 4, 5, 6, 7].map((hour) => `0${hour}:00`) }, 'up to 6'],
  ])('a bad %s says how to mend it', (field, changes, words) => {
    expect(medicineFieldProblem({ ...BLANK_MEDICINE, ...changes }, field)).toContain(words);
  });

  test.each([
    ['12', '', 'am', { time: '00:00' }],
    ['12', '30', 'pm', { time: '12:30' }],
    [' 07', '5', 'pm', { time: '19:05' }],
    ['20', '15', null, { time: '20:15' }],
    ['8', '00', null, { problems: { half: 'Choose AM or PM.' } }],
    ['20', '00', 'am', { problems: { hour: 'Type an hour from 1 to 12.' } }],
    ['', '00', 'am', { problems: { hour: 'Type an hour from 1 to 12.' } }],
    ['8', '75', 'am', { problems: { minutes: 'Type minutes from 00 to 59.' } }],
  ])('reads the time "%s" "%s" %s', (hour, minutes, half, result) => {
    expect(readTypedTime({ hour, minutes, half })).toEqual(result);
  });

  test('notices a name already on the list, whatever its case and spacing', () => {
    const member = new Member();
    member.save('a', { name: ' Vitamin  B-12 ', times: ['08:00'] }, mon('00:00'));
    const { medicines } = member.records;
    expect(namesakeOf(medicines, 'b', 'vitamin b12').identity.name).toBe('Vitamin B-12');
    expect(namesakeOf(medicines, 'a', 'vitamin b12')).toBeUndefined();
    expect(namesakeOf(medicines, 'b', 'vitamin b6')).toBeUndefined();
  });
});

test('the long sample has 12 medicines and 20 doses a day, on small shelves', () => {
  const member = new Member();
  member.apply(medicinesSample({ now: mon('12:00'), days: 400, seed: 1 }), mon('12:00'));
  expect(member.held.get(medicineKind).size).toBe(12);
  expect(dosesOn(member.records, dayOf(mon('12:00')))).toHaveLength(20);
  const week = [...member.held.get(doseKind).values()].filter(
    ({ id }) => doseKind.shelfOf(id) === '2026-12-27',
  );
  expect(week).toHaveLength(140);
  expect(JSON.stringify(week).length).toBeLessThan(50_000);
});
