import { notifier } from '../device/notifier';
import { currentStore } from '../store/appStore';
import { collectHelpNotices } from '../store/help';
import { closePastDays } from '../store/medicines';
import { helpContent, reconcileReminders } from '../store/reminders';
import { selectUser } from '../store/session/selectors';

/** The phone may cut this short, so reminders, which need no network, come first. */
export async function runInBackground(): Promise<void> {
  const store = await currentStore();
  const accountId = selectUser(store.getState())?.id;
  if (!accountId) return;
  await store.dispatch(closePastDays());
  await store.dispatch(reconcileReminders());

  // This also sends the outbox and pulls, which may bring another device's marks and edits.
  const notices = await store.dispatch(collectHelpNotices());
  await store.dispatch(reconcileReminders());
  if ((await currentStore()) !== store) return;
  for (const notice of notices) await notifier.show(notice.id, helpContent(accountId, notice));
}
