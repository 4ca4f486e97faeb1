import type {TextStyle} from 'react-native';

/** Each weight is its own family: Android does not select a bundled face by `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const {regular, medium, semiBold, bold} = fontFamilies;

export const typography = {
  heading: {
    fontFamily: bold,
    fontSize: 25,
    lineHeight: 32,
    letterSpacing: -0.4,
  },
  title: {fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3},
  subtitle: {fontFamily: semiBold, fontSize: 17, lineHeight: 22},
  bodyStrong: {fontFamily: semiBold, fontSize: 16, lineHeight: 22},
  bodyMedium: {fontFamily: medium, fontSize: 16, lineHeight: 22},
  body: {fontFamily: regular, fontSize: 16, lineHeight: 22},
  label: {fontFamily: semiBold, fontSize: 14, lineHeight: 20},
  bodySmall: {fontFamily: regular, fontSize: 14, lineHeight: 20},
  captionStrong: {fontFamily: semiBold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: regular, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: semiBold, fontSize: 12, lineHeight: 16},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The largest system text scale that content follows. */
export const MAX_FONT_SCALE = 2;

/** The largest text scale inside bars and boxes of a fixed size. */
export const MAX_BAR_FONT_SCALE = 1.3;
