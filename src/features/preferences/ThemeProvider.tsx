import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppSelector } from 'src/hooks/redux';
import { ThemeContext, themes } from 'src/theme/theme';

import { selectThemeChoice } from './preferencesSlice';

/** Follows the system until the worker picks a theme. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const themeChoice = useAppSelector(selectThemeChoice);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeChoice === 'system' ? systemScheme : themeChoice;

  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
