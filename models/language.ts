import {z} from 'zod';

/** BCP 47 tags available for transcription and generated guide text. */
export const LANGUAGE_TAGS = [
  'en-US',
  'en-GB',
  'de-DE',
  'es-ES',
  'fr-FR',
  'it-IT',
  'nl-NL',
] as const;

export const languageTagSchema = z.enum(LANGUAGE_TAGS);

export type LanguageTag = z.infer<typeof languageTagSchema>;

export type LanguageCode = 'en' | 'de' | 'es' | 'fr' | 'it' | 'nl';

export function getLanguageCode(languageTag: LanguageTag): LanguageCode {
  return languageTag.slice(0, 2) as LanguageCode;
}

/** Returns the supported tag for the first of `preferredTags` that has one. */
export function resolveLanguageTag(preferredTags: string[]): LanguageTag {
  for (const preferredTag of preferredTags) {
    const [languageCode] = preferredTag.split('-');
    const supportedTag =
      LANGUAGE_TAGS.find(tag => tag === preferredTag) ??
      LANGUAGE_TAGS.find(tag => getLanguageCode(tag) === languageCode);
    if (supportedTag) {
      return supportedTag;
    }
  }
  return 'en-US';
}
