import AsyncStorage from '@react-native-async-storage/async-storage';
import { LANGUAGES, type Language } from '@tallyrun/contract';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

interface Preferences {
  language: Language;
  appearance: (typeof APPEARANCES)[number];
}

const deviceLanguage = () =>
  LANGUAGES.find((language) => language === getLocales()[0].languageCode) ?? 'en';

export const usePreferenceStore = create(
  persist((): Preferences => ({ language: deviceLanguage(), appearance: 'system' }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferenceStore.setState(changes);
}
