import { buildSettings } from '../device/settings';
import { checkedAddress } from './address';

/** Our backend, which also serves the website. */
export function serverAddress(): string {
  return checkedAddress(buildSettings.serverAddress);
}
