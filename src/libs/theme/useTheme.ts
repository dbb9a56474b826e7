import { createContext, useContext } from 'react';

import { type Colors, type ColorScheme, PALETTES } from './colors';

/** App subscribes to the system's color scheme once and provides it here. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colorScheme: ColorScheme; colors: Colors } {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: PALETTES[colorScheme] };
}

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function createStylesHook<Styles>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: createStyles(PALETTES.light),
    dark: createStyles(PALETTES.dark),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
