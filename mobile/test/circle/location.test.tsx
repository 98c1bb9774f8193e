import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { isLocationRefused, locateOnce, openInMaps } from '../../src/device/location';
import { launchApp, MEMBER, press, resetApp } from '../support/launchApp';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied' },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function permit(status, canAskAgain = false) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
}

afterEach(() => jest.useRealTimers());

it.each([
  ['denied', false],
  ['undetermined', true],
])('with permission %s, whether Location is offered is %s', async (status, isOffered) => {
  permit(status);
  await launchApp(MEMBER);
  await press(/^Circle feed/);
  await press('Share something');
  expect(screen.getByRole('button', { name: /^Photo/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Location/ }) !== null).toBe(isOffered);
  await resetApp();
});

it('still offers a location on Android once "Only this time" has lapsed', async () => {
  permit('denied', true);
  expect(await isLocationRefused()).toBe(Platform.OS === 'ios');
});

it("takes one position, and opens it in the phone's own maps app", async () => {
  permit('granted');
  const coords = { latitude: 40.712812345, longitude: -74.006, accuracy: 12.4, altitude: 3 };
  Location.getCurrentPositionAsync.mockResolvedValue({ coords, timestamp: 1000.4 });
  const place = await locateOnce();
  expect(place).toEqual({
    type: 'location',
    lat: 40.71281,
    lng: -74.006,
    accuracyMeters: 12,
    locatedAt: 1000,
  });
  await openInMaps(place);
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'maps:?ll=40.71281,-74.006&q=40.71281,-74.006',
      android: 'geo:40.71281,-74.006?q=40.71281,-74.006',
    }),
  );
});

it('tells a refusal from location being off or slow', async () => {
  permit('denied');
  expect(await locateOnce()).toBe('refused');

  permit('granted');
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await locateOnce()).toBe('unavailable');

  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const slow = locateOnce();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await slow).toBe('unavailable');
});
