import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useActions, useFormats } from '@/hooks/planner';
import { t } from '@/locales';
import { longRouteWords } from '@/locales/trips';
import type { Trip } from '@/rules/model';
import { dayOf, type Instant } from '@/rules/time';
import { isAlreadyThere, isOpen } from '@/rules/trips';
import { Button } from '../base/Button';
import { Inline } from '../base/Stack';
import { Txt } from '../base/Txt';

type Prompt = 'longRoute' | 'travelTime' | 'alreadyHere';

/** The question that a trip has for the user, if any. */
export const promptOf = (trip: Trip, now: Instant): Prompt | null => {
  if (!isOpen(trip, now)) return null;
  if (trip.longRoute === 'ask') return 'longRoute';
  if (trip.travelMin === null && trip.problem) return 'travelTime';
  return isAlreadyThere(trip) && dayOf(trip.arriveAt) <= dayOf(now) ? 'alreadyHere' : null;
};

export const TripPrompt: FC<{ trip: Trip; prompt: Prompt }> = ({ trip, prompt }) => {
  const navigation = useNavigation();
  const actions = useActions();
  const formats = useFormats();
  const edit = (): void => navigation.navigate('TripForm', { tripId: trip.id });
  if (prompt === 'travelTime') {
    return (
      <Button
        small
        label={t(trip.problem === 'noStart' ? 'tripForm.chooseStart' : 'trip.enterMinutes')}
        onPress={edit}
      />
    );
  }
  if (prompt === 'alreadyHere') {
    // Being there beforehand is on time, but says nothing about how early the user runs.
    return (
      <Button
        small
        icon="checkmark"
        label={t('trip.alreadyHere')}
        onPress={() => actions.markArrived(trip.id, trip.arriveAt)}
      />
    );
  }
  return (
    <>
      <Txt variant="strong" tone="warning">
        {t('trip.longTitle')}
      </Txt>
      <Txt tone="muted">{longRouteWords(trip, formats)}</Txt>
      <Inline wrap>
        <Button small label={t('action.confirm')} onPress={() => actions.confirmLongRoute(trip.id)} />
        <Button small label={t('action.edit')} onPress={edit} />
      </Inline>
    </>
  );
};
