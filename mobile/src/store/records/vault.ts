import type { SyncedRecord } from '@home-safety/domain';
import type { KeyValueStore } from '../../device/keyValueStore';
import { accountPrefix, DAMAGED_SUFFIX, type Decode, readSaved } from '../savedValues';
import {
  EMPTY_SHELF,
  kindsByName,
  mergeOnto,
  type OutboxEntry,
  outboxKeyOf,
  type Shelf,
  type ShelfPath,
} from './shelf';
import { decodeOutboxEntry, decodeShelf, encodeShelf, type Progress, progressSchema } from './storedForms';

const KINDS = [...kindsByName.keys()].join();

/**
 * One account's records on disk. An edit is first a small outbox entry of its own, and moves onto its
 * shelf once the server has it. So a tap never rewrites a shelf, and a shelf can always be pulled again.
 */
export class Vault {
  progress: Progress = { cursor: null, kinds: KINDS, resend: [] };
  private readonly prefix: string;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private closed = false;

  constructor(
    private readonly storage: KeyValueStore,
    accountId: string,
    private readonly onDamage: () => void,
  ) {
    this.prefix = accountPrefix(accountId);
  }

  /** Runs `work` after all earlier work, so that nothing reads between another's read and write. */
  inTurn<T>(work: () => Promise<T>): Promise<T> {
    const turn = this.lastTurn.then(() => (this.closed ? Promise.reject(new VaultClosed()) : work()));
    this.lastTurn = Promise.allSettled([turn]);
    return turn;
  }

  /** Finishes the work under way and refuses any more, so that a late reply cannot undo an erasure. */
  close(): Promise<void> {
    return this.inTurn(() => Promise.resolve(void (this.closed = true)));
  }

  async open(): Promise<{ paths: ShelfPath[]; outbox: OutboxEntry[] }> {
    const [keys, [progress]] = await Promise.all([
      this.storage.keys(),
      this.read(['progress'], (json) => progressSchema.parse(json)),
    ]);
    if (progress) this.progress = progress;
    if (this.progress.kinds !== KINDS) await this.pullAllAgain();
    const entries = await this.read(
      this.namesUnder('outbox/', keys).map((name) => `outbox/${name}`),
      decodeOutboxEntry,
    );
    return { paths: this.namesUnder('shelf/', keys), outbox: entries.filter((entry) => entry !== undefined) };
  }

  async readShelves(paths: readonly ShelfPath[]): Promise<Map<ShelfPath, Shelf>> {
    const shelves = await this.read(
      paths.map((path) => `shelf/${path}`),
      decodeShelf,
    );
    return new Map(paths.map((path, index) => [path, shelves[index] ?? EMPTY_SHELF]));
  }

  /** Merges records into their stored shelves, and returns those shelves whole. */
  async shelve(groups: ReadonlyMap<ShelfPath, SyncedRecord[]>): Promise<Map<ShelfPath, Shelf>> {
    const shelves = await this.readShelves([...groups.keys()]);
    const writes: [string, string][] = [];
    for (const [path, held] of shelves) {
      const merged = mergeOnto(path, held, groups.get(path) ?? []);
      if (merged !== held) writes.push([`${this.prefix}shelf/${path}`, encodeShelf(merged)]);
      shelves.set(path, merged);
    }
    await this.storage.write(writes);
    return shelves;
  }

  putInOutbox(entries: readonly OutboxEntry[]): Promise<void> {
    return this.storage.write(entries.map((entry) => [this.outboxKey(entry), JSON.stringify(entry)]));
  }

  takeFromOutbox(entries: readonly OutboxEntry[]): Promise<void> {
    return this.storage.remove(entries.map((entry) => this.outboxKey(entry)));
  }

  async noteProgress(change: Partial<Progress>): Promise<void> {
    const progress = { ...this.progress, ...change };
    await this.storage.write([[`${this.prefix}progress`, JSON.stringify(progress)]]);
    this.progress = progress;
  }

  async storedPaths(): Promise<ShelfPath[]> {
    return this.namesUnder('shelf/', await this.storage.keys());
  }

  // Without its cursor the phone cannot tell whether the server was restored, so it also sends all it has.
  private async pullAllAgain(): Promise<void> {
    await this.noteProgress({ cursor: null, kinds: KINDS, resend: await this.storedPaths() });
  }

  private read<T>(names: readonly string[], decode: Decode<T>): Promise<(T | undefined)[]> {
    const keys = names.map((name) => this.prefix + name);
    return readSaved(this.storage, keys, decode, async () => {
      await this.pullAllAgain();
      this.onDamage();
    });
  }

  private namesUnder(folder: string, keys: readonly string[]): string[] {
    const start = this.prefix + folder;
    return keys
      .filter((key) => key.startsWith(start) && !key.endsWith(DAMAGED_SUFFIX))
      .map((key) => key.slice(start.length));
  }

  private outboxKey(entry: OutboxEntry): string {
    return `${this.prefix}outbox/${outboxKeyOf(entry)}`;
  }
}

export class VaultClosed extends Error {}
