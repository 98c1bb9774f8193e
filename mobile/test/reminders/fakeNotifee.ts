import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { act } from '@testing-library/react-native';

const real = (name: string) => jest.requireActual(`@notifee/react-native/dist/validators/${name}`).default;

/** notifee's mock with a queue behind it. Every call passes through notifee's own validators. */
export function fakeNotifee() {
  const api = jest.mocked(notifee);
  const phone = {
    pending: new Map(),
    shown: new Map(),
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
    alarm: AndroidNotificationSetting.ENABLED,
    /** The alarms that the system really holds. notifee's own list can say otherwise. */
    alarms: new Set(),

    at: (time: number) => [...phone.pending.values()].find(({ trigger }) => trigger.timestamp === time),

    async emit(type: EventType, notification, pressAction?) {
      const [handler] = api.onBackgroundEvent.mock.lastCall!;
      await act(() => handler({ type, detail: { notification, pressAction } }));
    },

    async deliver(time: number) {
      const { notification } = phone.at(time);
      phone.pending.delete(notification.id);
      phone.shown.set(notification.id, { notification });
      await phone.emit(EventType.DELIVERED, notification);
      return notification;
    },
  };

  api.createTriggerNotification.mockClear().mockImplementation(async (notification, trigger) => {
    real('validateNotification')(notification);
    const { alarmManager } = real('validateTrigger')(trigger);
    phone.pending.set(notification.id, { notification, trigger });
    const isRefused =
      phone.alarm === AndroidNotificationSetting.DISABLED && alarmManager.type >= AlarmType.SET_EXACT;
    if (!isRefused) phone.alarms.add(notification.id);
    return notification.id!;
  });
  api.displayNotification.mockImplementation(async (notification) => {
    real('validateNotification')(notification);
    phone.shown.set(notification.id, { notification });
    return notification.id!;
  });
  api.cancelNotification.mockImplementation(async (id) => {
    for (const held of [phone.pending, phone.shown, phone.alarms]) held.delete(id);
  });
  api.createChannels.mockImplementation(async (channels) => channels.forEach(real('validateAndroidChannel')));
  api.setNotificationCategories.mockImplementation(async (all) => all.forEach(real('validateIOSCategory')));
  api.getTriggerNotifications.mockImplementation(async () => [...phone.pending.values()]);
  api.getDisplayedNotifications.mockImplementation(async () => [...phone.shown.values()]);
  api.isChannelBlocked.mockResolvedValue(false);
  api.getNotificationSettings.mockImplementation(
    async () =>
      ({ authorizationStatus: phone.authorizationStatus, android: { alarm: phone.alarm } }) as never,
  );
  api.openAlarmPermissionSettings = jest.fn(async () => undefined);
  api.openNotificationSettings.mockResolvedValue();
  return phone;
}
