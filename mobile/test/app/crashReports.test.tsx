import * as Sentry from '@sentry/react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { startCrashReports } from '../../src/device/crashReports';
import { launchApp, MEMBER, press, resetApp } from '../support/launchApp';

jest.unmock('@sentry/react-native');
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

// A field that crashes on "!", and blurts out what was typed in every way that it can.
jest.mock('../../src/components/Field', () => {
  const { Field } = jest.requireActual('../../src/components/Field');
  return {
    Field(props) {
      if (!props.value.includes('!')) return <Field {...props} />;
      console.info('Drawing', props.value);
      throw Object.assign(
        new TypeError(`Cannot draw\n${props.value}`, { cause: new Error(props.value) }),
        props,
      );
    },
  };
});

const sent: string[] = [];

beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(console, 'info').mockImplementation(() => undefined);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  // Sentry is unreachable, as far as the app can tell.
  globalThis.fetch = async (_, { body }) => {
    sent.push(typeof body === 'string' ? body : new TextDecoder().decode(body));
    throw new TypeError('Network request failed');
  };
  startCrashReports('https://key@sentry.invalid/1');
});
afterEach(resetApp);
afterAll(() => Sentry.close());

test.each([
  [
    'the check-in',
    ['Daily check-in'],
    { 'Top number': '187', Note: 'Dizzy again!' },
    /\b187\b(?![,}])|Dizzy/,
  ],
  ['adding a medicine', [/^Medicines/, /^Add( a medicine)?$/], { 'Medicine name': 'Warfarin!' }, /Warfarin/],
])(
  'a crash in %s is reported without what was typed, and Emergency still works',
  async (_, path, typed, secret) => {
    sent.length = 0;
    await launchApp(MEMBER);
    for (const control of path) await press(control);
    for (const [label, text] of Object.entries(typed))
      fireEvent.changeText(await screen.findByLabelText(label), text);

    expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
    await waitFor(() => expect(sent.join()).toContain('"type":"TypeError"'), { timeout: 20_000 });
    expect(sent.join()).toContain('"lineno"');
    expect(sent.join()).not.toMatch(secret);
    expect(sent.join()).not.toMatch(/Ruth|ruth@|breadcrumbs/);

    await press(/^Emergency/);
    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:911');
    await press('Go to Home');
    expect(await screen.findByRole('heading', { name: /^Good \w+, Ruth$/ })).toBeOnTheScreen();
  },
);
