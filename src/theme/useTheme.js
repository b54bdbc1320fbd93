import {createContext, useContext} from 'react';
import {COLORS} from './colors';

export const THEMES = {
  light: {name: 'light', isDark: false, colors: COLORS.light},
  dark: {name: 'dark', isDark: true, colors: COLORS.dark},
};

export const ThemeContext = createContext(THEMES.light);

/** Returns `{name, isDark, colors}`. */
export const useTheme = () => useContext(ThemeContext);
