import { activePeople, dayOf } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Card, Heading, Inline, Row, Stack, Tag, Text, useTheme } from '../../components';
import { t } from '../../i18n';
import { useOwnCircle } from '../../store/circle';
import { useAppSelector } from '../../store/hooks';
import { selectDailyScore, useCheckIn } from '../../store/wellness';
import { useNow } from '../../utils';
import { ScoreRing } from './ScoreRing';

export function HomeScore(): ReactNode {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const now = useNow();
  const { checkIn } = useCheckIn(dayOf(now));
  const score = useAppSelector((state) => selectDailyScore(state, now));
  const hasCircle = activePeople(useOwnCircle()?.people ?? []).length > 0;
  const heading = <Heading>{t('score.title')}</Heading>;
  const ring = <ScoreRing value={score?.value ?? null} />;
  const message = (
    <Text color="quiet">{t(score ? `score.praise.${score.best ?? 'any'}` : 'score.none')}</Text>
  );
  return (
    <Card>
      {isLargeText ? (
        <Stack gap="sm">
          {heading}
          {ring}
          {message}
        </Stack>
      ) : (
        <Inline gap="lg">
          {ring}
          <Stack grow gap="xs">
            {heading}
            {message}
          </Stack>
        </Inline>
      )}
      {checkIn && <Tag tone="green" icon="check" label={t('checkIn.done')} />}
      <Button
        variant={checkIn ? 'outline' : 'primary'}
        icon="smile"
        label={t('checkIn.title')}
        onPress={() => navigation.navigate('CheckIn')}
      />
      {checkIn && hasCircle && (
        <Button
          variant="tinted"
          icon="share-2"
          label={t('checkIn.share')}
          onPress={() => navigation.navigate('ShareDraft', { type: 'checkin' })}
        />
      )}
    </Card>
  );
}

export function HomeTrendsRow(): ReactNode {
  const navigation = useNavigation();
  return <Row icon="trending-up" title={t('trends.title')} onPress={() => navigation.navigate('Trends')} />;
}
