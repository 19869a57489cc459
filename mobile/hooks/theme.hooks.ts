import { createContext, use, useEffect } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { PALETTES, SIZE, type Palette } from '@/constants/theme';
import { setSystemAppearance } from '@/services/system-appearance';
import { usePreferenceStore } from '@/stores/preferences.store';

export type Scheme = keyof typeof PALETTES;

export const SchemeContext = createContext<Scheme>('light');

export function useChosenScheme(): Scheme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = usePreferenceStore((preferences) => preferences.appearance);
  useEffect(() => setSystemAppearance(appearance), [appearance]);
  return appearance === 'system' ? system : appearance;
}

export const useScheme = () => use(SchemeContext);

export const useColors = (): Palette => PALETTES[useScheme()];

/** A style sheet for each palette, and the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme) =>
    (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles(): Styles {
    return sheetFor(useScheme());
  };
}

export const useIsWide = () => useWindowDimensions().width >= SIZE.desktop;
