import { dayOf, type HelpRequest, isLiveRequest, shiftDay } from '@home-safety/domain';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import {
  Button,
  Card,
  Loading,
  NothingYet,
  Notice,
  Quote,
  Tag,
  Text,
  useAnnouncement,
} from '../../components';
import { shareText } from '../../device/shareSheet';
import { t } from '../../i18n';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { type CircleView, useCircle, useWaiting } from '../../store/circle';
import { markSeen } from '../../store/help';
import { useAppDispatch } from '../../store/hooks';
import { useNow, useToday } from '../../utils';
import { AfterClosing } from './AfterClosing';
import { hasNobody, NobodyYet } from './boardNotices';
import { CircleScreen } from './CircleScreen';
import { RequestBody } from './RequestBody';
import { RequestNotes } from './RequestNotes';
import { noteQuote, progressLine, statusTag } from './requestWords';
import { useLiveBoard } from './useLiveBoard';
import { type RequestActions, useRequestActions } from './useRequestActions';
import { useUserId } from './useUserId';
import { WaitingCard } from './WaitingCard';

interface RequestProps {
  circle: CircleView;
  request: HelpRequest;
}

/** Nobody is alerted, so this says so and offers the phone's own ways to reach people. */
function TellThem({ circle, request }: RequestProps): ReactElement {
  const today = useToday();
  const [cannotShare, setCannotShare] = useState(false);
  if (hasNobody(circle)) return <NobodyYet circle={circle} />;
  const isClose = request.neededBy !== null && request.neededBy <= shiftDay(today, 1);
  const isLate = dayOf(request.createdAt) < today && (isClose || request.subject?.urgent);
  const share = async (): Promise<void> =>
    setCannotShare(!(await shareText(t('help.request.message', { title: request.title }))));
  return (
    <>
      <Notice
        tone={isLate ? 'amber' : 'brand'}
        message={t(isLate ? 'help.request.unclaimedLate' : 'help.request.willSee')}
        actions={[{ label: t('help.do.tell'), icon: 'share', onPress: share }]}
      />
      {cannotShare && <Notice tone="amber" live message={t('help.request.noShareSheet')} />}
    </>
  );
}

function offersFor({ circle, request }: RequestProps, userId: string): (keyof RequestActions['buttons'])[] {
  const { status, claim } = request;
  if (circle.isMine) {
    if (!isLiveRequest(request)) return ['askAgain'];
    return claim ? ['done', 'edit', 'askOthers', 'withdraw'] : ['done', 'edit', 'withdraw'];
  }
  if (status === 'open') return ['claim'];
  if (status !== 'claimed' || claim?.userId !== userId) return [];
  return claim.finished ? ['unfinish'] : ['day', 'finish', 'release'];
}

function Request({
  circle,
  request,
  opening,
}: RequestProps & Pick<Routes['HelpRequest'], 'opening'>): ReactElement {
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const isFocused = useIsFocused();
  const { buttons, failure } = useRequestActions(circle, request);
  const tag = statusTag(request, userId);
  const progress = progressLine(request, userId, useNow());
  const isThanked = request.claim?.thanked && request.claim.userId === userId;
  // Straight after sending, "Mark done" could be taken for "I am done here", and an empty note for one more step.
  const isJustAsked = opening === 'justAsked' && request.status === 'open';
  const offers = offersFor({ circle, request }, userId).filter((offer) => !isJustAsked || offer !== 'done');
  const [latestNoteId] = useState(request.notes.at(-1)?.id);
  const latestNote = request.notes.find(({ id, authorId }) => id === latestNoteId && authorId !== userId);
  useAnnouncement(isFocused && !isJustAsked ? tag.label : null);
  useEffect(() => {
    if (isFocused) dispatch(markSeen(circle.id, [request.id]));
  }, [dispatch, isFocused, circle.id, request]);

  return (
    <>
      {isJustAsked && <Notice tone="green" icon="check" live message={t('help.said.sent')} />}
      <Card>
        <Tag {...tag} />
        <RequestBody request={request} ownerId={circle.id}>
          <Text color="quiet">{progress}</Text>
        </RequestBody>
        {latestNote && <Quote>{noteQuote(latestNote)}</Quote>}
        {isThanked && (
          <Notice tone="green" icon="heart" message={t('help.line.thanked', { name: circle.ownerName })} />
        )}
      </Card>
      {circle.isMine && request.status === 'open' && <TellThem circle={circle} request={request} />}
      {circle.isMine && !isLiveRequest(request) && <AfterClosing request={request} buttons={buttons} />}
      {offers.map((offer) => (
        <Button key={offer} {...buttons[offer]} name={undefined} />
      ))}
      {failure && <Notice tone="amber" live message={failure} />}
      {(!isJustAsked || request.notes.length > 0) && (
        <RequestNotes circle={circle} request={request} autoFocus={opening === 'toWrite'} />
      )}
    </>
  );
}

export function HelpRequestScreen({ navigation, route }: ScreenProps<'HelpRequest'>): ReactElement {
  const { circleId, requestId, opening } = route.params;
  const circle = useCircle(circleId);
  const { freshness, isFailing } = useLiveBoard(circleId);
  const request = circle?.requests.find(({ id }) => id === requestId);
  const waiting = useWaiting('helpRequest').find(({ id }) => id === requestId);

  const body = (): ReactElement => {
    if (circle && request)
      return <Request key={requestId} circle={circle} request={request} opening={opening} />;
    if (waiting)
      return (
        <WaitingCard item={waiting} title={waiting.payload.title} onCanceled={() => navigation.goBack()} />
      );
    if (!freshness && !isFailing) return <Loading />;
    return (
      <NothingYet icon="heart" title={t(freshness ? 'help.request.gone' : 'help.unloaded.title')}>
        <Button
          label={t('help.request.toBoard')}
          onPress={() => navigation.popTo('HelpBoard', { circleId })}
        />
      </NothingYet>
    );
  };
  return (
    <CircleScreen
      circleId={circleId}
      title={t('help.request.title')}
      subtitle={freshness}
      footer={
        opening === 'justAsked' && <Button label={t('common.ok')} onPress={() => navigation.goBack()} />
      }
    >
      {body()}
    </CircleScreen>
  );
}
