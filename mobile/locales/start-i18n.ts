import type { Language } from '@tallyrun/contract';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferenceStore } from '@/stores/preferences.store';
import type * as english from './en';

export type Words = typeof english;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Words };
  }
}

export function startI18n({ en, es }: Record<Language, Partial<Words>>): void {
  void i18next.use(initReactI18next).init({
    resources: { en: { translation: { ...en } }, es: { translation: { ...es } } },
    lng: usePreferenceStore.getState().language,
    fallbackLng: 'en',
    initAsync: false,
    // Strings show as text, so no markup needs escaping. A line could break after the minus of
    // "−€5.00" and leave a positive amount on the next, so a word joiner holds the two together.
    interpolation: { escape: (value) => value.replace(/^−/, '−\u2060') },
  });
}
