import { wordsOf } from './street-words';

const LANGUAGES = ['en', 'es', 'de', 'fr', 'nl', 'it', 'pt'];
const LETTERS = Array.from({ length: 26 }, (_, index) => String.fromCharCode(65 + index));

const COUNTRIES = new Set([
  ...'usa,united states of america,great britain,england,scotland,wales,holland'.split(','),
  ...LANGUAGES.flatMap((language) => {
    const names = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
    return LETTERS.flatMap((first) => LETTERS.flatMap((second) => names.of(first + second) ?? []));
  }).map((name) => wordsOf(name).join(' ')),
]);

export function withoutCountry(words: string[]): string[] {
  const start = words.findIndex((_, index) => COUNTRIES.has(words.slice(index).join(' ')));
  return start < 0 ? words : words.slice(0, start);
}
