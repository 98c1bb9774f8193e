import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Button, EmergencyButton, Field, Screen, useLeaveGuard } from '../../src/components';
import { renderInKit } from '../support/renderInKit';

const Stack = createNativeStackNavigator();

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const scrollsWithBody = (name) =>
  within(screen.getByTestId('screen-scroll')).queryByRole('button', { name }) !== null;

describe('the footer', () => {
  const withFooter = (
    <Screen
      title="Plan"
      footer={<Button label="Save" onPress={jest.fn()} />}
      pinned={<EmergencyButton number="911" onPress={jest.fn()} />}
    />
  );

  it('stays in view until it would crowd out the body', () => {
    renderInKit(withFooter);
    expect(scrollsWithBody('Save')).toBe(false);
    fireEvent(screen.getByRole('button', { name: 'Save' }), 'layout', {
      nativeEvent: { layout: { height: 400 } },
    });
    expect(scrollsWithBody('Save')).toBe(true);
  });

  it('follows the body at large text, where Back and Emergency stay in view', () => {
    renderInKit(withFooter, { fontScale: 2, boost: true, width: 320 });
    expect(['Save', 'Back', /^Emergency/].map(scrollsWithBody)).toEqual([true, false, false]);
    expect(screen.getByRole('button', { name: 'Emergency: call local number 911' })).toBeOnTheScreen();
  });
});

it("gives Android's back button to a screen's own Back", () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  renderInKit(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Steps">{() => <Screen title="Step 2" onBack={onBack} />}</Stack.Screen>
    </Stack.Navigator>,
  );
  listen.mock.calls.findLast(([, listener]) => listener());
  expect(onBack).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

describe('leaving a form', () => {
  function Start({ navigation }) {
    return <Button label="Write" onPress={() => navigation.navigate('Form')} />;
  }

  function Form({ navigation }) {
    const [note, setNote] = useState('');
    const allowLeave = useLeaveGuard(note !== '');
    const save = () => {
      allowLeave();
      navigation.goBack();
    };
    return (
      <Screen title="A note" footer={<Button label="Save" onPress={save} />}>
        <Field label="Note" value={note} onChangeText={setNote} />
      </Screen>
    );
  }

  function openForm(typed) {
    renderInKit(
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Start" component={Start} />
        <Stack.Screen name="Form" component={Form} />
      </Stack.Navigator>,
    );
    press('Write');
    fireEvent.changeText(screen.getByLabelText('Note'), typed);
  }

  it('asks before typed text is lost', async () => {
    openForm('Call Sam');
    press('Back');
    press('Stay here');
    expect(await screen.findByDisplayValue('Call Sam')).toBeOnTheScreen();

    press('Back');
    press('Leave');
    await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());
  });

  it.each([
    ['when nothing was typed', '', 'Back'],
    ['after a save', 'Call Sam', 'Save'],
  ])('does not ask %s', (_when, typed, button) => {
    openForm(typed);
    press(button);
    expect(screen.queryByLabelText('Note')).toBeNull();
    expect(screen.queryByText('Leave without saving?')).toBeNull();
  });
});
