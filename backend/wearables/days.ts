import { type Day, readingsSchema, shiftDay } from '@home-safety/domain';
import type { DayRange, WearableMetric } from './provider';

export interface SleepSession {
  /** The date of waking. */
  day: Day;
  start: number;
  end: number;
  secondsAsleep: number;
}

/** Naps count. Of two sessions that overlap the longer is kept, and each day is rounded once. */
export function sleepByDay(sessions: readonly SleepSession[]): Map<Day, number> {
  const kept: SleepSession[] = [];
  for (const session of [...sessions].sort((a, b) => b.secondsAsleep - a.secondsAsleep)) {
    if (!kept.some((other) => session.start < other.end && other.start < session.end)) kept.push(session);
  }
  const seconds = new Map<Day, number>();
  for (const { day, secondsAsleep } of kept) seconds.set(day, (seconds.get(day) ?? 0) + secondsAsleep);
  return new Map([...seconds].map(([day, total]) => [day, Math.round(total / 60)]));
}

/** Whether a value is within the limits that a typed one has. A cat on the scale is not. */
export function isPlausible(metric: WearableMetric, value: unknown): boolean {
  return readingsSchema.shape[metric].safeParse(value).success;
}

/** Of readings taken at the same instant, the later in the list wins. */
export function lastOfEachDay<T>(
  metric: WearableMetric,
  readings: readonly { day: Day; at: number; value: T }[],
): Map<Day, T> {
  const inOrder = readings.filter(({ value }) => isPlausible(metric, value)).sort((a, b) => a.at - b.at);
  return new Map(inOrder.map(({ day, value }) => [day, value]));
}

export function twoDecimals(value: number): number {
  return Math.round(value * 100) / 100;
}

/** For endpoints that limit the days in one call. */
export async function inPieces<T>(
  range: DayRange,
  maxDays: number,
  read: (piece: DayRange) => Promise<T[]>,
): Promise<T[]> {
  const items: T[] = [];
  for (let first = range.first; first <= range.last; first = shiftDay(first, maxDays)) {
    const furthest = shiftDay(first, maxDays - 1);
    items.push(...(await read({ first, last: furthest < range.last ? furthest : range.last })));
  }
  return items;
}

export function utcDayOf(instant: number): Day {
  return new Date(instant).toISOString().slice(0, 10);
}
