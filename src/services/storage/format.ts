import * as v from 'valibot';
import * as model from '@/rules/model';

// A key holds one JSON document with a record on each line, so that a damaged one still yields its intact lines.

export const FORMAT_VERSION = 1;

export const keyOf = (name: model.Collection): string => `ltp.${name}`;

type RecordOf<Value> = Value extends (infer Item)[] ? Item : Value;

const SCHEMAS: { [Name in model.Collection]: v.GenericSchema<unknown, RecordOf<model.Data[Name]>> } = {
  settings: model.settingsSchema,
  entitlement: model.entitlementSchema,
  places: model.placeSchema,
  placeStats: model.placeStatsSchema,
  streak: model.streakSchema,
  deletedEvents: model.deletedEventSchema,
  tray: model.trayItemSchema,
  trips: model.tripSchema,
  tasks: model.taskSchema,
  banners: model.bannerSchema,
  hiddenBanners: model.hiddenBannerSchema,
  lookups: model.lookupSchema,
  ledger: model.ledgerEntrySchema,
  openings: model.openingSchema,
};

const envelope = v.object({ version: v.number(), records: v.array(v.unknown()) });

const storedValue = (field: string, value: unknown): unknown =>
  typeof value === 'number' && field.endsWith('At') ? new Date(value).toISOString() : (value ?? undefined);

/** Records never change in place, so a write only has to encode the new ones. */
const lines = new WeakMap<object, string>();

const lineOf = (record: object): string => {
  const line = lines.get(record) ?? JSON.stringify(record, storedValue);
  lines.set(record, line);
  return line;
};

const [HEAD, SEPARATOR, TAIL] = [`{"version":${FORMAT_VERSION},"records":[\n`, ',\n', '\n]}'];

export const encode = (value: model.Data[model.Collection]): string =>
  HEAD + [value].flat().map(lineOf).join(SEPARATOR) + TAIL;

/** Spares the first write after a launch from encoding every record again. */
const keepLines = (text: string, records: object[]): void => {
  const stored = text.slice(HEAD.length, -TAIL.length).split(SEPARATOR);
  if (!text.startsWith(HEAD) || !text.endsWith(TAIL) || stored.length !== records.length) return;
  records.forEach((record, index) => lines.set(record, stored[index] ?? lineOf(record)));
};

const parsed = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

export const decode = <Name extends model.Collection>(
  name: Name,
  text: string,
): { value: model.Data[Name]; damaged: boolean } | 'newer' => {
  const document = parsed(text);
  const version = v.is(v.object({ version: v.number() }), document)
    ? document.version
    : Number(/^\{"version":(\d+)/.exec(text)?.[1]);
  if (version > FORMAT_VERSION) return 'newer';
  const whole = v.is(envelope, document);
  const candidates = whole ? document.records : text.split('\n').map((line) => parsed(line.replace(/\}[^}]?$/, '}')));
  const schema: v.GenericSchema<unknown, object> = SCHEMAS[name];
  const records = candidates.flatMap((candidate) => {
    const result = v.safeParse(schema, candidate, { abortEarly: true });
    return result.success ? [result.output] : [];
  });
  const damaged = !whole || records.length < candidates.length;
  if (!damaged) keepLines(text, records);
  const empty = model.EMPTY_DATA[name];
  return {
    value: (Array.isArray(empty) ? records : (records[0] ?? empty)) as model.Data[Name],
    damaged,
  };
};
