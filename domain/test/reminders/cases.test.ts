import { beforeEach, describe, expect, test } from 'vitest';
import {
  clockTimeOf,
  DAY_MS,
  dayOf,
  dosesOn,
  doseStateOf,
  doseTally,
  MAX_PENDING,
  medicineIdOfDose,
  nextDose,
  timesKeptToday,
} from '../../src';
import { at } from '../medicines/member';
import { Phone } from './phone';

const MON = '2027-01-04';
const TUE = '2027-01-05';
const mon = (time) => at(`${MON} ${time}`);
const tue = (time) => at(`${TUE} ${time}`);
const dose = (medicine, slot = 0, day = MON) => `${day}.${medicine}.${slot}`;
const told = (rings) =>
  rings.map((it) => `${it.type} ${clockTimeOf(it.at)} ${it.doseIds.map(medicineIdOfDose)}`);

function phoneWith(medicines, now = mon('00:00')) {
  const phone = new Phone();
  for (const [id, times] of Object.entries(medicines))
    phone.save(id, Array.isArray(times) ? { times } : times, now);
  phone.run(now);
  return phone;
}

/** Time passes, the member does something, and the queue is brought up to date. */
function act(phone, now, action) {
  phone.passTo(now);
  action?.(now);
  phone.run(now);
}

beforeEach(() => {
  process.env.TZ = 'America/New_York';
});

describe('clocks', () => {
  test('case 1: 08:00 stays 08:00 when the clocks go forward', () => {
    const { queue } = phoneWith({ a: ['08:00'] }, at('2027-03-13 00:00'));
    const firsts = queue.filter(({ type }) => type === 'dose').map((it) => new Date(it.at).toISOString());
    expect(firsts.slice(0, 2)).toEqual(['2027-03-13T13:00:00.000Z', '2027-03-14T12:00:00.000Z']);
  });

  test.each([
    ['2027-03-14', '02:30', '2027-03-14T07:30:00Z'],
    ['2027-11-07', '01:30', '2027-11-07T05:30:00Z'],
  ])('case 2: on %s, %s rings once and is logged once', (day, time, expected) => {
    const start = at(`${day} 00:00`);
    const phone = phoneWith({ a: [time] }, start);
    for (let minutes = 10; minutes < 600; minutes += 10) act(phone, start + minutes * 60_000);
    expect(phone.rings.filter(({ type }) => type === 'dose').map((it) => it.at)).toEqual([
      Date.parse(expected),
    ]);
    phone.answer(
      phone.rings.flatMap((it) => it.doseIds),
      at(`${day} 12:00`),
    );
    expect(phone.records.logs).toHaveLength(1);
  });

  test.each([true, false])('case 3: a flight west brings no second 08:00 (taken: %s)', (taken) => {
    const phone = phoneWith({ a: ['08:00', '20:00'] });
    act(phone, mon('09:05'), (now) => taken && phone.answer(dose('a'), now));
    phone.shown.clear();
    process.env.TZ = 'America/Los_Angeles';
    act(phone, mon('07:30'));
    expect(told(phone.passTo(mon('20:30')))).toEqual(['dose 20:00 a']);
  });

  test('a flight east past a dose asks about it once, on arrival', () => {
    const phone = phoneWith({ a: ['08:00'] });
    process.env.TZ = 'Europe/London';
    act(phone, mon('11:00'));
    act(phone, mon('11:00') + 1000);
    act(phone, mon('11:01'));
    phone.passTo(mon('23:00'));
    expect(told(phone.rings)).toEqual(['dose 11:00 a']);
  });

  test('a reminder that rang by the new wall clock is not repeated after a flight east', () => {
    const phone = phoneWith({ a: ['08:00'] });
    const [first] = phone.queue;
    phone.pending.delete(first.id);
    process.env.TZ = 'Europe/London';
    act(phone, mon('08:20'));
    expect(told(phone.passTo(mon('23:00')))).toEqual(['followUp 09:00 a']);
  });
});

