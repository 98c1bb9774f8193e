import { reportError } from '../device/crashReports';
import { storage } from '../device/storage';
import { clearToken } from '../device/token';
import { features } from './features';
import { type OpenedStore, openStore, SESSION_KEY } from './openStore';
import { writeSlice } from './persistence';
import { accountPrefix } from './savedValues';
import type { SessionState } from './session/sessionSlice';
import { selectHasUnsent } from './sync/unsent';
import type { AppStore, StoreFeature } from './types';

type Listener = (store: Promise<AppStore>) => void;
type NextSession = Pick<SessionState, 'standing' | 'ended'>;

let opened: Promise<OpenedStore> | undefined;
const listeners = new Set<Listener>();

/** The store of the account on this phone, shared by the screens and by background work. */
export async function currentStore(): Promise<AppStore> {
  return (await (opened ?? replaceStore(openStore()))).store;
}

/** Tells `listener` whenever the store is being replaced. Returns the way to stop. */
export function watchStore(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Closes the store and opens the one for `next`. Another person's copy is erased, unless it has unsent changes. */
export async function changeSession(next: NextSession): Promise<void> {
  const previous = opened ?? openStore();
  await replaceStore(
    previous.then(async (current) => {
      await handOver(current, next);
      return openStore();
    }),
  );
}

async function handOver({ store, close }: OpenedStore, next: NextSession): Promise<void> {
  const { deviceId, standing } = store.getState().session;
  const leavingId = standing?.user.id === next.standing?.user.id ? undefined : standing?.user.id;
  await close();
  if (leavingId) {
    await runSteps(store, 'leave');
    await clearToken(leavingId);
    if (next.ended?.reason === 'deleted' || !selectHasUnsent(store.getState())) {
      await runSteps(store, 'erase');
      const keys = await storage.keys();
      await storage.remove(keys.filter((key) => key.startsWith(accountPrefix(leavingId))));
    }
  }
  // Written last, so that an erasure that was cut short is finished at the next launch.
  await writeSlice(SESSION_KEY, { deviceId, ...next });
}

async function runSteps(store: AppStore, name: keyof Pick<StoreFeature, 'leave' | 'erase'>): Promise<void> {
  for (const { [name]: step } of features) {
    if (step) await store.dispatch(step()).catch(reportError);
  }
}

function replaceStore(opening: Promise<OpenedStore>): Promise<OpenedStore> {
  opened = opening;
  opening.then(
    ({ store }) => actOnSessionEnd(store),
    (error: unknown) => {
      reportError(error);
      if (opened === opening) opened = undefined;
    },
  );
  for (const listener of listeners) listener(opening.then(({ store }) => store));
  return opening;
}

/** Any end of the session clears the token. Only deletion also erases the phone's copy. */
function actOnSessionEnd(store: AppStore): void {
  let handled: SessionState['ended'] = null;
  const check = (): void => {
    const { standing, ended } = store.getState().session;
    if (!standing || !ended || ended === handled) return;
    handled = ended;
    const work =
      ended.reason === 'deleted' ? changeSession({ standing: null, ended }) : clearToken(standing.user.id);
    work.catch(reportError);
  };
  store.subscribe(check);
  check();
}
