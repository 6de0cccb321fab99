import { useState } from 'react';
import { t } from '@/locales';
import type { Purchase } from '@/store/accessActions';
import { useActions } from './planner';

/** Runs a purchase or a restore, and says how it went. */
export const usePurchase = (
  onUnlocked?: () => void,
): { busy: boolean; error: string | null; run(attempt: () => Promise<Purchase>): void } => {
  const { announce, feel } = useActions();
  const [outcome, setOutcome] = useState<Purchase | 'busy' | null>(null);
  const run = async (attempt: () => Promise<Purchase>): Promise<void> => {
    setOutcome('busy');
    const result = await attempt();
    setOutcome(result);
    feel(result === 'unlocked' ? 'success' : 'error');
    if (result !== 'unlocked') return;
    announce({ body: t('upgrade.unlocked') });
    onUnlocked?.();
  };
  return {
    busy: outcome === 'busy',
    error: outcome === 'failed' || outcome === 'nothing' ? t(`upgrade.${outcome}`) : null,
    run: (attempt) => void (outcome !== 'busy' && run(attempt)),
  };
};
