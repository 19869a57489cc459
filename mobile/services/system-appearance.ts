import { Appearance } from 'react-native';
import type { APPEARANCES } from '@/stores/preferences.store';

/** Dresses what the system draws: the keyboard, pickers, the share sheet and the navigation bar. */
export function setSystemAppearance(appearance: (typeof APPEARANCES)[number]): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
