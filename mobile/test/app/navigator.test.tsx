import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { keepToken } from '../../src/device/token';
import { currentStore } from '../../src/store/appStore';
import { sessionEnded } from '../../src/store/session/sessionSlice';
import { launchApp, MEMBER, press, resetApp } from '../support/launchApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

afterEach(resetApp);

const heading = (name) => screen.findByRole('heading', { name });

test('a new phone opens on Sign-in, where Emergency opens the dialer', async () => {
  await launchApp();
  expect(screen.getByLabelText('Password').props).toMatchObject({
    secureTextEntry: true,
    autoComplete: 'current-password',
  });
  await press('Emergency: call local number 911');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
});

test('a device without a dialer shows the emergency number', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No app handles tel:'));
  await launchApp();
  await press(/^Emergency/);
  expect(await heading('Call 911')).toBeOnTheScreen();
});

test('a member with no signal reaches every part of the app from Home, and comes back', async () => {
  await launchApp(MEMBER);
  for (const [control, title] of [
    ['Daily check-in', 'Daily check-in'],
    [/^Safety check/, 'Safety check'],
    [/^Action plan/, 'Action plan'],
    [/^Medicines/, 'Medicines'],
    [/^Help board/, 'Help board'],
    [/^Circle feed/, 'Circle feed'],
    [/^Trends/, 'Trends'],
    ['Settings', 'Settings'],
  ]) {
    await press(control);
    expect(await heading(title)).toBeOnTheScreen();
    await press('Back');
    expect(await heading(/^Good \w+, Ruth$/)).toBeOnTheScreen();
  }
});

test("a helper without a plan of their own has none of a member's screens", async () => {
  await launchApp({ ...MEMBER, ownPlanActive: false });
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Medicines|Safety check)/ })).toBeNull();
});

test('the token is kept in the keychain, and cleared when the session ends', async () => {
  await keepToken(MEMBER.user.id, 'secret');
  await launchApp(MEMBER);
  expect(await SecureStore.getItemAsync('token.member-1')).toBe('secret');
  await act(async () => void (await currentStore()).dispatch(sessionEnded({ reason: 'session_ended' })));
  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('token.member-1')).toBeNull();
});
