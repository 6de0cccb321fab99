import type * as Notifications from 'expo-notifications';
import type { NotificationsLibrary } from '@/services/reminders/device';
import type { Delivered, NotificationSystem, Request } from './notificationSystem';
import type { AppProcess } from './process';

const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';

/** The library's modules need a native runtime, so its enums are repeated here, and checked against its types. */
const ENUMS = {
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6, MAX: 7 },
  AndroidAudioUsage: { ALARM: 4 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  SchedulableTriggerInputTypes: { DATE: 'date' as Notifications.SchedulableTriggerInputTypes.DATE },
} as const;

const soundOf = (sound: unknown): 'default' | 'custom' | null =>
  sound === false || sound === null ? null : typeof sound === 'string' ? 'custom' : 'default';

const requestOf = (
  { id, content, trigger, fireAt, scheduledAt }: Request,
  platform: string,
): Notifications.NotificationRequest => ({
  identifier: id,
  content: {
    title: content.title ?? null,
    subtitle: null,
    body: content.body ?? null,
    data: content.data,
    categoryIdentifier: content.categoryIdentifier ?? null,
    sound: soundOf(content.sound),
    image: null,
    threadIdentifier: content.threadIdentifier ?? null,
  },
  // iOS turns a date into a countdown, and lists no time.
  trigger: (platform === 'ios'
    ? { type: 'timeInterval', seconds: (fireAt - scheduledAt) / 1000, repeats: false }
    : {
        type: 'date',
        value: fireAt,
        repeats: false,
        channelId: trigger.channelId,
      }) as Notifications.NotificationTrigger,
});

const notificationOf = (delivered: Delivered, platform: string): Notifications.Notification => ({
  date: delivered.deliverAt,
  request: requestOf(delivered, platform),
});

/** What a tap on a notification, or on its button, sends. Null if there is no such button or it would not open the app. */
export const responseTo = (
  system: NotificationSystem,
  delivered: Delivered,
  button: boolean,
): Notifications.NotificationResponse | null => {
  const [action] = system.categories.get(delivered.content.categoryIdentifier ?? '') ?? [];
  if (button && !(action?.options?.opensAppToForeground ?? (action && system.platform === 'android'))) return null;
  // Android leaves the notification on the screen after a button.
  if (!button || system.platform === 'ios') system.shown.delete(delivered.id);
  return {
    actionIdentifier: button && action ? action.identifier : DEFAULT_ACTION,
    notification: notificationOf(delivered, system.platform),
  };
};

export interface NotificationsLink {
  library: NotificationsLibrary;
  respond(response: Notifications.NotificationResponse): void;
  receive(delivered: Delivered): void;
}

/** expo-notifications as one life of the app sees it. The tap that launched the app arrives by both routes. */
export const linkNotifications = (
  system: NotificationSystem,
  app: AppProcess,
  launch: Notifications.NotificationResponse | null,
): NotificationsLink => {
  const { platform } = system;
  let last = launch;
  let onResponse: ((response: Notifications.NotificationResponse) => void) | undefined;
  let onReceived: ((notification: Notifications.Notification) => void) | undefined;
  return {
    respond: (response) => {
      last = response;
      onResponse?.(response);
    },
    receive: (delivered) => onReceived?.(notificationOf(delivered, platform)),
    library: {
      ...ENUMS,
      getPermissionsAsync: app.reads(system.permission.read),
      requestPermissionsAsync: app.reads(system.permission.request),
      getExactAlarmPermissionsAsync: app.reads(system.exact.read),
      requestExactAlarmPermissionsAsync: app.reads(system.exact.request),
      setNotificationChannelAsync: app.reads((id, channel) => {
        system.setChannel(id, channel);
        return null;
      }),
      getNotificationChannelsAsync: app.reads(() =>
        [...system.channels].map(
          ([id, channel]) => ({ ...channel, id, sound: soundOf(channel.sound) }) as Notifications.NotificationChannel,
        ),
      ),
      setNotificationCategoryAsync: app.reads((identifier, actions) => {
        system.categories.set(identifier, actions);
        return { identifier, actions };
      }),
      setNotificationHandler: () => {},
      scheduleNotificationAsync: app.changes((request) => system.schedule(request)),
      cancelScheduledNotificationAsync: app.changes((id) => system.cancel(id)),
      dismissNotificationAsync: app.changes((id) => void system.shown.delete(id)),
      // No order can be relied on.
      getAllScheduledNotificationsAsync: app.reads(() =>
        [...system.pending.values()].reverse().map((request) => requestOf(request, platform)),
      ),
      getPresentedNotificationsAsync: app.reads(() =>
        [...system.shown.values()].map((shown) => notificationOf(shown, platform)),
      ),
      addNotificationReceivedListener: (listener) => {
        onReceived = listener;
        return { remove: () => (onReceived = undefined) };
      },
      addNotificationResponseReceivedListener: (listener) => {
        onResponse = listener;
        if (launch) void Promise.resolve().then(() => listener(launch));
        return { remove: () => (onResponse = undefined) };
      },
      getLastNotificationResponse: () => last,
      clearLastNotificationResponse: () => (last = null),
    },
  };
};
