import { type MetricValue, type TrendMetric, weightIn, type WeightUnit } from '@home-safety/domain';
import { t } from '../../i18n';

/** "6,000" */
export function grouped(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

function sleepWords(total: number): string {
  const hours = t('reading.hours', { count: Math.floor(total / 60) });
  const minutes = t('reading.minutes', { count: total % 60 });
  if (total % 60 === 0) return hours;
  return total < 60 ? minutes : `${hours} ${minutes}`;
}

const WORDS: { [M in TrendMetric]: (value: MetricValue<M>, unit: WeightUnit) => string } = {
  steps: (count) => t('reading.steps', { count, steps: grouped(count) }),
  sleepMinutes: sleepWords,
  weightKg: (kilograms, unit) => t(`reading.weight.${unit}`, { weight: weightIn(unit, kilograms) }),
  pressure: (pair) => t('reading.pressure', pair),
  mood: (mood) => t(`mood.${mood}`),
};

/** The value and its unit. A reading is never called good or bad. */
export function readingWords<M extends TrendMetric>(
  metric: M,
  value: MetricValue<M>,
  unit: WeightUnit,
): string {
  return WORDS[metric](value, unit);
}
