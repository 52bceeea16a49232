import { useLayoutEffect, useState, useSyncExternalStore } from 'react';

import { type ColorScheme, colorsByScheme } from 'src/theme/tokens';
import { readStoredValue, writeStoredValue } from 'web/utils/browserStorage';

const STORAGE_KEY = 'colorScheme';
const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');

function subscribeToSystemScheme(onChange: () => void): () => void {
  darkSchemeQuery.addEventListener('change', onChange);
  return () => darkSchemeQuery.removeEventListener('change', onChange);
}

/** Exposes each colour token as a custom property: `textMuted` becomes `--text-muted`. */
function applyColorScheme(scheme: ColorScheme): void {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  for (const [name, color] of Object.entries(colorsByScheme[scheme])) {
    style.setProperty(`--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`, color);
  }
}

/** Follows the system until the user picks a scheme. Call it once, in the root layout. */
export function useColorScheme(): { scheme: ColorScheme; toggleScheme: () => void } {
  const isSystemDark = useSyncExternalStore(subscribeToSystemScheme, () => darkSchemeQuery.matches);
  const [chosenScheme, setChosenScheme] = useState(() => readStoredValue(STORAGE_KEY));
  const isDark = chosenScheme === null ? isSystemDark : chosenScheme === 'dark';
  const scheme = isDark ? 'dark' : 'light';

  useLayoutEffect(() => applyColorScheme(scheme), [scheme]);

  function toggleScheme(): void {
    const nextScheme = isDark ? 'light' : 'dark';
    writeStoredValue(STORAGE_KEY, nextScheme);
    setChosenScheme(nextScheme);
  }

  return { scheme, toggleScheme };
}
