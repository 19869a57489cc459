import type { Language } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { Segments, type Option } from '@/components/ui';
import { setPreferences, usePreferenceStore } from '@/stores/preferences.store';

// Each in its own words, so that it can be found from the other.
const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

export function LanguageSwitch() {
  const { t } = useTranslation();
  const chosen = usePreferenceStore((preferences) => preferences.language);
  return (
    <Segments
      label={t('common.language')}
      options={LANGUAGE_OPTIONS}
      value={chosen}
      onChange={(language) => setPreferences({ language })}
    />
  );
}
