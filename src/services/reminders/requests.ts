import type * as Notifications from 'expo-notifications';
import * as v from 'valibot';
import type { Listed } from '@/rules/reminders/ledger';
import type { ReminderKind } from '@/rules/reminders/plan';
import type { Instant } from '@/rules/time';
import { channelIdOf, ringsAs, soundFileOf } from './channels';
import type { Payload } from './types';

// iOS lists a pending request without its time, so everything that has to be read back travels in `content.data`,
// as one string, which neither system can alter on the way as it might a null or a boolean.

export const CATEGORIES = { trip: 'here', task: 'done' } as const;

const CATEGORY_OF: Partial<Record<ReminderKind, string>> = {
  leave: CATEGORIES.trip,
  arrive: CATEGORIES.trip,
  headsUp: CATEGORIES.task,
  due: CATEGORIES.task,
};

const dataSchema = v.object({
  listing: v.pipe(
    v.string(),
    v.parseJson(),
    v.object({
      kind: v.picklist(['ready', 'alarm', 'leave', 'arrive', 'headsUp', 'due', 'notice', 'test', 'testAlarm']),
      fireAt: v.number(),
      catchUp: v.boolean(),
      subject: v.nullable(
        v.object({ owner: v.picklist(['trips', 'tasks']), id: v.string(), day: v.nullable(v.number()) }),
      ),
      stamp: v.string(),
    }),
  ),
});

export const requestFor = (
  identifier: string,
  fireAt: Instant,
  kind: ReminderKind,
  { title, body, sound, subject, catchUp, stamp }: Payload,
  type: Notifications.SchedulableTriggerInputTypes.DATE,
): Notifications.NotificationRequestInput => {
  const style = ringsAs(kind);
  const urgent = kind !== 'headsUp' && kind !== 'notice';
  const categoryIdentifier = CATEGORY_OF[kind];
  return {
    identifier,
    content: {
      title,
      body,
      data: { listing: JSON.stringify({ kind, fireAt, catchUp, subject, stamp }) },
      sound: style === 'alarm' ? soundFileOf(sound) : kind !== 'headsUp',
      priority: style === 'alarm' ? 'max' : urgent ? 'high' : 'default',
      interruptionLevel: urgent ? 'timeSensitive' : 'active',
      ...(categoryIdentifier && { categoryIdentifier }),
      ...(subject && { threadIdentifier: subject.id }),
    },
    trigger: {
      type,
      date: fireAt,
      channelId: channelIdOf(style, sound),
      ...((style === 'alarm' || style === 'leave') && { delivery: 'alarmClock' }),
    },
  };
};

/** Nothing for a notification that is not one of ours, such as Android's summary of a group. */
export const listedOf = ({ identifier, content }: Notifications.NotificationRequest): Listed[] => {
  const result = v.safeParse(dataSchema, content.data);
  return result.success ? [{ id: identifier, ...result.output.listing }] : [];
};
