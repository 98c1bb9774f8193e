import { DEVICE_RETURN_URL, type DeviceConsent, deviceConsentSchema } from '@home-safety/domain';
import { makeRedirectUri } from 'expo-auth-session';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';

// On the web, the pop-up comes back to a second copy of the app, which hands its address to the first.
maybeCompleteAuthSession();

/** Where the server sends the browser once the member has answered the brand. */
export function authorizationReturnUrl(): string {
  return makeRedirectUri({ native: DEVICE_RETURN_URL, path: 'app/index.html' });
}

/** Opens a brand's consent page in the system's browser. Null when the member says no or closes it. */
export async function authorize(consentUrl: string): Promise<DeviceConsent | null> {
  const result = await openAuthSessionAsync(consentUrl, authorizationReturnUrl());
  if (result.type !== 'success') return null;
  const query = new URL(result.url).searchParams;
  return deviceConsentSchema.safeParse({ code: query.get('code'), state: query.get('state') }).data ?? null;
}
