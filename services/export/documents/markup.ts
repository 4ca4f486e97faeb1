import {escape as escapeHtml} from 'es-toolkit';
import type {LanguageTag} from '../../../models';
import {getTranslator} from '../../../translation';
import type {GuideContent, GuideStep} from '../content/guideContent';

// Markup that the HTML guide and the PDF manual have in common.

/** From this many steps, a guide is too long to survey by scrolling. */
export const MIN_STEP_COUNT_FOR_CONTENTS = 10;

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

export const LOGO_SVG =
  '<svg width="16" height="16" viewBox="0 0 48 48" fill="currentColor" aria-hidden="true"><circle cx="11" cy="11" r="6"/><rect x="28" y="6" width="15" height="10" rx="3"/><rect x="17" y="19" width="26" height="10" rx="3" opacity=".6"/><rect x="5" y="32" width="38" height="10" rx="3"/></svg>';

export function formatRecordingDate({
  recordedAt,
  language,
}: GuideContent): string {
  return new Date(recordedAt).toLocaleDateString(language, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
}

export function renderDocument(
  guide: GuideContent,
  styles: string,
  body: string,
): string {
  return `<!DOCTYPE html>
<html lang="${guide.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="generator" content="Stepveil">
<title>${escapeHtml(guide.title)}</title>
<style>
${styles}
</style>
</head>
<body>
${body}
</body>
</html>
`;
}

export function renderIntro(guide: GuideContent): string {
  const t = getTranslator(guide.language);
  const minuteCount = Math.max(1, Math.round(guide.durationMs / 60000));
  const stepCount = t('documents.stepCount', {count: guide.steps.length});
  const duration = t('documents.duration', {count: minuteCount});
  const date = formatRecordingDate(guide);
  return `<header class="intro">
<h1 dir="auto">${escapeHtml(guide.title)}</h1>
<p class="summary"><span class="pill">${stepCount}</span> <span class="pill">${duration}</span> <span>${date}</span></p>
</header>`;
}

type ContentsEntry = Pick<GuideStep, 'number' | 'title'> & {
  pageNumber?: number;
};

function renderContentsEntry({
  number,
  title,
  pageNumber,
}: ContentsEntry): string {
  const label = `<span dir="auto">${escapeHtml(title)}</span>`;
  const page = pageNumber ? ` <small>${pageNumber}</small>` : '';
  return `<li><a href="#step-${number}"><b>${number}</b> ${label}${page}</a></li>`;
}

export function renderContents(
  entries: ContentsEntry[],
  language: LanguageTag,
): string {
  return `<nav class="contents">
<h2>${getTranslator(language)('documents.contents')}</h2>
<ol>
${entries.map(renderContentsEntry).join('\n')}
</ol>
</nav>`;
}

/** Returns the escaped value of an image's `alt` attribute. */
export function renderAltText(
  role: 'zoom' | 'screen',
  {number, title}: GuideStep,
  language: LanguageTag,
): string {
  const description = getTranslator(language)(`documents.${role}Alt`, {number});
  return escapeHtml(`${description} – ${title}`);
}
