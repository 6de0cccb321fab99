import { formatsFor, type Formats } from '@/locales/formats';
import { EMPTY_DATA, type Collection, type Data, type PermissionName } from '@/rules/model';
import type { Reminder, Subject } from '@/rules/reminders/plan';
import type { Instant } from '@/rules/time';
import type { Services } from '@/services';
import type { Delivery } from '@/services/reminders/types';

export interface ReminderStatus extends Delivery {
  /** Whether the system refused a call in the last reconcile. */
  failed: boolean;
  scheduled: Reminder[];
  coveredUntilAt: Instant | null;
}

export interface StorageStatus {
  /** Collections that could not be read, and so are never written. */
  unread: Collection[];
  /** Whether one of them is unread for having a newer format. */
  newer: boolean;
  damaged: boolean;
  writeFailed: boolean;
}

/** Something to tell the user once. */
export interface Announcement {
  title?: string;
  body: string;
  /** A reminder, which stays until it is tapped or closed. */
  subject?: Subject | null;
  undo?: () => void;
}

export interface State extends Data {
  loaded: boolean;
  /** Moves once a minute while the app is visible, and with each change. */
  now: Instant;
  formats: Formats;
  build: { sample: boolean; hasMap: boolean; needsOpenApp: boolean };
  canAsk: Record<PermissionName, boolean>;
  reminders: ReminderStatus;
  storage: StorageStatus;
  calendar: { readFailed: boolean; overflow: number };
  refreshing: boolean;
  /** For trips whose plan is frozen: the arrival when leaving at the last recheck. */
  leavingNow: Record<string, { arriveAt: Instant; checkedAt: Instant }>;
  announcement: Announcement | null;
  /** The item that a tapped reminder wants on the screen. */
  opening: Subject | null;
}

export const initialState = ({ clock, device, reminders, sampleTown }: Services): State => ({
  ...EMPTY_DATA,
  loaded: false,
  now: clock.now(),
  formats: formatsFor(device.locale()),
  build: { sample: sampleTown !== null, hasMap: device.hasMap, needsOpenApp: reminders.needsOpenApp },
  canAsk: { notif: true, calendar: true, location: true },
  reminders: { exact: true, muted: false, failed: false, scheduled: [], coveredUntilAt: null },
  storage: { unread: [], newer: false, damaged: false, writeFailed: false },
  calendar: { readFailed: false, overflow: 0 },
  refreshing: false,
  leavingNow: {},
  announcement: null,
  opening: null,
});
