import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import App from '../../App';
import { buildSettings } from '../../src/device/settings';
import { changeSession } from '../../src/store/appStore';

export const MEMBER = {
  user: { id: 'member-1', displayName: 'Ruth Okafor', email: 'ruth@example.com' },
  planActive: true,
  ownPlanActive: true,
};

// These phones have no signal. What needs the server is tested in the journeys.
buildSettings.serverAddress = 'https://server.invalid';
axios.defaults.adapter = (request) => Promise.reject(new AxiosError('No signal', 'ERR_NETWORK', request));

/** Starts the whole app, signed in as `standing`, or on whatever storage holds when there is none. */
export async function launchApp(standing?: typeof MEMBER) {
  if (standing) await changeSession({ standing, ended: null });
  render(<App />);
  await screen.findByRole('button', { name: /^Emergency/ }, { timeout: 20_000 });
}

/** Opens the store afresh from storage. */
export const restartApp = () => act(() => changeSession({ standing: MEMBER, ended: null }));

export async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name }, { timeout: 20_000 });
  await act(async () => fireEvent.press(button));
}

/** Stops the store's timers and empties the phone. */
export async function resetApp() {
  cleanup();
  await changeSession({ standing: null, ended: null });
  await AsyncStorage.clear();
}
