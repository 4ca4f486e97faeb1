import type {PatternType} from '../../../models';
import {foldText} from '../../text/foldText';
import {getComparisonKey} from './comparisonKey';
import {replaceConfusables} from './digits';
import {normalizeText} from './normalizeText';
import {convertSpokenNumbers} from './spoken/convertSpokenNumbers';

function toWrittenNumber(text: string): string {
  return replaceConfusables(
    convertSpokenNumbers(normalizeText(text).text).text,
  );
}

/** Removes the differences between appearances of one value: layout, case and OCR confusions. */
function getCanonicalValue(patternType: PatternType, text: string): string {
  const compactText = normalizeText(text).text.replace(/\s/g, '');
  switch (patternType) {
    case 'email':
      return foldText(compactText.replace(/[©®]/, '@').replace(/,/g, '.'));
    case 'phone':
    case 'cardNumber':
      return toWrittenNumber(text).replace(/\D/g, '');
    case 'iban':
      return (
        compactText.slice(0, 2).toUpperCase() +
        replaceConfusables(
          compactText.slice(2).toUpperCase().replace(/L/g, 'l'),
        ).replace(/\W/g, '')
      );
    case 'token':
      return replaceConfusables(compactText.toUpperCase().replace(/L/g, 'l'));
    case 'customText':
    case 'manual':
      return getComparisonKey(text);
  }
}

/** Returns the key that all appearances of the value `text` share. */
export function getValueKey(patternType: PatternType, text: string): string {
  return `${patternType}:${getCanonicalValue(patternType, text)}`;
}

function getEmailPreview(text: string): string {
  const address = getCanonicalValue('email', text);
  const [localPart] = address.split('@');
  const visibleLength = Math.min(2, Math.floor(localPart.length / 2));
  const topLevelDomain = /@.*(\.[^.]+)$/.exec(address)?.[1] ?? '';
  return `${localPart.slice(0, visibleLength)}•••@•••${topLevelDomain}`;
}

/** Keeps the layout, a separate country code and the last two digits. */
function getPhonePreview(text: string): string {
  const number = toWrittenNumber(text).replace(/\s+/g, ' ').trim();
  const countryCode = /^\+\d{1,3}(?=\D)/.exec(number)?.[0] ?? '';
  return (
    countryCode +
    number.slice(countryCode.length).replace(/\d(?=(?:\D*\d){2})/g, '•')
  );
}

/** Returns enough of `text` to recognize the value, and too little to use it. */
export function getPreviewText(patternType: PatternType, text: string): string {
  const compactText = normalizeText(text).text.replace(/\s/g, '');
  switch (patternType) {
    case 'email':
      return getEmailPreview(text);
    case 'phone':
      return getPhonePreview(text);
    case 'cardNumber':
      return `•••• ${getCanonicalValue(patternType, text).slice(-4)}`;
    case 'iban': {
      const characters = compactText.replace(/\W/g, '').toUpperCase();
      return `${characters.slice(0, 2)}•• •••• ${characters.slice(-4)}`;
    }
    case 'token':
      return `${compactText.slice(0, 4)}••••••${compactText.slice(-2)}`;
    // The user typed the term, and needs to read it to tell terms apart.
    case 'customText':
      return text.trim().replace(/\s+/g, ' ');
    case 'manual':
      return '';
  }
}
