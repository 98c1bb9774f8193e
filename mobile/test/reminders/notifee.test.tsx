import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import App from '../../App';
import { notifier } from '../../src/device/notifier';
import { changeSession } from '../../src/store/appStore';
import { preferencesChanged } from '../../src/store/preferences/preferencesSlice';
import '../../src/tasks';
import { launchApp, MEMBER, press, resetApp, restartApp } from '../support/launchApp';
import { fakeNotifee } from './fakeNotifee';
import { addMedicine, dispatch, doseLogs, monday, MONDAY, reconcile, setClock, tuesday } from './support';

const isAndroid = Platform.OS === 'android';
const TAKEN = { id: 'taken' };
let phone: ReturnType<typeof fakeNotifee>;

const choose = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

beforeEach(async () => {
  phone = fakeNotifee();
  setClock(monday('07:40'));
  await launchApp(MEMBER);
});
afterEach(resetApp);

test('Acceptance check 8: a medicine added for 08:00 reminds at 08:00, and Taken logs the dose', async () => {
  await press(/^Medicines/);
  await press('Add a medicine');
  fireEvent.changeText(screen.getByLabelText('Medicine name'), 'Lisinopril');
  await press('Next');
  await press('Go on without a label');
  fireEvent.changeText(screen.getByLabelText('Dose'), '10 mg');
  await press('Next');
  await choose('radio', 'Every day');
  await press('Next');
  await choose('checkbox', '8:00 AM');
  await press('Next');
  await press('Next');
  await press('Save');
  expect(
    await screen.findByText('Next reminder: today at 8:00 AM', {}, { timeout: 20_000 }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^They are set through February 19\./)).toBeOnTheScreen();

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Medicine reminder' }),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: monday('08:00'),
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  );
  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(50);
  const followUp = phone.at(monday('09:00')).notification;

  setClock(monday('08:00'));
  const reminder = await phone.deliver(monday('08:00'));
  await phone.emit(EventType.ACTION_PRESS, reminder, TAKEN);
  expect(await screen.findByText('Taken at 8:00 AM')).toBeOnTheScreen();
  expect(await doseLogs()).toMatchObject([{ mark: { status: 'taken', name: 'Lisinopril' } }]);
  expect(notifee.cancelNotification).toHaveBeenCalledWith(followUp.id);
  expect([phone.shown.size, phone.pending.size]).toEqual([0, 50]);
});

test('case 24: a locked phone names no medicine, and Taken needs it unlocked', async () => {
  await addMedicine('a', { name: 'Warfarin', doseText: '<5 mg & food' });
  const { title, body, android, ios } = phone.at(monday('08:00')).notification;
  expect(title).toBe('Medicine reminder');
  if (isAndroid) {
    expect(body).toBe('Did you take your 8:00 AM medicine?');
    expect(android).toMatchObject({
      visibility: AndroidVisibility.PRIVATE,
      style: { text: `${body}<br>Warfarin: &#60;5 mg &#38; food` },
      actions: [{ title: 'Taken', pressAction: { ...TAKEN, launchActivity: 'default' } }],
    });
  } else {
    expect(body).toContain('Warfarin: <5 mg & food');
    const [categories] = jest.mocked(notifee.setNotificationCategories).mock.lastCall!;
    expect(categories.find(({ id }) => id === ios.categoryId)).toMatchObject({
      hiddenPreviewsBodyPlaceholder: 'Unlock your phone to read this.',
      actions: [{ ...TAKEN, authenticationRequired: true, foreground: true }],
    });
  }
});

test('case 11: Taken while the saved state is still loading is stored once, and shown', async () => {
  await addMedicine('Warfarin');
  setClock(monday('08:04'));
  const reminder = await phone.deliver(monday('08:00'));
  screen.unmount();

  const opening = changeSession({ standing: MEMBER, ended: null });
  await phone.emit(EventType.ACTION_PRESS, reminder, TAKEN);
  await opening;
  setClock(monday('08:05'));
  await phone.emit(EventType.PRESS, reminder, TAKEN);
  expect(await doseLogs()).toMatchObject([{ id: `${MONDAY}.Warfarin.0`, mark: { at: monday('08:04') } }]);
  render(<App />);
  expect(await screen.findByText('Taken at 8:04 AM', {}, { timeout: 20_000 })).toBeOnTheScreen();
});

