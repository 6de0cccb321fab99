const MAX_SCANNED_CHARS = 20_000;

/** Hosts with the paths that join a call; the same companies' help and booking pages must not match. */
const JOIN_LINKS = [
  /(?:zoom\.us|zoom\.com|zoomgov\.com)\/(?:j|w|s|my|wc|meeting|webinar)\//,
  /teams\.(?:microsoft\.(?:com|us)|live\.com|cloud\.microsoft)\/(?:l\/meetup-join|meet|dl\/launcher)/,
  /meet\.google\.com\/\w|hangouts\.google\.com\/(?:call|hangouts)|g\.co\/meet\//,
  /webex\.com\/(?:meet\/|join\/|wbxmjs\/|[\w-]+\/(?:j|e|onstage\/g)\.php)/,
  /facetime\.apple\.com\/join|join\.skype\.com\/\w|meet\.lync\.com\/\w|slack\.com\/huddle\//,
  /(?:meet\.jit\.si|8x8\.vc|whereby\.com|doxy\.me|daily\.co|meet\.goto\.com|gotomeet\.me|meet\.proton\.me)\/\w/,
  /(?:gotomeeting|gotowebinar)\.com\/join\/|chime\.aws\/\d|bluejeans\.com\/\d|v\.ringcentral\.com\/join/,
  /discord\.gg\/\w|discord\.com\/channels\/|call\.whatsapp\.com\/|signal\.link\/call/,
  /calendly\.com\/events\/[\w-]+\/(?:google_meet|zoom|microsoft_teams|webex|gotomeeting)/,
].map(({ source }) => new RegExp(`(?:^|[^\\w-])(?:${source})`, 'i'));

const APP_LINK = /\b(?:zoommtg|zoomus|msteams|facetime):\S/i;
/** How Apple's calendar frames a call on any service, in any language. */
const APPLE_CALL_BLOCK = /----\([^)\n]{1,40}\)----\s+(?:\[[^\]\n]{1,40}\]\s+)?https?:/;

const fromHex = (_: string, hex: string): string => String.fromCharCode(parseInt(hex, 16));

/** Mail filters wrap a link by escaping it inside their own, sometimes twice. It is decoded, never fetched. */
const unwrapped = (text: string): string =>
  text
    .replace(/urldefense\.\S+/gi, (link) => link.replace(/_/g, '/').replace(/-([0-9A-F]{2})/g, fromHex))
    .replace(/%(?:25)*([0-9a-f]{2})/gi, fromHex);

export const hasVideoLink = (...fields: string[]): boolean =>
  fields.some((field) => {
    const text = unwrapped(field.slice(0, MAX_SCANNED_CHARS));
    return APP_LINK.test(text) || APPLE_CALL_BLOCK.test(text) || JOIN_LINKS.some((link) => link.test(text));
  });
