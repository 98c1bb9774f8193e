import { notifier } from '../device/notifier';
import { currentStore } from '../store/appStore';
import { collectHelpNotices } from '../store/help';
import { closePastDays } from '../store/medicines';
import { helpContent, reconcileReminders } from '../store/reminders';
import { selectIsSignedIn, selectUser } from '../store/session/selectors';
import { syncNow } from '../store/sync';

/** The phone may cut this short, so reminders, which need no network, come first. */
export async function runInBackground(): Promise<void> {
  const store = await currentStore();
  const accountId = selectUser(store.getState())?.id;
  if (!accountId) return;
  await store.dispatch(closePastDays());
  await store.dispatch(reconcileReminders());
  if (!selectIsSignedIn(store.getState())) return;

  const notices = await store.dispatch(collectHelpNotices());
  if ((await currentStore()) !== store) return;
  for (const notice of notices) await notifier.show(notice.id, helpContent(accountId, notice));

  await store.dispatch(syncNow());
  // The pull may have brought another device's marks and edits.
  await store.dispatch(reconcileReminders());
}
