import type { Readings } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Quote, Stack, Text } from '../../components';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectWeightUnit } from '../../store/preferences/selectors';
import { grouped, readingWords } from './readingWords';

const ORDER = ['mood', 'steps', 'sleepMinutes', 'weightKg', 'pressure'] as const;

/** A check-in in words, in the reader's own units. */
export function ReadingLines({ readings }: { readings: Readings }): ReactElement {
  const unit = useAppSelector(selectWeightUnit);
  return (
    <Stack gap="xs">
      {ORDER.map((metric) => {
        const reading = readings[metric];
        if (reading === null) return null;
        const value = metric === 'steps' ? grouped(Number(reading)) : readingWords(metric, reading, unit);
        return <Text key={metric}>{t('reading.line', { label: t(`metric.${metric}`), value })}</Text>;
      })}
      {readings.note ? <Quote>{readings.note}</Quote> : null}
    </Stack>
  );
}
