import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, type ColorScheme, colorsByScheme, radius, spacing } from './tokens';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  spacing: typeof spacing;
  radius: typeof radius;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: colorsByScheme.light, spacing, radius },
  dark: { scheme: 'dark', colors: colorsByScheme.dark, spacing, radius },
};

export const ThemeContext = createContext<Theme>(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. Each sheet is built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};

  return function useStyles() {
    const theme = useTheme();
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  };
}
