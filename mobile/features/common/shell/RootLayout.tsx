import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { DialogHost, ToastHost } from '@/components/ui';
import { PALETTES } from '@/constants/theme';
import { useStartup } from '@/hooks/startup.hooks';
import { SchemeContext, useChosenScheme } from '@/hooks/theme.hooks';
import { useSignedIn } from '@/stores/session.store';
import { StandDown } from './StandDown';

export function RootLayout() {
  const ready = useStartup();
  const signedIn = useSignedIn();
  const scheme = useChosenScheme();
  const background = PALETTES[scheme].page;
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
  if (!ready) return null;

  const theme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background } }}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={signedIn}>
            <Stack.Screen name="(member)" />
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
          <Stack.Protected guard={!signedIn}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
        {!signedIn && <StandDown />}
        <ToastHost />
        <DialogHost />
      </ThemeProvider>
    </SchemeContext>
  );
}
