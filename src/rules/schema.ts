// The parts of valibot that the app uses. The bundler can drop the rest only when they are imported by name.
export {
  array,
  boolean,
  entriesFromList,
  fallback,
  finite,
  integer,
  is,
  maxValue,
  minValue,
  nullish,
  number,
  object,
  optional,
  picklist,
  pipe,
  safeParse,
  string,
  transform,
  tuple,
  unknown,
} from 'valibot';
export type { GenericSchema, InferOutput } from 'valibot';
