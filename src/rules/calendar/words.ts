const ABBREVIATIONS = new Map(
  Object.entries({
    st: 'street',
    saint: 'street',
    str: 'strasse',
    rd: 'road',
    ave: 'avenue',
    av: 'avenue',
    blvd: 'boulevard',
    bd: 'boulevard',
    ln: 'lane',
    dr: 'drive',
    ct: 'court',
    pl: 'place',
    sq: 'square',
    ter: 'terrace',
    terr: 'terrace',
    cres: 'crescent',
    cir: 'circle',
    hwy: 'highway',
    pkwy: 'parkway',
    intl: 'international',
    centre: 'center',
    ctr: 'center',
    mt: 'mount',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    ne: 'northeast',
    nw: 'northwest',
    se: 'southeast',
    sw: 'southwest',
  }),
);

/** The words of an address, spelt one way whatever the case, accents and abbreviations. */
export const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1')
    .split(/[\s!-/:-@[-`{-~\u2010-\u2027]+/)
    .filter((word) => word !== '' && word !== 'the' && word !== 'and')
    .map((word) => (ABBREVIATIONS.get(word) ?? word.replace(/(..)str$/, '$1strasse')).replace(/([aou])e/g, '$1'));

export const sameWords = (a: string, b: string): boolean => wordsOf(a).join() === wordsOf(b).join();
