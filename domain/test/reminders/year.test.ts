import { expect, test } from 'vitest';
import {
  DAY_MS,
  dayOf,
  dayOfDose,
  doseKind,
  dosesOn,
  findDoses,
  HOUR_MS,
  MAX_PENDING,
  MINUTE_MS,
  shiftDay,
} from '../../src';
import { seededRandom } from '../../src/samples/history';
import { Phone } from './phone';

// Both hemispheres, clocks that change at midnight or by half an hour, and both sides of the date line.
const ZONES = [
  'America/New_York',
  'Europe/London',
  'Australia/Sydney',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Asia/Kolkata',
  'Pacific/Honolulu',
];
const TIMES = ['00:00', '00:30', '01:30', '02:15', '02:30', '08:00', '09:00', '12:00', '18:00', '23:30'];
const START = Date.parse('2027-01-01T00:00:00Z');

test.each(ZONES.slice(0, 6))('a year of edits, marks, restarts and travel from %s', (home) => {
  process.env.TZ = home;
  const random = seededRandom(ZONES.indexOf(home));
  const pick = (list) => list[Math.floor(random() * list.length)];
  const some = (list, most) => [
    ...new Set(Array.from({ length: 1 + Math.floor(random() * most) }, () => pick(list))),
  ];
  const routine = () => ({
    howOften: pick(['daily', 'daily', 'daily', 'someDays', 'noReminders']),
    weekdays: some([0, 1, 2, 3, 4, 5, 6], 3),
    times: some(TIMES, 4),
  });

  const phone = new Phone();
  const rung = new Set();
  const seen = { lastNotice: 0, flights: 0, checked: 0 };
  let now = START;
  let added = 0;
  const add = () => phone.save(`m${(added += 1)}`, routine(), now);
  const nearby = () => [-1, 0].flatMap((days) => dosesOn(phone.records, shiftDay(dayOf(now), days)));

  /** Lets time pass with the app closed, and checks everything that rang or should have. */
  function passTo(later) {
    const { records } = phone;
    const rang = phone.passTo(later);
    for (const { type, doseIds } of rang) {
      const open = findDoses(records, doseIds).filter((dose) => !dose.answer);
      expect(open, 'rang for a dose that is marked or gone').toHaveLength(doseIds.length);
      for (const id of doseIds) {
        expect(rung.has(`${type} ${id}`), `${type} twice for ${id}`).toBe(false);
        rung.add(`${type} ${id}`);
      }
    }
    const notice = rang.find(({ type }) => type === 'lastNotice');
    if (notice) seen.lastNotice += 1;
    const covered = notice ? notice.at - 1 : later;
    for (let day = shiftDay(dayOf(now), -1); day <= dayOf(covered); day = shiftDay(day, 1)) {
      for (const { id, dueAt } of dosesOn(records, day).filter((dose) => dose.reminds && !dose.answer)) {
        const isOwed = (at) => at > now && at <= covered;
        if (isOwed(dueAt)) {
          seen.checked += 1;
          expect(rung.has(`dose ${id}`), `missed ${id}`).toBe(true);
        }
        if (
          isOwed(dueAt + HOUR_MS) &&
          dueAt + HOUR_MS - now > 2 * MINUTE_MS &&
          dueAt + HOUR_MS <= now + 2 * DAY_MS
        )
          expect(rung.has(`followUp ${id}`), `no follow-up for ${id}`).toBe(true);
      }
    }
    now = later;
  }

  function fly() {
    const promised = phone.queue.filter(({ type }) => type === 'dose').flatMap(({ doseIds }) => doseIds);
    process.env.TZ = random() < 0.5 ? home : pick(ZONES);
    seen.flights += 1;
    phone.run(now);
    const overtaken = nearby().filter(
      (dose) => promised.includes(dose.id) && dose.dueAt <= now && dose.reminds,
    );
    passTo(now + MINUTE_MS);
    for (const { id } of overtaken) expect(rung.has(`dose ${id}`), `flew past ${id}`).toBe(true);
  }

  function act() {
    const { medicines } = phone.records;
    const roll = random();
    const within = nearby().filter((dose) => dose.dueAt < now + 2 * HOUR_MS);
    if (medicines.length < 3 || (roll < 0.01 && medicines.length < 7)) add();
    else if (roll < 0.02) phone.delete(pick(medicines).id, now);
    else if (roll < 0.1) phone.save(pick(medicines).id, routine(), now);
    else if (roll < 0.12) fly();
    else if (roll < 0.16) phone.pending.clear();
    else if (roll < 0.3) phone.shown.clear();
    else if (roll < 0.36 && within.length > 0) phone.undo(pick(within).id, now);
    else if (roll < 0.85 && within.length > 0)
      phone.answer(
        some(within, 4).map(({ id }) => id),
        now,
        random() < 0.9 ? 'taken' : 'skipped',
      );
  }

  while (now < START + 365 * DAY_MS) {
    act();
    phone.skipUnmarked(now);
    phone.run(now);
    expect(phone.pending.size).toBeLessThanOrEqual(MAX_PENDING);
    const away = random() < 0.004 ? 21 * DAY_MS : pick([MINUTE_MS, HOUR_MS, 8 * HOUR_MS, 14 * HOUR_MS]);
    passTo(now + Math.ceil(away * (0.5 + random() / 2)));

    // The app too holds only recent weeks in memory.
    const logs = phone.held.get(doseKind);
    for (const id of logs.keys()) if (dayOfDose(id) < shiftDay(dayOf(now), -9)) logs.delete(id);
  }

  expect(seen.checked).toBeGreaterThan(1000);
  expect(seen.flights).toBeGreaterThan(5);
  expect(seen.lastNotice).toBeGreaterThan(0);
});
