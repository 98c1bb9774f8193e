import { notifier } from '../../device/notifier';

export { helpContent } from './content';
export * from './events';
export { reconcileReminders, sendTestReminder, TEST_DELAY_MS } from './reconciler';
export * from './selectors';
export { permissionPostponed, zoneNoticeDismissed } from './slices';

export function remindersNeedOpenPage(): boolean {
  return notifier.needsOpenPage;
}
