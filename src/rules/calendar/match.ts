import { isAt, spotOf } from '../geo';
import type { Spot } from '../model';
import { wordsOf } from './words';

/** A search result, with the parts that tell whether it is what a text means. */
export interface Hit extends Spot {
  precision: 'house' | 'street' | 'area';
  venue: string;
  houseNumber: string;
  street: string;
  /** The town, district and postcode. */
  localities: string[];
}

const indexOfRun = (words: string[], run: string[]): number =>
  run.length === 0 ? -1 : words.findIndex((_, from) => run.every((word, offset) => words[from + offset] === word));

const holds = (words: string[], text: string): boolean => indexOfRun(words, wordsOf(text)) >= 0;

/** What follows an address has to name its town, or it is the same address somewhere else. */
const agreesOnTown = (rest: string[], hit: Hit): boolean =>
  rest.length === 0 || hit.localities.some((locality) => holds(rest, locality));

const matchesAddress = (words: string[], hit: Hit): boolean =>
  hit.houseNumber !== '' &&
  hit.street !== '' &&
  [`${hit.houseNumber} ${hit.street}`, `${hit.street} ${hit.houseNumber}`].map(wordsOf).some((run) => {
    const from = indexOfRun(words, run);
    return from >= 0 && agreesOnTown(words.slice(from + run.length), hit);
  });

const isNumberedStreet = (part: string): boolean => /^\d{1,4}[a-z]? \D|\D \d{1,3}[a-z]?$/i.test(part);

const matchesName = (parts: string[], hit: Hit): boolean => {
  const name = wordsOf(hit.venue);
  const [first = '', ...others] = parts;
  const words = wordsOf(first);
  if (indexOfRun(words, name) !== 0) return false;
  const after = words.slice(name.length);
  const rest = [...after, ...others.flatMap(wordsOf)];
  // One word alone ("Office", "Gym") is how people name their own places, whatever a map calls by that name.
  if (rest.length === 0) return name.length > 1;
  const onItsStreet = holds(rest, hit.street);
  if (others.some(isNumberedStreet) && (hit.houseNumber !== '' || !onItsStreet)) return false;
  return agreesOnTown(after, hit) && (agreesOnTown(rest, hit) || rest.join() === wordsOf(hit.street).join());
};

/** The one result that the text clearly means. Several, or a merely similar one, give null. */
export const clearMatch = (query: string, hits: Hit[]): Spot | null => {
  const exact = hits.filter(({ precision }) => precision !== 'area');
  const byAddress = exact.filter((hit) => matchesAddress(wordsOf(query), hit));
  const named = (hit: Hit): boolean => matchesName(query.split(', '), hit);
  const matches = byAddress.length > 0 ? byAddress : exact.filter(named);
  const best = matches.find((hit) => holds(wordsOf(query), hit.venue)) ?? matches[0];
  if (!best || !matches.every((hit) => isAt(hit, best))) return null;
  // Another tenant's name would mislabel the trip.
  return { ...spotOf(best), name: holds(wordsOf(query), best.name) ? best.name : (query.split(', ')[0] ?? best.name) };
};

/** A search that needs every word may fail on a venue's name, so it is tried again without the leading part. */
export const searchAttempts = (query: string): string[] => {
  const parts = query.split(', ');
  const shorter = [1, 2].map((from) => parts.slice(from)).filter((rest) => rest.some(isNumberedStreet));
  return [query, ...shorter.map((rest) => rest.join(', '))];
};
