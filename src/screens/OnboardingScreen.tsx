import { useState, type FC } from 'react';
import { Button } from '@/components/base/Button';
import type { IconName } from '@/components/base/Icon';
import { GlassCard, Welcome } from '@/components/base/Welcome';
import { useActions, usePlanner } from '@/hooks/planner';
import { t } from '@/locales';
import type { PermissionName } from '@/rules/model';

type Step = PermissionName | 'exact';

const CARDS = { plan: 'time-outline', remind: 'notifications-outline', privacy: 'lock-closed-outline' } as const;
const ICONS: Record<Step, IconName> = {
  notif: 'notifications-outline',
  exact: 'alarm-outline',
  calendar: 'calendar-outline',
  location: 'navigate-outline',
};

export const OnboardingScreen: FC = () => {
  const actions = useActions();
  const exact = usePlanner((state) => state.reminders.exact);
  const preview = usePlanner((state) => state.build.needsOpenApp);
  const [steps, setSteps] = useState<Step[]>([]);
  const [index, setIndex] = useState(0);
  const step = steps[index];

  if (!step) {
    return (
      <Welcome title={t('app.name')} tagline={t('onboarding.tagline')}>
        {(['plan', 'remind', 'privacy'] as const).map((card) => (
          <GlassCard
            key={card}
            icon={CARDS[card]}
            title={t(`onboarding.${card}.title`)}
            body={t(`onboarding.${card}.body`)}
          />
        ))}
        <Button
          kind="white"
          label={t('onboarding.start')}
          onPress={() => setSteps(['notif', ...(exact ? [] : (['exact'] as const)), 'calendar', 'location'])}
        />
      </Welcome>
    );
  }

  const next = (): unknown =>
    index + 1 < steps.length ? setIndex(index + 1) : actions.changeSettings({ onboarded: true });
  const allow = (): unknown => (step === 'exact' ? actions.allowExactAlarms() : actions.askPermission(step)).then(next);
  return (
    <Welcome
      title={t(`onboarding.${step}.title`)}
      tagline={t('onboarding.step', { step: index + 1, steps: steps.length })}
    >
      <GlassCard icon={ICONS[step]} body={t(`onboarding.${step}.body`)} />
      {preview && step === 'notif' && <GlassCard icon="information-circle-outline" body={t('health.preview')} />}
      <Button kind="white" label={t(`onboarding.${step}.action`)} onPress={allow} />
      <Button kind="glass" label={t('onboarding.later')} onPress={next} />
    </Welcome>
  );
};