describe('midnight', () => {
  test('case 4: Taken after midnight marks the evening before', () => {
    const phone = phoneWith({ a: ['23:30'] });
    const [rang] = phone.passTo(mon('23:30'));
    act(phone, tue('00:10'), (now) => phone.answer(rang.doseIds, now));
    expect(dosesOn(phone.records, MON)[0].answer).toBe('taken');
    expect(dosesOn(phone.records, TUE)[0].answer).toBeNull();
    expect(told(phone.passTo(tue('23:59')))).toEqual(['dose 23:30 a']);
  });

  test('case 5: an unmarked dose is skipped at midnight, followed up, and can be corrected', () => {
    const phone = phoneWith({ a: ['23:30'] });
    act(phone, tue('00:00'), (now) => phone.skipUnmarked(now));
    expect(phone.records.logs[0].mark).toMatchObject({ status: 'skipped', at: null });
    expect(doseStateOf(dosesOn(phone.records, MON)[0], tue('00:00'))).toBe('notMarked');
    const rang = phone.passTo(tue('00:30'));
    expect(told(rang)).toEqual(['followUp 00:30 a']);
    phone.answer(rang[0].doseIds, tue('00:31'));
    expect(phone.records.logs).toMatchObject([{ id: dose('a'), mark: { status: 'taken' } }]);
  });
});

describe('marks', () => {
  test('case 6: a late answer marks its own dose, not the nearer one', () => {
    const phone = phoneWith({ a: ['08:00', '12:00'] });
    const [rang] = phone.passTo(mon('08:00'));
    act(phone, mon('11:15'), (now) => phone.answer(rang.doseIds, now));
    expect(phone.dosesAt(mon('11:15')).map((it) => it.answer)).toEqual(['taken', null]);
    expect(told(phone.passTo(mon('12:00')))).toEqual(['dose 12:00 a']);
  });

  test('case 10: Taken cancels today’s follow-up and keeps tomorrow’s', () => {
    const phone = phoneWith({ a: ['08:00'] });
    act(phone, mon('08:05'), (now) => phone.answer(dose('a'), now));
    expect(phone.shown.size).toBe(0);
    expect(phone.passTo(tue('09:00')).map((it) => it.at)).toEqual([tue('08:00'), tue('09:00')]);
  });

  test('case 12: a dose taken early is not mentioned', () => {
    const phone = phoneWith({ a: ['08:00'], b: ['08:00'] });
    act(phone, mon('07:55'), (now) => phone.answer(dose('a'), now));
    expect(told(phone.passTo(mon('23:00')))).toEqual(['dose 08:00 b', 'followUp 09:00 b']);
  });

  test('case 13: the follow-up names only what is unmarked', () => {
    const phone = phoneWith(Object.fromEntries([...'abcde'].map((id) => [id, ['08:00']])));
    act(phone, mon('08:05'), (now) =>
      phone.answer(
        [...'abcd'].map((id) => dose(id)),
        now,
      ),
    );
    phone.passTo(mon('23:00'));
    expect(told(phone.rings)).toEqual(['dose 08:00 a,b,c,d,e', 'followUp 09:00 e']);
  });

  test('case 14: repeats make one reminder and one log', () => {
    const phone = phoneWith({ a: ['08:00'] });
    for (const time of ['07:00', '07:59', '08:00', '08:00']) act(phone, mon(time));
    phone.answer(dose('a'), mon('08:01'));
    expect(phone.answer(dose('a'), mon('08:02'))).toEqual([]);
    act(phone, mon('08:02'));
    phone.passTo(mon('23:00'));
    expect(told(phone.rings)).toEqual(['dose 08:00 a']);
    expect(phone.records.logs).toMatchObject([{ mark: { at: mon('08:01') } }]);
  });

  test('case 15: swiping a reminder away logs nothing, and the follow-up comes', () => {
    const phone = phoneWith({ a: ['08:00'] });
    act(phone, mon('08:00') + 5000, () => phone.shown.clear());
    expect(phone.records.logs).toEqual([]);
    expect(told(phone.passTo(mon('23:00')))).toEqual(['followUp 09:00 a']);
  });

  test('case 16: old unmarked doses are only asked about, and none is offered as next', () => {
    const phone = phoneWith({ a: ['07:00', '11:00', '15:00'] });
    const now = mon('19:30');
    expect(phone.dosesAt(now).map((it) => doseStateOf(it, now))).toEqual(['overdue', 'overdue', 'overdue']);
    expect(nextDose(phone.records, now).dueAt).toBe(tue('07:00'));
  });

  test('case 20: Undo makes the dose due again and restores the follow-up', () => {
    const phone = phoneWith({ a: ['08:00'] });
    act(phone, mon('08:05'), (now) => phone.answer(dose('a'), now));
    act(phone, mon('08:10'), (now) => phone.undo(dose('a'), now));
    expect(doseStateOf(phone.dosesAt(mon('08:10'))[0], mon('08:10'))).toBe('due');
    expect(told(phone.passTo(mon('23:00')))).toEqual(['followUp 09:00 a']);
  });

  test('"Not taking this one" stops the follow-up', () => {
    const phone = phoneWith({ a: ['08:00'] });
    act(phone, mon('08:05'), (now) => phone.answer(dose('a'), now, 'skipped'));
    expect(phone.passTo(mon('23:00'))).toEqual([]);
  });
});

