import type { FC } from 'react';
import { Badge } from '@/components/base/Badge';
import { Blank } from '@/components/base/Blank';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { DeleteButton } from '@/components/base/DeleteButton';
import { Page } from '@/components/base/Page';
import { Inline, Stack } from '@/components/base/Stack';
import { Txt } from '@/components/base/Txt';
import { Leaf } from '@/components/today/Leaf';
import { ArrivalControls } from '@/components/trip/ArrivalControls';
import { LeaveSum } from '@/components/trip/LeaveSum';
import { ReminderList } from '@/components/trip/ReminderList';
import { RouteCard } from '@/components/trip/RouteCard';
import { tripTone } from '@/components/trip/tone';
import { TripPlan } from '@/components/trip/TripPlan';
import { promptOf, TripPrompt } from '@/components/trip/TripPrompt';
import { useActions, useFormats, useNow, usePlanner } from '@/hooks/planner';
import { t } from '@/locales';
import { stateWords } from '@/locales/trips';
import type { ScreenProps } from '@/navigation/routes';
import { dayOf } from '@/rules/time';
import { isOpen } from '@/rules/trips';

export const TripDetailScreen: FC<ScreenProps<'TripDetail'>> = ({ navigation, route }) => {
  const { id } = route.params;
  const actions = useActions();
  const formats = useFormats();
  const now = useNow();
  const trip = usePlanner(({ trips }) => trips.find((other) => other.id === id));
  if (!trip) {
    return (
      <Page title={t('tripDetail.title')}>
        <Blank icon="help-circle-outline" title={t('tripDetail.gone')} />
      </Page>
    );
  }
  const prompt = promptOf(trip, now);
  const arrived = trip.state === 'arrived';
  const remove = (): void => {
    navigation.goBack();
    actions.deleteTrip(id);
  };
  return (
    <Page title={t('tripDetail.title')}>
      <Card>
        <Inline>
          <Inline fill wrap>
            <Badge tone={tripTone(trip, now)} text={stateWords(trip, now)} />
            <Badge tone="muted" icon="calendar-outline" text={formats.day(dayOf(trip.arriveAt), now)} />
          </Inline>
          <Leaf grown={arrived} size={32} />
        </Inline>
        <Stack gap="xs">
          <Txt variant="section" role="heading">
            {trip.title}
          </Txt>
          <Txt tone="muted">{trip.address}</Txt>
        </Stack>
        <TripPlan trip={trip} />
        {prompt && <TripPrompt trip={trip} prompt={prompt} />}
        <ArrivalControls trip={trip} />
      </Card>
      <LeaveSum trip={trip} />
      <RouteCard trip={trip} />
      {isOpen(trip, now) && <ReminderList trip={trip} />}
      <Stack>
        {!arrived && (
          <Button
            icon="create-outline"
            label={t('action.edit')}
            onPress={() => navigation.navigate('TripForm', { tripId: id })}
          />
        )}
        {!arrived && trip.state !== 'skipped' && (
          <Button icon="play-skip-forward-outline" label={t('tripDetail.skip')} onPress={() => actions.skipTrip(id)} />
        )}
        <DeleteButton title={t('tripDetail.deleteTitle')} body={t('tripDetail.deleteBody')} onDelete={remove} />
      </Stack>
    </Page>
  );
};
