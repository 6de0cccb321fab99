import { useState, type FC } from 'react';
import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Txt } from '@/components/base/Txt';
import { GlassCard, Welcome } from '@/components/base/Welcome';
import { Pills } from '@/components/fields/Pills';
import { useActions } from '@/hooks/planner';
import { useDebounced } from '@/hooks/useDebounced';
import { usePurchase } from '@/hooks/usePurchase';
import { t } from '@/locales';
import type { ScreenProps } from '@/navigation/routes';

export const UpgradeScreen: FC<ScreenProps<'Upgrade'>> = ({ navigation }) => {
  const actions = useActions();
  const [attempt, setAttempt] = useState(0);
  const { answer: plans } = useDebounced(String(attempt), 0, actions.plans);
  const [chosen, setChosen] = useState(0);
  const { busy, error, run } = usePurchase(() => navigation.isFocused() && navigation.goBack());
  const plan = plans?.[chosen];
  const labelOf = (index: number): string => {
    const { period = 'monthly', price } = plans?.[index] ?? {};
    return [t(`upgrade.${period}`), price].filter(Boolean).join(' · ');
  };
  return (
    <Welcome title={t('upgrade.title')} tagline={t('upgrade.tagline')}>
      <GlassCard icon="location-outline" title={t('upgrade.benefits.places')} />
      <GlassCard icon="calendar-outline" title={t('upgrade.benefits.calendar')} />
      <GlassCard icon="repeat" title={t('upgrade.benefits.tasks')} />
      {plans === null && (
        <Notice
          tone="danger"
          text={t('upgrade.noPlans')}
          action={{ label: t('action.retry'), onPress: () => setAttempt(attempt + 1) }}
        />
      )}
      {plans && (
        <Pills
          onGlass
          label={t('upgrade.plans')}
          options={[...plans.keys()]}
          labelOf={labelOf}
          chosen={chosen}
          onPress={setChosen}
        />
      )}
      {plan?.price === null && (
        <Txt tone="onWelcome" centred>
          {t('upgrade.noCharge')}
        </Txt>
      )}
      {error !== null && <Notice tone="danger" text={error} />}
      {plan && (
        <Button
          kind="white"
          label={t('upgrade.buy')}
          busy={busy}
          onPress={() => run(() => actions.buy(plan.productId))}
        />
      )}
      <Button kind="glass" label={t('upgrade.restore')} onPress={() => run(actions.restore)} />
      <Button kind="glass" label={t('onboarding.later')} onPress={navigation.goBack} />
    </Welcome>
  );
};
