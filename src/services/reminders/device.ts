import type * as Notifications from 'expo-notifications';
import { t } from '@/locales';
import type { AlarmSound } from '@/rules/model';
import type { Listed } from '@/rules/reminders/ledger';
import { permitted } from '../permission';
import { channelIdOf, channelsFor, SOUNDING_KINDS, type ChannelEnums } from './channels';
import { CATEGORIES, listedOf, requestFor } from './requests';
import type { Reminders } from './types';

const FINISH_ACTION = 'finish';
/** iOS silently drops requests past 64, and Android rejects them past 500. */
const BUDGETS = { ios: 60, android: 400 };

export type NotificationsLibrary = ChannelEnums & {
  SchedulableTriggerInputTypes: Pick<typeof Notifications.SchedulableTriggerInputTypes, 'DATE'>;
} & Pick<
    typeof Notifications,
    | 'getPermissionsAsync'
    | 'requestPermissionsAsync'
    | 'getExactAlarmPermissionsAsync'
    | 'requestExactAlarmPermissionsAsync'
    | 'setNotificationChannelAsync'
    | 'getNotificationChannelsAsync'
    | 'setNotificationCategoryAsync'
    | 'setNotificationHandler'
    | 'scheduleNotificationAsync'
    | 'cancelScheduledNotificationAsync'
    | 'getAllScheduledNotificationsAsync'
    | 'getPresentedNotificationsAsync'
    | 'dismissNotificationAsync'
    | 'addNotificationReceivedListener'
    | 'addNotificationResponseReceivedListener'
    | 'getLastNotificationResponse'
    | 'clearLastNotificationResponse'
  >;

export const createReminders = (library: NotificationsLibrary, platform: 'ios' | 'android'): Reminders => {
  library.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: listedOf(request)[0]?.kind !== 'headsUp',
      shouldSetBadge: false,
    }),
  });

  const category = (id: string, buttonTitle: string): Promise<unknown> =>
    // On iOS a missing `opensAppToForeground` means false, and the tap would be lost with the app killed.
    library.setNotificationCategoryAsync(id, [
      { identifier: FINISH_ACTION, buttonTitle, options: { opensAppToForeground: true } },
    ]);

  let preparing: Promise<unknown> | null = null;
  /** Channels and categories must exist before the first prompt and the first reminder. A failure is tried again. */
  const prepared = (): Promise<unknown> =>
    (preparing ??= Promise.all([
      category(CATEGORIES.trip, t('reminder.here')),
      category(CATEGORIES.task, t('reminder.done')),
      ...(platform === 'android' ? channelsFor(library) : []).map(([id, channel]) =>
        library.setNotificationChannelAsync(id, channel),
      ),
    ]).catch((error: unknown) => {
      preparing = null;
      throw error;
    }));

  const pending = async (): Promise<Listed[]> => (await library.getAllScheduledNotificationsAsync()).flatMap(listedOf);
  const shown = async (): Promise<Listed[]> =>
    (await library.getPresentedNotificationsAsync()).flatMap(({ request }) => listedOf(request));
  const cancel = async (ids: string[]): Promise<void> =>
    void (await Promise.all(ids.map((id) => library.cancelScheduledNotificationAsync(id))));
  const dismiss = async (ids: string[]): Promise<void> =>
    void (await Promise.all(ids.map((id) => library.dismissNotificationAsync(id))));

  const isMuted = async (sound: AlarmSound): Promise<boolean> => {
    if (platform === 'ios') return (await library.getPermissionsAsync()).ios?.allowsSound === false;
    const { NONE, DEFAULT } = library.AndroidImportance;
    const sounding: string[] = [...SOUNDING_KINDS, channelIdOf('alarm', sound)];
    return (await library.getNotificationChannelsAsync()).some(({ id, importance, sound: channelSound }) =>
      sounding.includes(id)
        ? importance < DEFAULT || channelSound === null
        : !id.startsWith('alarm') && importance === NONE,
    );
  };

  return {
    ...permitted(library.getPermissionsAsync, async () => {
      await prepared();
      return library.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    }),
    budget: BUDGETS[platform],
    losesAlarms: platform === 'android',
    needsOpenApp: false,
    schedule: async (id, fireAt, kind, payload) => {
      await prepared();
      return library.scheduleNotificationAsync(
        requestFor(id, fireAt, kind, payload, library.SchedulableTriggerInputTypes.DATE),
      );
    },
    cancel,
    dismiss,
    pending,
    shown,
    cancelAll: async (itemId) => {
      const idsIn = (listed: Listed[]): string[] =>
        listed.filter(({ subject }) => subject?.id === itemId).map(({ id }) => id);
      await cancel(idsIn(await pending()));
      await dismiss(idsIn(await shown()));
    },
    delivery: async (sound) => {
      await prepared();
      return { exact: (await library.getExactAlarmPermissionsAsync()).granted, muted: await isMuted(sound) };
    },
    requestExact: async () => void (await library.requestExactAlarmPermissionsAsync()),
    onTap: (listener) => {
      // The tap that launched the app can arrive both as the last response and through the listener.
      const seen = new Set<string>();
      const receive = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        const { actionIdentifier, notification } = response;
        const key = `${notification.request.identifier}|${actionIdentifier}|${notification.date}`;
        const subject = listedOf(notification.request)[0]?.subject;
        library.clearLastNotificationResponse();
        if (seen.has(key) || !subject) return;
        seen.add(key);
        listener({ subject, action: actionIdentifier === FINISH_ACTION ? 'finish' : 'open' });
      };
      const subscription = library.addNotificationResponseReceivedListener(receive);
      receive(library.getLastNotificationResponse());
      return () => subscription.remove();
    },
    onRing: (listener) => {
      const subscription = library.addNotificationReceivedListener(({ request }) => {
        const { title, body } = request.content;
        listener({ title: title ?? '', body: body ?? '' }, listedOf(request)[0]?.subject ?? null);
      });
      return () => subscription.remove();
    },
  };
};
