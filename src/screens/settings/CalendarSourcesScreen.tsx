import { useState, type FC } from 'react';
import { Fact } from '@/components/base/Badge';
import { Blank } from '@/components/base/Blank';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { Row } from '@/components/base/Row';
import { useActions, usePlanner } from '@/hooks/planner';
import { useDebounced } from '@/hooks/useDebounced';
import { useRefusal } from '@/hooks/useRefusal';
import { t } from '@/locales';

const Sources: FC = () => {
  const actions = useActions();
  const accepted = useRefusal();
  const calendarIds = usePlanner((state) => state.settings.calendarIds);
  const [attempt, setAttempt] = useState(0);
  const { answer: sources } = useDebounced(String(attempt), 0, actions.calendarSources);
  if (sources === undefined) return <Fact icon="hourglass-outline" tone="muted" text={t('sources.reading')} />;
  if (sources === null) {
    return (
      <Blank
        icon="alert-circle-outline"
        title={t('sources.failed')}
        action={{ label: t('action.retry'), onPress: () => setAttempt(attempt + 1) }}
      />
    );
  }
  if (sources.length === 0) return <Blank icon="calendar-outline" title={t('sources.empty')} />;
  const chosen = calendarIds ?? sources.map(({ id }) => id);
  const toggle = (id: string): unknown =>
    accepted(
      actions.changeSettings({
        calendarIds: chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id],
      }),
    );
  return (
    <Card title={t('sources.group')}>
      {sources.map(({ id, title, account }) => (
        <Row
          key={id}
          icon="calendar-outline"
          label={title}
          detail={account}
          on={chosen.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
    </Card>
  );
};

export const CalendarSourcesScreen: FC = () => {
  const { grantPermission } = useActions();
  const granted = usePlanner((state) => state.settings.permissions.calendar === 'granted');
  const allow = { label: t('onboarding.calendar.action'), onPress: () => void grantPermission('calendar') };
  return (
    <Page title={t('sources.title')} subtitle={t('sources.subtitle')}>
      {granted ? <Sources /> : <Blank icon="calendar-outline" title={t('sources.denied')} action={allow} />}
    </Page>
  );
};
