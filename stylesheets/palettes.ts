import type {Colors} from './tokens';

export type ColorName = keyof Colors;

/** A foreground and the background on which it keeps a 4.5:1 contrast. */
export type Palette = {foreground: ColorName; background: ColorName};

export const tonePalettes = {
  primary: {foreground: 'primary', background: 'primaryContainer'},
  success: {foreground: 'success', background: 'successContainer'},
  warning: {foreground: 'warning', background: 'warningContainer'},
  error: {foreground: 'error', background: 'errorContainer'},
  neutral: {foreground: 'secondaryText', background: 'surface'},
} satisfies Record<string, Palette>;

export type Tone = keyof typeof tonePalettes;

export type ButtonVariant =
  | 'primary'
  | 'tonal'
  | 'destructive'
  | 'record'
  | 'neutral'
  | 'text'
  | 'destructiveText';

export const buttonPalettes: Record<
  ButtonVariant,
  {foreground: ColorName; background?: ColorName}
> = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  tonal: tonePalettes.primary,
  destructive: tonePalettes.error,
  record: {foreground: 'onAppBar', background: 'recordingIndicator'},
  neutral: {foreground: 'text', background: 'surface'},
  text: {foreground: 'primary'},
  destructiveText: {foreground: 'error'},
};

export const dialogButtonVariants = {
  primary: 'primary',
  default: 'tonal',
  destructive: 'destructive',
  cancel: 'text',
} satisfies Record<string, ButtonVariant>;
