import {compact} from 'es-toolkit';
import type {ExportFormat} from '../../models';
import {getTranslator} from '../../translation';
import type {GuideContent, GuideStep} from './content/guideContent';

/** At 4 bytes per character, a name and its suffix stay under the limit of 255 bytes. */
const MAX_SLUG_LENGTH = 48;

const EXTENSIONS: Record<ExportFormat, string> = {
  mp4Landscape: '.mp4',
  mp4Portrait: '.mp4',
  mp4Square: '.mp4',
  html: '.html',
  pdf: '.pdf',
  markdown: '',
  screenshots: '',
  zip: '.zip',
};

export const REPORT_FILE_NAME = 'report.md';

/** Keeps letters and digits of any script, joined by hyphens. Can be empty. */
function createSlug(text: string): string {
  const words =
    text
      .normalize('NFC')
      .toLowerCase()
      .match(/[\p{L}\p{Nd}][\p{L}\p{M}\p{Nd}]*/gu) ?? [];
  const characters = Array.from(words.join('-'));
  const slug = characters.slice(0, MAX_SLUG_LENGTH).join('');
  // A shortened slug drops its incomplete last word.
  return characters.length > MAX_SLUG_LENGTH
    ? slug.replace(/-[^-]*$/, '')
    : slug;
}

/** Returns a name such as `change-your-payment-card-manual.pdf`. */
export function getExportFileName(
  {title, language}: Pick<GuideContent, 'title' | 'language'>,
  format: ExportFormat,
): string {
  const suffix = getTranslator(language)(`documents.fileSuffixes.${format}`);
  return (
    compact([createSlug(title), createSlug(suffix)]).join('-') +
    EXTENSIONS[format]
  );
}

/** Returns a name such as `03-tap-billing.png`. Names sort in step order. */
export function getScreenshotFileName(
  {number, title}: Pick<GuideStep, 'number' | 'title'>,
  stepCount: number,
): string {
  const prefix = String(number).padStart(
    Math.max(2, String(stepCount).length),
    '0',
  );
  return `${compact([prefix, createSlug(title)]).join('-')}.png`;
}
