import { type HelpRequest, type HelpSubject, isAbout, liveRequestAbout } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button, type ButtonProps, Notice, Tag } from '../../components';
import { t } from '../../i18n';
import { cancelWaiting, selectOwnCircle, useWaiting, type WaitingOf } from '../../store/circle';
import { closeRequest } from '../../store/help';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { statusTag } from './requestWords';
import { useUserId } from './useUserId';
import { WaitingTag } from './WaitingCard';

type About = Pick<HelpSubject, 'kind' | 'id'>;

/** The live request about a fix or a "Not sure" answer, on the board or still on its way there. */
function useAskedAbout(about: About): { request?: HelpRequest; waiting?: WaitingOf<'helpRequest'> } {
  return {
    request: useAppSelector((state) => liveRequestAbout(selectOwnCircle(state)?.requests ?? [], about)),
    waiting: useWaiting('helpRequest').find(({ payload }) => isAbout(payload, about)),
  };
}

interface AskForHelpProps extends Pick<ButtonProps, 'variant' | 'hug'> {
  subject: HelpSubject;
  /** The fix's title, or the question that was answered "Not sure". */
  title: string;
  /** Offered in the preview, and sent only if the member chooses. */
  photoKey?: string | null;
}

/** Opens the preview or, once help has been asked for, that request. */
export function AskForHelp({ subject, title, photoKey = null, ...look }: AskForHelpProps): ReactElement {
  const navigation = useNavigation();
  const circleId = useUserId();
  const { request, waiting } = useAskedAbout(subject);
  const requestId = (request ?? waiting)?.id;
  const label = t(requestId ? 'help.do.see' : 'help.do.ask');
  const wording = subject.kind === 'look' ? t('help.ask.look', { question: title }) : title;
  return (
    <Button
      variant="outline"
      {...look}
      icon="users"
      label={label}
      name={t('help.named', { label, title })}
      onPress={() =>
        requestId
          ? navigation.navigate('HelpRequest', { circleId, requestId })
          : navigation.navigate('HelpAsk', { title: wording, subject, photoKey })
      }
    />
  );
}

export function HelperTag(about: About): ReactElement | null {
  const userId = useUserId();
  const { request, waiting } = useAskedAbout(about);
  if (!request) return waiting ? <WaitingTag item={waiting} /> : null;
  return request.claim ? (
    <Tag {...statusTag(request, userId)} />
  ) : (
    <Tag label={t('help.tag.asked')} tone="amber" icon="users" />
  );
}

/** For a fix that has just been closed, or a "Not sure" that has been answered. */
export function CloseRequestOffer({
  outcome,
  ...about
}: About & { outcome: 'done' | 'withdraw' }): ReactElement | null {
  const dispatch = useAppDispatch();
  const circleId = useUserId();
  const { request, waiting } = useAskedAbout(about);
  const [hasClosed, setHasClosed] = useState(false);
  if (!request && !waiting)
    return hasClosed ? <Notice tone="green" live message={t('help.offer.closed')} /> : null;

  const close = async (): Promise<void> => {
    setHasClosed(true);
    if (request) await dispatch(closeRequest({ circleId, requestId: request.id }, outcome));
    else if (waiting) await dispatch(cancelWaiting(waiting.id));
  };
  return (
    <Notice
      message={
        request?.claim
          ? t('help.offer.closeClaimed', { name: request.claim.name })
          : t('help.offer.closeRequest')
      }
      actions={[{ label: t(`help.offer.${outcome}`), onPress: close }]}
    />
  );
}
