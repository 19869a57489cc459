import i18next from 'i18next';
import { usePreferenceStore } from '@/stores/preferences.store';
import * as en from './en';
import * as es from './es';
import { startI18n, type Words } from './start-i18n';

startI18n({ en, es: es satisfies Words });
usePreferenceStore.subscribe(({ language }) => void i18next.changeLanguage(language));

// A phone has every language installed, so there is nothing to fetch.
export const fetchChosenLanguage = () => Promise.resolve();
export const fetchEveryLanguage: () => void = () => undefined;
