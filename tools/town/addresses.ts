import { wordsOf } from '@/rules/calendar/words';
import type { Point } from '@/rules/model';
import type { Address } from '../phone/servers';
import { corner, FAR_AWAY, ISLAND } from './layout';

const at = (point: Point, name: string, housenumber: string, street: string, city = 'Sampleton'): Address => ({
  type: 'house',
  ...(name && { name }),
  housenumber,
  street,
  city,
  ...point,
});

const VENUES: [row: number, column: number, name: string, number: string, street: string][] = [
  [1, 1, 'Home', '12', 'Alder Row'],
  [13, 13, 'Harbour Office', '200', 'Dock Road'],
  [7, 5, 'Wren Primary School', '4', 'Sallow Lane'],
  [10, 1, 'Fernhill Clinic', '90', 'Larkspur Avenue'],
  [4, 9, 'Lakeside Pool', '3', 'Weir Walk'],
  [7, 7, 'Central Station', '1', 'Station Square'],
  [14, 0, 'Sampleton Airport', '1', 'Runway Drive'],
  [8, 8, 'Town Library', '18', 'Quill Street'],
  [6, 7, 'Town Hall', '2', 'Market Street'],
  [3, 4, 'Copper Kettle Café', '7', 'Mill Bank'],
  [11, 10, 'Copper Kettle Café', '61', 'Tannery Row'],
  [2, 12, 'Cinder Stadium', '2', 'Cinder Loop'],
  [9, 4, 'Lantern Theatre', '9', 'Bellows Way'],
  [5, 2, 'Northside Gym', '44', 'Juniper Court'],
  [12, 6, 'University', '1', 'College Green'],
  [0, 8, 'Garden Centre', '150', 'Osier Road'],
  [1, 3, 'Corner Bakery', '31', 'Alder Row'],
  [10, 12, 'Dental Practice', '15', 'Relay Street'],
];

const STREETS = ['Birch Walk', 'Chapel Rise', 'Foundry Lane', 'Kennel Road', 'Spindle Street', 'Vineyard Terrace'];

export const TOWN_ADDRESSES: Address[] = [
  ...VENUES.map(([row, column, ...address]) => at(corner(row, column), ...address)),
  ...STREETS.flatMap((street, line) =>
    [2, 6, 11].map((column) => at(corner(2 + 2 * line, column), '', String(column * 5), street)),
  ),
  at(ISLAND, 'Island Lighthouse', '1', 'Gull Point', 'Gull Island'),
  at(FAR_AWAY, 'Faraway Lodge', '900', 'Long Road', 'Farthing'),
];

/** Like Photon: every word has to match the start of one, and if nothing is found one word of several may miss. */
export const searchAddresses = (addresses: Address[], query: string): Address[] => {
  const words = wordsOf(query);
  const typed = query
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);
  const misses = (address: Address): number => {
    const text = ['name', 'housenumber', 'street', 'city'].map((part) => address[part] ?? '').join(' ');
    const unmatched = (wanted: string[], known: string[]): number =>
      wanted.filter((word) => !known.some((other) => other.startsWith(word))).length;
    // Half a word, such as "st" of "station", must not be read as an abbreviation.
    return Math.min(unmatched(words, wordsOf(text)), unmatched(typed, text.toLowerCase().split(' ')));
  };
  if (words.length === 0) return [];
  const exact = addresses.filter((address) => misses(address) === 0);
  return exact.length > 0 || words.length < 3 ? exact : addresses.filter((address) => misses(address) === 1);
};
