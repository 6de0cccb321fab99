import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useActions, useFormats, useNow } from '@/hooks/planner';
import { t } from '@/locales';
import { stateWords } from '@/locales/trips';
import type { Trip } from '@/rules/model';
import { isOpen, stateAt } from '@/rules/trips';
import { Badge } from '../base/Badge';
import { Button } from '../base/Button';
import { StripedCard } from '../base/Card';
import { Inline } from '../base/Stack';
import { Txt } from '../base/Txt';
import { tripTone } from '../trip/tone';
import { TripPlan } from '../trip/TripPlan';
import { promptOf, TripPrompt } from '../trip/TripPrompt';
import { RootLine } from './RootLine';

export const TripNode = memo<{ trip: Trip }>(function TripNode({ trip }) {
  const navigation = useNavigation();
  const { markArrived } = useActions();
  const formats = useFormats();
  const now = useNow();
  const tone = tripTone(trip, now);
  const prompt = promptOf(trip, now);
  return (
    <RootLine mark="node" tone={tone} leaf={trip.state === 'arrived'}>
      <StripedCard
        tone={tone}
        accessibilityHint={t('today.tripHint')}
        onPress={() => navigation.navigate('TripDetail', { id: trip.id })}
        footer={
          prompt ? (
            <TripPrompt trip={trip} prompt={prompt} />
          ) : (
            stateAt(trip, now) === 'leaving' && (
              <Button small icon="checkmark" label={t('reminder.here')} onPress={() => markArrived(trip.id)} />
            )
          )
        }
      >
        <Inline wrap spread gap="xs">
          <Txt variant="title" numberOfLines={3}>
            {trip.title}
          </Txt>
          <Badge tone={tone} text={stateWords(trip, now)} />
        </Inline>
        {isOpen(trip, now) ? (
          <TripPlan trip={trip} />
        ) : (
          <Txt tone="muted">{t('today.wasDue', { where: trip.name, arrive: formats.moment(trip.arriveAt, now) })}</Txt>
        )}
      </StripedCard>
    </RootLine>
  );
});
