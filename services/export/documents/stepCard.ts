import {escape as escapeHtml} from 'es-toolkit';
import type {LanguageTag} from '../../../models';
import {formatDuration} from '../../../translation/formatters';
import type {
  EmbeddedImage,
  IllustratedStep,
  ZoomImage,
} from '../images/renderStepImages';
import {
  getCardLayout,
  getScreenColumnShare,
  getSingleImageWidthPx,
  getZoomWindow,
} from './cardGeometry';
import {renderAltText} from './markup';

export type StepCard = {
  step: IllustratedStep;
  imageScale: number;
  instructionFontSizePx: number;
};

function formatPercentage(share: number): string {
  return (100 * share).toFixed(2);
}

function getLayoutVariables({
  step: {screen, zoom},
  imageScale,
}: StepCard): string {
  if (!zoom) {
    return `--screenWidth: ${getSingleImageWidthPx(screen, imageScale)}px`;
  }
  const screenShare = getScreenColumnShare(
    screen,
    getZoomWindow(zoom, imageScale),
  );
  const columns = [1 - screenShare, screenShare].map(
    share => `minmax(0, ${formatPercentage(share)}fr)`,
  );
  return `--columns: ${columns.join(' ')}`;
}

function renderImageAttributes(
  {width, height, dataUri}: EmbeddedImage,
  altText: string,
): string {
  return `alt="${altText}" width="${width}" height="${height}" src="${dataUri}"`;
}

/** The image is positioned absolutely: in print, Chromium grows a grid item to its content's height. */
function renderZoom(
  zoom: ZoomImage,
  imageScale: number,
  altText: string,
): string {
  const {top, width, height} = getZoomWindow(zoom, imageScale);
  const offset = formatPercentage(top / width);
  const attributes = renderImageAttributes(zoom, altText);
  return `<div class="zoom" style="aspect-ratio: ${width} / ${height}"><img style="margin-top: -${offset}%" ${attributes}></div>`;
}

function renderText({step, instructionFontSizePx}: StepCard): string {
  const title = escapeHtml(step.title);
  const instruction = escapeHtml(step.instruction);
  const time = formatDuration(step.atMs);
  const heading = `<div class="heading"><span class="number">${step.number}</span> <h2 dir="auto">${title}</h2> <span class="time">${time}</span></div>`;
  const paragraph = `<p class="instruction" style="font-size: ${instructionFontSizePx}px">${instruction}</p>`;
  return `<div class="text">${heading}${instruction && paragraph}</div>`;
}

export function renderStepCard(card: StepCard, language: LanguageTag): string {
  const {step, imageScale} = card;
  const layout = getCardLayout(step);
  const variables = getLayoutVariables(card);
  const zoom = step.zoom
    ? renderZoom(step.zoom, imageScale, renderAltText('zoom', step, language))
    : '';
  const screenAttributes = renderImageAttributes(
    step.screen,
    renderAltText('screen', step, language),
  );
  const text = renderText(card);
  return `<section class="step ${layout}" id="step-${step.number}" style="${variables}">
${text}
${zoom}
<img class="screen" ${screenAttributes}>
</section>`;
}
