import { type Fix, openFixesByDay, type OpenFixCount, thinnedTo } from '@home-safety/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { Card, Choices, Heading, Text, TrendChart } from '../../../components';
import { t } from '../../../i18n';
import { monthDay, shortDay, useToday } from '../../../utils';

const MONTH = 30;
const MOST_POINTS = 90;
const RANGES = [
  { value: MONTH, label: t('safety.history.days', { count: MONTH }) },
  { value: 90, label: t('safety.history.days', { count: 90 }) },
  { value: Infinity, label: t('safety.history.all') },
];

function sentenceOf(counts: readonly OpenFixCount[], today: string): string {
  const count = counts.at(-1)?.open ?? 0;
  const peak = counts.reduce((most, each) => (each.open >= most.open ? each : most));
  const now = t('safety.history.today', { count });
  return peak.open > count
    ? `${now} ${t('safety.history.peak', { count: peak.open, day: monthDay(peak.day, today) })}`
    : now;
}

export function OpenFixesChart({ fixes }: { fixes: readonly Fix[] }): ReactElement {
  const today = useToday();
  const [range, setRange] = useState(MONTH);
  const all = useMemo(() => openFixesByDay(fixes, today), [fixes, today]);
  const counts = all.slice(-range);
  const points = thinnedTo(counts, MOST_POINTS);
  const first = points[0]?.day ?? today;
  const sentence = sentenceOf(points, today);
  return (
    <Card>
      <Heading>{t('safety.history.chart')}</Heading>
      <Text>{sentence}</Text>
      <TrendChart
        lines={[points.map(({ open }) => ({ value: open }))]}
        startLabel={counts.length > 300 ? monthDay(first) : shortDay(first)}
        endLabel={t('common.time.today')}
        description={`${t('safety.history.chart')}. ${sentence}`}
      />
      {all.length > MONTH && (
        <Choices label={t('safety.history.range')} options={RANGES} value={range} onChange={setRange} />
      )}
    </Card>
  );
}
