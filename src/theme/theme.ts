import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

export type ColorScheme = 'light' | 'dark';

export const COLORS_BY_SCHEME: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** A subtree can override the scheme, as the full-screen video does. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): ThemeColors {
  return COLORS_BY_SCHEME[useContext(ColorSchemeContext)];
}

/** Builds a style sheet once per scheme and returns the hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(createStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