describe('the queue', () => {
  test('case 7: a phone that was off shows the dose unmarked and carries on', () => {
    const phone = phoneWith({ a: ['08:00'] });
    phone.pending.clear();
    act(phone, mon('08:20'));
    expect(nextDose(phone.records, mon('08:20'))).toMatchObject({ id: dose('a'), answer: null });
    expect(phone.passTo(tue('08:00')).map((it) => it.at)).toEqual([mon('09:00'), tue('08:00')]);
  });

  test('case 8: a wiped queue is rebuilt as it was', () => {
    const phone = phoneWith({ a: ['08:00', '20:00'] });
    const before = phone.queue;
    phone.pending.clear();
    act(phone, mon('00:05'));
    act(phone, mon('00:06'));
    expect(phone.queue).toEqual(before);
  });

  test('case 9: unopened for two weeks: ten days of reminders, the notice, and no flood', () => {
    const four = ['08:00', '12:00', '17:00', '21:00'];
    const phone = phoneWith({ a: four, b: four, c: four, d: four.slice(0, 2) });
    expect(phone.dosesAt(mon('00:00'))).toHaveLength(14);
    expect(phone.queue).toHaveLength(MAX_PENDING);
    const back = mon('13:30') + 14 * DAY_MS;
    const rang = phone.passTo(back);
    expect(rang.at(-1).type).toBe('lastNotice');
    expect(rang.at(-2).at - mon('00:00')).toBeGreaterThanOrEqual(10 * DAY_MS);
    expect(rang.filter(({ type }) => type === 'followUp')).toHaveLength(8);
    phone.run(back);
    expect(phone.shown.size).toBe(0);
    expect(told(phone.queue.slice(0, 1))).toEqual(['dose 17:00 a,b,c']);
  });

  test('an inexact alarm that is running late is left to ring, once', () => {
    const phone = phoneWith({ a: ['08:00'] });
    phone.run(mon('08:00') + 20_000);
    phone.run(mon('08:07'));
    expect(phone.queue).toHaveLength(MAX_PENDING);
    expect(phone.passTo(mon('08:30')).map((it) => it.at)).toEqual([mon('08:00')]);
  });

  test('a late alarm is withdrawn once its dose is taken', () => {
    const phone = phoneWith({ a: ['08:00'] });
    phone.answer(dose('a'), mon('08:03'));
    phone.run(mon('08:03'));
    expect(phone.passTo(mon('23:00'))).toEqual([]);
  });

  test('a medicine added in the minute of its dose rings at once, and only once', () => {
    const now = mon('08:00') + 20_000;
    const phone = phoneWith({ a: ['08:00'] }, now);
    for (const seconds of [1, 4, 10]) act(phone, now + seconds * 1000, () => phone.shown.clear());
    phone.passTo(mon('08:30'));
    expect(told(phone.rings)).toEqual(['dose 08:00 a']);
  });
});

