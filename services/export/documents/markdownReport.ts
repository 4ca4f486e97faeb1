import {compact} from 'es-toolkit';
import {getTranslator} from '../../../translation';
import {formatDuration} from '../../../translation/formatters';
import type {DeviceDescription} from '../../interfaces';
import type {GuideContent} from '../content/guideContent';
import type {Screenshot} from '../images/renderStepImages';
import {getAspectRatio} from '../screenShape';
import {escapeMarkdown} from './escapeMarkdown';
import {formatRecordingDate, renderAltText} from './markup';

/** Screenshots are displayed at this height, so that a step fits on a laptop screen. */
const DISPLAYED_HEIGHT_PX = 560;

export type ReportOptions = {
  /** The path from the report to its images: empty, or ending in `/`. */
  imagePathPrefix: string;
  device?: DeviceDescription;
};

// Each `list…Blocks` function returns Markdown blocks, which blank lines separate.

function listIntroBlocks(guide: GuideContent): string[] {
  const t = getTranslator(guide.language);
  const summary = [
    t('documents.stepCount', {count: guide.steps.length}),
    formatDuration(guide.durationMs),
    formatRecordingDate(guide),
  ];
  return [`# ${escapeMarkdown(guide.title)}`, summary.join(' · ')];
}

function listProblemBlocks({problemReport, language}: GuideContent): string[] {
  const t = getTranslator(language);
  const fieldBlocks = (['actualBehavior', 'expectedBehavior'] as const).flatMap(
    field =>
      problemReport?.[field]
        ? [
            `### ${t(`documents.${field}`)}`,
            escapeMarkdown(problemReport[field]),
          ]
        : [],
  );
  return fieldBlocks.length > 0
    ? [`## ${t('documents.problemReport')}`, ...fieldBlocks]
    : [];
}

function listDeviceBlocks(
  guide: GuideContent,
  device: DeviceDescription,
): string[] {
  const t = getTranslator(guide.language);
  const rows = [
    [
      t('documents.deviceModel'),
      t('documents.operatingSystem'),
      t('documents.recordedOn'),
      t('documents.length'),
    ],
    ['---', '---', '---', '---'],
    [
      escapeMarkdown(device.model),
      escapeMarkdown(`${device.osName} ${device.osVersion}`),
      formatRecordingDate(guide),
      formatDuration(guide.durationMs),
    ],
  ];
  return [
    `## ${t('documents.deviceInfo')}`,
    rows.map(cells => `| ${cells.join(' | ')} |`).join('\n'),
  ];
}

function listStepBlocks(
  screenshot: Screenshot,
  {language}: GuideContent,
  imagePathPrefix: string,
): string[] {
  const {step, fileName} = screenshot;
  const title = escapeMarkdown(step.title);
  const path = encodeURI(imagePathPrefix + fileName);
  const altText = renderAltText('screen', step, language);
  const widthPx = Math.round(DISPLAYED_HEIGHT_PX * getAspectRatio(screenshot));
  return compact([
    `### ${step.number}. ${title} · ${formatDuration(step.atMs)}`,
    escapeMarkdown(step.instruction),
    // Markdown's image syntax has no size, and a phone screenshot would fill several screens.
    `<img src="${path}" alt="${altText}" width="${widthPx}">`,
  ]);
}

function listTranscriptBlocks({transcript, language}: GuideContent): string[] {
  const lines = transcript.map(
    ({atMs, text}) => `- **${formatDuration(atMs)}** ${escapeMarkdown(text)}`,
  );
  const heading = getTranslator(language)('documents.transcript');
  return lines.length > 0 ? [`## ${heading}`, lines.join('\n')] : [];
}

export function renderMarkdownReport(
  guide: GuideContent,
  screenshots: Screenshot[],
  {imagePathPrefix, device}: ReportOptions,
): string {
  const t = getTranslator(guide.language);
  const blocks = [
    ...listIntroBlocks(guide),
    ...listProblemBlocks(guide),
    ...(device ? listDeviceBlocks(guide, device) : []),
    `## ${t('documents.steps')}`,
    ...screenshots.flatMap(screenshot =>
      listStepBlocks(screenshot, guide, imagePathPrefix),
    ),
    ...listTranscriptBlocks(guide),
    '---',
    t('documents.madeWith'),
  ];
  return `${blocks.join('\n\n')}\n`;
}
