import type {Size} from '../../../../models';
import type {IllustratedStep} from '../../images/renderStepImages';
import {getAspectRatio} from '../../screenShape';
import {
  getCardLayout,
  getScreenColumnShare,
  getSingleImageWidthPx,
  getZoomWindow,
} from '../cardGeometry';
import {METRICS} from '../sharedStyles';
import type {StepCard} from '../stepCard';
import {estimateLineCount} from './estimateLineCount';

/** Below this, text in the whole screen is too small to read on paper. */
const MIN_IMAGE_SCALE = 0.58;

const INSTRUCTION_FONT_SIZE_PX = 15;

/** At this size, 1,000 of the widest characters fit on one page with the images. */
const MIN_INSTRUCTION_FONT_SIZE_PX = 9;

/** Covers image borders and fractional pixels. */
const CARD_ALLOWANCE_PX = 2;

function estimateTextHeight(
  {step, instructionFontSizePx}: StepCard,
  widthPx: number,
): number {
  const titleLineCount = estimateLineCount(
    step.title,
    METRICS.stepTitleFontSize,
    widthPx - METRICS.headingReservedWidth,
  );
  const headingHeight =
    METRICS.numberBoxSize + (titleLineCount - 1) * METRICS.stepTitleLineHeight;
  if (!step.instruction) {
    return headingHeight;
  }
  const lineHeight = Math.ceil(
    instructionFontSizePx * METRICS.instructionLineHeightFactor,
  );
  const lineCount = estimateLineCount(
    step.instruction,
    instructionFontSizePx,
    widthPx,
  );
  return headingHeight + METRICS.instructionMargin + lineHeight * lineCount;
}

function estimateContentHeight(card: StepCard, widthPx: number): number {
  const {step, imageScale} = card;
  const getImageTop = (textWidthPx: number): number =>
    estimateTextHeight(card, textWidthPx) + METRICS.imageMargin;
  if (!step.zoom) {
    const imageWidth = Math.min(
      widthPx,
      getSingleImageWidthPx(step.screen, imageScale),
    );
    return getImageTop(widthPx) + imageWidth / getAspectRatio(step.screen);
  }
  const zoomWindow = getZoomWindow(step.zoom, imageScale);
  const columnsWidth = widthPx - METRICS.cardGap;
  const screenWidth =
    columnsWidth * getScreenColumnShare(step.screen, zoomWindow);
  const zoomWidth = columnsWidth - screenWidth;
  const zoomTop = getImageTop(
    getCardLayout(step) === 'tall' ? zoomWidth : widthPx,
  );
  return Math.max(
    zoomTop + zoomWidth / getAspectRatio(zoomWindow),
    screenWidth / getAspectRatio(step.screen),
  );
}

/** Returns an upper bound. */
export function estimateCardHeight(card: StepCard, widthPx: number): number {
  const insetsPx = 2 * METRICS.cardInset;
  return (
    estimateContentHeight(card, widthPx - insetsPx) +
    insetsPx +
    CARD_ALLOWANCE_PX
  );
}

function findFittingCard(
  step: IllustratedStep,
  {width, height}: Size,
): StepCard | undefined {
  for (
    let sizePx = INSTRUCTION_FONT_SIZE_PX;
    sizePx >= MIN_INSTRUCTION_FONT_SIZE_PX;
    sizePx--
  ) {
    const card = {
      step,
      imageScale: MIN_IMAGE_SCALE,
      instructionFontSizePx: sizePx,
    };
    if (estimateCardHeight(card, width) <= height) {
      return card;
    }
  }
  return undefined;
}

/**
 * Returns the step's shortest card. To fit on one page, a long instruction gets a
 * smaller font, and one with dozens of lines has them joined. No text is removed.
 */
export function fitCard(step: IllustratedStep, contentSize: Size): StepCard {
  const joinedStep = {
    ...step,
    instruction: step.instruction.replace(/\s+/g, ' '),
  };
  return (
    findFittingCard(step, contentSize) ??
    findFittingCard(joinedStep, contentSize) ?? {
      step: joinedStep,
      imageScale: MIN_IMAGE_SCALE,
      instructionFontSizePx: MIN_INSTRUCTION_FONT_SIZE_PX,
    }
  );
}