test('case 11: a reminder for several medicines has no Taken, and opens on them with "All taken"', async () => {
  await addMedicine('Aspirin');
  await addMedicine('Warfarin');
  setClock(monday('08:00'));
  const reminder = await phone.deliver(monday('08:00'));
  expect(isAndroid ? reminder.android.actions : reminder.ios.categoryId).toEqual(
    isAndroid ? [] : 'open-only',
  );
  await phone.emit(EventType.PRESS, reminder, { id: 'default' });
  expect(await screen.findAllByRole('button', { name: /^Taken: / })).toHaveLength(2);
  expect(await doseLogs()).toEqual([]);
  await press('All taken');
  expect(await screen.findAllByText('Taken at 8:00 AM')).toHaveLength(2);
});

test('the press that launched the app is asked for on Android, and arrives by itself on iOS', async () => {
  await addMedicine('Warfarin');
  const { notification } = phone.at(monday('08:00'));
  const [appHandler] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall!;
  jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce({ notification, pressAction: TAKEN });
  const handle = jest.fn(async () => undefined);
  await act(async () => notifier.listen(handle));
  if (!isAndroid) {
    expect(handle).not.toHaveBeenCalled();
    const [onEvent] = jest.mocked(notifee.onForegroundEvent).mock.lastCall!;
    onEvent({ type: EventType.ACTION_PRESS, detail: { notification, pressAction: TAKEN } });
  }
  expect(handle.mock.calls).toMatchObject([[{ type: 'taken', id: notification.id }]]);
  notifee.onBackgroundEvent(appHandler);
});

test('case 15: a dismissed reminder logs nothing', async () => {
  await addMedicine('Warfarin');
  setClock(monday('08:00'));
  await phone.emit(EventType.DISMISSED, await phone.deliver(monday('08:00')));
  expect(await doseLogs()).toEqual([]);
  expect(phone.at(monday('09:00')).notification.title).toBe('Just checking');
});

test('cases 8 and 14: a launch restores dropped alarms, and a repeat schedules nothing', async () => {
  await addMedicine('Warfarin');
  jest.mocked(notifee.createTriggerNotification).mockClear();
  await reconcile();
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  phone.alarms.clear();
  await restartApp();
  await reconcile();
  expect([phone.alarms.size, phone.pending.size]).toEqual([50, 50]);
});

test('turning the sound off rewrites the queue', async () => {
  await addMedicine('Warfarin');
  const soundAt = (time) => {
    const { android, ios } = phone.at(time).notification;
    return isAndroid ? android.channelId === 'medicine' : ios.sound === 'default';
  };
  expect(soundAt(tuesday('08:00'))).toBe(true);
  await dispatch(preferencesChanged({ reminderSound: false }));
  await reconcile();
  expect(soundAt(tuesday('08:00'))).toBe(false);
});

test('the card explains before the system asks, and a refusal leaves a banner to the settings', async () => {
  phone.authorizationStatus = AuthorizationStatus.DENIED;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await addMedicine('Warfarin');
  await press(/^Medicines/);
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  await press('Turn on reminders');
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
  expect(screen.queryByText(/^Next reminder/)).toBeNull();
  await press('Open phone settings');
  expect(isAndroid ? notifee.openNotificationSettings : openSettings).toHaveBeenCalled();

  phone.authorizationStatus = AuthorizationStatus.AUTHORIZED;
  await reconcile();
  expect(screen.queryByText('Reminders are off')).toBeNull();
});

if (isAndroid) {
  test('without exact alarms reminders are still set, with a banner, and become exact once allowed', async () => {
    phone.alarm = AndroidNotificationSetting.DISABLED;
    await addMedicine('Warfarin');
    const alarmType = () => phone.at(monday('08:00')).trigger.alarmManager.type;
    expect([phone.alarms.size, alarmType()]).toEqual([50, AlarmType.SET_AND_ALLOW_WHILE_IDLE]);
    await press(/^Medicines/);
    expect(screen.getByText('Reminders may come late')).toBeOnTheScreen();
    await press('Open phone settings');
    expect(notifee.openAlarmPermissionSettings).toHaveBeenCalled();

    phone.alarm = AndroidNotificationSetting.ENABLED;
    await reconcile();
    expect(alarmType()).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
  });

  test('a blocked channel counts as reminders being off', async () => {
    jest.mocked(notifee.isChannelBlocked).mockImplementation(async (id) => id === 'medicine');
    expect([(await notifier.permission(true)).allowed, (await notifier.permission(false)).allowed]).toEqual([
      false,
      true,
    ]);
  });
}
