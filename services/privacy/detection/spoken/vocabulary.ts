import type {LanguageCode} from '../../../../models';

/** Words are folded (no case or accents). A space separates values; a slash separates variants. */
export type NumberVocabulary = {
  /** 0, 1, 2 and so on, as far as each has a word of its own. */
  units: string;
  /** 20 to 90. */
  tens: string;
  /** 100, then 200 to 900 where they are irregular. */
  hundreds: string;
  thousand: string;
  /** The words that repeat the next digit two and three times. */
  repeaters: string;
  plus: string;
  /** The "and" inside a number. */
  conjunction: string;
  /** Spoken punctuation between digit groups. */
  separator: string;
  /** Returns the single-word spellings of a ten plus a unit. */
  buildCompounds?(ten: string, unit: string): string[];
};

export const NUMBER_VOCABULARIES: Record<LanguageCode, NumberVocabulary> = {
  en: {
    units:
      'zero/oh/o/nought one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
    tens: 'twenty thirty forty fifty sixty seventy eighty ninety',
    hundreds: 'hundred',
    thousand: 'thousand',
    repeaters: 'double triple/treble',
    plus: 'plus',
    conjunction: 'and',
    separator: 'dash/hyphen',
  },
  de: {
    units:
      'null eins/ein zwei/zwo drei vier funf/fuenf sechs sieben acht neun zehn elf zwolf/zwoelf dreizehn vierzehn funfzehn sechzehn siebzehn achtzehn neunzehn',
    tens: 'zwanzig dreissig vierzig funfzig sechzig siebzig achtzig neunzig',
    hundreds: 'hundert',
    thousand: 'tausend',
    repeaters: 'doppel/zweimal dreimal',
    plus: 'plus',
    conjunction: 'und',
    separator: 'strich/bindestrich/schragstrich',
    buildCompounds: (ten, unit) => [`${unit}und${ten}`],
  },
  es: {
    units:
      'cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciseis diecisiete dieciocho diecinueve',
    tens: 'veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa',
    hundreds:
      'cien/ciento doscientos trescientos cuatrocientos quinientos seiscientos setecientos ochocientos novecientos',
    thousand: 'mil',
    repeaters: 'doble triple',
    plus: 'mas',
    conjunction: 'y',
    separator: 'guion',
    buildCompounds: (ten, unit) => (ten === 'veinte' ? [`veinti${unit}`] : []),
  },
  fr: {
    units:
      'zero un deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize',
    tens: 'vingt/vingts trente quarante cinquante soixante septante huitante/octante nonante',
    hundreds: 'cent/cents',
    thousand: 'mille',
    repeaters: 'double triple',
    plus: 'plus',
    conjunction: 'et',
    separator: 'tiret',
  },
  it: {
    units:
      'zero uno due tre quattro cinque sei sette otto nove dieci undici dodici tredici quattordici quindici sedici diciassette diciotto diciannove',
    tens: 'venti trenta quaranta cinquanta sessanta settanta ottanta novanta',
    // The final vowel drops before "otto" and "ottanta".
    hundreds: 'cento/cent',
    thousand: 'mille/mila',
    repeaters: 'doppio triplo',
    plus: 'piu',
    conjunction: 'e',
    separator: 'trattino/barra',
    buildCompounds: (ten, unit) => [
      /^[uo]/.test(unit) ? ten.slice(0, -1) + unit : ten + unit,
    ],
  },
  nl: {
    units:
      'nul een twee drie vier vijf zes zeven acht negen tien elf twaalf dertien veertien vijftien zestien zeventien achttien negentien',
    tens: 'twintig dertig veertig vijftig zestig zeventig tachtig negentig',
    hundreds: 'honderd',
    thousand: 'duizend',
    repeaters: 'dubbel/tweemaal driemaal',
    plus: 'plus',
    conjunction: 'en',
    separator: 'streepje',
    buildCompounds: (ten, unit) => [`${unit}en${ten}`],
  },
};

/** Hesitations, which interrupt a number in any language without ending it. */
export const FILLER_WORDS = 'uh/um/uhm/erm/ah/ahm/eh/ehm/euh';
