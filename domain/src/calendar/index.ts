import { z } from 'zod';

/** `YYYY-MM-DD` in the member's own calendar. */
export type Day = string;

/** `YYYY-MM`. */
export type Month = string;

export const daySchema = z.iso.date();

/** Milliseconds since 1970, as `Date.now()` gives them. */
export const instantSchema = z.int().min(0).max(253_402_300_799_999);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The day on this device's wall clock at `instant`. */
export function dayOf(instant: number): Day {
  const date = new Date(instant);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** The first instant of `day` on this device's wall clock. */
export function startOf(day: Day): number {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10))).getTime();
}

// Days are counted in UTC, where every day has 24 hours.
export function shiftDay(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The last `count` days, oldest first, ending with `today`. */
export function lastDays(today: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, index) => shiftDay(today, index + 1 - count));
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}
