import { type Day, dayOf, type Fix, safetyQuestion } from '@home-safety/domain';
import { t } from '../../../i18n';
import { dayInWords } from '../../../utils';

export function fixStatusWords({ status, closedAt }: Fix, today: Day): string {
  if (status !== 'done') return t(`safety.fix.${status}`);
  return t('safety.fix.done', { day: dayInWords(dayOf(closedAt ?? 0), today, { midSentence: true }) });
}

export function dangerWords(fix: Fix): string | undefined {
  const danger = safetyQuestion(fix.questionId)?.danger;
  return danger && t(`safety.danger.${danger}`);
}

/** Many cards have the same buttons, and two rooms can have the same fix. */
export function actionName(action: string, fix: Fix, room: string): string {
  return t('safety.fix.action', { action, title: fix.title, room });
}
