import {StyleSheet} from 'react-native';
import {useTheme} from './useTheme';

/** Returns a hook that gives the style sheet `defineStyles(colors)` for the current theme. */
export function createStyles(defineStyles) {
  const sheetsByThemeName = {};

  return function useStyles() {
    const {name, colors} = useTheme();
    sheetsByThemeName[name] ??= StyleSheet.create(defineStyles(colors));
    return sheetsByThemeName[name];
  };
}
