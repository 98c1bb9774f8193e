import type { Problem } from '../../store/types';
import { t } from '../../i18n';

/** The server's own plain message when there is one. */
export function problemText(problem: Problem): string {
  return problem.message ?? t(problem.kind === 'unreachable' ? 'problem.unreachable' : 'problem.failed');
}
