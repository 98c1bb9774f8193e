import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { Button } from '../../src/components';
import { speak } from '../../src/device/speech';
import { ReadAloud } from '../../src/screens/shared/ReadAloud';
import { renderInKit } from '../support/renderInKit';

jest.mock('expo-speech', () => ({ maxSpeechInputLength: 200, speak: jest.fn(), stop: jest.fn() }));

const said = () => jest.mocked(Speech.speak).mock.calls;
const lastOptions = () => said().at(-1)![1]!;
const press = (name: string) => {
  jest.advanceTimersByTime(1000);
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('speaks a 12,000-character section whole, in pieces under the phone’s limit', () => {
  const text = 'This sample sentence is read. '.repeat(400).trim();
  const onEnd = jest.fn();
  speak(text, onEnd);
  for (let piece = 0; piece < 400 && onEnd.mock.calls.length === 0; piece++) lastOptions().onDone!();

  const pieces = said().map(([piece]) => piece);
  expect(pieces.join(' ')).toBe(text);
  expect(Math.max(...pieces.map(({ length }) => length))).toBeLessThan(200);
  expect(onEnd.mock.calls).toEqual([['done']]);
});

it('lets one voice speak at a time, and ignores late events from the last', () => {
  const [first, second] = [jest.fn(), jest.fn()];
  speak('One.\nTwo.', first);
  const late = lastOptions();
  const stop = speak('Three.', second);
  late.onStopped!();
  late.onDone!();

  expect(said().map(([piece]) => piece)).toEqual(['One.', 'Three.']);
  expect(first.mock.calls).toEqual([['stopped']]);
  expect(second).not.toHaveBeenCalled();
  stop();
});

it('offers Stop and a hint while reading, and says when the voice fails', async () => {
  renderInKit(<ReadAloud text="Sample." />);
  await press('Read aloud');
  expect(
    screen.getByText(Platform.OS === 'ios' ? /silent switch/ : 'No sound? Turn the volume up.'),
  ).toBeTruthy();
  await press('Stop');
  expect(Speech.stop).toHaveBeenCalledTimes(1);

  await press('Read aloud');
  act(() => void lastOptions().onError!(new Error('No voice')));
  expect(screen.getByText(/couldn't read aloud/)).toBeTruthy();
});

it('stops when the text changes', async () => {
  renderInKit(<ReadAloud text="First." />);
  await press('Read aloud');
  screen.rerender(<ReadAloud text="Second." />);
  expect(Speech.stop).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Read aloud' })).toBeTruthy();
});

it('stops when another screen opens over it', async () => {
  const Stack = createNativeStackNavigator();
  renderInKit(
    <Stack.Navigator>
      <Stack.Screen name="Label">
        {({ navigation }) => (
          <>
            <ReadAloud text="Sample." />
            <Button label="Call" onPress={() => navigation.navigate('Call')} />
          </>
        )}
      </Stack.Screen>
      <Stack.Screen name="Call">{() => null}</Stack.Screen>
    </Stack.Navigator>,
  );
  await press('Read aloud');
  await press('Call');
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});
