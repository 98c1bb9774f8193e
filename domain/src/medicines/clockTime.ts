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

/** A time as its form holds it. */
export interface TypedTime {
  hour: string;
  minutes: string;
  half: 'am' | 'pm' | null;
}

/** The time, or a message for each field at fault. AM or PM is never guessed, but 13 to 23 can only be PM. */
export function readTypedTime(
  typed: TypedTime,
): { time: ClockTime; problems?: undefined } | { problems: Partial<Record<keyof TypedTime, string>> } {
  const numberIn = (text: string): number => (/^\d{1,2}$/.test(text.trim()) ? Number(text) : NaN);
  const hour = numberIn(typed.hour);
  const minutes = typed.minutes.trim() ? numberIn(typed.minutes) : 0;
  if (!(hour <= 23)) return { problems: { hour: 'Type an hour from 1 to 12.' } };
  if (!(minutes <= 59)) return { problems: { minutes: 'Type minutes from 00 to 59.' } };
  const implied = hour === 0 ? 'am' : hour > 12 ? 'pm' : null;
  const half = typed.half ?? implied;
  if (!half) return { problems: { half: 'Choose AM or PM.' } };
  if (implied && half !== implied) return { problems: { hour: 'Type an hour from 1 to 12.' } };
  return { time: clockTimeFrom(((hour % 12) + (half === 'pm' ? 12 : 0)) * 60 + minutes) };
}
