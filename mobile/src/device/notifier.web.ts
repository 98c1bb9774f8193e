import { FOLLOW_UP_MS } from '@home-safety/domain';
import { reportError } from './crashReports';
import { createNotifierInMemory } from './notifierInMemory';
import type { HeldNotice, Notifier } from './notifierTypes';

const memory = createNotifierInMemory();
const popups = new Map<string, Notification>();

// Safari on an iPhone has none.
const hasPopups = 'Notification' in globalThis;
const isAllowed = (): boolean => hasPopups && Notification.permission === 'granted';

/** The page shows every reminder itself. The browser's own popup is for when the page is out of sight. */
function popUp({ id, content }: HeldNotice): void {
  if (!isAllowed()) return;
  const popup = new Notification(content.title, { body: content.preview, tag: id, silent: !content.sound });
  popup.onclick = () => window.focus();
  popups.set(id, popup);
}

// The clock is read each second, because a long timer stands still while the computer sleeps.
function ringWhatIsDue(): void {
  for (const notice of [...memory.scheduled.values()].filter(({ time }) => time <= Date.now())) {
    if (Date.now() - notice.time >= FOLLOW_UP_MS) memory.scheduled.delete(notice.id);
    else
      memory
        .fire(notice.id)
        .then(() => popUp(notice))
        .catch(reportError);
  }
}

export const notifier: Notifier = {
  ...memory,
  needsOpenPage: true,
  cancel(id) {
    popups.get(id)?.close();
    popups.delete(id);
    return memory.cancel(id);
  },
  permission: () => Promise.resolve({ allowed: isAllowed(), exact: true }),
  async askPermission() {
    if (hasPopups) await Notification.requestPermission();
  },
  listen(handle) {
    memory.listen(handle);
    setInterval(ringWhatIsDue, 1_000);
  },
};
