import type { HeldNotice, NoticeEvent, NoticePermission, Notifier } from './notifierTypes';

export interface NotifierInMemory extends Notifier {
  /** What is pending, by id. */
  readonly scheduled: Map<string, HeldNotice & { time: number }>;
  /** What `permission` answers. */
  granted: NoticePermission;
  /** Delivers a pending notice, whatever its time. */
  fire(id: string): Promise<void>;
  /** Presses a shown notice, or its Taken action. */
  press(id: string, type: Exclude<NoticeEvent['type'], 'delivered'>): Promise<void>;
}

/** Records what is scheduled and fires it on demand: the stand-in for tests, and the heart of the web's form. */
export function createNotifierInMemory(): NotifierInMemory {
  const shown = new Map<string, HeldNotice>();
  let handle: (event: NoticeEvent) => Promise<void> = () => Promise.resolve();

  const notifier: NotifierInMemory = {
    needsOpenPage: false,
    scheduled: new Map(),
    granted: { allowed: true, exact: true },
    schedule(id, time, content) {
      notifier.scheduled.set(id, { id, time, content });
      return Promise.resolve();
    },
    show(id, content) {
      shown.set(id, { id, content });
      return handle({ type: 'delivered', id, content });
    },
    cancel(id) {
      notifier.scheduled.delete(id);
      shown.delete(id);
      return Promise.resolve();
    },
    pending: () => Promise.resolve([...notifier.scheduled.values()]),
    shown: () => Promise.resolve([...shown.values()]),
    permission: () => Promise.resolve(notifier.granted),
    askPermission: () => Promise.resolve(),
    openSettings: () => Promise.resolve(),
    listen: (listener) => void (handle = listener),
    async fire(id) {
      const notice = notifier.scheduled.get(id);
      if (!notice) throw new Error(`Nothing is scheduled as ${id}.`);
      notifier.scheduled.delete(id);
      await notifier.show(id, notice.content);
    },
    async press(id, type) {
      const notice = shown.get(id);
      shown.delete(id);
      if (notice) await handle({ ...notice, type });
    },
  };
  return notifier;
}
