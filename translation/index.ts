import {createInstance, type TFunction} from 'i18next';
import type {LanguageTag} from '../models';
import de from './resources/de';
import en from './resources/en';
import es from './resources/es';
import fr from './resources/fr';
import it from './resources/it';
import nl from './resources/nl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Its current language is the interface language, which follows the system. */
export const i18n = createInstance();

i18n.init({
  resources: {
    en: {translation: en},
    de: {translation: de},
    es: {translation: es},
    fr: {translation: fr},
    it: {translation: it},
    nl: {translation: nl},
  },
  lng: 'en-US',
  fallbackLng: 'en',
  initAsync: false,
  // React and the document writers escape text where they output it.
  interpolation: {escapeValue: false},
});

/** Returns the translator for generated text, which follows the project's language. */
export function getTranslator(language: LanguageTag): TFunction {
  return i18n.getFixedT(language);
}
