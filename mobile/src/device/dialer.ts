import * as Linking from 'expo-linking';

/** Opens the dialer on a `tel:` link. False when this device has none, so that the number can be shown. */
export function openDialer(uri: string): Promise<boolean> {
  return Linking.openURL(uri).then(
    () => true,
    () => false,
  );
}
