import { foldText } from '@tallyrun/contract';

// The first word of each group stands for the rest. Languages share a group where they share an
// abbreviation, so nothing needs to know which country an address is in.
const SAME_WORDS = `
  st street str strasse straat saint sankt sint | rd road | ave avenue av avenida avda avd avinguda |
  ln lane | dr drive drv doctor doktor docteur | ct court crt | pl place platz plaza plz pza placa |
  sq square | blvd boulevard bd bld boul bulevar | cres crescent | cl close | gdns gardens |
  gr grove gro | terr terrace ter tce | pde parade | pk park | hwy highway | pkwy parkway |
  expy expressway | fwy freeway | tpke turnpike | cir circle | trl trail | aly alley | wy way |
  hts heights | mt mount | ft fort | ctr center centre | n north | s south | e east | w west |
  ne northeast | nw northwest | se southeast | sw southwest |
  c calle carrer | pso paseo po passeig pg | ctra carretera | cno camino cmno | rda ronda |
  pje pasaje psje | trva travesia trav | gta glorieta | rbla rambla | urb urbanizacion |
  sta santa | sto santo | gen general gral gal | r rue | ch chemin chem | imp impasse | rte route rt |
  all allee | fg faubourg fbg | qu quai | crs cours | pass passage | ste sainte | mal marechal |
  prof professor | bgm burgermeister |
  1 first premier | 2 second | 3 third | 4 fourth | 5 fifth | 6 sixth | 7 seventh | 8 eighth |
  9 ninth | 10 tenth | 11 eleventh | 12 twelfth | 13 thirteenth | 14 fourteenth | 15 fifteenth |
  16 sixteenth | 17 seventeenth | 18 eighteenth | 19 nineteenth | 20 twentieth | 30 thirtieth |
  40 fortieth | 50 fiftieth | 60 sixtieth | 70 seventieth | 80 eightieth | 90 ninetieth`;

const SHORT_FORMS = new Map(
  SAME_WORDS.split('|').flatMap((group) => {
    const words = group.trim().split(' ');
    return words.map((word) => [word, words[0]] as const);
  }),
);

const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const TENS_BEFORE_A_DIGIT = new RegExp(`(${TENS.join('|')}) (?=\\d)`);

const PARTICLES = new Set('the of de del du des la le les el las los'.split(' '));

export const isParticle = (word: string) => PARTICLES.has(word);

export const wordsOf = (text: string) => foldText(text).split(' ').filter(Boolean);

function shortForm(word: string): string {
  if (isParticle(word)) return '';
  return (
    SHORT_FORMS.get(word) ??
    word
      .replace(/^(\d+)(?:st|nd|rd|th|er|ere|eme)$/, '$1')
      .replace(/(?:strasse|straat|str)$/, 'st')
      .replace(/platz$/, 'pl')
      .replace(/([aou])e/g, '$1')
  );
}

/** The same for every usual way to write a name: "Müller-Straße", "Muellerstr." and "MULLER STR". */
export const keyOfWords = (words: string[]): string =>
  words
    .map(shortForm)
    .filter(Boolean)
    .join(' ')
    .replace(TENS_BEFORE_A_DIGIT, (_, tens: string) => String(TENS.indexOf(tens) + 2))
    // Only numbers stay apart, or "12 5th Avenue" would be 125th Avenue.
    .replace(/(?<!\d) | (?!\d)/g, '');

export const keyOfName = (name: string) => keyOfWords(wordsOf(name));

export const keyOfPostcode = (postcode: string) => wordsOf(postcode).join('');
