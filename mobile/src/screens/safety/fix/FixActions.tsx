import { canUndoFix, type Fix, safetyQuestion } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Button } from '../../../components';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';
import { finishFix, reopenFix } from '../../../store/safety';
import { announce, useNow } from '../../../utils';
import { AskForHelp, CloseRequestOffer } from '../../help/onFix';
import { actionName } from './fixWords';

interface ActionProps {
  fix: Fix;
  room: string;
}

const FINISHES = {
  done: { label: t('safety.fix.markDone'), icon: 'check', variant: 'primary' },
  dismissed: { label: t('safety.fix.dismiss'), icon: 'x', variant: 'outline' },
} as const;

export function FinishButton({
  fix,
  room,
  status,
}: ActionProps & { status: keyof typeof FINISHES }): ReactElement {
  const dispatch = useAppDispatch();
  const look = FINISHES[status];
  const finish = async (): Promise<void> => {
    if (await dispatch(finishFix(fix.id, status))) announce(t(`safety.fix.${status}Notice`));
  };
  return <Button {...look} name={actionName(look.label, fix, room)} onPress={finish} />;
}

export function AskAboutFix({ fix, room }: ActionProps): ReactElement {
  const { steps = [], danger } = safetyQuestion(fix.questionId) ?? {};
  const subject = { kind: 'fix', id: fix.id, room, steps, urgent: danger !== undefined } as const;
  return <AskForHelp subject={subject} title={fix.title} photoKey={fix.photoKey} />;
}

/** What can still be done with a finished fix: Undo while it lasts, and closing its help request. */
export function AfterFinishing({ fix, room }: ActionProps): ReactElement {
  const dispatch = useAppDispatch();
  const now = useNow();
  const undo = async (): Promise<void> => {
    if (await dispatch(reopenFix(fix.id))) announce(t('safety.fix.reopened'));
  };
  return (
    <>
      <CloseRequestOffer kind="fix" id={fix.id} outcome={fix.status === 'done' ? 'done' : 'withdraw'} />
      {canUndoFix(fix, now) && (
        <Button
          variant="outline"
          icon="rotate-ccw"
          label={t('common.undo')}
          name={actionName(t('common.undo'), fix, room)}
          onPress={undo}
        />
      )}
    </>
  );
}
