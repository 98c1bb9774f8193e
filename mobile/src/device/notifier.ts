import { REMINDER_SHOWN_MS } from '@home-safety/domain';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { t } from '../i18n';
import { reportError } from './crashReports';
import type { HeldNotice, NoticeContent, NoticeEvent, Notifier } from './notifierTypes';

const TAKEN = 'taken';

// Android fixes a channel's sound when it is made, so the sound setting chooses between two channels.
const CHANNELS = { medicine: 'medicine', silentMedicine: 'medicine-silent', help: 'help' } as const;

function channelOf({ topic, sound }: Pick<NoticeContent, 'topic' | 'sound'>): string {
  if (topic === 'help') return CHANNELS.help;
  return sound ? CHANNELS.medicine : CHANNELS.silentMedicine;
}

let isSetUp = false;

async function setUp(): Promise<void> {
  if (isSetUp) return;
  const urgent = { importance: AndroidImportance.HIGH, visibility: AndroidVisibility.PRIVATE };
  await notifee.createChannels([
    { ...urgent, id: CHANNELS.medicine, name: t('reminders.channel.sound'), sound: 'default' },
    { ...urgent, id: CHANNELS.silentMedicine, name: t('reminders.channel.silent') },
    { id: CHANNELS.help, name: t('reminders.channel.help'), sound: 'default' },
  ]);
  const discreet = { hiddenPreviewsShowTitle: true, hiddenPreviewsBodyPlaceholder: t('reminders.unlock') };
  const taken = { id: TAKEN, title: t('medicines.taken'), foreground: true, authenticationRequired: true };
  await notifee.setNotificationCategories([
    { ...discreet, id: 'one-dose', actions: [taken] },
    { ...discreet, id: 'open-only' },
  ]);
  isSetUp = true;
}

const isAndroid = (): boolean => Platform.OS === 'android';

/** notifee reads Android's texts as HTML. */
const asHtml = (text: string): string => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

function toNotification(id: string, content: NoticeContent): Notification {
  const { topic, title, preview, details, sound, offersTaken } = content;
  const base = { id, data: { content: JSON.stringify(content) } };
  if (!isAndroid()) {
    return {
      ...base,
      title,
      // iOS itself hides the body until the phone is unlocked.
      body: [preview, ...details].join('\n'),
      ios: {
        categoryId: offersTaken ? 'one-dose' : 'open-only',
        threadId: topic,
        interruptionLevel: topic === 'medicine' ? 'timeSensitive' : 'active',
        foregroundPresentationOptions: { banner: true, list: true, sound, badge: false },
        ...(sound && { sound: 'default' }),
      },
    };
  }
  return {
    ...base,
    title: asHtml(title),
    body: asHtml(preview),
    android: {
      channelId: channelOf(content),
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PRIVATE,
      showTimestamp: true,
      // Android shows actions only when expanded, so the names are in view wherever Taken is.
      style: { type: AndroidStyle.BIGTEXT, text: [preview, ...details].map(asHtml).join('<br>') },
      // Opening the app is what makes Android ask for the phone to be unlocked.
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: offersTaken
        ? [{ title: t('medicines.taken'), pressAction: { id: TAKEN, launchActivity: 'default' } }]
        : [],
      // Before Android 8 there are no channels, and these two decide.
      importance: topic === 'medicine' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
      ...(sound && { sound: 'default' }),
      ...(offersTaken && { timeoutAfter: REMINDER_SHOWN_MS }),
      ...(topic === 'medicine' && { category: AndroidCategory.REMINDER }),
    },
  };
}

/** Empty for a notification that this app did not make, such as Android's own group summary. */
function toNotices(notification: Notification | undefined): HeldNotice[] {
  const content = notification?.data?.content;
  if (!notification?.id || typeof content !== 'string') return [];
  return [{ id: notification.id, content: JSON.parse(content) as NoticeContent }];
}

function toEvents({ type, detail }: Event): NoticeEvent[] {
  const isPress = type === EventType.PRESS || type === EventType.ACTION_PRESS;
  if (!isPress && type !== EventType.DELIVERED) return [];
  const pressed = detail.pressAction?.id === TAKEN ? 'taken' : 'opened';
  return toNotices(detail.notification).map((notice) => ({
    ...notice,
    type: isPress ? pressed : 'delivered',
  }));
}

async function mayRingExactly(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return !isAndroid() || android.alarm !== AndroidNotificationSetting.DISABLED;
}

export const notifier: Notifier = {
  needsOpenPage: false,

  async schedule(id, time, content) {
    await setUp();
    // Asked for an exact alarm without the permission, notifee schedules nothing and reports success.
    const type = (await mayRingExactly())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    // notifee refuses a time that has just passed, and iOS drops the fraction of a second.
    const timestamp = Math.max(time, Date.now() + 2_000);
    await notifee.createTriggerNotification(toNotification(id, content), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type },
    });
  },

  async show(id, content) {
    await setUp();
    await notifee.displayNotification(toNotification(id, content));
  },

  cancel: (id) => notifee.cancelNotification(id),
  pending: async () => (await notifee.getTriggerNotifications()).flatMap((it) => toNotices(it.notification)),
  shown: async () => (await notifee.getDisplayedNotifications()).flatMap((it) => toNotices(it.notification)),

  async permission(sound = true) {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    const isBlocked = await notifee.isChannelBlocked(channelOf({ topic: 'medicine', sound }));
    return {
      allowed: authorizationStatus === AuthorizationStatus.AUTHORIZED && !isBlocked,
      exact: await mayRingExactly(),
    };
  },

  async askPermission() {
    await setUp();
    await notifee.requestPermission({ alert: true, sound: true, badge: false });
  },

  openSettings(which) {
    if (!isAndroid()) return Linking.openSettings();
    return which === 'exact' ? notifee.openAlarmPermissionSettings() : notifee.openNotificationSettings();
  },

  listen(handle) {
    const onEvent = async (event: Event): Promise<void> => {
      await Promise.all(toEvents(event).map((it) => handle(it))).catch(reportError);
    };
    notifee.onBackgroundEvent(onEvent);
    notifee.onForegroundEvent((event) => void onEvent(event));
    // iOS sends the press that launched the app as an event. Android may not, or may do both.
    if (!isAndroid()) return;
    notifee
      .getInitialNotification()
      .then((detail) => detail && onEvent({ type: EventType.PRESS, detail }))
      .catch(reportError);
  },
};
