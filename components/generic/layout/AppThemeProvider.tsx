import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {PaperProvider, ThemeProvider} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {darkTheme, lightTheme} from '../../../stylesheets';

/** Follows the system's colour scheme and its Reduce Motion setting. */
export function AppThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {paper} = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({...paper, animation: {scale: isMotionReduced ? 0 : 1}}),
    [paper, isMotionReduced],
  );
  // PaperProvider resets the animation scale of a custom theme to 1; ThemeProvider restores it.
  return (
    <PaperProvider theme={theme}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
