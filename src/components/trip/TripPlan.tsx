import type { FC } from 'react';
import { useFormats, useNow, usePlanner } from '@/hooks/planner';
import { useTripNotes } from '@/hooks/useTripNotes';
import { basisWords, journeyLine } from '@/locales/trips';
import type { Trip } from '@/rules/model';
import { Fact } from '../base/Badge';
import { Txt } from '../base/Txt';
import { MODE_ICONS } from '../fields/ModePills';
import { ThreeMoments } from './ThreeMoments';

/** Apart, because it alone depends on the other trips and tasks. */
const Notes: FC<{ trip: Trip }> = ({ trip }) => useTripNotes(trip).map((note) => <Fact key={note.text} {...note} />);

/** The three times, what they rest on, and whatever has to be said about them. */
export const TripPlan: FC<{ trip: Trip }> = ({ trip }) => {
  const basis = basisWords(
    trip,
    usePlanner((state) => state.build.sample),
    useFormats(),
    useNow(),
  );
  return (
    <>
      <ThreeMoments trip={trip} />
      <Fact icon={MODE_ICONS[trip.mode]} tone={trip.travelMin === null ? 'warning' : 'text'} text={journeyLine(trip)} />
      {basis !== null && (
        <Txt variant="caption" tone="muted">
          {basis}
        </Txt>
      )}
      <Notes trip={trip} />
    </>
  );
};
