import {
  deviceAuthorizationReplySchema,
  type DeviceConsent,
  type DeviceLink,
  deviceLinksReplySchema,
  type WearableBrand,
} from '@home-safety/domain';
import type { AxiosInstance, AxiosResponse } from 'axios';

const linksOf = (reply: AxiosResponse): DeviceLink[] => deviceLinksReplySchema.parse(reply.data).devices;

export async function getDevices(api: AxiosInstance): Promise<DeviceLink[]> {
  return linksOf(await api.get('/devices'));
}

/** The address of the brand's consent page. */
export async function postAuthorization(
  api: AxiosInstance,
  brand: WearableBrand,
  returnUrl: string,
): Promise<string> {
  const reply = await api.post(`/devices/${brand}/authorization`, { returnUrl });
  return deviceAuthorizationReplySchema.parse(reply.data).url;
}

export async function postConnection(
  api: AxiosInstance,
  brand: WearableBrand,
  consent: DeviceConsent,
): Promise<DeviceLink[]> {
  return linksOf(await api.post(`/devices/${brand}/connection`, consent));
}

export async function deleteDevice(api: AxiosInstance, brand: WearableBrand): Promise<DeviceLink[]> {
  return linksOf(await api.delete(`/devices/${brand}`));
}
