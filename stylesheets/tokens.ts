// Design tokens for the app and the exported documents. This file imports nothing,
// so that services can use it outside React Native.

const constantColors = {
  onAppBar: '#FFFFFF',
  recordingIndicator: '#D92D20',
  highlight: '#FF7A1A',
  playerBackground: '#10181D',
  onPlayer: '#FFFFFF',
};

export const lightColors = {
  ...constantColors,
  appBarBackground: '#0574AD',
  primary: '#0574AD',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EAF6FC',
  background: '#FFFFFF',
  surface: '#F4F7F9',
  text: '#10181D',
  secondaryText: '#5B6770',
  outline: '#DCE3E8',
  success: '#12753F',
  successContainer: '#E4F6EB',
  warning: '#8A5300',
  warningContainer: '#FFF3DC',
  error: '#C2261D',
  errorContainer: '#FDEAE8',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...constantColors,
  appBarBackground: '#06364F',
  primary: '#3FB9F2',
  onPrimary: '#04202F',
  primaryContainer: '#0C2735',
  background: '#090909',
  surface: '#171B1E',
  text: '#F3F6F8',
  secondaryText: '#9AA7B0',
  outline: '#283036',
  success: '#5BD68F',
  successContainer: '#0F2A1B',
  warning: '#FFC14D',
  warningContainer: '#33260A',
  error: '#FF8A80',
  errorContainer: '#3A1512',
};

export const radii = {control: 6, card: 10, sheet: 16};
