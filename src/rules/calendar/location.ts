import { LIMITS } from '../limits';
import type { Place, Point } from '../model';
import { oneLine } from '../text';
import { sameWords } from './words';

/** What an event's location field holds. Only a `query` is ever sent to the address search. */
export type Whereabouts =
  | { kind: 'nowhere' }
  | { kind: 'vague' }
  | { kind: 'point'; point: Point }
  | { kind: 'place'; place: Place }
  | { kind: 'query'; query: string };

const LINK =
  /\b[a-z][\w+.-]*:(?:\/\/|\S*[@=])\S*|\bwww\.\S+|\b[\w.-]+\.[a-z]{2,}\/\S*|[\w.+-]+@[\w-]+\.\S+|\b[\w.-]+\.(?:com|org|net|io|app)\b/gi;
const PHONE =
  /(?:\b(?:tel|phone|call|dial(?:-in)?)\b[:. ]*)?(?:\+\d[\d ().,#-]{7,}|\(?\b\d{3}\)?[ .-]\d{3}[ .-]\d{4}\b|\b0\d{2,4}[ /-]?\d{3,4} ?\d{3,4}\b)/gi;
const CALL_DETAILS = /\b(?:meeting id|passcode|password|access code|(?:door|gate) code|pin)\b[^,\n]*/gi;
const COORDINATES =
  /(?:^|geo:|[?&](?:q|ll|sll|query|destination|daddr|coordinate)=(?:loc:)?|\/@|\(|\n)\s*(-?\d{1,2}\.\d{2,})°?\s*([NS])?(?:\s*(?:,|%2C|;)[\s+]*|\s+)(-?\d{1,3}\.\d{2,})°?\s*([EW]\b)?/i;
const ONLINE =
  /^(?:(?:via|on|by) )?(?:online|virtual|remote|video|phone|telephone|call|zoom|skype|webex|facetime|slack|discord|whatsapp|(?:microsoft |ms )?teams|(?:google )?meet)(?:[ -](?:call|meeting|conference|huddle|only|besprechung))*$/i;
const UNDECIDED = /^(?:tb[acd]|t\.b\.[acd]\.?|to be \w+|n\/?a|none|unknown|see \w+|[?.\s-]*)$/i;
const INDOORS =
  'room|rm|suite|ste|floor|fl|level|unit|apt|apartment|flat|building|bldg|terminal|gate|desk|raum|zimmer|etage|salle';
const INDOOR_PARTS = [
  /^(?:\S+ ){0,2}(?:\S*room|\S*raum)(?: \S+)?$/i,
  new RegExp(`(?:\\b(?:${INDOORS})\\.? ?#?|#)(?:\\d{1,4}[\\w.-]{0,3}|\\b[a-z]\\d*)(?=\\s|$)`, 'gi'),
  /\b(?:\d+(?:st|nd|rd|th)|ground|first|second|third|top) (?:floor|fl)\b\.?/gi,
];
/** Room codes such as HQ-3-Kestrel. */
const ROOM_CODE = /^\S*[a-z]-\d+-\S+$/i;

const pointIn = (location: string): Point | null => {
  const [, lat, northSouth = '', lng, eastWest = ''] = COORDINATES.exec(location) ?? [];
  const signed = (degrees: string | undefined, side: string): number => Number(degrees) * (/[SW]/i.test(side) ? -1 : 1);
  const point = { lat: signed(lat, northSouth), lng: signed(lng, eastWest) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : null;
};

const partsOf = (location: string): string[] =>
  location
    .replace(/\\n/g, '\n')
    .replace(/\\([,;])/g, '$1')
    .replace(LINK, ',')
    .replace(CALL_DETAILS, ',')
    .replace(PHONE, ',')
    .replace(/\((\d+[^)]* [^)]*,[^)]*)\)/g, ',$1,')
    .replace(/\([^)]*\)|\[[^\]]*\]/g, ' ')
    .split(/[\r\n,;|<>]|\s[/@–—-]\s|\s\/$/)
    .map(oneLine)
    .filter((part) => /[^\s!-/:-@]/.test(part) && !ONLINE.test(part));

const outdoors = (parts: string[]): string[] =>
  parts
    .map((part) => oneLine(INDOOR_PARTS.reduce((rest, indoor) => rest.replace(indoor, ' '), part)))
    .filter((part) => !UNDECIDED.test(part) && !ROOM_CODE.test(part));

export const whereaboutsOf = (location: string, places: Place[]): Whereabouts => {
  const point = pointIn(location.trim());
  if (point) return { kind: 'point', point };
  const parts = partsOf(location);
  const query = outdoors(parts).join(', ');
  const place = places.find(({ name, address }) =>
    [parts.join(' '), query].some(
      (text) => text !== '' && [name, address, `${name} ${address}`].some((known) => sameWords(text, known)),
    ),
  );
  if (place) return { kind: 'place', place };
  if (parts.length === 0) return { kind: /\bmaps?\b/i.test(location) ? 'vague' : 'nowhere' };
  return query === '' || query.length > LIMITS.addressChars ? { kind: 'vague' } : { kind: 'query', query };
};
