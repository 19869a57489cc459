/** Lower case and without accents, but with the punctuation that tells an address's parts apart. */
export const plainText = (text: string): string =>
  text
    .replace(/\b(p|av|avd)\.?[ºª]/gi, (_, word: string) => (word.length > 1 ? 'avda ' : 'paseo '))
    .replace(/\.?[ºª]/g, '°')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replaceAll('ß', 'ss')
    .replace(/\p{Pd}/gu, '-')
    .replace(/[\n\t;()|]/g, ',')
    .replace(/\s+/g, ' ');

const anyOf = (words: string) => `(?:${words.trim().replace(/\s+/g, '|')})`;

const UNIT = anyOf(`flat apartment apt unit suite ste room rm floor fl level building bldg
  wohnung whg etage stock zimmer top stiege piso planta puerta pta portal escalera esc local apto
  depto appartement appt app batiment bat escalier porte`);
const STOREY = anyOf('floor flr fl og obergeschoss etage stock piso planta');
const SIDE = anyOf(`basement rear eg ug dg erdgeschoss dachgeschoss hinterhaus vorderhaus links
  rechts bajo bajos atico entresuelo izq izda izquierda der dcha derecha rdc gauche droite`);
const UNIT_NAME = String.raw`(?:[a-z]?-?\d{1,4}°?[a-z]?|[a-z](?![a-z]))`;

const INSIDE_THE_HOUSE = new RegExp(
  String.raw`(?<![a-z\d])(?:${[
    String.raw`(?:\d{1,2}(?:st|nd|rd|th|er|e|eme|°|\.)|ground|first|second|third|top) ?${STOREY}`,
    String.raw`(?<=\d[a-z]?,? )\d{1,2} ?${STOREY}(?! ?\d{1,2}\b)`,
    String.raw`${UNIT}(?![a-z])\.? ?(?:#|no\.?|nr\.?|n°)? ?${UNIT_NAME}`,
    String.raw`\d{1,2}°(?:[ -]?(?:[a-z]|\d{1,2}[°a]?))?`,
    SIDE,
  ].join('|')})(?![a-z\d])`,
  'g',
);

/** A text's flat, floor and door, and the rest of it. */
export const splitUnits = (plain: string) => ({
  units: plain.match(INSIDE_THE_HOUSE) ?? [],
  rest: plain.replace(INSIDE_THE_HOUSE, ','),
});

// A letter before a hyphen and a postcode is a country, as in "D-52062".
const LETTER = String.raw`(?:bis|ter|quater|[a-z])\b(?!-\d{4})`;
const ONE_NUMBER = String.raw`\d{1,5}(?: ?${LETTER})?`;

/** "12", "12 A", "12 bis", "12-14", "12a-c" or "12 1/2", perhaps after "No.". */
export const HOUSE_NUMBER = String.raw`(?:(?:\b(?:no|nr|num|numero|n)|#)[.° ]*|(?<![a-z\d]))(${ONE_NUMBER}(?: 1/2| ?[-/] ?(?:\d{1,4}[a-z]?|${LETTER}))?)(?![a-z\d])`;

// In "12 N Main Street", the letter is the street's.
const NUMBER_BEFORE_A_COMPASS_POINT = /(?<=^|,) ?(\d+)(?= [nsew]\b)/;
const ANY_NUMBER = new RegExp(HOUSE_NUMBER);

/** For texts whose street is not known: the first number is taken to be the house's. */
export function splitAtNumber(text: string): { before: string; number?: string; after: string } {
  const found = NUMBER_BEFORE_A_COMPASS_POINT.exec(text) ?? ANY_NUMBER.exec(text);
  if (!found) return { before: text, after: '' };
  const [whole, number] = found;
  return {
    before: text.slice(0, found.index),
    number,
    after: text.slice(found.index + whole.length),
  };
}
