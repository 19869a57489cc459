import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferenceStore } from '@/stores/preferences.store';
import * as en from './en';
import * as es from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, es: { translation: { ...es } satisfies typeof en } },
  lng: usePreferenceStore.getState().language,
  fallbackLng: 'en',
  initAsync: false,
  // Strings show as text, so no markup needs escaping. A line could break after the minus of
  // "−€5.00" and leave a positive amount on the next, so a word joiner holds the two together.
  interpolation: { escape: (value) => value.replace(/^−/, '−\u2060') },
});

usePreferenceStore.subscribe(({ language }) => void i18next.changeLanguage(language));
