import { checkKind, checksBefore, fixOfAnswer } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Notice } from '../../../components';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { useRecords } from '../../../store/records';
import { selectFixes, useAnswers } from '../../../store/safety';

export function LastTime({
  checkId,
  questionId,
}: {
  checkId: string;
  questionId: string;
}): ReactElement | null {
  const [previous] = checksBefore(useRecords(checkKind), checkId);
  const answer = useAnswers(previous?.id)?.get(questionId);
  const status = useAppSelector(
    (state) => answer?.fixId && fixOfAnswer(selectFixes(state), answer.fixId)?.status,
  );
  if (!answer) return null;
  const sentences = [t('safety.check.lastTime', { answer: t(`safety.check.${answer.value}`) })];
  if (status === 'open') sentences.push(t('safety.check.stillOpen'));
  if (status === 'done') sentences.push(t('safety.check.sinceDone'));
  return <Notice message={sentences.join(' ')} />;
}
