import type { JourneyFacts, Reminder } from '@/rules/reminders/plan';
import type { Instant } from '@/rules/time';
import { duration, type Formats } from './formats';
import { t } from './index';

const journeyWords = (
  { mode, travelMin, basis, checkedAt }: JourneyFacts,
  fireAt: Instant,
  formats: Formats,
): string => {
  const journey = t(`journey.${mode}`, { duration: duration(travelMin) });
  return t(`reminder.basis.${basis}`, { journey, checked: formats.moment(checkedAt ?? fireAt, fireAt) });
};

/** What the lock screen shows. Dates are relative to when the reminder rings, not to when it is scheduled. */
export const reminderWords = ({ facts, fireAt }: Reminder, formats: Formats): { title: string; body: string } => {
  if ('dueAt' in facts) {
    const { kind, title, dueAt, onWayTo } = facts;
    const due = t('reminder.dueAt', { time: formats.time(dueAt) });
    return {
      title: t(`reminder.${kind}`, { title }),
      body: onWayTo ? `${due} ${t('task.onTheWay', { where: onWayTo })}.` : due,
    };
  }
  if (!('arriveAt' in facts)) return { title: t(`reminder.${facts.kind}`), body: t(`reminder.${facts.kind}Body`) };

  const { kind, title, where, journey } = facts;
  const arrive = formats.moment(facts.arriveAt, fireAt);
  if (!journey) return { title: t('reminder.arrive', { title }), body: t('reminder.arriveBody', { where, arrive }) };

  const values = {
    title,
    where,
    arrive,
    leave: formats.moment(journey.leaveAt, fireAt),
    late: duration(journey.lateMin),
    journey: journeyWords(journey, fireAt, formats),
  };
  if (kind !== 'leave') {
    const body = t(journey.leaveAt <= fireAt ? 'reminder.readyOverdueBody' : 'reminder.readyBody', values);
    return { title: t(`reminder.${kind}`, values), body };
  }
  return journey.lateMin > 0
    ? { title: t('reminder.leaveLate', values), body: t('reminder.leaveLateBody', values) }
    : { title: t('reminder.leave', values), body: t('reminder.leaveBody', values) };
};
