import { PHOTO_FIELD, photoLinkSchema, photoRefSchema } from '@home-safety/domain';
import type { AxiosInstance } from 'axios';

export async function postPhoto(api: AxiosInstance, key: string, file: Blob): Promise<void> {
  const form = new FormData();
  form.append(PHOTO_FIELD, file);
  // Without the header, axios on Android labels the body as a URL-encoded form.
  const headers = { 'Content-Type': 'multipart/form-data' };
  photoRefSchema.parse((await api.post('/media', form, { params: { key }, headers })).data);
}

/** A short-lived address for this viewer. It is never stored. */
export async function getPhotoLink(api: AxiosInstance, key: string, owner?: string): Promise<string> {
  const reply = await api.get(`/media/${encodeURIComponent(key)}/link`, { params: { owner } });
  return api.getUri({ url: photoLinkSchema.parse(reply.data).url });
}

export async function deletePhoto(api: AxiosInstance, key: string): Promise<void> {
  await api.delete(`/media/${encodeURIComponent(key)}`);
}
