import { dayOf, daysBetween, DAY_MS, HOUR_MS, MINUTE_MS, startOf, type Day } from '@home-safety/domain';
import { format } from 'date-fns/format';
import { t } from '../i18n';

/** "Wednesday, January 6" */
export function longDay(day: Day): string {
  return format(startOf(day), 'EEEE, MMMM d');
}

/** "January 6", with the year too unless it is the year of `today`. */
export function monthDay(day: Day, today?: Day): string {
  return format(startOf(day), day.slice(0, 4) === today?.slice(0, 4) ? 'MMMM d' : 'MMMM d, yyyy');
}

/** "Jan 6" */
export function shortDay(day: Day): string {
  return format(startOf(day), 'MMM d');
}

/** "Wednesday" */
function weekdayName(day: Day): string {
  return format(startOf(day), 'EEEE');
}

/** "8:04 AM", from an instant or from `HH:mm`. */
export function clockTime(time: number | string): string {
  // No time zone skipped an hour on this date, so every HH:mm exists on it.
  return format(typeof time === 'number' ? time : new Date(`2001-01-10T${time}:00`), 'h:mm a');
}

const NEAREST_DAYS = ['common.time.yesterday', 'common.time.today', 'common.time.tomorrow'] as const;

/** "Today", "Yesterday", "Tomorrow", a weekday within six days, or else the date. */
export function dayInWords(day: Day, today: Day, options?: { midSentence: boolean }): string {
  const ahead = daysBetween(today, day);
  const nearest = NEAREST_DAYS[ahead + 1];
  if (nearest) return options?.midSentence ? t(nearest).toLowerCase() : t(nearest);
  return Math.abs(ahead) < 7 ? weekdayName(day) : monthDay(day, today);
}

/** "Yesterday at 8:04 AM" */
export function dayAndTime(instant: number, now: number, options?: { midSentence: boolean }): string {
  const day = dayInWords(dayOf(instant), dayOf(now), options);
  return t('common.time.dayAt', { day, time: clockTime(instant) });
}

/** "yesterday at 8:04 AM" */
export function whenInWords(instant: number, now: number): string {
  return dayAndTime(instant, now, { midSentence: true });
}

/** "just now", "2 minutes ago", "yesterday", "on January 6" */
export function timeAgo(instant: number, now: number): string {
  const elapsed = now - instant;
  if (elapsed < MINUTE_MS) return t('common.time.justNow');
  if (elapsed < HOUR_MS) return t('common.time.minutesAgo', { count: Math.floor(elapsed / MINUTE_MS) });
  const days = daysBetween(dayOf(instant), dayOf(now));
  if (elapsed < DAY_MS || days === 0)
    return t('common.time.hoursAgo', { count: Math.floor(elapsed / HOUR_MS) });
  if (days < 7) return t('common.time.daysAgo', { count: days });
  return t('common.time.onDay', { day: monthDay(dayOf(instant), dayOf(now)) });
}
