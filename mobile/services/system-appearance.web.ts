import type { APPEARANCES } from '@/stores/preferences.store';

/** Dresses what the browser draws: scroll bars, pickers and autofill. */
export function setSystemAppearance(appearance: (typeof APPEARANCES)[number]): void {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}
