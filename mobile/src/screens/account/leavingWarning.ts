import { t } from '../../i18n';
import { selectHasOwnPlan } from '../../store/session/selectors';
import { selectUnsentCount } from '../../store/sync/unsent';
import type { RootState } from '../../store/types';

/** What the account on this phone stands to miss by leaving it. */
export function leavingWarning(state: RootState): string {
  const count = selectUnsentCount(state);
  const outcome = t(selectHasOwnPlan(state) ? 'signOut.reminders' : 'signOut.password');
  return count ? `${outcome} ${t('signOut.unsent', { count })}` : outcome;
}
