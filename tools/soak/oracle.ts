import type { Task } from '@/rules/model';
import { DAY, HOUR, MINUTE, SECOND, type Instant } from '@/rules/time';
import type { State } from '@/store/state';
import type { Delivered, Request } from '../phone/notificationSystem';
import type { FakePhone } from '../phone/phone';
import { about, iso } from '../replay/observe';

// The oracle shares no rule with the app: it works out from the stored records what must ring, and watches what does.
// Every title is unique and changes with the item's time, so a title, a day and a kind name one reminder.

const MARGIN = 2 * SECOND;
const LONGEST_CATCH_UP = 2 * MINUTE + SECOND;
const DAYS_WATCHED = 16;

const keyOf = (request: Request): string => {
  const { title, kind, subject } = about(request);
  return `${title}|${subject?.day ?? null}|${kind === 'alarm' ? 'ready' : kind}`;
};

const duesOf = (
  { series, state, dueAt, repeat, repeatDays }: Task,
  now: Instant,
): [day: number | null, dueAt: Instant][] => {
  if (state !== 'planted') return [];
  if (!series) return [[null, dueAt]];
  const weekdays: number[] = { none: [], daily: [0, 1, 2, 3, 4, 5, 6], weekdays: [1, 2, 3, 4, 5], custom: repeatDays }[
    repeat
  ];
  return Array.from({ length: DAYS_WATCHED + 3 }, (_, index) => Math.floor(now / DAY) - 2 + index)
    .filter((day) => day >= series.firstDay && !series.doneDays.includes(day) && series.kept?.day !== day)
    .filter((day) => weekdays.includes(new Date(day * DAY).getUTCDay()))
    .map((day) => {
      const date = new Date(day * DAY);
      return [
        day,
        new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 0, series.clockMin).getTime(),
      ];
    });
};

/** The moments of every item that the user has not finished. */
const momentsIn = ({ trips, tasks }: State, now: Instant): Map<string, Instant> => {
  const moments = new Map<string, Instant>();
  for (const { title, state, readyAt, leaveAt, arriveAt } of trips) {
    if (state === 'arrived' || state === 'skipped') continue;
    for (const [kind, at] of Object.entries({ ready: readyAt, leave: leaveAt, arrive: arriveAt }))
      moments.set(`${title}|null|${kind}`, at ?? NaN);
  }
  const addTask = (title: string, day: number | null, dueAt: Instant): unknown =>
    moments.set(`${title}|${day}|headsUp`, dueAt - 15 * MINUTE).set(`${title}|${day}|due`, dueAt);
  for (const task of tasks) {
    for (const [day, dueAt] of duesOf(task, now)) addTask(task.title, day, dueAt);
    const { kept, doneDays } = task.series ?? {};
    if (kept && task.state === 'planted' && !doneDays?.includes(kept.day)) addTask(kept.title, kept.day, kept.dueAt);
  }
  return moments;
};

export class Oracle {
  readonly faults: string[] = [];
  checked = 0;
  /** Second rings that the rule for a clock put back allows, by its reason. */
  readonly repeats = { farAhead: 0, noTrace: 0 };
  private mayRepeat = new Map<string, keyof Oracle['repeats']>();
  private rung = new Map<string, Delivered>();
  /** When each reminder may be set to ring. Once that has passed it is spent, whether or not the system delivered it. */
  private armedFor = new Map<string, Instant>();
  private spent = new Map<string, Instant>();
  private promised = new Map<string, Instant>();
  /** What was unfinished after the last visit that ran to its end. Null while the last one was cut short. */
  private unfinished: Set<string> | null = null;
  private noticeAt = Infinity;
  private latestVisitAt = 0;
  private seen = 0;

  constructor(private phone: FakePhone) {}

