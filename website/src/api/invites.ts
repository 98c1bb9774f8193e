import { type InvitePreview, invitePreviewSchema } from '@home-safety/domain';
import { api } from './client';

export async function previewInvite(code: string): Promise<InvitePreview> {
  return invitePreviewSchema.parse((await api.post('/circle/invite/preview', { code })).data);
}

export async function acceptInvite(code: string): Promise<void> {
  await api.post('/circle/join', { code });
}
