import { randomUUID } from 'node:crypto';
import {
  type AnyKind,
  applyEdit,
  type Circle,
  MAX_RECORDS_PER_PUSH,
  type PullReply,
  type PushReply,
  type RecordEdit,
  type SignInReply,
  type SyncedRecord,
} from '@home-safety/domain';
import { sampleRecords } from '@home-safety/domain/src/samples';
import axios, { type AxiosInstance } from 'axios';
import { JOURNEY_PASSWORD } from './password';

export function apiClient(server: string, token?: string): AxiosInstance {
  const api = axios.create({
    baseURL: server,
    proxy: false,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  api.interceptors.response.use(undefined, (error: unknown) => {
    if (axios.isAxiosError(error))
      error.message += `: ${error.config?.url} ${JSON.stringify(error.response?.data)}`;
    throw error;
  });
  return api;
}

/** An account, and a session of its own through which a test acts as another device would. */
export class Account {
  readonly id: string;
  readonly name: string;
  readonly email: string;
  readonly password = JOURNEY_PASSWORD;
  readonly token: string;
  readonly api: AxiosInstance;

  constructor(server: string, { user, token }: SignInReply) {
    this.id = user.id;
    this.name = user.displayName;
    this.email = user.email;
    this.token = token;
    this.api = apiClient(server, token);
  }

  /** What the server holds of one kind, tombstones included. */
  async records(kind: AnyKind): Promise<SyncedRecord[]> {
    const records: SyncedRecord[] = [];
    let page: PullReply | undefined;
    do {
      page = (await this.api.get<PullReply>(`/${kind.name}`, { params: { since: page?.cursor } })).data;
      records.push(...page.records.map(({ id, values, stamps }) => ({ id, values, stamps })));
    } while (page.more);
    return records;
  }

  /** Applies the edits on top of what the server holds. */
  async save(edits: RecordEdit[], now = Date.now()): Promise<void> {
    for (const kind of new Set(edits.map((edit) => edit.kind))) {
      const held = new Map((await this.records(kind)).map((record) => [record.id, record]));
      const changed = new Map<string, SyncedRecord>();
      for (const edit of edits.filter((edit) => edit.kind === kind)) {
        changed.set(
          edit.id,
          applyEdit(changed.get(edit.id) ?? held.get(edit.id), edit, { now, deviceId: 'test' }),
        );
      }
      await this.push(kind, [...changed.values()]);
    }
  }

  /** Every feature's invented history, less the records that only the server may write. */
  async addHistory({ days = 30, now = Date.now(), seed = 1 } = {}): Promise<void> {
    for (const [kind, records] of sampleRecords({ now, days, seed })) {
      await this.push(
        kind,
        records.filter(({ id }) => !kind.serverOnly?.(id)),
      );
    }
  }

  async push(kind: AnyKind, records: SyncedRecord[]): Promise<void> {
    for (let start = 0; start < records.length; start += MAX_RECORDS_PER_PUSH) {
      const batch = records.slice(start, start + MAX_RECORDS_PER_PUSH);
      const { data } = await this.api.post<PushReply>(`/${kind.name}`, { records: batch });
      const refused = data.results.find((result) => !result.stored);
      if (refused) throw new Error(`/${kind.name} refused a record: ${refused.message}`);
    }
  }
}

/** Makes accounts through the public routes, each with an address of its own. */
export class Accounts {
  constructor(private readonly server: string) {}

  async noPlan(displayName = 'Frank'): Promise<Account> {
    const form = {
      displayName,
      email: `${randomUUID().slice(0, 8)}@example.com`,
      password: JOURNEY_PASSWORD,
    };
    return new Account(this.server, (await apiClient(this.server).post('/auth/sign-up', form)).data);
  }

  async member(name = 'Ruth'): Promise<Account> {
    const account = await this.noPlan(name);
    await account.api.post('/account/plan', (await account.api.post('/account/local-plan-code')).data);
    return account;
  }

  /** A new account without a plan of its own, active in the member's circle. */
  async helper(member: Account, name = 'Sam', role = 'family'): Promise<Account> {
    const helper = await this.noPlan(name);
    await this.join(member, helper, role);
    return helper;
  }

  /** Returns the id under which the circle lists them. */
  async join(member: Account, helper: Account, role = 'family'): Promise<string> {
    const id = randomUUID();
    const { data } = await member.api.post<Circle>('/circle/invite', { id, name: helper.name, role });
    await helper.api.post('/circle/join', {
      code: data.people.find((person) => person.id === id)?.invite?.code,
    });
    return id;
  }
}
