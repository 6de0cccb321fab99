import type { Billing } from './billing/types';
import type { Calendar } from './calendar/types';
import type { Clock, Device } from './device/types';
import type { Location } from './location/types';
import type { Network } from './network/types';
import type { Reminders } from './reminders/types';
import type { RouteService } from './routing/types';
import type { Storage } from './storage/types';

/** The outside world, as the store sees it. */
export interface Services {
  billing: Billing;
  calendar: Calendar;
  clock: Clock;
  device: Device;
  location: Location;
  network: Network;
  reminders: Reminders;
  routing: RouteService;
  storage: Storage;
  /** Present only in the sample town. */
  sampleTown: { setJam(on: boolean): Promise<void> } | null;
}
