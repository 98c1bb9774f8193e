import type { BrowserContext } from '@playwright/test';

/** What the app handed to the rest of the phone, oldest first. */
export interface Handed {
  /** `tel:` addresses. */
  dialed: string[];
  /** Addresses opened in another app: maps, the browser. */
  opened: string[];
  spoken: string[];
  /** The HTML of each printed page. */
  printed: string[];
  shared: ShareData[];
}

declare global {
  interface Window {
    hand<K extends keyof Handed>(list: K, item: Handed[K][number]): Promise<void>;
    handset: { setOnline(online: boolean): void; finishSpeaking(): void };
  }
}

/** Replaces the dialer, the voice, the printer and the share sheet with recorders, and adds a signal switch. */
export async function fitHandset(context: BrowserContext): Promise<Handed> {
  const handed: Handed = { dialed: [], opened: [], spoken: [], printed: [], shared: [] };
  await context.exposeFunction('hand', (list: keyof Handed, item: never) => handed[list].push(item));
  await context.addInitScript(inPage);
  return handed;
}

function inPage(): void {
  const leaves = (address: string): boolean => {
    const url = new URL(address, location.href);
    if (url.hostname === '127.0.0.1' || ['about:', 'blob:'].includes(url.protocol)) return false;
    void window.hand(url.protocol === 'tel:' ? 'dialed' : 'opened', url.href);
    return true;
  };
  navigation.addEventListener('navigate', (event) => {
    if (leaves(event.destination.url)) event.preventDefault();
  });
  const open = window.open.bind(window);
  window.open = (address = '', ...rest) => (leaves(String(address)) ? null : open(address, ...rest));
  window.print = () => {
    void window.hand('printed', document.documentElement.outerHTML);
    window.dispatchEvent(new Event('afterprint'));
  };
  navigator.share = (data = {}) => window.hand('shared', data);

  // An utterance lasts until it is stopped or finished by the test.
  let utterances: SpeechSynthesisUtterance[] = [];
  const signal = (utterance: SpeechSynthesisUtterance, type: string) =>
    utterance.dispatchEvent(new SpeechSynthesisEvent(type, { utterance }));
  speechSynthesis.speak = (utterance) => {
    utterances.push(utterance);
    void window.hand('spoken', utterance.text);
    signal(utterance, 'start');
  };
  speechSynthesis.cancel = () => (utterances = []);
  Object.defineProperty(speechSynthesis, 'speaking', { get: () => utterances.length > 0 });

  // Kept in storage, so that a restart finds the phone still without a signal.
  const NO_SIGNAL = 'test/no-signal';
  Object.defineProperty(navigator, 'onLine', { get: () => !localStorage.getItem(NO_SIGNAL) });

  window.handset = {
    setOnline(online) {
      localStorage.setItem(NO_SIGNAL, online ? '' : 'yes');
      window.dispatchEvent(new Event(online ? 'online' : 'offline'));
    },
    finishSpeaking() {
      const utterance = utterances.shift();
      if (utterance) signal(utterance, 'end');
    },
  };
}
