import { configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';
import { createAccountApi } from '../api/client';
import { serverAddress } from '../api/server';
import { reportError } from '../device/crashReports';
import { newId } from '../device/ids';
import { storage } from '../device/storage';
import { readToken } from '../device/token';
import { features } from './features';
import { checkStorageFormat, readSlices, SliceKeeper } from './persistence';
import { openRecords } from './records/loading';
import { Vault, VaultClosed } from './records/vault';
import { reducers } from './reducers';
import { accountPrefix } from './savedValues';
import { sessionEnded, type SessionState } from './session/sessionSlice';
import { runSync } from './sync/syncRun';
import { SyncRunner } from './sync/syncRunner';
import { startSyncTriggers } from './sync/syncTriggers';
import { storageTroubled } from './troubleSlice';
import type { AppStore, Services } from './types';

export const SESSION_KEY = 'device/session';
const PREFERENCES_KEY = 'device/preferences';

export interface OpenedStore {
  store: AppStore;
  /** Stops its work and its writes. */
  close: () => Promise<void>;
}

/** Opens the store of the account that this phone holds. Rejects, having changed nothing, if a read fails. */
export async function openStore(): Promise<OpenedStore> {
  const found = { damage: false };
  const noteDamage = (): void => void (found.damage = true);
  const [[savedSession, savedPreferences]] = await Promise.all([
    readSlices([SESSION_KEY, PREFERENCES_KEY], noteDamage),
    checkStorageFormat(),
  ]);
  const session = { deviceId: newId().slice(0, 8), ...savedSession } as Partial<SessionState> & {
    deviceId: string;
  };
  const accountId = session.standing?.user.id ?? '';
  const names = accountId ? features.flatMap((feature) => feature.persisted ?? []) : [];
  const keyOf = (name: string): string => `${accountPrefix(accountId)}state/${name}`;
  const savedSlices = await readSlices(names.map(keyOf), noteDamage);

  const keeper = new SliceKeeper((error) => {
    reportError(error);
    store.dispatch(storageTroubled('saveFailed'));
  });
  const reducer: Record<string, Reducer> = {
    ...reducers,
    session: keeper.keep(SESSION_KEY, reducers.session, session),
    preferences: keeper.keep(PREFERENCES_KEY, reducers.preferences, savedPreferences),
    ...Object.fromEntries(
      names.map((name, index) => [name, keeper.keep(keyOf(name), reducers[name], savedSlices[index])]),
    ),
  };
  const services: Services = {
    accountId,
    api: createAccountApi(serverAddress(), {
      readToken: () => readToken(accountId),
      onSessionEnd: (end) => store.dispatch(sessionEnded(end)),
    }),
    vault: new Vault(storage, accountId, () => store.dispatch(storageTroubled('damaged'))),
    sync: new SyncRunner((refresh) => store.dispatch(runSync(refresh))),
    stampSource: () => ({ now: Date.now(), deviceId: session.deviceId }),
    report(error) {
      if (!(error instanceof VaultClosed)) reportError(error);
    },
    async flush() {
      await persistor.flush();
      return keeper.catchUp();
    },
  };
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  }) as unknown as AppStore;

  if (accountId) await store.dispatch(openRecords());
  const persistor = await rehydrate(store);
  if (found.damage) store.dispatch(storageTroubled('damaged'));
  const stops = accountId
    ? [startSyncTriggers(store, services.sync), ...features.map((feature) => feature.start?.(store))]
    : [];

  return {
    store,
    async close() {
      for (const stop of stops) stop?.();
      persistor.pause();
      await Promise.all([persistor.flush(), services.vault.close()]);
    },
  };
}

function rehydrate(store: AppStore): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor: Persistor = persistStore(store as Store, null, () => resolve(persistor));
  });
}