describe('edits', () => {
  test('case 17: a time still to come moves today', () => {
    const phone = phoneWith({ a: ['16:00'] });
    act(phone, mon('15:00'), (now) => phone.save('a', { times: ['18:00'] }, now));
    expect(told(phone.passTo(mon('18:30')))).toEqual(['dose 18:00 a']);
    expect(timesKeptToday(phone.records.medicines[0], [], mon('15:00'))).toBeNull();
  });

  test('case 17: a taken dose that is moved later does not come again', () => {
    const phone = phoneWith({ a: ['08:00'] });
    act(phone, mon('08:04'), (now) => phone.answer(dose('a'), now));
    act(phone, mon('09:00'), (now) => phone.save('a', { times: ['10:00'] }, now));
    const { medicines, logs } = phone.records;
    expect(timesKeptToday(medicines[0], logs, mon('09:00'))).toEqual(['08:00']);
    expect(phone.timesOn(MON)).toEqual(['08:00']);
    expect(phone.queue[0].at).toBe(tue('10:00'));
  });

  test.each(['07:00', '09:00'])('case 17: nor when another device moved it offline at %s', (time) => {
    const phone = phoneWith({ a: ['08:00'] });
    const tablet = new Phone('tablet');
    tablet.pullFrom(phone);
    tablet.save('a', { times: ['10:00'] }, mon(time));
    phone.answer(dose('a'), mon('08:04'));
    for (const [device, other] of [
      [phone, tablet],
      [tablet, phone],
    ]) {
      act(device, mon('09:30'), () => device.pullFrom(other));
      expect(device.dosesAt(mon('09:30'))).toMatchObject([{ time: '08:00', answer: 'taken' }]);
      expect(device.queue[0].at).toBe(tue('10:00'));
    }
  });

  test('case 18: a new dose text or medicine leaves earlier logs and scores standing', () => {
    const phone = phoneWith({ a: ['08:00', '20:00'] });
    phone.answer(dose('a'), mon('08:04'));
    phone.skipUnmarked(tue('07:00'));
    const monday = dosesOn(phone.records, MON);
    phone.save('a', { doseText: '10 mg' }, tue('15:00'));
    phone.save('b', { times: ['08:00'] }, tue('15:00'));
    expect(dosesOn(phone.records, MON)).toEqual(monday);
    expect(doseTally(phone.records, MON, tue('15:00'))).toEqual({ due: 2, taken: 1, marked: 1 });
    expect(phone.dosesAt(tue('15:00')).map((it) => `${it.name} ${it.doseText}`)).toEqual([
      'a 10 mg',
      'a 10 mg',
    ]);
  });

  test('case 19: deleting cancels, clears what is shown, and keeps the log', () => {
    const phone = phoneWith({ a: ['07:00', '08:00'] });
    act(phone, mon('07:02'), (now) => phone.answer(dose('a'), now));
    act(phone, mon('08:20'), (now) => phone.delete('a', now));
    expect([phone.pending.size, phone.shown.size]).toEqual([0, 0]);
    expect(phone.dosesAt(mon('08:20'))).toMatchObject([{ name: 'a', answer: 'taken' }]);
  });

  test('case 21: Mondays only never rings or counts on another day', () => {
    const phone = phoneWith({ a: { howOften: 'someDays', weekdays: [1], times: ['08:00'] } });
    expect(phone.queue).toHaveLength(MAX_PENDING);
    expect(new Set(phone.queue.map((it) => new Date(it.at).getDay()))).toEqual(new Set([1]));
    expect(doseTally(phone.records, TUE, tue('23:00')).due).toBe(0);
  });

  test('correcting daily to weekly withdraws the reminder already showing, and its follow-up', () => {
    const phone = phoneWith({ a: ['08:00'] });
    act(phone, mon('08:02'), (now) => phone.save('a', { howOften: 'someDays', weekdays: [5] }, now));
    expect(phone.shown.size).toBe(0);
    expect(dayOf(phone.queue[0].at)).toBe('2027-01-08');
  });

  test('case 22: a medicine taken when needed is listed, with no reminder and no score', () => {
    const label = { setId: 'sample-painaway', product: 'Sample Painaway' };
    const phone = phoneWith({ a: { howOften: 'noReminders', times: ['08:00'], label } });
    expect(phone.records.medicines[0].identity.label).toEqual(label);
    expect(phone.queue).toEqual([]);
    expect(doseTally(phone.records, MON, mon('23:00'))).toEqual({ due: 0, taken: 0, marked: 0 });
  });

  test.each(['0,5 mg', '½ tablet', '1.000 IU', ' <b>2</b>  puffs '])(
    'case 23: "%s" is kept as typed',
    (doseText) => {
      const phone = phoneWith({ a: { doseText, times: ['08:00'] } });
      phone.answer(dose('a'), mon('08:00'));
      expect([phone.records.medicines[0].doseText, phone.records.logs[0].mark.doseText]).toEqual([
        doseText,
        doseText,
      ]);
    },
  );
});
