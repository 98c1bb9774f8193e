import { z } from 'zod';
import { type Day, startOf } from '../calendar';

/** `HH:mm` on the member's wall clock. These sort as plain strings. */
export type ClockTime = string;

export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

const MINUTES_A_DAY = 24 * 60;

export function minutesOf(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Wraps past midnight in both directions. */
export function clockTimeFrom(minutes: number): ClockTime {
  const inDay = ((minutes % MINUTES_A_DAY) + MINUTES_A_DAY) % MINUTES_A_DAY;
  return [Math.floor(inDay / 60), inDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

export function clockTimeOf(instant: number): ClockTime {
  const date = new Date(instant);
  return clockTimeFrom(date.getHours() * 60 + date.getMinutes());
}

/** As `Date` does it: a time that the clocks skip comes that much later, and a repeated one comes the first time. */
export function instantOf(day: Day, time: ClockTime): number {
  return new Date(startOf(day)).setHours(0, minutesOf(time));
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(Date.parse(day)).getUTCDay();
}
