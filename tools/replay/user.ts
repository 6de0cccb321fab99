import type { TripDraft } from '@/rules/forms';
import type { Trip } from '@/rules/model';
import { occurrencesFrom, type Occurrence } from '@/rules/tasks';
import { dayOf } from '@/rules/time';
import { bannersOf } from '@/rules/timeline';
import { draftOf } from '@/rules/tripDraft';
import { isOpen } from '@/rules/trips';
import type { FakePhone } from '../phone/phone';
import { about } from './observe';
import type { UserStep } from './scenario';

/** Answers the form's questions as a user would, and resolves to why the trip was not saved. */
const submitTrip = async (
  phone: FakePhone,
  draft: TripDraft,
  tripId?: string,
  manual?: number,
): Promise<string | null> => {
  const { saveTrip } = phone.planner.actions;
  let result = await saveTrip(draft, { tripId }, { confirmedLong: true });
  if (result.kind === 'needsMinutes' && manual !== undefined) {
    result = await saveTrip({ ...draft, manual: String(manual) }, { tripId }, { confirmedLong: true });
  }
  return result.kind === 'saved' ? null : result.kind === 'refused' ? result.refusal : result.kind;
};

export const tapHere = async (phone: FakePhone, title: string): Promise<string | null> => {
  const latest = phone.notifications.delivered.findLast((delivered) => {
    const { subject, title: itemTitle } = about(delivered);
    return itemTitle === title && subject?.owner === 'trips';
  });
  if (!latest?.content.categoryIdentifier) return 'noButton';
  await phone.tap(latest, { button: true });
  return null;
};

/** Does a step in the open app. Resolves to null, or to why it could not be done. */
export const act = async (phone: FakePhone, step: UserStep): Promise<string | null> => {
  const { store, actions } = phone.planner;
  const state = store.getState();
  const now = phone.clock.now();
  const titled = <T extends { title: string }>(items: T[]): T[] =>
    items.filter(({ title }) => 'title' in step && title === step.title);
  const using = async <T>(item: T | undefined, doWith: (item: T) => unknown): Promise<string | null> =>
    item === undefined ? 'notFound' : (((await doWith(item)) as string | undefined) ?? null);
  const trip = (): Trip | undefined =>
    titled(state.trips).find((one) => isOpen(one, now)) ?? titled(state.trips).at(-1);
  const occurrence = (): Occurrence | undefined =>
    titled(state.tasks)
      .flatMap((task) => occurrencesFrom(task, task.series ? dayOf(now) : 0, 1))
      .sort(
        (a, b) => Number(dayOf(a.dueAt) < dayOf(now)) - Number(dayOf(b.dueAt) < dayOf(now)) || a.dueAt - b.dueAt,
      )[0];

  switch (step.do) {
    case 'open':
    case 'look':
      return null;
    case 'addPlace':
      return actions.savePlace({ name: step.name, spot: phone.spot(step.name) });
    case 'addTrip': {
      const {
        title,
        alarm = false,
        mode = state.settings.defaultMode,
        lead = state.settings.defaultReadyLeadMin,
      } = step;
      const spots = { to: phone.spot(step.to), from: step.from ? phone.spot(step.from) : null };
      const draft = { title, alarm, mode, ...spots, arriveAt: Date.parse(step.arrive), lead: String(lead), manual: '' };
      return submitTrip(phone, draft, undefined, step.manual);
    }
    case 'editTrip':
      return using(trip(), (old) => submitTrip(phone, { ...draftOf(old), arriveAt: Date.parse(step.arrive) }, old.id));
    case 'skipTrip':
    case 'deleteTrip':
    case 'markArrived':
      return using(trip(), ({ id }) => actions[step.do](id));
    case 'tapHere':
      return tapHere(phone, step.title);
    case 'addTask':
      return actions.saveTask({
        title: step.title,
        dueAt: Date.parse(step.due),
        repeat: step.repeat ?? 'none',
        repeatDays: step.days ?? [],
      });
    case 'plantTask':
      return using(titled(state.tray)[0], ({ taskTemplateId }) =>
        actions.plantTask(taskTemplateId, Date.parse(step.due)),
      );
    case 'completeTask':
      return using(occurrence(), ({ task, day }) => actions.setTaskDone(task.id, day, true));
    case 'unrootTask':
    case 'deleteTask':
      return using(occurrence()?.task ?? titled(state.tasks)[0], ({ id }) => actions[step.do](id));
    case 'hideBanner':
      return using(titled(bannersOf(state, now))[0], actions.hideBanner);
    default:
      throw new Error(`Unknown step: ${JSON.stringify(step)}`);
  }
};
