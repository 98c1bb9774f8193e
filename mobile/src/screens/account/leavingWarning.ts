import { t } from '../../i18n';
import { selectHasOwnPlan } from '../../store/session/selectors';
import { selectHasUnsent } from '../../store/sync/unsent';
import type { RootState } from '../../store/types';

/** What the account on this phone stands to miss by leaving it. */
export function leavingWarning(state: RootState): string {
  const outcome = t(selectHasOwnPlan(state) ? 'signOut.reminders' : 'signOut.password');
  return selectHasUnsent(state) ? `${outcome} ${t('signOut.unsent')}` : outcome;
}
