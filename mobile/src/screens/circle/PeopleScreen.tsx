import { activePeople, MAX_CIRCLE_MEMBERS } from '@home-safety/domain';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { Button, Loading, NothingYet, Notice, Row, RowGroup, Screen, useConfirm } from '../../components';
import { t } from '../../i18n';
import { type CircleView, leaveCircle, refreshCircles, useWaiting } from '../../store/circle';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/selectors';
import { selectIsOnline } from '../../store/sync';
import { announce } from '../../utils';
import { CircleScreen, PausedCircle } from '../help/CircleScreen';
import { WaitingCard } from '../help/WaitingCard';
import { InvitedCard, JoinedCard, PersonCard } from './PersonCard';
import { useAttempt } from './useAttempt';
import { useOpenedCircle } from './useOpenedCircle';

export function PeopleScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { circleId, circle } = useOpenedCircle();
  useFocusEffect(useCallback(() => void dispatch(refreshCircles()), [dispatch]));
  if (!circle) return <CircleScreen circleId={circleId} title={t('people.title')} />;
  return circle.isMine ? <OwnPeople circle={circle} /> : <TheirPeople circle={circle} />;
}

function JoinRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row icon="log-in" title={t('join.title')} onPress={() => navigation.navigate('CircleJoin')} />
    </RowGroup>
  );
}

function OwnPeople({ circle: { people, loadedAt } }: { circle: CircleView }): ReactElement {
  const navigation = useNavigation();
  const waiting = useWaiting('invite').filter(({ id }) => !people.some((person) => person.id === id));
  const isOnline = useAppSelector(selectIsOnline);
  const count = activePeople(people).length;
  const isEmpty = people.length + waiting.length === 0;

  return (
    <Screen
      title={t('people.yours')}
      subtitle={count > 0 ? t('people.count', { count, most: MAX_CIRCLE_MEMBERS }) : undefined}
    >
      {isEmpty && loadedAt === null && isOnline && <Loading />}
      {isEmpty && loadedAt !== null && (
        <NothingYet icon="users" title={t('people.empty.title')} message={t('people.empty.message')} />
      )}
      {count >= MAX_CIRCLE_MEMBERS ? (
        <Notice message={t('people.full')} />
      ) : (
        <Button
          icon="user-plus"
          label={t('common.invite')}
          onPress={() => navigation.navigate('CircleInvite')}
        />
      )}
      {waiting.map((item) => (
        <WaitingCard key={item.id} item={item} title={t('invite.for', { name: item.payload.name })} />
      ))}
      {people.map((person) =>
        person.status === 'active' ? (
          <JoinedCard key={person.id} person={person} />
        ) : (
          <InvitedCard key={person.id} person={person} />
        ),
      )}
      <JoinRow />
    </Screen>
  );
}

function TheirPeople({ circle }: { circle: CircleView }): ReactElement {
  const { id, ownerName: name, people, paused } = circle;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const user = useAppSelector(selectUser);
  const { attempt, isBusy, failure } = useAttempt();

  const leave = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('people.leave.title', { name }),
      message: t('people.leave.message', { name }),
      confirmLabel: t('people.leave'),
      danger: true,
    });
    if (!agreed || !(await attempt(leaveCircle(id))).ok) return;
    announce(t('people.leave.done', { name }));
    navigation.goBack();
  };

  return (
    <Screen title={t('help.circleOf', { name })}>
      {paused && <PausedCircle circle={circle} />}
      {activePeople(people).map((person) => (
        <PersonCard key={person.id} person={person} isMe={person.userId === user?.id} />
      ))}
      <JoinRow />
      <Button variant="danger" icon="log-out" label={t('people.leave')} busy={isBusy} onPress={leave} />
      {failure && <Notice tone="red" message={failure} />}
    </Screen>
  );
}
