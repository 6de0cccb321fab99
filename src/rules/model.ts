import * as v from 'valibot';

// Each stored record is declared once: the schema validates it at load, and its type is inferred from the schema.

export const MODES = ['drive', 'walk', 'bike'] as const;
export const REPEATS = ['none', 'daily', 'weekdays', 'custom'] as const;
export const ALARM_SOUNDS = ['sunrise', 'bells', 'pulse'] as const;
export const PERMISSIONS = ['notif', 'calendar', 'location'] as const;
export const FAILURES = ['offline', 'timeout', 'refused', 'busy', 'badReply'] as const;

const orNull = <S extends v.GenericSchema>(schema: S) => v.nullish(schema, null);
const within = (min: number, max: number) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const whole = (min: number, max: number) => v.pipe(within(min, max), v.integer());

const text = v.string();
const instant = v.pipe(text, v.transform(Date.parse), v.finite());
const day = whole(0, 1e6);
const minutes = whole(0, 1e6);
const count = whole(0, 1e9);
const mode = v.picklist(MODES);
const permission = v.picklist(['granted', 'denied', 'undetermined']);
const repeating = { repeat: v.picklist(REPEATS), repeatDays: v.array(whole(0, 6)) };
export const coordinates = { lat: within(-90, 90), lng: within(-180, 180) };

const spot = v.object({ name: text, address: text, ...coordinates });
const start = v.object({
  kind: v.picklist(['chosen', 'position', 'previous', 'usual', 'saved']),
  name: text,
  ...coordinates,
});

/** The event as last imported. Comparing it with the event and with the item tells whose change a difference is. */
const eventSource = v.object({ title: text, startAt: instant, location: text, video: v.boolean() });
const linked = { calendarEventId: orNull(text), source: orNull(eventSource) };

const route = v.object({
  basis: v.picklist(['live', 'typical', 'none', 'manual', 'sample']),
  /** The journey on empty roads. */
  baseMin: minutes,
  distanceKm: orNull(v.number()),
  /** An encoded polyline at five decimals. */
  outline: orNull(text),
});

export const placeSchema = v.object({
  id: text,
  ...spot.entries,
  createdAt: instant,
  /** When its address last changed. Earlier arrivals teach nothing. */
  movedAt: orNull(instant),
});

export const tripSchema = v.object({
  id: text,
  title: text,
  placeId: orNull(text),
  ...spot.entries,
  arriveAt: instant,
  mode,
  readyLeadMin: minutes,
  alarm: v.boolean(),
  travelMin: orNull(minutes),
  bufferMin: minutes,
  leaveAt: orNull(instant),
  readyAt: orNull(instant),
  trafficCheckedAt: orNull(instant),
  state: v.picklist(['planned', 'ready', 'leaving', 'arrived', 'late', 'skipped']),
  arrivedAt: orNull(instant),
  ...linked,
  /** Get ready, leave, arrive. They change only with the arrival time. */
  notificationIds: v.tuple([text, text, text]),
  chosenStart: orNull(spot),
  /** The usual start, or else the phone's position, when the trip was saved. */
  homeStart: orNull(start),
  /** Where the current travel time starts. */
  start: orNull(start),
  route: orNull(route),
  /** How the last recheck that changed the travel time changed it. */
  shift: orNull(v.object({ cause: v.picklist(['traffic', 'start', 'route']), deltaMin: v.number(), seenAt: instant })),
  /** Why the last check gave no travel time. */
  problem: orNull(v.picklist([...FAILURES, 'noRoute', 'tooFar', 'noStart'])),
  longRoute: orNull(v.picklist(['ask', 'confirmed'])),
});

const taskReminderIds = v.tuple([text, text]);

export const taskSchema = v.object({
  id: text,
  title: text,
  dueAt: instant,
  ...repeating,
  state: v.picklist(['planted', 'done', 'unrooted']),
  ...linked,
  /** Heads-up, due. A series adds each occurrence's day to them. */
  notificationIds: taskReminderIds,
  taskTemplateId: orNull(text),
  series: orNull(
    v.object({
      firstDay: day,
      clockMin: whole(0, 1439),
      doneDays: v.array(day),
      /** The occurrence that had already happened on the day the series was edited, with the ids that it rang by. */
      kept: orNull(v.object({ day, dueAt: instant, title: text, notificationIds: orNull(taskReminderIds) })),
    }),
  ),
  /** What a calendar task lacks to be a trip. */
  offer: orNull(v.picklist(['address', 'inPerson', 'lookup'])),
});

export const trayItemSchema = v.object({ taskTemplateId: text, title: text, ...repeating, lastPlantedAt: instant });

const learning = v.object({ samples: count, meanLateMin: v.number() });
export const placeStatsSchema = v.object({
  placeId: text,
  ...learning.entries,
  learnedBufferMin: minutes,
  /** What the trips that arrived before `untilAt` taught, so that they can be dropped. */
  folded: orNull(v.object({ ...learning.entries, untilAt: instant, movedAt: orNull(instant) })),
});

