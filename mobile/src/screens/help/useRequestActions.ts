import type { HelpAction, HelpRequest } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { type ButtonProps, useConfirm } from '../../components';
import { type PlainKey, t } from '../../i18n';
import type { CircleView, Outcome, Problem } from '../../store/circle';
import { actOnRequest, closeRequest, undoClosing } from '../../store/help';
import { useAppDispatch } from '../../store/hooks';
import { announce } from '../../utils';
import { problemText } from '../shared/problemText';

export function actionProblemText(problem: Problem): string {
  return problem.kind === 'unreachable' ? t('help.needsConnection') : problemText(problem);
}

type Offer =
  | 'claim'
  | 'day'
  | 'finish'
  | 'unfinish'
  | 'release'
  | 'note'
  | 'done'
  | 'withdraw'
  | 'undo'
  | 'thank'
  | 'edit'
  | 'askOthers'
  | 'askAgain';

export interface RequestActions {
  /** Everything that can be done with a request, as buttons. The screen picks those that apply. */
  buttons: Record<Offer, ButtonProps>;
  /** Why the last one did not work. */
  failure: string | null;
}

export function useRequestActions(circle: CircleView, request: HelpRequest): RequestActions {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [failure, setFailure] = useState<string | null>(null);
  const [running, setRunning] = useState<PlainKey | null>(null);
  const ref = { circleId: circle.id, requestId: request.id };
  const { title } = request;
  const member = { name: circle.ownerName };
  const helper = { name: request.claim?.name ?? '' };

  const settle = async (work: Promise<Outcome>, said: string): Promise<void> => {
    const outcome = await work;
    if (outcome.ok) announce(said);
    else setFailure(actionProblemText(outcome.problem));
  };
  const act = (action: HelpAction, said: string): Promise<void> =>
    settle(dispatch(actOnRequest(ref, action)), said);
  const close = async (type: 'done' | 'withdraw'): Promise<void> => {
    if (await dispatch(closeRequest(ref, type))) announce(t(`help.said.${type}`));
  };
  const reopenAfter = async (question: Parameters<typeof confirm>[0]): Promise<void> => {
    if (await confirm(question)) await act({ type: 'reopen', keepHelper: false }, t('help.said.reopen'));
  };
  const release = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('help.release.title'),
      message: t('help.release.message', { ...member, title }),
      confirmLabel: t('help.release.confirm'),
      cancelLabel: t('help.release.cancel'),
    });
    if (agreed) await act({ type: 'release' }, t('help.said.release'));
  };

  const button = (
    key: PlainKey,
    variant: ButtonProps['variant'],
    icon: ButtonProps['icon'],
    run: () => unknown,
  ): ButtonProps => ({
    label: t(key),
    name: t('help.named', { label: t(key), title }),
    variant,
    icon,
    busy: running === key,
    async onPress() {
      setFailure(null);
      setRunning(key);
      await run();
      setRunning(null);
    },
  });
  const dayKey = request.claim?.day ? 'help.do.changeDay' : 'help.do.sayDay';

  return {
    failure,
    buttons: {
      claim: button('help.do.claim', 'primary', 'heart', () =>
        act({ type: 'claim' }, t('help.said.claim', member)),
      ),
      day: button(dayKey, 'outline', 'calendar', () => navigation.navigate('HelpDay', ref)),
      finish: button('help.do.finish', 'primary', 'check', () =>
        act({ type: 'finish', finished: true }, t('help.said.finish', member)),
      ),
      unfinish: button('help.do.unfinish', 'tinted', 'rotate-ccw', () =>
        act({ type: 'finish', finished: false }, t('help.said.saved')),
      ),
      release: button('help.do.release', 'tinted', 'x', release),
      note: button('help.do.note', 'outline', 'message-circle', () =>
        navigation.navigate('HelpRequest', { ...ref, opening: 'toWrite' }),
      ),
      done: button('help.do.done', request.claim?.finished ? 'primary' : 'outline', 'check', () =>
        close('done'),
      ),
      withdraw: button('help.do.withdraw', 'tinted', 'x', () => close('withdraw')),
      undo: button('common.undo', 'tinted', 'rotate-ccw', () =>
        settle(dispatch(undoClosing(ref)), t('help.said.reopen')),
      ),
      thank: button('help.do.thank', 'primary', 'heart', () =>
        act({ type: 'thank' }, t('help.said.thank', helper)),
      ),
      edit: button('help.do.edit', 'tinted', 'edit-2', () =>
        navigation.navigate('HelpEdit', { requestId: request.id }),
      ),
      askOthers: button('help.do.askOthers', 'tinted', 'users', () =>
        reopenAfter({
          title: t('help.askOthers.title'),
          message: t('help.askOthers.message', helper),
          confirmLabel: t('help.askOthers.confirm'),
        }),
      ),
      askAgain: button('help.do.askAgain', 'outline', 'repeat', () =>
        reopenAfter({
          title: t('help.askAgain.title'),
          message: t('help.askAgain.message'),
          confirmLabel: t('help.do.askAgain'),
        }),
      ),
    },
  };
}
