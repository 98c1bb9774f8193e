const DEVELOPMENT_HOST =
  /^(localhost|127(\.\d+){3}|\[::1\]|10(\.\d+){3}|192\.168(\.\d+){2}|172\.(1[6-9]|2\d|3[01])(\.\d+){2})$/;

/** The address without a trailing slash. Throws on plain HTTP, except to a development machine. */
export function checkedAddress(address: string | undefined): string {
  if (!address) throw new Error('Set EXPO_PUBLIC_API_URL to the address of your server, then build again.');
  const { protocol, hostname } = new URL(address);
  if (protocol !== 'https:' && !DEVELOPMENT_HOST.test(hostname)) {
    throw new Error('The server address must start with https://.');
  }
  return address.replace(/\/+$/, '');
}
