import {chunk, sumBy} from 'es-toolkit';
import type {Size} from '../../../../models';
import type {IllustratedStep} from '../../images/renderStepImages';
import {MIN_STEP_COUNT_FOR_CONTENTS} from '../markup';
import {METRICS} from '../sharedStyles';
import type {StepCard} from '../stepCard';
import {estimateLineCount} from './estimateLineCount';
import {estimateCardHeight, fitCard} from './fitCard';

export const CONTENTS_COLUMN_COUNT = 2;

/** The image scales that a page tries, largest first, to use its spare height. */
const ENLARGED_IMAGE_SCALES = [1, 0.93, 0.86, 0.79, 0.72, 0.65];

/** A part of the manual that is never split across pages. `heightPx` is an upper bound. */
export type Block =
  | {kind: 'intro'; heightPx: number}
  | {kind: 'contents'; heightPx: number; steps: IllustratedStep[]}
  | {kind: 'step'; heightPx: number; card: StepCard};

function createIntroBlock(title: string, widthPx: number): Block {
  const lineCount = estimateLineCount(title, METRICS.titleFontSize, widthPx);
  return {
    kind: 'intro',
    heightPx: lineCount * METRICS.titleLineHeight + METRICS.summaryHeight,
  };
}

function getContentsCapacity(heightPx: number): number {
  const rowCount = Math.floor(
    (heightPx - METRICS.contentsHeadingHeight) / METRICS.contentsRowHeight,
  );
  return rowCount * CONTENTS_COLUMN_COUNT;
}

/** The first block fills at most `firstHeightPx`, and each later one at most `pageHeightPx`. */
function createContentsBlocks(
  allSteps: IllustratedStep[],
  firstHeightPx: number,
  pageHeightPx: number,
): Block[] {
  if (allSteps.length < MIN_STEP_COUNT_FOR_CONTENTS) {
    return [];
  }
  const firstCount = getContentsCapacity(firstHeightPx);
  return [
    allSteps.slice(0, firstCount),
    ...chunk(allSteps.slice(firstCount), getContentsCapacity(pageHeightPx)),
  ].map(steps => ({
    kind: 'contents',
    steps,
    heightPx:
      METRICS.contentsHeadingHeight +
      METRICS.contentsRowHeight *
        Math.ceil(steps.length / CONTENTS_COLUMN_COUNT),
  }));
}

function createStepBlock(card: StepCard, widthPx: number): Block {
  return {kind: 'step', card, heightPx: estimateCardHeight(card, widthPx)};
}

function enlargeImages(blocks: Block[], {width, height}: Size): Block[] {
  const gapsPx = (blocks.length - 1) * METRICS.cardGap;
  for (const imageScale of ENLARGED_IMAGE_SCALES) {
    const enlargedBlocks = blocks.map(block =>
      block.kind === 'step'
        ? createStepBlock({...block.card, imageScale}, width)
        : block,
    );
    if (sumBy(enlargedBlocks, block => block.heightPx) + gapsPx <= height) {
      return enlargedBlocks;
    }
  }
  return blocks;
}

function fillPages(blocks: Block[], pageHeightPx: number): Block[][] {
  const pages: Block[][] = [];
  let freeHeightPx = 0;
  for (const block of blocks) {
    if (block.heightPx > freeHeightPx) {
      pages.push([]);
      freeHeightPx = pageHeightPx;
    }
    pages[pages.length - 1].push(block);
    freeHeightPx -= block.heightPx + METRICS.cardGap;
  }
  return pages;
}

/** Returns the blocks of each page. No page is empty. */
export function paginateManual(
  title: string,
  steps: IllustratedStep[],
  contentSize: Size,
): Block[][] {
  const {width, height} = contentSize;
  const introBlock = createIntroBlock(title, width);
  const contentsBlocks = createContentsBlocks(
    steps,
    height - introBlock.heightPx - METRICS.cardGap,
    height,
  );
  const stepBlocks = steps.map(step =>
    createStepBlock(fitCard(step, contentSize), width),
  );
  return fillPages([introBlock, ...contentsBlocks, ...stepBlocks], height).map(
    blocks => enlargeImages(blocks, contentSize),
  );
}
