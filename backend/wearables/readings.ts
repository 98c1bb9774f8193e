import {
  daysBetween,
  lastDays,
  type RecordEdit,
  shiftDay,
  type WearableBrand,
  wellnessEdit,
  wellnessId,
} from '@home-safety/domain';
import { isPlausible, utcDayOf } from './days';
import { type DayRange, type MetricDays, WEARABLE_METRICS } from './provider';

const MOST_DAYS = 90;

// Devices upload late, and people edit what they recorded.
const FEWEST_DAYS = 7;

/** The server does not know the member's zone, so the range ends a day after the UTC date. */
export function syncRange(lastSyncAt: number | null, now: number): DayRange {
  const today = utcDayOf(now);
  const sinceSync = lastSyncAt === null ? MOST_DAYS : daysBetween(utcDayOf(lastSyncAt), today) + 1;
  return {
    first: shiftDay(today, -Math.min(Math.max(sinceSync, FEWEST_DAYS), MOST_DAYS)),
    last: shiftDay(today, 1),
  };
}

export function daysIn({ first, last }: DayRange): string[] {
  return lastDays(last, daysBetween(first, last) + 1);
}

/** Replaces the metrics that were read, within the range. A day with no value gets no new entry. */
export function readingEdits(
  provider: WearableBrand,
  range: DayRange,
  read: MetricDays,
  heldIds: ReadonlySet<string>,
): RecordEdit[] {
  return daysIn(range).flatMap((day) => {
    const values = WEARABLE_METRICS.filter((metric) => read[metric]).map((metric) => {
      const value = read[metric]?.get(day);
      return [metric, isPlausible(metric, value) ? value : null];
    });
    const isNeeded = values.some(([, value]) => value !== null) || heldIds.has(wellnessId(day, provider));
    return isNeeded ? [wellnessEdit(day, provider, Object.fromEntries(values) as object)] : [];
  });
}
