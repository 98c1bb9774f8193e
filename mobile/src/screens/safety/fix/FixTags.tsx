import { type Fix, safetyQuestion } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Tag } from '../../../components';
import { t } from '../../../i18n';
import { useToday } from '../../../utils';
import { dangerWords, fixStatusWords } from './fixWords';

export function DangerTag({ fix }: { fix: Fix }): ReactElement | null {
  const words = dangerWords(fix);
  return words ? <Tag tone="red" icon="alert-triangle" label={words} /> : null;
}

export function DoerTag({ fix }: { fix: Fix }): ReactElement | null {
  const doer = safetyQuestion(fix.questionId)?.doer;
  return doer ? <Tag tone={doer === 'self' ? 'brand' : 'neutral'} label={t(`safety.doer.${doer}`)} /> : null;
}

export function StatusTag({ fix }: { fix: Fix }): ReactElement {
  const label = fixStatusWords(fix, useToday());
  return fix.status === 'done' ? (
    <Tag tone="green" icon="check" label={label} />
  ) : (
    <Tag tone="neutral" label={label} />
  );
}
