import type {
  DateTriggerInput,
  NotificationAction,
  NotificationChannelInput,
  NotificationContentInput,
  NotificationRequestInput,
} from 'expo-notifications';
import { SECOND, type Instant } from '@/rules/time';
import type { FakeClock } from './clock';
import { FakePermission, type Platform } from './permission';

const LIMITS = { ios: 64, android: 500 };

export interface Request {
  id: string;
  content: NotificationContentInput;
  trigger: DateTriggerInput;
  scheduledAt: Instant;
  fireAt: Instant;
  /** When it will really ring. Infinity once Android has lost the alarm. */
  deliverAt: Instant;
}

export interface Delivered extends Request {
  sound: boolean;
}

/** What each system does with local notifications, at its least helpful. It outlives the app's process. */
export class NotificationSystem {
  readonly permission: FakePermission;
  readonly exact: FakePermission;
  readonly pending = new Map<string, Request>();
  readonly shown = new Map<string, Delivered>();
  readonly channels = new Map<string, NotificationChannelInput>();
  readonly categories = new Map<string, NotificationAction[]>();
  readonly delivered: Delivered[] = [];
  /** Every schedule and cancel call, as "schedule ID" or "cancel ID". */
  readonly calls: string[] = [];
  mostPending = 0;
  refusing = false;
  /** How late an inexact alarm is. */
  lateness = (): number => 3600 * SECOND;
  onDelivery: ((delivered: Delivered) => void) | null = null;

  constructor(
    readonly platform: Platform,
    private clock: FakeClock,
  ) {
    // Android 13 reports "denied" before it has ever asked.
    this.permission = new FakePermission(platform === 'ios' ? 'undetermined' : 'denied');
    this.exact = new FakePermission(platform === 'ios' ? 'granted' : 'denied');
  }

  schedule({ identifier: id = '', content, trigger }: NotificationRequestInput): string {
    this.calls.push(`schedule ${id}`);
    if (!trigger || !('date' in trigger)) throw new Error('Only date triggers are simulated');
    if (this.refusing) throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    const now = this.clock.now();
    const asked = Number(trigger.date);
    const fireAt = this.platform === 'ios' ? asked - (asked % SECOND) : asked;
    if (this.platform === 'ios' && fireAt < now + SECOND) throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    this.pending.delete(id);
    if (fireAt <= now) return id;
    const request = { id, content: JSON.parse(JSON.stringify(content)), trigger, scheduledAt: now, fireAt };
    const overLimit = this.pending.size >= LIMITS[this.platform];
    // Past its limit Android rejects but still lists, and iOS says nothing. `mostPending` shows both.
    this.pending.set(id, { ...request, deliverAt: overLimit ? Infinity : this.armedFor(fireAt) });
    this.mostPending = Math.max(this.mostPending, this.pending.size);
    if (overLimit && this.platform === 'android') throw new Error('Maximum limit of concurrent alarms 500 reached');
    return id;
  }

  cancel(id: string): void {
    this.calls.push(`cancel ${id}`);
    this.pending.delete(id);
  }

  /** After creation only a channel's name can change. */
  setChannel(id: string, channel: NotificationChannelInput): void {
    this.channels.set(id, { ...(this.channels.get(id) ?? channel), name: channel.name });
  }

  nextDeliveryAt(): Instant {
    let nextAt = Infinity;
    for (const { deliverAt } of this.pending.values()) nextAt = Math.min(nextAt, deliverAt);
    return nextAt;
  }

  deliverDue(): void {
    const due = [...this.pending.values()].filter(({ deliverAt }) => deliverAt <= this.clock.now());
    for (const request of due) {
      this.pending.delete(request.id);
      // A missing channel falls back to a loud one.
      const channel = this.platform === 'android' ? this.channels.get(request.trigger.channelId ?? '') : undefined;
      if (!this.permission.granted || channel?.importance === 2) continue;
      const delivered = { ...request, sound: request.content.sound !== false && channel?.sound !== null };
      this.shown.set(request.id, delivered);
      this.delivered.push(delivered);
      this.onDelivery?.(delivered);
    }
  }

  /** Android loses the alarms and keeps listing them. */
  loseAlarms(): void {
    if (this.platform === 'android') for (const request of this.pending.values()) request.deliverAt = Infinity;
  }

  /** Android arms its list again, and deletes unseen what came due meanwhile. */
  reboot(): void {
    if (this.platform === 'ios') return;
    this.shown.clear();
    for (const request of [...this.pending.values()]) {
      if (request.fireAt <= this.clock.now()) this.pending.delete(request.id);
      else request.deliverAt = this.armedFor(request.fireAt);
    }
  }

  private armedFor(fireAt: Instant): Instant {
    return this.exact.granted ? fireAt : fireAt + this.lateness();
  }
}
