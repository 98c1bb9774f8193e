import canonical from 'fast-json-stable-stringify';
import { z } from 'zod';
import { type Day, dayOf, daySchema, instantSchema } from '../calendar';
import { sameValue } from '../records';
import { type ClockTime, clockTimeOf, clockTimeSchema, minutesOf, weekdayOf } from './clockTime';

export const MAX_TIMES_A_DAY = 6;
export const EVERY_WEEKDAY: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

/** Older versions fall away. The days they covered are by then in the dose log. */
const MAX_VERSIONS = 100;

/** The slot is part of a dose's id, so a time that moves is still the same dose. */
const slotTimeSchema = z.strictObject({
  slot: z
    .int()
    .min(0)
    .max(MAX_TIMES_A_DAY - 1),
  time: clockTimeSchema,
});
export type SlotTime = z.infer<typeof slotTimeSchema>;

const allDiffer = (values: unknown[]): boolean => new Set(values).size === values.length;

const versionSchema = z.strictObject({
  /** Orders the versions. */
  madeAt: instantSchema,
  /** Its start, on the wall clock where it was made, so that every device reads the same past. */
  day: daySchema,
  time: clockTimeSchema,
  /** Empty for a medicine with no reminders. */
  weekdays: z.array(z.int().min(0).max(6)).refine(allDiffer),
  times: z
    .array(slotTimeSchema)
    .refine((times) => allDiffer(times.map(({ slot }) => slot)) && allDiffer(times.map(({ time }) => time))),
});
export type ScheduleVersion = z.infer<typeof versionSchema>;

export const scheduleSchema = z.array(versionSchema).min(1).max(MAX_VERSIONS);
export type Schedule = ScheduleVersion[];

/** The days and times that a member chooses. Both are empty for "no reminders". */
export interface Routine {
  weekdays: number[];
  times: ClockTime[];
}

export function joinSchedules(a: Schedule, b: Schedule): Schedule {
  const versions = new Map([...a, ...b].map((version) => [canonical(version), version]));
  return [...versions]
    .sort(([keyA, first], [keyB, second]) => first.madeAt - second.madeAt || (keyA < keyB ? -1 : 1))
    .map(([, version]) => version)
    .slice(-MAX_VERSIONS);
}

export function routineOf(schedule: Schedule): Routine {
  const latest = schedule.at(-1);
  return { weekdays: latest?.weekdays ?? [], times: latest?.times.map(({ time }) => time) ?? [] };
}

/** Returns `schedule` itself when the routine is the one it already has. */
export function withRoutine(schedule: Schedule, routine: Routine, startsAt: number): Schedule {
  const latest = schedule.at(-1);
  if (latest && sameValue(routineOf(schedule), routine)) return schedule;
  return joinSchedules(schedule, [
    {
      madeAt: Math.max(startsAt, (latest?.madeAt ?? 0) + 1),
      day: dayOf(startsAt),
      time: clockTimeOf(startsAt),
      weekdays: routine.weekdays,
      times: assignSlots(latest?.times ?? [], routine.times),
    },
  ]);
}

/** Unchanged times keep their slots, moved ones take the slots they left in order, and added ones a free slot. */
function assignSlots(before: SlotTime[], times: ClockTime[]): SlotTime[] {
  const slots = new Map(before.filter(({ time }) => times.includes(time)).map((it) => [it.time, it.slot]));
  const left = before.filter(({ time }) => !slots.has(time));
  const fresh = times.filter((time) => !slots.has(time));
  const leftTimes = left.map(({ time }) => time);
  const movedFrom = nearest(leftTimes, fresh);
  const movedTo = nearest(fresh, leftTimes);
  for (const { slot, time } of left) {
    const target = movedTo[movedFrom.indexOf(time)];
    if (target) slots.set(target, slot);
  }
  return times.map((time) => {
    let slot = slots.get(time);
    if (slot === undefined) {
      slot = 0;
      while ([...slots.values()].includes(slot)) slot += 1;
      slots.set(time, slot);
    }
    return { slot, time };
  });
}

/** The `times` closest to any of `others`, no more than there are others, in clock order. */
function nearest(times: ClockTime[], others: ClockTime[]): ClockTime[] {
  const gap = (time: ClockTime): number =>
    Math.min(...others.map((other) => Math.abs(minutesOf(other) - minutesOf(time))));
  return [...times]
    .sort((a, b) => gap(a) - gap(b))
    .slice(0, others.length)
    .sort();
}

export function timesUnder(version: ScheduleVersion | undefined, day: Day): SlotTime[] {
  return version?.weekdays.includes(weekdayOf(day)) ? version.times : [];
}

/**
 * The times of one day: those it began with, changed by each edit made during it.
 * `firstMarkAt` is when the member first marked one of this medicine's doses for the day.
 */
export function timesOn(schedule: Schedule, day: Day, firstMarkAt = Infinity): SlotTime[] {
  let times: SlotTime[] = [];
  for (const version of schedule) {
    if (version.day < day) times = timesUnder(version, day);
    else if (version.day === day) times = afterEdit(times, version, firstMarkAt <= version.madeAt);
  }
  return times;
}

/** What has come stays, nothing lands in the past, and a day that is under way gains no dose. */
function afterEdit(times: SlotTime[], edit: ScheduleVersion, marked: boolean): SlotTime[] {
  const wanted = timesUnder(edit, edit.day);
  const ahead = wanted.filter(({ time }) => time >= edit.time);
  const hasCome = ({ time }: SlotTime): boolean => time <= edit.time;
  const inSlot = (list: SlotTime[], slot: number): SlotTime | undefined =>
    list.find((it) => it.slot === slot);

  const kept = times
    .filter((held) => hasCome(held) || inSlot(wanted, held.slot))
    .map((held) => (hasCome(held) ? held : (inSlot(ahead, held.slot) ?? held)));
  const added = marked || times.some(hasCome) ? [] : ahead.filter(({ slot }) => !inSlot(times, slot));
  // A dose that could not move may stand at the time that another is moving to: that is one dose, not two.
  return [...kept, ...added].filter(
    ({ time }, index, all) => all.findIndex((other) => other.time === time) === index,
  );
}
