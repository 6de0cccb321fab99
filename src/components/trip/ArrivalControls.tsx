import { useNavigation } from '@react-navigation/native';
import { useState, type FC } from 'react';
import { useActions, useFormats, useNow } from '@/hooks/planner';
import { t } from '@/locales';
import type { Trip } from '@/rules/model';
import { MINUTE, type Instant } from '@/rules/time';
import { isOpen, lateMinOf } from '@/rules/trips';
import { ErrorLine, Fact } from '../base/Badge';
import { Button } from '../base/Button';
import { Inline } from '../base/Stack';
import { Sheet } from '../base/Sheet';
import { DateTimeInputs } from '../fields/DateTimeInputs';

const ArrivalTimeSheet: FC<{ trip: Trip; onClose(): void }> = ({ trip, onClose }) => {
  const { markArrived } = useActions();
  const now = useNow();
  const [at, setAt] = useState<Instant>(trip.arrivedAt ?? trip.arriveAt);
  const fault = Number.isNaN(at) ? 'noTime' : at > Math.max(now + MINUTE, trip.arrivedAt ?? 0) ? 'futureArrival' : null;
  const save = (): void => {
    if (fault) return;
    markArrived(trip.id, at);
    onClose();
  };
  return (
    <Sheet title={t('tripDetail.arrivalTime')} confirm={{ label: t('action.save'), onPress: save }} onClose={onClose}>
      <DateTimeInputs at={at} onChange={setAt} />
      {fault && <ErrorLine text={t(`fault.${fault}`)} />}
    </Sheet>
  );
};

/** Marking the arrival, correcting it and taking it back. */
export const ArrivalControls: FC<{ trip: Trip }> = ({ trip }) => {
  const navigation = useNavigation();
  const actions = useActions();
  const formats = useFormats();
  const now = useNow();
  const [changing, setChanging] = useState(false);
  const { id, arrivedAt, arriveAt } = trip;
  if (isOpen(trip, now)) {
    return (
      <Button
        kind="main"
        icon="checkmark-circle-outline"
        label={t('tripDetail.markArrived')}
        onPress={() => actions.markArrived(id)}
      />
    );
  }
  const skipped = trip.state === 'skipped';
  const unconfirmed = !skipped && arrivedAt === null;
  return (
    <>
      {unconfirmed && <Fact tone="danger" icon="help-circle-outline" text={t('tripDetail.unconfirmed')} />}
      {arrivedAt !== null && (
        <Fact icon="flag-outline" text={t('tripDetail.arrivedAt', { time: formats.moment(arrivedAt, arriveAt) })} />
      )}
      <Inline wrap>
        {(unconfirmed || (lateMinOf(trip) ?? 0) > 0) && (
          <Button small label={t('tripDetail.onTime')} onPress={() => actions.markArrived(id, arriveAt)} />
        )}
        {!skipped && <Button small label={t('tripDetail.changeTime')} onPress={() => setChanging(true)} />}
        {!unconfirmed && (
          <Button
            small
            label={t(skipped ? 'tripDetail.undoSkip' : 'tripDetail.undoArrival')}
            onPress={() => actions.reopenTrip(id)}
          />
        )}
      </Inline>
      <Button
        kind="main"
        icon="repeat"
        label={t('tripDetail.again')}
        onPress={() => navigation.navigate('TripForm', { repeatOf: id })}
      />
      {changing && <ArrivalTimeSheet trip={trip} onClose={() => setChanging(false)} />}
    </>
  );
};
