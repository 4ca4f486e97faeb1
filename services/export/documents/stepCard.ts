import {escape as escapeHtml} from 'es-toolkit';
import type {LanguageTag} from '../../../models';
import {formatDuration} from '../../../translation/formatters';
import type {IllustratedStep} from '../images/renderStepImages';
import {getAspectRatio, isTall} from '../screenShape';
import {renderAltText} from './markup';

/**
 * `tall`: the text above the close-up, and the whole screen beside both.
 * `wide`: the text above both images. `single`: the text above the whole screen.
 */
export type CardLayout = 'tall' | 'wide' | 'single';

/** Width / height of the close-up together with a heading and one line of instruction. */
const TEXT_AND_ZOOM_ASPECT = 1.39;

export function getCardLayout({screen, zoom}: IllustratedStep): CardLayout {
  if (!zoom) {
    return 'single';
  }
  return isTall(screen) ? 'tall' : 'wide';
}

/** Returns the whole screen's share of the two columns, at which they are about equally high. */
export function getScreenColumnShare({screen, zoom}: IllustratedStep): number {
  const otherAspect =
    zoom && !isTall(screen) ? getAspectRatio(zoom) : TEXT_AND_ZOOM_ASPECT;
  return getAspectRatio(screen) / (getAspectRatio(screen) + otherAspect);
}

function getLayoutVariables(step: IllustratedStep): string {
  if (!step.zoom) {
    return `--aspect: ${getAspectRatio(step.screen).toFixed(4)};`;
  }
  const screenShare = getScreenColumnShare(step);
  const columns = [1 - screenShare, screenShare].map(
    share => `minmax(0, ${(100 * share).toFixed(2)}fr)`,
  );
  return `--columns: ${columns.join(' ')};`;
}

function renderImage(
  role: 'zoom' | 'screen',
  step: IllustratedStep,
  language: LanguageTag,
): string {
  const image = step[role];
  const altText = renderAltText(role, step, language);
  return image
    ? `<img class="${role}" alt="${altText}" width="${image.width}" height="${image.height}" src="${image.dataUri}">`
    : '';
}

export function renderStepCard(
  step: IllustratedStep,
  language: LanguageTag,
  instructionFontSizePx?: number,
): string {
  const layout = getCardLayout(step);
  const fontSize = instructionFontSizePx
    ? ` style="font-size: ${instructionFontSizePx}px"`
    : '';
  const title = escapeHtml(step.title);
  const instruction = escapeHtml(step.instruction);
  const time = formatDuration(step.atMs);
  const variables = getLayoutVariables(step);
  return `<section class="step ${layout}" id="step-${
    step.number
  }" style="${variables}">
<div class="text">
<div class="heading"><span class="number">${
    step.number
  }</span> <h2 dir="auto">${title}</h2> <span class="time">${time}</span></div>
${instruction && `<p class="instruction"${fontSize}>${instruction}</p>`}
</div>
${renderImage('zoom', step, language)}
${renderImage('screen', step, language)}
</section>`;
}
