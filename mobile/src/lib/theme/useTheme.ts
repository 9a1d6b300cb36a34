import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Theme, THEMES } from './themes';

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
    light: StyleSheet.create(buildStyles(THEMES.light)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
