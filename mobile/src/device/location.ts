import type { PostContent } from '@home-safety/domain';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

export type Place = Extract<PostContent, { type: 'location' }>;

const LOCATE_TIMEOUT_MS = 20_000;

// Browsers read `maximumAge`, and without it may answer with a position from hours ago.
const FRESH_POSITION = { accuracy: Location.Accuracy.High, maximumAge: 0 };

/** Five decimals is about a meter. */
const rounded = (degrees: number): number => Number(degrees.toFixed(5));

/** Asks nothing. On Android a lapsed "Only this time" also reads as denied, but may be asked again. */
export async function isLocationRefused(): Promise<boolean> {
  const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
  return status === Location.PermissionStatus.DENIED && (Platform.OS !== 'android' || !canAskAgain);
}

async function readPlace(): Promise<Place> {
  const { coords, timestamp } = await Location.getCurrentPositionAsync(FRESH_POSITION);
  return {
    type: 'location',
    lat: rounded(coords.latitude),
    lng: rounded(coords.longitude),
    accuracyMeters: coords.accuracy === null || coords.accuracy < 0 ? null : Math.round(coords.accuracy),
    locatedAt: Math.round(timestamp),
  };
}

/** One position, now. `unavailable` is location switched off, or no fix in time. */
export async function locateOnce(): Promise<Place | 'refused' | 'unavailable'> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status !== Location.PermissionStatus.GRANTED) return 'refused';
    const timeUp = new Promise<'unavailable'>((resolve) => {
      timer = setTimeout(() => resolve('unavailable'), LOCATE_TIMEOUT_MS);
    });
    return await Promise.race([readPlace(), timeUp]);
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}

/** Opens the reader's own maps app. False when there is none. */
export function openInMaps({ lat, lng }: Place): Promise<boolean> {
  const point = `${lat},${lng}`;
  return Linking.openURL(
    Platform.OS === 'ios' ? `maps:?ll=${point}&q=${point}` : `geo:${point}?q=${point}`,
  ).then(
    () => true,
    () => false,
  );
}
