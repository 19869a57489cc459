import type { Street } from '../maps.tables';
import { addTo, distinct } from './grouping';
import { isParticle, keyOfName, keyOfPostcode, keyOfWords, wordsOf } from './street-words';

const SHORTEST_TO_CORRECT = 5;

interface Spelling {
  text: string;
  key: string;
}

/** One letter wrong, missing or extra, or two swapped. A full edit distance costs far more. */
export function isOneTypoFrom(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const sameAfter = (inA: number, inB: number) => a.slice(at + inA) === b.slice(at + inB);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return sameAfter(1, 1) || sameAfter(0, 1) || sameAfter(1, 0) || (swapped && sameAfter(2, 2));
}

const spellingsOf = (words: string[]) => distinct([keyOfWords(words), words.join('')]);

/** One typo leaves a text's start or its end whole, so those two find every near spelling. */
function halvesOf(text: string, length: number): string[] {
  const middle = length >> 1;
  return [`${length}<${text.slice(0, middle)}`, `${length}>${text.slice(middle + 1 - length)}`];
}

/** The names on a map, held in memory to find the street in a typed text. */
export class StreetDirectory {
  private readonly keysByName = new Map<string, string>();
  private readonly spellingsByHalf = new Map<string, Spelling[]>();
  /** Each name from each of its words on, by the first two letters. */
  private readonly endings = new Map<string, (Spelling & { skipped: number })[]>();
  private readonly townsByPostcode = new Map<string, Set<string>>();
  private readonly towns = new Set<string>();

  constructor(streets: Pick<Street, 'key' | 'name' | 'town' | 'postcodes'>[]) {
    for (const [name, key] of new Map(streets.map(({ name, key }) => [name, key]))) {
      this.addName(wordsOf(name), key);
    }
    for (const street of streets) {
      const town = keyOfName(street.town ?? '');
      if (town) this.towns.add(town);
      for (const postcode of street.postcodes.map(keyOfPostcode)) {
        const towns = this.townsByPostcode.get(postcode) ?? new Set();
        this.townsByPostcode.set(postcode, towns.add(town));
      }
    }
  }

  keysNamed(words: string[]): string[] {
    const key = this.keysByName.get(keyOfWords(words));
    return key ? [key] : [];
  }

  keysOneTypoFrom(words: string[]): string[] {
    const near = spellingsOf(words)
      .filter((typed) => typed.length >= SHORTEST_TO_CORRECT - 1)
      .flatMap((typed) =>
        [-1, 0, 1]
          .flatMap((change) => halvesOf(typed, typed.length + change))
          .flatMap((half) => this.spellingsByHalf.get(half) ?? [])
          .filter(({ text }) => isOneTypoFrom(text, typed)),
      );
    return distinct(near.map(({ key }) => key));
  }

  /** Names that begin so come before those that have a later word that does. */
  keysBegunBy(words: string[]): string[] {
    const begun = spellingsOf(words)
      .toReversed()
      .flatMap((typed) =>
        (this.endings.get(typed.slice(0, 2)) ?? [])
          .filter(({ text }) => text.startsWith(typed))
          .sort((a, b) => a.skipped - b.skipped || a.text.length - b.text.length),
      );
    return distinct(begun.map(({ key }) => key));
  }

  hasTown(key: string): boolean {
    return this.towns.has(key);
  }

  townsWithPostcode(key: string): ReadonlySet<string> | undefined {
    return this.townsByPostcode.get(key);
  }

  private addName(words: string[], key: string): void {
    this.keysByName.set(key, key);
    // Spanish addresses often leave "Calle" out.
    const bare = keyOfWords(words.slice(1));
    if (['calle', 'carrer'].includes(words[0] ?? '') && !this.keysByName.has(bare)) {
      this.keysByName.set(bare, key);
    }

    for (const text of spellingsOf(words).filter(({ length }) => length >= SHORTEST_TO_CORRECT)) {
      for (const half of halvesOf(text, text.length))
        addTo(this.spellingsByHalf, half, { text, key });
    }
    for (const [skipped, word] of words.entries()) {
      if (skipped > 0 && isParticle(word)) continue;
      for (const text of spellingsOf(words.slice(skipped))) {
        addTo(this.endings, text.slice(0, 2), { text, key, skipped });
      }
    }
  }
}
