import {darkColors} from '../../stylesheets';

/** The player is dark in both themes, so its controls use the dark palette. */
export const playerColors = {
  background: darkColors.playerBackground,
  text: darkColors.onPlayer,
  secondaryText: darkColors.secondaryText,
  placeholder: darkColors.outline,
  accent: darkColors.primary,
  onAccent: darkColors.onPrimary,
  highlight: darkColors.highlight,
  success: darkColors.success,
  warning: darkColors.warning,
  track: `${darkColors.onPlayer}4D`,
  scrim: `${darkColors.playerBackground}B8`,
};
