import { activePeople } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Heading, PeopleStrip, Row, Text } from '../../components';
import { t } from '../../i18n';
import { useOwnCircle, useViewedCircle } from '../../store/circle';
import { selectLastPostTime } from '../../store/feed';
import { useAppSelector } from '../../store/hooks';
import { timeAgo, useNow } from '../../utils';

export function HomeCircleStrip(): ReactElement {
  const navigation = useNavigation();
  const everyone = useOwnCircle()?.people ?? [];
  const people = activePeople(everyone);
  const invited = everyone.length - people.length;
  return (
    <>
      <Heading kind="section">{t('people.yours')}</Heading>
      {everyone.length === 0 && <Text color="quiet">{t('people.prompt')}</Text>}
      {invited > 0 && <Text color="quiet">{t('people.invitesOut', { count: invited })}</Text>}
      <PeopleStrip
        people={people}
        onPressPerson={() => navigation.navigate('Circle')}
        onInvite={() => navigation.navigate('CircleInvite')}
      />
      <Button
        variant="tinted"
        icon="users"
        label={t('people.see')}
        onPress={() => navigation.navigate('Circle')}
      />
    </>
  );
}

export function HomeCircleRow(): ReactElement {
  const navigation = useNavigation();
  const circle = useViewedCircle();
  const title =
    circle && !circle.isMine ? t('people.whoIsIn', { name: circle.ownerName }) : t('people.yours');
  return <Row icon="users" title={title} onPress={() => navigation.navigate('Circle')} />;
}

export function HomeFeedRow(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const circleId = useViewedCircle()?.id;
  const lastPostAt = useAppSelector((state) =>
    circleId === undefined ? undefined : selectLastPostTime(state, circleId),
  );
  const detail = lastPostAt === undefined ? undefined : t('feed.lastPost', { ago: timeAgo(lastPostAt, now) });
  return (
    <Row
      icon="message-circle"
      title={t('feed.title')}
      detail={detail}
      onPress={() => navigation.navigate('Feed')}
    />
  );
}
