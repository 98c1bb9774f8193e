import { act, screen } from '@testing-library/react-native';
import axios from 'axios';
import nativeBrowser from 'expo-web-browser/build/ExpoWebBrowser';
import { AppState, Linking, Platform } from 'react-native';
import { keepToken } from '../../src/device/token';
import { launchApp, MEMBER, press, resetApp } from '../support/launchApp';

// Only the native half is replaced, so the library's own iOS and Android paths run.
jest.mock('expo-web-browser/build/ExpoWebBrowser', () => ({
  __esModule: true,
  default: { openAuthSessionAsync: jest.fn(), openBrowserAsync: jest.fn() },
}));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, executionEnvironment: 'bare' } };
});

const CONSENT_PAGE = 'https://brand.invalid/authorize?state=s1';
const link = (provider, more = {}) => ({
  provider,
  available: true,
  status: 'revoked',
  lastSyncAt: null,
  trouble: null,
  ...more,
});

const noSignal = axios.defaults.adapter;
let posted;

beforeEach(async () => {
  posted = {};
  let oura = link('oura');
  axios.defaults.adapter = async (request) => {
    if (!request.url.startsWith('/devices')) return noSignal(request);
    if (request.data) posted[request.url] = JSON.parse(request.data);
    if (request.url.endsWith('/connection'))
      oura = link('oura', { status: 'connected', lastSyncAt: Date.now() });
    const data = { url: CONSENT_PAGE, devices: [link('fitbit', { available: false }), oura] };
    return { status: 200, data, headers: {}, config: request };
  };
  await keepToken(MEMBER.user.id, 'token');
  await launchApp(MEMBER);
  await press('Trends');
  await press(/^Devices/);
});

const newestListener = (source) => jest.mocked(source.addEventListener).mock.calls.at(-1)[1];

/** Presses Connect. The browser then comes back to `url`, or is closed when there is none. */
async function connectThroughBrowser(url?: string) {
  nativeBrowser.openAuthSessionAsync.mockResolvedValueOnce(
    url ? { type: 'success', url } : { type: 'cancel' },
  );
  nativeBrowser.openBrowserAsync.mockImplementationOnce(async () => {
    const appState = newestListener(AppState);
    setTimeout(() =>
      act(() => {
        if (url) newestListener(Linking)({ url });
        appState('active');
      }),
    );
    return { type: 'opened' };
  });
  await press('Connect Oura');
}

describe('connecting a wearable', () => {
  afterEach(resetApp);

  test('the system browser opens the consent page, and its code goes to our server', async () => {
    await connectThroughBrowser('homesafety://devices?state=s1&code=4%2F0a%2Bb%3D');
    expect(await screen.findByText('Oura is connected.')).toBeOnTheScreen();
    expect(screen.getByText('Last updated just now.')).toBeOnTheScreen();
    expect(posted).toEqual({
      '/devices/oura/authorization': { returnUrl: 'homesafety://devices' },
      '/devices/oura/connection': { code: '4/0a+b=', state: 's1' },
    });
    if (Platform.OS === 'ios')
      expect(nativeBrowser.openAuthSessionAsync).toHaveBeenLastCalledWith(
        CONSENT_PAGE,
        'homesafety://devices',
        expect.anything(),
      );
    else expect(nativeBrowser.openBrowserAsync).toHaveBeenLastCalledWith(CONSENT_PAGE, expect.anything());
  });

  test.each([
    ['says no', 'homesafety://devices?state=s1'],
    ['closes the browser', undefined],
  ])('nothing is connected when the member %s', async (_, url) => {
    await connectThroughBrowser(url);
    expect(await screen.findByText(/^Oura was not connected/)).toBeOnTheScreen();
    expect(Object.keys(posted)).toEqual(['/devices/oura/authorization']);
  });

  test('a phone with no browser says so', async () => {
    nativeBrowser.openAuthSessionAsync.mockRejectedValueOnce(new Error('No browser'));
    nativeBrowser.openBrowserAsync.mockRejectedValueOnce(new Error('No browser'));
    await press('Connect Oura');
    expect(await screen.findByText(/couldn't open the Oura sign-in page/)).toBeOnTheScreen();
  });

  test('a brand without credentials says so, and has no button', async () => {
    expect(await screen.findByText('Fitbit is not set up for this app yet.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Connect Fitbit/ })).toBeNull();
  });
});
