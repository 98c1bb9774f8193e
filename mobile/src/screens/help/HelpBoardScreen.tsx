import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, useState } from 'react';
import { Button, Heading, Loading, NothingYet, useAnnouncement, useTheme } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { type CircleView, useCircle, useWaiting } from '../../store/circle';
import { NobodyYet, NotForEmergencies } from './boardNotices';
import { CircleScreen } from './CircleScreen';
import { ClosedRequests } from './ClosedRequests';
import { RequestCard } from './RequestCard';
import { useLiveBoard } from './useLiveBoard';
import { useSteadyBoard } from './useSteadyBoard';
import { WaitingCard, WaitingNote } from './WaitingCard';

function EmptyBoard({ circle, isFailing }: { circle: CircleView; isFailing: boolean }): ReactElement {
  if (circle.loadedAt === null) {
    if (!isFailing) return <Loading />;
    return (
      <NothingYet icon="wifi-off" title={t('help.unloaded.title')} message={t('help.unloaded.message')} />
    );
  }
  const message = circle.isMine ? t('help.empty.member') : t('help.empty.helper', { name: circle.ownerName });
  return <NothingYet icon="heart" title={t('help.empty.title')} message={message} />;
}

function Board({ circle }: { circle: CircleView }): ReactElement {
  const navigation = useNavigation();
  const { freshness, isFailing } = useLiveBoard(circle.id);
  const { sections, arrivals, showArrivals, change } = useSteadyBoard(circle);
  const [scrollKey, setScrollKey] = useState(0);
  const waiting = useWaiting('helpRequest').filter(
    ({ id }) => circle.isMine && !circle.requests.some((request) => request.id === id),
  );
  const refusedNotes = useWaiting('helpAction').filter(
    ({ circleId, state }) => circleId === circle.id && state === 'refused',
  );
  const isClosed = (section: string): boolean => section === 'done' || section === 'withdrawn';
  const isQuiet = waiting.length === 0 && sections.every(({ section }) => isClosed(section));
  useAnnouncement(change);

  const showNew = (): void => {
    showArrivals();
    setScrollKey(scrollKey + 1);
  };
  const ask = <Button icon="plus" label={t('help.do.ask')} onPress={() => navigation.navigate('HelpPick')} />;
  // At large text a footer follows the whole list, where nobody would look for the main action.
  const asksFirst = useTheme().isLargeText && circle.isMine;
  const footer = circle.isMine
    ? !asksFirst && ask
    : arrivals > 0 && <Button icon="bell" label={t('help.showNew', { count: arrivals })} onPress={showNew} />;

  return (
    <CircleScreen
      circleId={circle.id}
      title={t('help.title')}
      subtitle={freshness}
      footer={footer}
      scrollKey={scrollKey}
    >
      {asksFirst && ask}
      {waiting.map((item) => (
        <WaitingCard key={item.id} item={item} title={item.payload.title} />
      ))}
      {refusedNotes.map((item) => (
        <WaitingNote key={item.id} item={item} />
      ))}
      {isQuiet && <EmptyBoard circle={circle} isFailing={isFailing} />}
      {sections.map(({ section, items }) => (
        <Fragment key={section}>
          <Heading kind="section">{t(`help.section.${section}`)}</Heading>
          {isClosed(section) ? (
            <ClosedRequests circle={circle} items={items} />
          ) : (
            items.map((placed) => <RequestCard key={placed.request.id} circle={circle} placed={placed} />)
          )}
        </Fragment>
      ))}
      <NobodyYet circle={circle} />
      <NotForEmergencies />
    </CircleScreen>
  );
}

export function HelpBoardScreen({ route }: ScreenProps<'HelpBoard'>): ReactElement {
  const { circleId } = route.params;
  const circle = useCircle(circleId);
  if (!circle || circle.paused) return <CircleScreen circleId={circleId} title={t('help.title')} />;
  return <Board key={circleId} circle={circle} />;
}
