import {
  type AnyKind,
  type PullReply,
  pullReplySchema,
  type PushReply,
  pushReplySchema,
  type SyncedRecord,
} from '@home-safety/domain';
import type { AxiosInstance } from 'axios';

// Replies are parsed because a hotel's Wi-Fi page also answers 200.
export async function pushRecords(
  api: AxiosInstance,
  kind: AnyKind,
  records: readonly SyncedRecord[],
): Promise<PushReply['results']> {
  return pushReplySchema.parse((await api.post(`/${kind.name}`, { records })).data).results;
}

export async function pullChanges(api: AxiosInstance, since: string | null): Promise<PullReply> {
  return pullReplySchema.parse((await api.get('/changes', { params: { since } })).data);
}
