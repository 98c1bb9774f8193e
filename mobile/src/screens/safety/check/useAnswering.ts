import { type AnswerValue, latestFixFor, roomIdOfCheck, type SafetyQuestion } from '@home-safety/domain';
import { useRef } from 'react';
import { useConfirm } from '../../../components';
import { t } from '../../../i18n';
import { selectAskedFixIds } from '../../../store/help';
import { useAppStore } from '../../../store/hooks';
import { finishFix, saveAnswer, selectFixes } from '../../../store/safety';

/** Saves an answer, and after a No asks about a fix that is still open. Resolves to whether to move on. */
export function useAnswering(
  checkId: string,
  question: SafetyQuestion,
): (value: AnswerValue) => Promise<boolean> {
  const store = useAppStore();
  const confirm = useConfirm();
  const isSaving = useRef(false);

  const offerToClose = async (): Promise<void> => {
    const fix = latestFixFor(selectFixes(store.getState()), roomIdOfCheck(checkId), question.id);
    if (fix?.status !== 'open') return;
    const isFixed = await confirm({
      title: t('safety.check.fixed.title'),
      message: t('safety.check.fixed.message', { title: fix.title }),
      confirmLabel: t('safety.check.fixed.confirm'),
      cancelLabel: t('safety.check.fixed.cancel'),
    });
    if (isFixed) await store.dispatch(finishFix(fix.id, 'done'));
  };

  return async (value) => {
    // A shaking finger can land on two answers before the first is stored.
    if (isSaving.current) return false;
    isSaving.current = true;
    const askedFixIds = selectAskedFixIds(store.getState());
    const isSaved = await store.dispatch(saveAnswer({ checkId, question, value, askedFixIds }));
    if (isSaved && value === 'no') await offerToClose();
    isSaving.current = false;
    return isSaved;
  };
}
