import {
  TREND_METRICS,
  TREND_SPANS,
  type TrendMetric,
  trendMonths,
  trendOf,
  type TrendSpan,
  wellnessKind,
} from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { Button, Choices, Heading, Loading, NothingYet, Row, RowGroup, Screen, Text } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectWeightUnit } from '../../store/preferences/selectors';
import { useRecords, useShelves } from '../../store/records';
import { longDay, useToday } from '../../utils';
import { readingWords } from './readingWords';
import { TrendCard } from './TrendCard';

export function TrendsScreen({ navigation }: ScreenProps<'Trends'>): ReactElement {
  const [metric, setMetric] = useState<TrendMetric>('steps');
  const [span, setSpan] = useState<TrendSpan>(7);
  const today = useToday();
  const unit = useAppSelector(selectWeightUnit);
  const ready = useShelves(wellnessKind, trendMonths(today, span));
  const days = trendOf(useRecords(wellnessKind), metric, today, span);
  const recorded = days.filter((day) => day.value !== null).reverse();

  return (
    <Screen title={t('trends.title')}>
      <Choices
        label={t('trends.metric')}
        options={TREND_METRICS.map((value) => ({ value, label: t(`metric.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <Choices
        label={t('trends.span')}
        options={TREND_SPANS.map((count) => ({ value: count, label: t('trends.span.days', { count }) }))}
        value={span}
        onChange={setSpan}
      />
      {ready ? <TrendCard metric={metric} days={days} unit={unit} /> : <Loading />}
      {ready && recorded.length === 0 && (
        <NothingYet icon="trending-up" title={t('trends.empty.title')} message={t('trends.empty', { span })}>
          <Button icon="smile" label={t('checkIn.title')} onPress={() => navigation.navigate('CheckIn')} />
        </NothingYet>
      )}
      <RowGroup>
        <Row
          icon="watch"
          title={t('devices.title')}
          detail={t('devices.row')}
          onPress={() => navigation.navigate('Devices')}
        />
      </RowGroup>
      {ready && recorded.length > 0 && (
        <>
          <Heading kind="section">{t('trends.days')}</Heading>
          <RowGroup>
            {recorded.map(({ day, manual, wearable }) => (
              <Row key={day} title={longDay(day)}>
                {wearable && (
                  <Text>
                    {t('trends.day.wearable', {
                      value: readingWords(metric, wearable.value, unit),
                      brand: t(`devices.${wearable.provider}`),
                    })}
                  </Text>
                )}
                {manual !== null && (
                  <Text>{t('trends.day.manual', { value: readingWords(metric, manual, unit) })}</Text>
                )}
              </Row>
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
