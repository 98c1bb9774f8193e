import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Button, Choices, Field, MultiChoices, SwitchRow, TrendChart } from '../../src/components';
import { renderInKit } from '../support/renderInKit';

const tap = (name, pageX, pageY, timestamp) =>
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX, pageY, timestamp } });

describe('a double tap', () => {
  it('does not reach the control that has come under the finger', () => {
    const [markDone, undo] = [jest.fn(), jest.fn()];
    renderInKit(<Button key="done" label="Mark done" onPress={markDone} />);
    tap('Mark done', 100, 300, 10_000);
    screen.rerender(<Button key="undo" label="Undo" onPress={undo} />);
    tap('Undo', 112, 291, 10_350);
    expect([markDone.mock.calls.length, undo.mock.calls.length]).toEqual([1, 0]);

    tap('Undo', 112, 291, 10_600);
    expect(undo).toHaveBeenCalledTimes(1);
  });

  it('is not mistaken for a quick tap elsewhere, or for a screen reader', () => {
    const onPress = jest.fn();
    renderInKit(<Button label="Yes" onPress={onPress} />);
    tap('Yes', 100, 300, 20_000);
    tap('Yes', 100, 400, 20_100);
    fireEvent.press(screen.getByRole('button'), { nativeEvent: {} });
    expect(onPress).toHaveBeenCalledTimes(3);
  });

  it('cannot start an action that is still running', async () => {
    let finish;
    const save = jest.fn(() => new Promise((resolve) => (finish = resolve)));
    renderInKit(<Button label="Save" onPress={save} />);
    tap('Save', 0, 0, 30_000);
    tap('Save', 0, 0, 35_000);
    expect(save).toHaveBeenCalledTimes(1);

    await act(async () => finish());
    tap('Save', 0, 0, 40_000);
    expect(save).toHaveBeenCalledTimes(2);
  });
});

it('gives buttons their least heights, and more with the boost', () => {
  const buttons = (
    <>
      <Button label="Up" onPress={jest.fn()} />
      <Button label="Taken" large onPress={jest.fn()} />
    </>
  );
  renderInKit(buttons);
  expect(screen.getByRole('button', { name: 'Up' })).toHaveStyle({ minHeight: 56, minWidth: 56 });
  expect(screen.getByRole('button', { name: 'Taken' })).toHaveStyle({ minHeight: 72 });
  screen.unmount();
  renderInKit(buttons, { boost: true });
  expect(screen.getByRole('button', { name: 'Up' })).toHaveStyle({ minHeight: 67 });
});

it('shows and announces an error, and keeps what was typed', () => {
  renderInKit(<Field label="Top number" value="80" onChangeText={jest.fn()} error="Too low." />);
  expect(screen.getByLabelText('Top number')).toHaveDisplayValue('80');
  expect(screen.getByText('Too low.')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Top number: Too low.', {
    queue: true,
  });
});

it('tells screen readers the state of choices and switches', () => {
  const options = ['Monday', 'Tuesday', 'Friday'].map((label) => ({ value: label, label }));
  const [onDays, onSound] = [jest.fn(), jest.fn()];
  renderInKit(
    <>
      <Choices label="Day" options={options} value={null} onChange={jest.fn()} />
      <MultiChoices label="Days" options={options} values={['Friday']} onChange={onDays} />
      <SwitchRow title="Sound" value onChange={onSound} />
    </>,
  );
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Monday', checked: false }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Friday', checked: true }));
  expect(onDays.mock.calls).toEqual([[['Monday', 'Friday']], [[]]]);
  fireEvent.press(screen.getByRole('switch', { name: 'Sound', checked: true }));
  expect(onSound).toHaveBeenCalledWith(false);
});

it('draws a chart with a text alternative and a round scale', () => {
  jest.useFakeTimers();
  const line = [{ value: 3 }, { value: null }, { value: 7, shape: 'square' }];
  renderInKit(<TrendChart lines={[line]} startLabel="Jan 4" endLabel="Jan 6" description="From 3 to 7." />);
  fireEvent(screen.getByTestId('chart-plot'), 'layout', { nativeEvent: { layout: { width: 280 } } });
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByRole('img', { name: 'From 3 to 7.' })).toHaveTextContent('840Jan 4Jan 6');
  jest.useRealTimers();
});
