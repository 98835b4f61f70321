import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';

export function useIsDarkMode() {
  return useColorScheme() === 'dark';
}

export function useColors() {
  return useIsDarkMode() ? darkColors : lightColors;
}

/** Returns a hook that selects the light or dark style sheet of `createStyles(colors)`. */
export function createStylesHook(createStyles) {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
