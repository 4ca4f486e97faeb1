import type {Size} from '../../../../models';
import type {IllustratedStep} from '../../images/renderStepImages';
import {getAspectRatio} from '../../screenShape';
import {METRICS} from '../sharedStyles';
import {getCardLayout, getScreenColumnShare} from '../stepCard';
import {estimateLineCount} from './estimateLineCount';

/** The height of a whole screen that has no close-up beside it. */
export const SINGLE_IMAGE_HEIGHT_PX = 330;

const INSTRUCTION_FONT_SIZE_PX = 15;

/** At this size, 1,000 of the widest characters fit on one page with the images. */
const MIN_INSTRUCTION_FONT_SIZE_PX = 9;

/** Covers image borders and fractional pixels. */
const CARD_ALLOWANCE_PX = 2;

export type FittedStep = {
  step: IllustratedStep;
  instructionFontSizePx: number;
  /** An upper bound. */
  heightPx: number;
};

function estimateTextHeight(
  {title, instruction}: IllustratedStep,
  fontSizePx: number,
  widthPx: number,
): number {
  const titleLineCount = estimateLineCount(
    title,
    METRICS.stepTitleFontSize,
    widthPx - METRICS.headingReservedWidth,
  );
  const headingHeight =
    METRICS.numberBoxSize + (titleLineCount - 1) * METRICS.stepTitleLineHeight;
  if (!instruction) {
    return headingHeight;
  }
  const lineHeight = Math.ceil(
    fontSizePx * METRICS.instructionLineHeightFactor,
  );
  return (
    headingHeight +
    METRICS.instructionMargin +
    lineHeight * estimateLineCount(instruction, fontSizePx, widthPx)
  );
}

function estimateContentHeight(
  step: IllustratedStep,
  fontSizePx: number,
  widthPx: number,
): number {
  const columnsWidth = widthPx - METRICS.cardGap;
  const screenWidth = columnsWidth * getScreenColumnShare(step);
  const zoomWidth = columnsWidth - screenWidth;
  const textWidth = getCardLayout(step) === 'tall' ? zoomWidth : widthPx;
  const imageTop =
    estimateTextHeight(step, fontSizePx, textWidth) + METRICS.imageMargin;
  return step.zoom
    ? Math.max(
        imageTop + zoomWidth / getAspectRatio(step.zoom),
        screenWidth / getAspectRatio(step.screen),
      )
    : imageTop +
        Math.min(SINGLE_IMAGE_HEIGHT_PX, widthPx / getAspectRatio(step.screen));
}

function shrinkInstruction(
  step: IllustratedStep,
  contentSize: Size,
  fontSizePx: number = INSTRUCTION_FONT_SIZE_PX,
): FittedStep {
  const insetsPx = 2 * METRICS.cardInset;
  const heightPx =
    estimateContentHeight(step, fontSizePx, contentSize.width - insetsPx) +
    insetsPx +
    CARD_ALLOWANCE_PX;
  return heightPx > contentSize.height &&
    fontSizePx > MIN_INSTRUCTION_FONT_SIZE_PX
    ? shrinkInstruction(step, contentSize, fontSizePx - 1)
    : {step, instructionFontSizePx: fontSizePx, heightPx};
}

/**
 * Makes the step's card fit on one page: first with a smaller instruction, and for
 * one with dozens of lines by joining them. No text is removed.
 */
export function fitStep(step: IllustratedStep, contentSize: Size): FittedStep {
  const fittedStep = shrinkInstruction(step, contentSize);
  return fittedStep.heightPx <= contentSize.height
    ? fittedStep
    : shrinkInstruction(
        {...step, instruction: step.instruction.replace(/\s+/g, ' ')},
        contentSize,
      );
}
