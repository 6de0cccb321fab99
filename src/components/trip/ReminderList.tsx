import type { FC } from 'react';
import { useFormats, useNow, usePlanner } from '@/hooks/planner';
import { t } from '@/locales';
import type { Trip } from '@/rules/model';
import { Card } from '../base/Card';
import { Inline } from '../base/Stack';
import { Txt } from '../base/Txt';

const KINDS = ['ready', 'leave', 'arrive'] as const;

/** What the system really holds for this trip, which is not always its three moments. */
export const ReminderList: FC<{ trip: Trip }> = ({ trip }) => {
  const formats = useFormats();
  const now = useNow();
  const { scheduled } = usePlanner((state) => state.reminders);
  const ledger = usePlanner((state) => state.ledger);
  const preview = usePlanner((state) => state.build.needsOpenApp);
  return (
    <Card title={t('tripDetail.reminders')} icon="notifications-outline">
      {KINDS.map((kind, index) => {
        const isIt = ({ id }: { id: string }): boolean => id === trip.notificationIds[index];
        const pending = scheduled.find(isIt);
        const entry = ledger.find(isIt);
        const fireAt = (pending ?? entry)?.fireAt;
        const time = fireAt === undefined ? null : formats.moment(fireAt, now);
        const ahead = fireAt !== undefined && fireAt > now && !entry?.rung;
        return (
          <Inline key={kind} accessible wrap spread>
            <Txt>{t(`kinds.${pending?.facts.kind ?? kind}`)}</Txt>
            <Txt variant="strong" tone={ahead ? 'text' : 'muted'}>
              {time === null ? t('tripDetail.notSet') : ahead ? time : t('tripDetail.rang', { time })}
            </Txt>
          </Inline>
        );
      })}
      {preview && (
        <Txt variant="caption" tone="muted">
          {t('health.preview')}
        </Txt>
      )}
    </Card>
  );
};
