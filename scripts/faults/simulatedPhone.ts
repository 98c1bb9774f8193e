import { type RecordEdit, recordKinds, type SyncedRecord } from '@home-safety/domain';
import { configureStore, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import { exchangeRecords } from '../../mobile/src/store/records/exchange';
import { loadShelves, openRecords } from '../../mobile/src/store/records/loading';
import { recordsReducer, type RecordsState } from '../../mobile/src/store/records/recordsSlice';
import type { RecordsServices } from '../../mobile/src/store/records/recordsThunk';
import { commitEdits } from '../../mobile/src/store/records/saving';
import { Vault } from '../../mobile/src/store/records/vault';
import { storageTroubled, type StorageTrouble, troubleSlice } from '../../mobile/src/store/troubleSlice';
import { MemoryDisk } from './memoryDisk';

interface State {
  records: RecordsState;
  trouble: StorageTrouble | null;
}

interface Store {
  getState(): State;
  dispatch: ThunkDispatch<State, RecordsServices, UnknownAction>;
}

/** By `<kind>/<id>`. */
export type Copy = Map<string, SyncedRecord>;

/** The app's own records code, on a disk in memory and with a clock that may be wrong. */
export class SimulatedPhone {
  readonly disk = new MemoryDisk();
  clockErrorMs = 0;
  /** The power fails at this many more storage calls. */
  callsUntilPowerCut = Infinity;
  private launches = 0;
  private store: Store;

  constructor(
    private readonly deviceId: string,
    private readonly api: AxiosInstance,
  ) {
    this.store = this.makeStore();
  }

  get state(): State {
    return this.store.getState();
  }

  get hasPower(): boolean {
    return this.callsUntilPowerCut >= 0;
  }

  /** Starts from what is on disk. Work left over from the last launch can no longer reach it. */
  async launch(): Promise<void> {
    this.callsUntilPowerCut = Infinity;
    this.store = this.makeStore();
    await this.store.dispatch(openRecords());
  }

  save(...edits: RecordEdit[]): Promise<boolean> {
    return this.store.dispatch(commitEdits(() => edits));
  }

  sync(): Promise<void> {
    return this.store.dispatch(exchangeRecords());
  }

  /** Every record on the phone, old shelves included. */
  async copy(): Promise<Copy> {
    for (const kind of recordKinds) await this.store.dispatch(loadShelves(kind, 'all'));
    const copy: Copy = new Map();
    for (const [kind, shelves] of Object.entries(this.state.records.shelves)) {
      for (const shelf of shelves.values())
        shelf?.forEach((record) => copy.set(`${kind}/${record.id}`, record));
    }
    return copy;
  }

  private makeStore(): Store {
    const launch = ++this.launches;
    const storage = this.disk.attach(() => launch === this.launches && this.callsUntilPowerCut-- > 0);
    const services: RecordsServices = {
      api: this.api,
      vault: new Vault(storage, 'member', () => store.dispatch(storageTroubled('damaged'))),
      stampSource: () => ({ now: Date.now() + this.clockErrorMs, deviceId: this.deviceId }),
      report: () => undefined,
    };
    const store: Store = configureStore({
      reducer: { records: recordsReducer, trouble: troubleSlice.reducer },
      middleware: (defaults) =>
        defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }),
    });
    return store;
  }
}
