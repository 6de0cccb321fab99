import type { AlarmSound } from '@/rules/model';
import type { Listed } from '@/rules/reminders/ledger';
import type { ReminderKind, Subject } from '@/rules/reminders/plan';
import type { Instant } from '@/rules/time';
import type { Stop } from '../device/types';
import type { Permitted } from '../permission';

export interface Words {
  title: string;
  body: string;
}

export interface Payload extends Words, Pick<Listed, 'subject' | 'catchUp' | 'stamp'> {
  sound: AlarmSound;
}

export interface Delivery {
  /** False when Android may ring up to an hour late. */
  exact: boolean;
  /** Whether the user has silenced one of the reminders that should sound, or switched one off. */
  muted: boolean;
}

export interface Tap {
  subject: Subject;
  /** `finish` is "I'm here" or "Done". */
  action: 'open' | 'finish';
}

export interface Reminders extends Permitted {
  /** How many may be pending, besides the notice and a test reminder. */
  budget: number;
  /** Whether the system can lose alarms and still list them, so that a cold start has to arm them all again. */
  losesAlarms: boolean;
  /** Whether reminders ring only while the app is open, and have to be shown by the app. */
  needsOpenApp: boolean;
  /** Replaces any pending reminder with that id. Rejects if the system refuses. */
  schedule(id: string, fireAt: Instant, kind: ReminderKind, payload: Payload): Promise<string>;
  cancel(ids: string[]): Promise<void>;
  /** Cancels an item's pending reminders and clears its shown ones. */
  cancelAll(itemId: string): Promise<void>;
  dismiss(ids: string[]): Promise<void>;
  pending(): Promise<Listed[]>;
  shown(): Promise<Listed[]>;
  delivery(sound: AlarmSound): Promise<Delivery>;
  requestExact(): Promise<void>;
  /** Each tap once, including the one that launched the app. */
  onTap(listener: (tap: Tap) => void): Stop;
  /** A reminder that rings while the app is open. */
  onRing(listener: (words: Words, subject: Subject | null) => void): Stop;
}
