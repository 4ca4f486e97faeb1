import type {LanguageTag, Size} from '../../models';

export type Variant = {
  viewport: Size;
  safeAreaInsets: Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;
  colorScheme: 'light' | 'dark';
  locale: LanguageTag;
};

const PHONE: Variant = {
  viewport: {width: 390, height: 844},
  safeAreaInsets: {top: 47, bottom: 34},
  colorScheme: 'light',
  locale: 'en-GB',
};

export const VARIANTS = {
  'phone-light': PHONE,
  'phone-dark': {...PHONE, colorScheme: 'dark'},
  tablet: {
    ...PHONE,
    viewport: {width: 1180, height: 820},
    safeAreaInsets: {top: 24, bottom: 20},
  },
  'small-german': {
    ...PHONE,
    viewport: {width: 320, height: 568},
    safeAreaInsets: {top: 20},
    locale: 'de-DE',
  },
  'phone-landscape': {
    ...PHONE,
    viewport: {width: 844, height: 390},
    safeAreaInsets: {left: 47, right: 47, bottom: 21},
  },
} satisfies Record<string, Variant>;

export type VariantName = keyof typeof VARIANTS;
