import { type Day, lastDays, type Month, monthOf } from '../calendar';
import { type Readings, type WellnessEntry, wellnessId } from './entry';
import type { WearableBrand } from './wearables';

export const TREND_METRICS = ['steps', 'sleepMinutes', 'weightKg', 'mood', 'pressure'] as const;
export type TrendMetric = (typeof TREND_METRICS)[number];

export const TREND_SPANS = [7, 30, 90] as const;
export type TrendSpan = (typeof TREND_SPANS)[number];

export type MetricValue<M extends TrendMetric = TrendMetric> = NonNullable<Readings[M]>;

// Brands import each other's data, so one is chosen and they are never added up.
const PREFERRED_BRANDS: Record<TrendMetric, readonly WearableBrand[]> = {
  steps: ['fitbit', 'oura', 'withings'],
  sleepMinutes: ['oura', 'fitbit', 'withings'],
  weightKg: ['withings', 'fitbit'],
  pressure: ['withings'],
  mood: [],
};

export interface TrendDay<M extends TrendMetric = TrendMetric> {
  day: Day;
  manual: MetricValue<M> | null;
  wearable: { provider: WearableBrand; value: MetricValue<M> } | null;
  /** What the line and the score follow: the wearable's value if there is one. A missing day is null. */
  value: MetricValue<M> | null;
}

/** One item for each of the last `span` days, oldest first. */
export function trendOf<M extends TrendMetric>(
  entries: readonly WellnessEntry[],
  metric: M,
  today: Day,
  span: number,
): TrendDay<M>[] {
  const byId = new Map<string, Readings>(entries.map((entry) => [entry.id, entry]));
  return lastDays(today, span).map((day) => {
    const valueFrom = (provider: WearableBrand | null) =>
      byId.get(wellnessId(day, provider))?.[metric] ?? null;
    const [wearable = null] = PREFERRED_BRANDS[metric].flatMap((provider) => {
      const value = valueFrom(provider);
      return value === null ? [] : [{ provider, value }];
    });
    const manual = valueFrom(null);
    return { day, manual, wearable, value: wearable?.value ?? manual };
  });
}

/** The shelves that a trend reads. */
export function trendMonths(today: Day, span: number): Month[] {
  return [...new Set(lastDays(today, span).map(monthOf))];
}
