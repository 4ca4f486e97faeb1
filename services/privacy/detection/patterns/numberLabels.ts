import {getTextBefore} from '../textRanges';

/** Characters searched for a label before a number. */
const LABEL_WINDOW_LENGTH = 40;

const PHONE_WORDS = [
  't[eé]l|t[eé]l[eé](?:ph|f)o[a-z]*|phone|mob|mobile?|m[oó]vil|mobiel|cell[a-z]*|fax|sms|whatsapp|wa.me|hotline|contacto?|kontakt|contatto',
  'call|caller|dial|ring|handy[a-z]*|ruf[a-z]*|ll[aá]m[a-z]*|celular|portable|appel[a-z]*|chiam[a-z]*|bel',
  'my number|meine nummer|mi n[uú]mero|mon num[eé]ro|mio numero|mijn nummer',
].join('|');

const REFERENCE_WORDS = [
  'order|invoice|receipt|ticket|case|ref|reference|tracking|transaction|confirmation|booking|shipment|parcel',
  'item|model|serial|sku|isbn|ean|upc|build|version|error|issue|timestamp|score|total',
  'bestell(?:ung)?|auftrags?|rechnungs?|sendungs?|artikel|serien|vorgangs?|buchungs?|referenz|fehler',
  'pedido|factura|referencia|seguimiento|versión',
  'commande|facture|r[ée]f[ée]rence|réf|suivi|colis|erreur',
  'ordine|fattura|riferimento|spedizione|versione|errore',
  'bestel(?:ling)?|factuur|referentie|zending|versie|fout',
  // A spoken decimal point.
  'point|komma|coma|virgule|virgola',
].join('|');

const NUMBER_WORDS =
  'number|nummer|n[uú]m[eé]ro|num|no|nr|n[.]?[°º]?|id|code|is|was|ist|lautet|es|est|è';

const PHONE_LABEL = new RegExp(
  String.raw`\b(?:${PHONE_WORDS})(?:[ -][a-zà-ÿ]+){0,3}\W{0,4}$`,
  'i',
);
const REFERENCE_LABEL = new RegExp(
  String.raw`(?:\b(?:${REFERENCE_WORDS})(?:[ ._-]{0,2}(?:${NUMBER_WORDS})){0,3}[ .:=#"-]{0,4}|#)$`,
  'i',
);

/** Returns true when the text before `index` announces a phone number. */
export function hasPhoneLabel(text: string, index: number): boolean {
  return (
    PHONE_LABEL.test(getTextBefore(text, index, LABEL_WINDOW_LENGTH)) &&
    !hasReferenceLabel(text, text[index - 1] === '#' ? index - 1 : index)
  );
}

/** Returns true when the text before `index` announces an order, invoice, build or similar number. */
export function hasReferenceLabel(text: string, index: number): boolean {
  return REFERENCE_LABEL.test(getTextBefore(text, index, LABEL_WINDOW_LENGTH));
}
