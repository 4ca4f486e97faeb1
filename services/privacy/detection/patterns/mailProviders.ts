/** Regex source. These identify an address whose top-level domain is clipped or left unsaid. */
export const MAIL_PROVIDER =
  '(?:gmail|googlemail|hotmail|outlook|icloud|yahoo|protonmail|gmx|aol)';
