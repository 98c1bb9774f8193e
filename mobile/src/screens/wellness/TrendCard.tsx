import { MOODS, type TrendDay, type TrendMetric, weightIn, type WeightUnit } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Card, Heading, Text, TrendChart } from '../../components';
import { t } from '../../i18n';
import { shortDay } from '../../utils';
import { grouped, readingWords } from './readingWords';

interface TrendCardProps {
  metric: TrendMetric;
  days: readonly TrendDay[];
  unit: WeightUnit;
}

function plotted(
  metric: TrendMetric,
  value: TrendDay['value'],
  line: 'systolic' | 'diastolic',
  unit: WeightUnit,
): number | null {
  if (typeof value !== 'number') return value && value[line];
  if (metric === 'sleepMinutes') return value / 60;
  return metric === 'weightKg' ? weightIn(unit, value) : value;
}

function moodMark(value: number): string {
  const mood = MOODS.find((each) => each === value);
  return mood ? t(`mood.${mood}`) : '';
}

/** Null when no day has a value. */
export function TrendCard({ metric, days, unit }: TrendCardProps): ReactElement | null {
  const values = days.flatMap(({ value }) => value ?? []);
  const [first, last, latest] = [days[0], days.at(-1), values.at(-1)];
  if (!first || !last || latest === undefined) return null;

  const title = t(metric === 'weightKg' ? `trends.chart.weightKg.${unit}` : `trends.chart.${metric}`);
  const lineOf = (line: 'systolic' | 'diastolic') =>
    days.map(({ value, wearable }) => ({
      value: plotted(metric, value, line, unit),
      shape: wearable ? ('square' as const) : ('dot' as const),
    }));
  const legend = [
    { shape: 'dot', label: t('trends.legend.manual') },
    { shape: 'square', label: t('trends.legend.wearable') },
  ] as const;

  return (
    <Card>
      <Heading>{title}</Heading>
      <TrendChart
        lines={metric === 'pressure' ? [lineOf('systolic'), lineOf('diastolic')] : [lineOf('systolic')]}
        startLabel={shortDay(first.day)}
        endLabel={shortDay(last.day)}
        description={t('trends.chart.name', { title })}
        formatValue={metric === 'mood' ? moodMark : grouped}
        fromZero={metric === 'steps' || metric === 'sleepMinutes'}
        scale={metric === 'mood' ? { low: 1, high: MOODS.length } : undefined}
        legend={days.some((day) => day.wearable) ? legend : undefined}
      />
      <Text>
        {t('trends.summary', {
          count: values.length,
          span: days.length,
          latest: readingWords(metric, latest, unit),
        })}
      </Text>
      {days.some((day) => day.wearable && day.manual !== null) && (
        <Text color="quiet">{t('trends.both')}</Text>
      )}
    </Card>
  );
}
