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
  let handle: (event: NoticeEvent) => Promise<void> = async () => undefined;

  const notifier: NotifierInMemory = {
    needsOpenPage: false,
    scheduled: new Map(),
    granted: { allowed: true, exact: true },
    schedule: async (id, time, content) => void notifier.scheduled.set(id, { id, time, content }),
    show(id, content) {
      shown.set(id, { id, content });
      return handle({ type: 'delivered', id, content });
    },
    async cancel(id) {
      notifier.scheduled.delete(id);
      shown.delete(id);
    },
    pending: async () => [...notifier.scheduled.values()],
    shown: async () => [...shown.values()],
    permission: async () => notifier.granted,
    askPermission: async () => undefined,
    openSettings: async () => undefined,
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
