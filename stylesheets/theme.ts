import type {Theme as NavigationTheme} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import {darkColors, lightColors, radii, type Colors} from './tokens';
import {fontFamilies} from './typography';

export type AppTheme = {paper: MD3Theme; navigation: NavigationTheme};

/** Sheets and dialogs are lighter than a dark page, where a shadow cannot separate them. */
export function getRaisedColor(colors: Colors): string {
  return colors === darkColors ? colors.surface : colors.background;
}

function createPaperTheme(
  baseTheme: MD3Theme,
  colors: Colors,
  inverseColors: Colors,
): MD3Theme {
  const raisedColor = getRaisedColor(colors);
  const fonts = configureFonts({
    config: {
      fontFamily: fontFamilies.regular,
      fontWeight: '400',
      letterSpacing: 0,
    },
  });
  return {
    ...baseTheme,
    roundness: radii.control,
    fonts: {
      ...fonts,
      labelLarge: {...fonts.labelLarge, fontFamily: fontFamilies.semiBold},
    },
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.outline,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.outline,
      outlineVariant: colors.outline,
      error: colors.error,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.error,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: inverseColors.primary,
      backdrop: 'rgba(0, 0, 0, 0.5)',
      elevation: {
        level0: 'transparent',
        level1: raisedColor,
        level2: raisedColor,
        level3: raisedColor,
        level4: raisedColor,
        level5: raisedColor,
      },
    },
  };
}

function createNavigationTheme(colors: Colors): NavigationTheme {
  return {
    dark: colors === darkColors,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.appBarBackground,
      text: colors.onAppBar,
      border: colors.outline,
      notification: colors.recordingIndicator,
    },
    fonts: {
      regular: {fontFamily: fontFamilies.regular, fontWeight: '400'},
      medium: {fontFamily: fontFamilies.medium, fontWeight: '400'},
      bold: {fontFamily: fontFamilies.semiBold, fontWeight: '400'},
      heavy: {fontFamily: fontFamilies.bold, fontWeight: '400'},
    },
  };
}

export const lightTheme: AppTheme = {
  paper: createPaperTheme(MD3LightTheme, lightColors, darkColors),
  navigation: createNavigationTheme(lightColors),
};

export const darkTheme: AppTheme = {
  paper: createPaperTheme(MD3DarkTheme, darkColors, lightColors),
  navigation: createNavigationTheme(darkColors),
};