  /** Judges what has rung, and what should have, since the last call. */
  judge(): void {
    const { notifications, clock } = this.phone;
    for (const delivered of notifications.delivered.slice(this.seen)) {
      const key = keyOf(delivered);
      const { kind, subject } = about(delivered);
      if (kind === 'notice') this.noticeAt = Math.min(this.noticeAt, delivered.deliverAt);
      if (!subject) continue;
      const reason = this.mayRepeat.get(key);
      this.mayRepeat.delete(key);
      if (reason) this.repeats[reason] += 1;
      if (this.rung.has(key)) this.faults.push(`${key} rang twice`);
      if (this.unfinished?.has(key) === false) this.faults.push(`${key} rang for a finished item`);
      if (delivered.sound === (kind === 'headsUp')) this.faults.push(`${key} has the wrong sound`);
      this.rung.set(key, delivered);
      this.spent.set(key, Math.min(delivered.fireAt, this.spent.get(key) ?? Infinity));
    }
    this.seen = notifications.delivered.length;
    for (const [key, at] of this.promised) {
      if (at > clock.now()) continue;
      this.promised.delete(key);
      this.checked += 1;
      const rangAt = this.rung.get(key)?.deliverAt;
      if (rangAt === undefined ? this.noticeAt > at : rangAt !== at)
        this.faults.push(`${key} was due at ${iso(at)} and rang at ${iso(rangAt ?? null)}`);
    }
    for (const [key, at] of this.armedFor) {
      if (at > clock.now() + MARGIN) continue;
      this.spent.set(key, Math.min(at, this.spent.get(key) ?? Infinity));
    }
    if (notifications.platform === 'ios' && notifications.mostPending > 64) this.faults.push('iOS overflowed');
  }

  /** Until the app is opened again, the system cannot be held to what was promised. */
  excuse(): void {
    this.promised.clear();
  }

  /**
   * After the clock is put back, what has rung lies ahead again. It may ring again only if the clock was over an hour
   * wrong, or nothing can tell the app that it rang: the system holds no later reminder, or the app died setting it.
   */
  beforeVisit(): void {
    const { notifications, clock } = this.phone;
    const now = clock.now();
    const early = [...this.spent]
      .map(([key, at]) => [key, this.rung.get(key)?.fireAt ?? at] as const)
      .filter(([, at]) => at > now);
    const wasFarAhead = Math.max(this.latestVisitAt, ...early.map(([, at]) => at)) > now + HOUR - LONGEST_CATCH_UP;
    this.latestVisitAt = Math.max(this.latestVisitAt, now);
    const held = [...notifications.pending.values(), ...notifications.shown.values()];
    const leftNoTrace = this.unfinished === null || held.every(({ fireAt }) => fireAt <= now);
    if (!wasFarAhead && !leftNoTrace) return;
    for (const [key] of early) if (this.rung.delete(key)) this.mayRepeat.set(key, wasFarAhead ? 'farAhead' : 'noTrace');
  }

  afterVisit(state: State, complete: boolean): void {
    const { notifications, clock } = this.phone;
    const now = clock.now();
    const moments = momentsIn(state, now);
    const pending = new Map([...notifications.pending.values()].map((request) => [keyOf(request), request]));
    this.promised.clear();
    this.noticeAt = Infinity;
    this.unfinished = complete ? new Set(moments.keys()) : null;
    if (complete) this.armedFor.clear();
    const mayRingAt = (key: string, at: Instant): unknown =>
      this.armedFor.set(key, Math.min(at, this.armedFor.get(key) ?? at));
    for (const [key, { fireAt }] of pending) mayRingAt(key, fireAt);
    if (!complete) {
      for (const [key, at] of moments) mayRingAt(key, Math.max(at, now));
      return;
    }
    this.latestVisitAt = now;
    // What rang over an hour early has to ring again.
    for (const [key, at] of this.spent) if (at > now + HOUR) this.spent.delete(key);
    if (!notifications.permission.granted || !notifications.exact.granted) return;

    const isOver = (key: string): boolean => this.spent.has(key);
    for (const [key, at] of moments) {
      const sibling = (kind: string): string => key.replace(/\w+$/, kind);
      if (
        isOver(key) ||
        (key.endsWith('|ready') && isOver(sibling('leave'))) ||
        (key.endsWith('|headsUp') && isOver(sibling('due')))
      )
        continue;
      const request = pending.get(key);
      const catchUpAt =
        request && about(request).catchUp && request.fireAt <= now + LONGEST_CATCH_UP ? request.fireAt : null;
      const needsCatchUp =
        key.endsWith('|leave') && at <= now && (moments.get(sibling('arrive')) ?? 0) > now + 3 * MINUTE;
      if (catchUpAt !== null) this.promised.set(key, catchUpAt);
      else if (needsCatchUp) this.faults.push(`${key} is overdue and has no catch-up`);
      else if (at > now + MARGIN) this.promised.set(key, at);
    }
  }
}
