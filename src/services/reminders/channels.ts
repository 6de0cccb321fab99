import type * as Notifications from 'expo-notifications';
import { t } from '@/locales';
import { ALARM_SOUNDS, type AlarmSound } from '@/rules/model';
import type { ReminderKind } from '@/rules/reminders/plan';

// Android freezes a channel's sound and importance when it is made, so each kind and each alarm sound has its own.

export interface ChannelEnums {
  AndroidImportance: Pick<typeof Notifications.AndroidImportance, 'NONE' | 'DEFAULT' | 'HIGH' | 'MAX'>;
  AndroidAudioUsage: Pick<typeof Notifications.AndroidAudioUsage, 'ALARM'>;
  AndroidNotificationVisibility: Pick<typeof Notifications.AndroidNotificationVisibility, 'PUBLIC'>;
}

export const SOUNDING_KINDS = ['ready', 'leave', 'arrive', 'due'] as const;

export const soundFileOf = (sound: AlarmSound): string => `alarm_${sound}.wav`;

/** A test is delivered exactly as the reminder that it stands for. */
export const ringsAs = (kind: ReminderKind): ReminderKind =>
  kind === 'test' ? 'leave' : kind === 'testAlarm' ? 'alarm' : kind;

export const channelIdOf = (kind: ReminderKind, sound: AlarmSound): string =>
  kind === 'alarm' ? `alarm_${sound}` : kind;

export const channelsFor = (enums: ChannelEnums): [id: string, channel: Notifications.NotificationChannelInput][] => {
  const { DEFAULT, HIGH, MAX } = enums.AndroidImportance;
  const seen = { lockscreenVisibility: enums.AndroidNotificationVisibility.PUBLIC, showBadge: false };
  const loud = { ...seen, importance: HIGH, enableVibrate: true };
  const channels: [string, Notifications.NotificationChannelInput][] = [
    // Lower importance would be as quiet, but many phones hide it from the lock screen.
    ['headsUp', { ...seen, name: t('kinds.headsUp'), importance: DEFAULT, sound: null, enableVibrate: false }],
    ['notice', { ...seen, name: t('kinds.notice'), importance: DEFAULT }],
  ];
  for (const kind of SOUNDING_KINDS) channels.push([kind, { ...loud, name: t(`kinds.${kind}`) }]);
  for (const sound of ALARM_SOUNDS) {
    channels.push([
      channelIdOf('alarm', sound),
      {
        ...loud,
        name: t('reminder.alarmChannel', { sound: t(`sounds.${sound}`) }),
        importance: MAX,
        sound: soundFileOf(sound),
        audioAttributes: { usage: enums.AndroidAudioUsage.ALARM },
      },
    ]);
  }
  return channels;
};
