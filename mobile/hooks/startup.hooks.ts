import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { fetchChosenLanguage } from '@/locales/i18n';
import { restoreAccount } from '@/services/account';
import { watchConnection } from '@/services/connection';

void SplashScreen.preventAutoHideAsync();

// The layout mounts again after a crash, and must then find the account as it was.
let restoring: Promise<void> | undefined;

function restoreOnce(): Promise<void> {
  return (restoring = restoring?.catch(restoreAccount) ?? restoreAccount());
}

/** True once the fonts, words and saved account are there. Routing any earlier would lose a deep link. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts({
    Manrope_500Medium,
    Manrope_700Bold,
    Manrope_800ExtraBold,
    ...Feather.font,
  });
  const [restored, setRestored] = useState<boolean | Error>(false);
  const ready = restored !== false && (fontsLoaded || fontError !== null);

  useEffect(() => {
    restoreOnce()
      .then(fetchChosenLanguage)
      .then(() => setRestored(true), setRestored);
    return watchConnection();
  }, []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (restored instanceof Error) throw restored;
  return ready;
}