const run = v.object({ current: count, best: count, lastOnTimeDate: orNull(text) });
export const streakSchema = v.object({
  ...run.entries,
  folded: orNull(v.object({ ...run.entries, untilAt: instant })),
});

export const entitlementSchema = v.object({
  pro: v.boolean(),
  productId: orNull(text),
  expiresAt: orNull(instant),
  checkedAt: instant,
});

export const settingsSchema = v.object({
  onboarded: v.boolean(),
  defaultReadyLeadMin: whole(5, 120),
  defaultMode: mode,
  alarmSound: v.picklist(ALARM_SOUNDS),
  /** Null until the user chooses, which means all of them. */
  calendarIds: orNull(v.array(text)),
  permissions: v.object({ notif: permission, calendar: permission, location: permission }),
  usualStart: orNull(spot),
});

export const bannerSchema = v.object({ calendarEventId: text, title: text, firstDay: day, lastDay: day });
export const hiddenBannerSchema = v.object({ calendarEventId: text, hiddenAt: instant, title: text, lastDay: day });
export const deletedEventSchema = v.object({ calendarEventId: text, source: eventSource });
export const lookupSchema = v.object({ query: text, match: orNull(spot), checkedAt: instant });

/** A reminder that was handed to the system. */
export const ledgerEntrySchema = v.object({
  id: text,
  /** The earliest time that it may be set for. */
  fireAt: instant,
  rung: v.boolean(),
  /** Set while it is being scheduled or cancelled: the app may die before it learns whether the call went through. */
  unconfirmed: v.optional(v.literal(true)),
});

export const openingSchema = v.object({ openedAt: instant });

export type Mode = (typeof MODES)[number];
export type Repeat = (typeof REPEATS)[number];
export type AlarmSound = (typeof ALARM_SOUNDS)[number];
export type PermissionName = (typeof PERMISSIONS)[number];
export type Failure = (typeof FAILURES)[number];
export type PermissionStatus = v.InferOutput<typeof permission>;
export type Spot = v.InferOutput<typeof spot>;
export type Point = Pick<Spot, 'lat' | 'lng'>;
export type Start = v.InferOutput<typeof start>;
export type EventSource = v.InferOutput<typeof eventSource>;
export type Route = v.InferOutput<typeof route>;
export type Place = v.InferOutput<typeof placeSchema>;
export type Trip = v.InferOutput<typeof tripSchema>;
export type TripState = Trip['state'];
export type Problem = NonNullable<Trip['problem']>;
export type Task = v.InferOutput<typeof taskSchema>;
export type TrayItem = v.InferOutput<typeof trayItemSchema>;
export type PlaceStats = v.InferOutput<typeof placeStatsSchema>;
export type Streak = v.InferOutput<typeof streakSchema>;
export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;
export type Banner = v.InferOutput<typeof bannerSchema>;
export type HiddenBanner = v.InferOutput<typeof hiddenBannerSchema>;
export type DeletedEvent = v.InferOutput<typeof deletedEventSchema>;
export type AddressLookup = v.InferOutput<typeof lookupSchema>;
export type LedgerEntry = v.InferOutput<typeof ledgerEntrySchema>;
export type Opening = v.InferOutput<typeof openingSchema>;

/** Everything that is stored, one key a collection. */
export interface Data {
  settings: Settings;
  entitlement: Entitlement;
  places: Place[];
  placeStats: PlaceStats[];
  streak: Streak;
  deletedEvents: DeletedEvent[];
  tray: TrayItem[];
  trips: Trip[];
  tasks: Task[];
  banners: Banner[];
  hiddenBanners: HiddenBanner[];
  lookups: AddressLookup[];
  ledger: LedgerEntry[];
  openings: Opening[];
}

export type Collection = keyof Data;

/** In the order of writing: what a later key depends on comes first, as the app may die between any two. */
export const EMPTY_DATA: Data = {
  settings: {
    onboarded: false,
    defaultReadyLeadMin: 30,
    defaultMode: 'drive',
    alarmSound: 'sunrise',
    calendarIds: null,
    permissions: { notif: 'undetermined', calendar: 'undetermined', location: 'undetermined' },
    usualStart: null,
  },
  entitlement: { pro: false, productId: null, expiresAt: null, checkedAt: 0 },
  places: [],
  placeStats: [],
  streak: { current: 0, best: 0, lastOnTimeDate: null, folded: null },
  deletedEvents: [],
  tray: [],
  trips: [],
  tasks: [],
  banners: [],
  hiddenBanners: [],
  lookups: [],
  ledger: [],
  openings: [],
};

export const COLLECTIONS = Object.keys(EMPTY_DATA) as Collection[];
