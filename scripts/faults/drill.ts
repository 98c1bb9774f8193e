import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, type RecordEdit, signInReplySchema } from '@home-safety/domain';
import { seededRandom } from '@home-safety/domain/src/samples/history';
import type { AxiosInstance } from 'axios';
import { createApi } from '../../mobile/src/api/client';
import { pullChanges } from '../../mobile/src/api/records';
import { until } from '../lib/until';
import { startThrowAwayMongo, type ThrowAwayMongo, withDatabase } from '../mongo';
import { type ApiProcess, DRILL_PASSWORD, startApiProcess } from './apiProcess';
import { FaultyNetwork } from './faultyNetwork';
import { Ledger } from './ledger';
import { randomEdits } from './randomEdits';
import { type Copy, SimulatedPhone } from './simulatedPhone';

export interface DrillOptions {
  seed: number;
  changes: number;
  /** How often an API process is killed, and how often the primary is. */
  kills: number;
}

export interface DrillReport {
  counts: Record<string, number>;
  /** Empty when nothing was lost or doubled and all copies are equal. */
  faults: string[];
}

const TIME_LIMIT_MS = 15 * 60_000;

/** Two phones edit one account through a bad network, while servers and phones are killed. */
export async function runDrill(options: DrillOptions): Promise<DrillReport> {
  const mongo = await startThrowAwayMongo({ nodes: 3 });
  const servers: ApiProcess[] = [];
  try {
    const uri = withDatabase(mongo.uri, 'drill');
    servers.push(await startApiProcess(uri));
    servers.push(await startApiProcess(uri));
    return await new Drill(options, mongo, servers).run();
  } finally {
    await Promise.all(servers.map((server) => server.kill()));
    await mongo.stop();
  }
}

class Drill {
  private readonly counts = { changes: 0, phoneRestarts: 0, apiKills: 0, primaryKills: 0 };
  private readonly faults: string[] = [];
  private readonly ledger = new Ledger();
  private readonly deadline = Date.now() + TIME_LIMIT_MS;
  private readonly network: FaultyNetwork;
  private readonly nextEdit: ReturnType<typeof randomEdits>;
  /** Phones wait here, so that the kills are spread over the whole run. */
  private allowed = 0;
  private isOver = false;

  constructor(
    private readonly options: DrillOptions,
    private readonly mongo: ThrowAwayMongo,
    private readonly servers: readonly ApiProcess[],
  ) {
    const urls = servers.map(({ url }) => url);
    this.network = new FaultyNetwork(urls, seededRandom(options.seed));
    this.nextEdit = randomEdits(options.seed);
  }

  async run(): Promise<DrillReport> {
    const [first, second] = [await this.signIn(), await this.signIn()];
    const phones = [new SimulatedPhone('one', first), new SimulatedPhone('two', second)];
    const work = phones.flatMap((phone, index) => [this.useApp(phone, index), this.keepSyncing(phone)]);
    await Promise.all([...work, this.killServers()].map((job) => job.finally(() => (this.isOver = true))));

    await this.network.calm();
    for (const phone of [...phones, ...phones]) {
      await phone.launch();
      await until('a sync', async () => (await Promise.allSettled([phone.sync()]))[0].status === 'fulfilled');
    }
    for (const [index, phone] of phones.entries()) {
      if (phone.state.records.outbox.size) this.faults.push(`Phone ${index + 1} has unsent changes.`);
      this.compare(`Phone ${index + 1}`, await phone.copy());
    }
    this.compare('The server', await this.serverCopy(first));
    if (this.counts.changes < this.options.changes) this.faults.push('The drill ran out of time.');
    return {
      counts: { ...this.counts, records: this.ledger.size, ...this.network.counts },
      faults: this.faults,
    };
  }

  private get isRunning(): boolean {
    return !this.isOver && Date.now() < this.deadline;
  }

  private async signIn(): Promise<AxiosInstance> {
    const form = { email: 'new@example.com', password: DRILL_PASSWORD };
    const { data } = await createApi(this.servers[0]?.url ?? '').post<unknown>('/auth/login', form);
    return this.network.clientFor(signInReplySchema.parse(data).token);
  }

  private async useApp(phone: SimulatedPhone, index: number): Promise<void> {
    const random = seededRandom(this.options.seed + index + 1);
    await phone.launch();
    while (this.isRunning) {
      await sleep(random() * 20);
      if (this.counts.changes >= this.allowed) continue;
      if (random() < 0.01) phone.clockErrorMs = (random() - 0.5) * 800 * DAY_MS;
      if (random() < 0.01) phone.callsUntilPowerCut = Math.floor(random() * 30);
      await this.change(phone, this.nextEdit(random));
      if (phone.hasPower) continue;
      await phone.launch();
      this.counts.phoneRestarts++;
    }
  }

  private async change(phone: SimulatedPhone, edit: RecordEdit): Promise<void> {
    const key = `${edit.kind.name}/${edit.id}`;
    const before = phone.state.records.outbox.get(key);
    const saved = await phone.save(edit);
    if (!saved && phone.hasPower) this.faults.push(`${key} could not be saved.`);
    const entry = phone.state.records.outbox.get(key);
    if (!saved || !entry || entry === before) return;
    this.ledger.note(edit.kind, entry.record);
    this.counts.changes++;
  }

  private async keepSyncing(phone: SimulatedPhone): Promise<void> {
    while (this.isRunning) await Promise.allSettled([sleep(100).then(() => phone.sync())]);
  }

  private async killServers(): Promise<void> {
    const { changes, kills } = this.options;
    // Each kill comes early in a stretch of its own, so that changes are under way when it does.
    const stretch = changes / (2 * kills);
    for (let step = 0; step < 2 * kills; step++) {
      this.allowed = Math.ceil(stretch * (step + 1));
      await this.waitForChanges(stretch * (step + 0.3));
      const isApi = step % 2 === 0;
      const victim = isApi ? this.servers[(step / 2) % this.servers.length] : await this.mongo.primary();
      await victim?.kill();
      await this.mongo.primary();
      await victim?.restart();
      this.counts[isApi ? 'apiKills' : 'primaryKills']++;
    }
    await this.waitForChanges(changes);
  }

  private async waitForChanges(count: number): Promise<void> {
    while (this.isRunning && this.counts.changes < count) await sleep(20);
  }

  private async serverCopy(api: AxiosInstance): Promise<Copy> {
    const copy: Copy = new Map();
    for (let since: string | null = null, more = true; more;) {
      const page = await pullChanges(api, since);
      for (const { kind, ...record } of page.records) {
        if (copy.has(`${kind}/${record.id}`)) this.faults.push(`The server has ${kind}/${record.id} twice.`);
        copy.set(`${kind}/${record.id}`, record);
      }
      ({ cursor: since, more } = page);
    }
    return copy;
  }

  private compare(holder: string, copy: Copy): void {
    const keys = this.ledger.differencesFrom(copy);
    if (keys.length) this.faults.push(`${holder} differs in ${keys.length} records, such as ${keys[0]}.`);
  }
}
