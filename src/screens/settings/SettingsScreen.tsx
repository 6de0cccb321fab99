import { useNavigation } from '@react-navigation/native';
import { useState, type FC } from 'react';
import { ErrorLine, Fact } from '@/components/base/Badge';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Notice } from '@/components/base/Notice';
import { TabPage } from '@/components/base/Page';
import { Row } from '@/components/base/Row';
import { Txt } from '@/components/base/Txt';
import { LeadField } from '@/components/fields/LeadField';
import { ModePills } from '@/components/fields/ModePills';
import { Pills } from '@/components/fields/Pills';
import { useActions, useFormats, useIsPro, useNow, usePlanner } from '@/hooks/planner';
import { faultWords } from '@/hooks/useForm';
import { useReminderTroubles } from '@/hooks/useNotices';
import { usePurchase } from '@/hooks/usePurchase';
import { useRefusal } from '@/hooks/useRefusal';
import { t } from '@/locales';
import { isLead, minutesIn } from '@/rules/forms';
import { hasLapsed } from '@/rules/limits';
import type { TestKind } from '@/rules/reminders/plan';
import { ALARM_SOUNDS, PERMISSIONS, type Settings } from '@/rules/model';

const PERMISSION_ICONS = {
  notif: 'notifications-outline',
  calendar: 'calendar-outline',
  location: 'navigate-outline',
} as const;

const useSettings = (): [Settings, (patch: Partial<Settings>) => void] => {
  const { changeSettings } = useActions();
  const accepted = useRefusal();
  return [usePlanner((state) => state.settings), (patch) => accepted(changeSettings(patch))];
};

const TripDefaults: FC = () => {
  const navigation = useNavigation();
  const [settings, change] = useSettings();
  const [typed, setTyped] = useState<string | null>(null);
  const setLead = (text: string): void => {
    setTyped(text);
    if (isLead(text)) change({ defaultReadyLeadMin: minutesIn(text) });
  };
  return (
    <Card title={t('settings.trips')}>
      <Row
        icon="home-outline"
        label={t('settings.usualStart')}
        detail={settings.usualStart?.name ?? t('settings.notSet')}
        onPress={() => navigation.navigate('UsualStart')}
      />
      <Txt variant="strong">{t('tripForm.mode')}</Txt>
      <ModePills mode={settings.defaultMode} onChange={(defaultMode) => change({ defaultMode })} />
      <Txt variant="strong">{t('tripForm.lead')}</Txt>
      <LeadField typed={typed ?? String(settings.defaultReadyLeadMin)} onChange={setLead} />
      {typed !== null && !isLead(typed) && <ErrorLine text={faultWords('badLead')} />}
    </Card>
  );
};

const ReminderSettings: FC = () => {
  const { sendTest, announce } = useActions();
  const formats = useFormats();
  const now = useNow();
  const [{ alarmSound, permissions }, change] = useSettings();
  const { coveredUntilAt, failed } = usePlanner((state) => state.reminders);
  const preview = usePlanner((state) => state.build.needsOpenApp);
  const troubles = useReminderTroubles();
  const allowed = permissions.notif === 'granted';
  const covered =
    coveredUntilAt === null
      ? t('health.coveredAll')
      : t('health.coveredUntil', { until: formats.moment(coveredUntilAt, now) });
  const test = (kind: TestKind): unknown =>
    sendTest(kind).then((sent) => announce({ body: t(sent ? 'health.testSent' : 'health.failed') }));
  return (
    <Card title={t('settings.reminders')}>
      {troubles.map((trouble) => (
        <Notice key={trouble.text} {...trouble} />
      ))}
      {troubles.length === 0 && <Fact tone="leaf" icon="checkmark-circle" text={t('health.fine')} />}
      {allowed && !failed && <Fact icon="shield-checkmark-outline" text={covered} />}
      {preview && <Fact icon="information-circle-outline" text={t('health.preview')} />}
      {allowed && <Button small icon="paper-plane-outline" label={t('health.test')} onPress={() => test('test')} />}
      <Txt variant="strong">{t('settings.alarmSound')}</Txt>
      <Pills
        label={t('settings.alarmSound')}
        options={ALARM_SOUNDS}
        labelOf={(sound) => t(`sounds.${sound}`)}
        chosen={alarmSound}
        onPress={(sound) => change({ alarmSound: sound })}
      />
      {allowed && !preview && (
        <Button small icon="alarm-outline" label={t('health.testAlarm')} onPress={() => test('testAlarm')} />
      )}
    </Card>
  );
};

export const SettingsScreen: FC = () => {
  const navigation = useNavigation();
  const actions = useActions();
  const pro = useIsPro();
  const lapsed = usePlanner(({ entitlement, now }) => hasLapsed(entitlement, now));
  const [{ permissions }] = useSettings();
  const hidden = usePlanner((state) => state.hiddenBanners);
  const { error, run } = usePurchase();
  const upgrade = (): void => navigation.navigate('Upgrade');
  return (
    <TabPage title={t('settings.title')}>
      <TripDefaults />
      <ReminderSettings />
      <Card title={t('settings.calendar')}>
        <Row
          icon="calendar-outline"
          label={t('sources.title')}
          locked={!pro}
          onPress={pro ? () => navigation.navigate('CalendarSources') : upgrade}
        />
        <Row
          icon="eye-off-outline"
          label={t('settings.hidden')}
          detail={hidden.length === 0 ? t('settings.noneHidden') : undefined}
        />
        {hidden.map(({ calendarEventId, title }) => (
          <Row
            key={calendarEventId}
            icon="eye-outline"
            label={title}
            detail={t('settings.unhide')}
            onPress={() => actions.unhideBanner(calendarEventId)}
          />
        ))}
      </Card>
      <Card title={t('settings.permissions')}>
        {PERMISSIONS.map((name) => {
          const granted = permissions[name] === 'granted';
          return (
            <Row
              key={name}
              icon={PERMISSION_ICONS[name]}
              label={t(`settings.permission.${name}`)}
              detail={t(`settings.status.${permissions[name]}`)}
              tone={granted ? 'leaf' : 'warning'}
              onPress={granted ? undefined : () => void actions.grantPermission(name)}
            />
          );
        })}
      </Card>
      <Card title={t('settings.pro')}>
        <Row
          icon="star-outline"
          label={t(`settings.tier.${pro ? 'pro' : lapsed ? 'lapsed' : 'free'}`)}
          detail={pro ? undefined : t('action.upgrade')}
          onPress={pro ? undefined : upgrade}
        />
        <Row icon="refresh" label={t('upgrade.restore')} onPress={() => run(actions.restore)} />
        {error !== null && <Notice tone="danger" text={error} />}
      </Card>
      <Txt variant="caption" tone="muted" centred>
        {t('settings.privacy')}
      </Txt>
    </TabPage>
  );
};
