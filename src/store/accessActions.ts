import { t } from '@/locales';
import { isPro, type Refusal } from '@/rules/limits';
import { unlessSame } from '@/rules/lists';
import { PERMISSIONS, type Entitlement, type PermissionName, type Settings } from '@/rules/model';
import type { Plan } from '@/services/billing/types';
import type { Permission, Permitted } from '@/services/permission';
import type { Core } from './core';

export type Purchase = 'unlocked' | 'nothing' | 'failed';

/** Settings, permissions and paid access. */
export interface AccessActions {
  changeSettings(patch: Partial<Settings>): Refusal | null;
  readPermissions(): Promise<void>;
  /** Shows the system's prompt, if it still has one. */
  askPermission(name: PermissionName): Promise<void>;
  /** Prompts if it can, and otherwise opens the system's settings. */
  grantPermission(name: PermissionName): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Null when the store cannot be reached. */
  plans(): Promise<Plan[] | null>;
  buy(productId: string): Promise<Purchase>;
  restore(): Promise<Purchase>;
}

export const createAccessActions = ({ services, get, set, now, commit, blocked }: Core): AccessActions => {
  const gates: Record<PermissionName, Permitted> = {
    notif: services.reminders,
    calendar: services.calendar,
    location: services.location,
  };

  const note = (name: PermissionName, { status, canAsk }: Permission): void => {
    const { settings } = get();
    set({
      settings: unlessSame(settings, { ...settings, permissions: { ...settings.permissions, [name]: status } }),
      canAsk: unlessSame(get().canAsk, { ...get().canAsk, [name]: canAsk }),
    });
  };

  /** When the system does not answer, the stored status stands. */
  const learn = (name: PermissionName, answer: Promise<Permission>): Promise<void> =>
    answer.then(
      (permission) => note(name, permission),
      () => {},
    );

  const askPermission = (name: PermissionName): Promise<void> => learn(name, gates[name].requestPermission());
  const openSystemSettings = (): Promise<void> =>
    services.device.openSettings().catch(() => set({ announcement: { body: t('toast.noSettings') } }));

  const purchase = async (attempt: Promise<Entitlement>): Promise<Purchase> => {
    const entitlement = await attempt.catch(() => null);
    if (!entitlement) return 'failed';
    if (!isPro(entitlement, now())) return 'nothing';
    commit({ entitlement });
    return 'unlocked';
  };

  return {
    changeSettings: (patch) => {
      const refusal = blocked('settings');
      if (!refusal) commit({ settings: { ...get().settings, ...patch } });
      return refusal;
    },
    readPermissions: async () =>
      void (await Promise.all(PERMISSIONS.map((name) => learn(name, gates[name].permission())))),
    askPermission,
    grantPermission: (name) => (get().canAsk[name] ? askPermission(name) : openSystemSettings()),
    openSystemSettings,
    plans: () => services.billing.getPlans().catch(() => null),
    buy: (productId) => purchase(services.billing.buy(productId)),
    restore: () => purchase(services.billing.restore()),
  };
};
