import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {darkColors, lightColors, type Colors} from './tokens';

export function useColors(): Colors {
  return useTheme().dark ? darkColors : lightColors;
}

/** Builds a style sheet once per theme, at import, and returns the hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
