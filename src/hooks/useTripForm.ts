import { useEffect, useRef, useState } from 'react';
import { t } from '@/locales';
import { isLead, tripForm, type TripDraft } from '@/rules/forms';
import type { Trip } from '@/rules/model';
import { fullHourAfter, nextWeekdayAt } from '@/rules/time';
import { draftOf } from '@/rules/tripDraft';
import { momentsOf, stateAt } from '@/rules/trips';
import type { State } from '@/store/state';
import type { TripPreview, TripTarget } from '@/store/tripEditor';
import { useActions, useFormats, useNow, usePlanner } from './planner';
import { useDebounced } from './useDebounced';
import { useForm, type Form } from './useForm';
import { useRefusal } from './useRefusal';

const PREVIEW_DELAY_MS = 150;

export interface TripFormParams extends TripTarget {
  /** A finished trip to plan again on the next weekday. */
  repeatOf?: string;
}

export interface TripFormModel {
  form: Form<TripDraft>;
  /** Undefined while the route is being checked, and null while there is nothing to check. */
  preview: TripPreview | null | undefined;
  checkAgain(): void;
  /** Whether a save was stopped for want of a start, or of minutes. */
  lacks: 'start' | 'minutes' | null;
  /** Set while the user is asked "Is this address right?". */
  longRoute: { trip: Trip; confirm(): void; edit(): void } | null;
}

const initialDraft = (
  { tripId, taskId, repeatOf }: TripFormParams,
  { trips, tasks, settings, now }: State,
): TripDraft => {
  const trip = trips.find(({ id }) => id === (tripId ?? repeatOf));
  if (trip) return { ...draftOf(trip), arriveAt: repeatOf ? nextWeekdayAt(trip.arriveAt, now) : trip.arriveAt };
  const task = tasks.find(({ id }) => id === taskId);
  return {
    title: task?.title ?? '',
    to: null,
    from: null,
    arriveAt: task?.dueAt ?? fullHourAfter(now, 2),
    mode: settings.defaultMode,
    alarm: false,
    lead: String(settings.defaultReadyLeadMin),
    manual: '',
  };
};

export const useTripForm = (params: TripFormParams): TripFormModel => {
  const actions = useActions();
  const formats = useFormats();
  const now = useNow();
  const accepted = useRefusal();
  const state = usePlanner((whole) => whole);
  const [initialValues] = useState(() => initialDraft(params, state));
  const [validationSchema] = useState(() => tripForm(actions.now));
  const [asking, setAsking] = useState<Trip | null>(null);
  const [lacks, setLacks] = useState<TripFormModel['lacks']>(null);
  const [attempt, setAttempt] = useState(0);
  const confirmedAddress = useRef<TripDraft['to']>(null);
  /** What is on the screen. A save that waited for the network counts only if this is still what it was given. */
  const onScreen = useRef<TripDraft | null>(null);

  const savedWords = (trip: Trip): string => {
    const leave = formats.moment(momentsOf(trip).leaveAt, actions.now());
    const reached = stateAt(trip, actions.now());
    return t(
      reached === 'planned' ? 'tripForm.saved' : reached === 'ready' ? 'tripForm.savedReady' : 'tripForm.savedOverdue',
      { leave },
    );
  };

  const save = async (draft: TripDraft): Promise<void> => {
    const wanted = (): boolean => onScreen.current === draft;
    const result = await actions.saveTrip(draft, params, {
      confirmedLong: confirmedAddress.current === draft.to,
      wanted,
    });
    if (!wanted()) return;
    setLacks(result.kind === 'needsStart' ? 'start' : result.kind === 'needsMinutes' ? 'minutes' : null);
    if (result.kind === 'refused') accepted(result.refusal);
    else if (result.kind === 'confirmLong') setAsking(result.trip);
    else if (result.kind === 'saved') form.finish(savedWords(result.trip));
  };

  const form: Form<TripDraft> = useForm({ initialValues, validationSchema, onSubmit: save });
  const { values } = form;
  useEffect(() => {
    onScreen.current = values;
    return () => void (onScreen.current = null);
  }, [values]);

  const { to, from, arriveAt, mode, manual } = values;
  const lead = isLead(values.lead) ? values.lead : initialValues.lead;
  const journey = to && arriveAt > now ? JSON.stringify([to, from, arriveAt, mode, attempt]) : null;
  const answered = useRef(0);
  const { answer, stale } = useDebounced(
    journey && `${journey}${lead}|${manual}|${state.places.length}`,
    PREVIEW_DELAY_MS,
    async () => {
      const fresh = answered.current !== attempt;
      answered.current = attempt;
      return { journey, preview: to && (await actions.previewTrip({ ...values, lead }, to, params, fresh)) };
    },
  );
  // Typing minutes changes no route, so the last preview stays up meanwhile, and with it the field being typed in.
  const shown = answer ?? (stale?.journey === journey ? stale : undefined);

  return {
    form,
    preview: journey === null ? null : shown?.preview,
    checkAgain: () => setAttempt(attempt + 1),
    lacks,
    longRoute: asking && {
      trip: asking,
      edit: () => {
        setAsking(null);
        form.set('to', null);
      },
      confirm: () => {
        confirmedAddress.current = to;
        setAsking(null);
        form.submit();
      },
    },
  };
};
