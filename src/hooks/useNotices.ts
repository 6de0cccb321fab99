import { useNavigation } from '@react-navigation/native';
import { t } from '@/locales';
import { hasLapsed, LIMITS } from '@/rules/limits';
import { useActions, usePlanner } from './planner';

export interface Trouble {
  tone: 'warning' | 'danger';
  text: string;
  /** The one thing that mends it. */
  action?: { label: string; onPress(): void };
}

const trouble = (tone: Trouble['tone'], text: string, label: string, onPress: () => unknown): Trouble => ({
  tone,
  text,
  action: { label, onPress: () => void onPress() },
});

/** Whatever keeps a reminder from ringing on time. */
export const useReminderTroubles = (): Trouble[] => {
  const actions = useActions();
  const { exact, muted, failed } = usePlanner((state) => state.reminders);
  const allowed = usePlanner((state) => state.settings.permissions.notif === 'granted');
  if (!allowed)
    return [trouble('danger', t('health.denied'), t('health.deniedAction'), () => actions.grantPermission('notif'))];
  return [
    !exact && trouble('warning', t('health.inexact'), t('health.inexactAction'), actions.allowExactAlarms),
    muted && trouble('warning', t('health.muted'), t('health.mutedAction'), actions.openSystemSettings),
    failed && trouble('danger', t('health.failed'), t('health.failedAction'), actions.reconcile),
  ].filter((found) => found !== false);
};

/** Whatever keeps the timeline from being complete. */
export const useDataTroubles = (): Trouble[] => {
  const navigation = useNavigation();
  const actions = useActions();
  const { unread, newer, damaged, writeFailed } = usePlanner((state) => state.storage);
  const { readFailed, overflow } = usePlanner((state) => state.calendar);
  const lapsed = usePlanner(
    ({ entitlement, settings, now }) => hasLapsed(entitlement, now) && settings.permissions.calendar === 'granted',
  );
  const retry = t('action.retry');
  const troubles: (Trouble | false)[] = [
    newer && { tone: 'danger', text: t('storage.newer') },
    !newer && unread.length > 0 && trouble('danger', t('storage.unread'), retry, actions.retryStorage),
    writeFailed && trouble('danger', t('storage.writeFailed'), retry, actions.retryStorage),
    damaged && trouble('warning', t('storage.damaged'), t('action.ok'), actions.acknowledgeDamage),
    readFailed && trouble('warning', t('today.calendarFailed'), retry, actions.importCalendar),
    overflow > 0 && { tone: 'warning', text: t('today.overflow', { overflow, ...LIMITS }) },
    lapsed && trouble('warning', t('today.lapsed'), t('action.upgrade'), () => navigation.navigate('Upgrade')),
  ];
  return troubles.filter((found) => found !== false);
};
