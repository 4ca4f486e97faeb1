import {maxBy, sumBy} from 'es-toolkit';
import type {Point, Rect} from '../../models';
import type {Frame} from '../interfaces';
import {toNormalizedRect} from '../video/rects';

const SAMPLE_PITCH_PX = 5;
/** Separates the slight shift of a background from content that is new. */
const SHIFT_TOLERANCE_PX = 2;
/** In luma. Separates a new value from encoder noise. */
const MIN_NOVELTY = 4;
/** Keeps a few high-contrast pixels from outweighing an area. */
const MAX_NOVELTY = 15;
/** A window of 5 × 5 blocks is about the size of a card. */
const BLOCK_SIZE_PX = 16;
const WINDOW_RADIUS = 2;

export type ChangeOrigin = {
  /** Normalized to the frame. */
  rect: Rect;
  /** The fraction of all new content that lies around `rect`. */
  share: number;
};

type Sample = Point & {novelty: number};

/** Returns the sampled pixels whose value occurs nowhere near them in `previous`. */
function findNovelSamples(
  previous: Frame,
  {luma, width, height}: Frame,
): Sample[] {
  const previousLuma = previous.luma;
  const shifts = [0, -SHIFT_TOLERANCE_PX, SHIFT_TOLERANCE_PX];
  const offsets = shifts.flatMap(dy => shifts.map(dx => dy * width + dx));
  const samples: Sample[] = [];
  for (
    let y = SHIFT_TOLERANCE_PX;
    y < height - SHIFT_TOLERANCE_PX;
    y += SAMPLE_PITCH_PX
  ) {
    for (
      let x = SHIFT_TOLERANCE_PX;
      x < width - SHIFT_TOLERANCE_PX;
      x += SAMPLE_PITCH_PX
    ) {
      const index = y * width + x;
      const sign = luma[index] > previousLuma[index] ? 1 : -1;
      let novelty = MAX_NOVELTY;
      for (
        let offsetIndex = 0;
        offsetIndex < offsets.length && novelty >= MIN_NOVELTY;
        offsetIndex++
      ) {
        const excess =
          sign * (luma[index] - previousLuma[index + offsets[offsetIndex]]);
        novelty = excess < novelty ? excess : novelty;
      }
      if (novelty >= MIN_NOVELTY) {
        samples.push({x, y, novelty});
      }
    }
  }
  return samples;
}

function sumNovelty(samples: {novelty: number}[]): number {
  return sumBy(samples, sample => sample.novelty);
}

/** Returns the samples inside the window of blocks that holds the most novelty. */
function selectDensestWindow(samples: Sample[], width: number): Sample[] {
  // The spare columns keep a window from wrapping into the next row.
  const columnCount = Math.ceil(width / BLOCK_SIZE_PX) + WINDOW_RADIUS;
  const getBlockIndex = ({x, y}: Point): number =>
    Math.floor(y / BLOCK_SIZE_PX) * columnCount + Math.floor(x / BLOCK_SIZE_PX);
  const noveltyByBlock = new Map<number, number>();
  for (const sample of samples) {
    const blockIndex = getBlockIndex(sample);
    noveltyByBlock.set(
      blockIndex,
      (noveltyByBlock.get(blockIndex) ?? 0) + sample.novelty,
    );
  }
  const shifts = Array.from(
    {length: 2 * WINDOW_RADIUS + 1},
    (_, index) => index - WINDOW_RADIUS,
  );
  const offsets = shifts.flatMap(row =>
    shifts.map(column => row * columnCount + column),
  );
  const centerIndex =
    maxBy([...noveltyByBlock.keys()], blockIndex =>
      sumBy(offsets, offset => noveltyByBlock.get(blockIndex + offset) ?? 0),
    ) ?? 0;
  return samples.filter(sample =>
    offsets.includes(getBlockIndex(sample) - centerIndex),
  );
}

/** Locates where new content first appears, such as the card that a screen zooms out of. */
export function findChangeOrigin(
  previous: Frame,
  current: Frame,
): ChangeOrigin | undefined {
  const allSamples = findNovelSamples(previous, current);
  if (allSamples.length === 0) {
    return undefined;
  }
  const samples = selectDensestWindow(allSamples, current.width);
  const novelty = sumNovelty(samples);

  /** Returns the start and the size of the uniform distribution with the samples' mean and spread. */
  function measureExtent(axis: keyof Point): [number, number] {
    const mean =
      sumBy(samples, sample => sample[axis] * sample.novelty) / novelty;
    const deviation =
      sumBy(samples, sample => Math.abs(sample[axis] - mean) * sample.novelty) /
      novelty;
    const size = Math.max(4 * deviation, 2 * SAMPLE_PITCH_PX);
    return [mean - size / 2, size];
  }

  const [x, w] = measureExtent('x');
  const [y, h] = measureExtent('y');
  return {
    rect: toNormalizedRect({x, y, w, h}, current),
    share: novelty / sumNovelty(allSamples),
  };
}
