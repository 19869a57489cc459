import type { Language } from '@tallyrun/contract';
import i18next from 'i18next';
import { ApiError } from '@/services/api-error';
import { setPreferences, usePreferenceStore } from '@/stores/preferences.store';
import { showFailure } from '@/utils/show-failure';
import * as en from './en/shell';
import * as es from './es/shell';
import { startI18n, type Words } from './start-i18n';

const FETCH: Record<Language, () => Promise<Words>> = {
  en: () => import('./en'),
  es: () => import('./es'),
};

let spoken: Language | undefined;

export async function fetchChosenLanguage(): Promise<void> {
  const { language } = usePreferenceStore.getState();
  i18next.addResourceBundle(language, 'translation', { ...(await FETCH[language]()) });
  if (language !== usePreferenceStore.getState().language) return;
  spoken = language;
  await i18next.changeLanguage(language);
}

/** So that the language can be changed without signal. */
export function fetchEveryLanguage(): void {
  void Promise.allSettled(Object.values(FETCH).map((fetchWords) => fetchWords()));
}

// Enough words to say that the others did not arrive.
startI18n({ en, es });

usePreferenceStore.subscribe(({ language }) => {
  if (spoken === undefined || spoken === language) return;
  fetchChosenLanguage().catch(() => {
    setPreferences({ language: spoken });
    showFailure(new ApiError('offline'));
  });
});
