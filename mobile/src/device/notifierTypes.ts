export interface NoticeContent {
  topic: 'medicine' | 'help';
  /** The title and the preview can show on a locked phone, so they name no medicine. */
  title: string;
  preview: string;
  /** Lines shown once the phone is unlocked or the notification is expanded. */
  details: string[];
  sound: boolean;
  offersTaken: boolean;
  /** Comes back with the notice. It must survive JSON. */
  payload: unknown;
}

export interface HeldNotice {
  id: string;
  content: NoticeContent;
}

export interface NoticeEvent extends HeldNotice {
  type: 'delivered' | 'opened' | 'taken';
}

export interface NoticePermission {
  allowed: boolean;
  /** False when Android may deliver late. */
  exact: boolean;
}

/** Notifications made on this device. No server is involved. */
export interface Notifier {
  /** True in a browser, where nothing rings once the page is closed. */
  readonly needsOpenPage: boolean;
  /** Replaces whatever is pending under `id`. */
  schedule(id: string, time: number, content: NoticeContent): Promise<void>;
  show(id: string, content: NoticeContent): Promise<void>;
  /** Whether pending or shown. */
  cancel(id: string): Promise<void>;
  pending(): Promise<HeldNotice[]>;
  shown(): Promise<HeldNotice[]>;
  /** Never prompts. On Android, reminders with and without sound can be blocked apart. */
  permission(sound?: boolean): Promise<NoticePermission>;
  askPermission(): Promise<void>;
  openSettings(which: keyof NoticePermission): Promise<void>;
  /** Call once, as the app's code loads: an event may be the very reason that it was started. */
  listen(handle: (event: NoticeEvent) => Promise<void>): void;
}
