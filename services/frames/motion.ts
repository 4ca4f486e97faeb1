import type {Frame} from '../interfaces';
import {CELL_SIZE_PX, type CellGrid} from './cellGrid';

/** Content at (x, y) in the previous frame is at (x + `dx`, y + `dy`) in the current one, in frame pixels. */
export type Motion = {
  dx: number;
  dy: number;
  /** The fraction of the change that this translation explains. */
  support: number;
};

/** These bound the work per frame. */
const PROBE_COUNT = 96;
const SEARCH_PROBE_COUNT = 48;
const MAX_CANDIDATE_COUNT = 3;
/** Separates moving content from a glyph or a caret, whose few probes match anywhere. */
const MIN_PROBE_COUNT = 20;
/** The luma difference that separates a moved edge from a tint. */
const MIN_PROBE_CONTRAST = 5;
/** Of a probe's squared contrast. Separates resampling error from different content. */
const MAX_SQUARED_ERROR_RATIO = 0.25;
/** Separates a translation from the best accidental match. */
const MIN_SUPPORT = 0.25;
/** The search drops a shift once it is this many probes behind `MIN_SUPPORT`. */
const SEARCH_SLACK = 1.25;
const SUBPIXEL_OFFSETS = [0, -0.25, 0.25, -0.5, 0.5];
/** Its multiples, modulo 1, spread any number of probes evenly over the changed cells. */
const GOLDEN_RATIO = 0.618034;

/** Pixels that changed strongly, with the two frames that they index. */
type Probes = {
  previousLuma: Uint8Array;
  currentLuma: Uint8Array;
  pixelIndices: number[];
  contrasts: number[];
};

/** `stride` is the distance in `luma` between two neighbouring pixels on the axis. */
type Candidate = {stride: number; shift: number; support: number};

function selectProbes(previous: Frame, current: Frame, grid: CellGrid): Probes {
  const {changedIndices, columnCount, width, height} = grid;
  const probes: Probes = {
    previousLuma: previous.luma,
    currentLuma: current.luma,
    pixelIndices: [],
    contrasts: [],
  };
  const attemptCount = Math.min(changedIndices.length, 2 * PROBE_COUNT);
  for (
    let attempt = 1;
    attempt <= attemptCount && probes.contrasts.length < PROBE_COUNT;
    attempt++
  ) {
    const cellIndex =
      changedIndices[
        Math.floor(((attempt * GOLDEN_RATIO) % 1) * changedIndices.length)
      ];
    const left = Math.min(
      (cellIndex % columnCount) * CELL_SIZE_PX,
      width - CELL_SIZE_PX,
    );
    const top = Math.min(
      Math.floor(cellIndex / columnCount) * CELL_SIZE_PX,
      height - CELL_SIZE_PX,
    );
    let bestIndex = 0;
    let bestContrast = 0;
    for (let offset = 0; offset < CELL_SIZE_PX; offset++) {
      const index = (top + offset) * width + left + offset;
      const contrast = Math.abs(current.luma[index] - previous.luma[index]);
      if (contrast > bestContrast) {
        bestContrast = contrast;
        bestIndex = index;
      }
    }
    if (bestContrast >= MIN_PROBE_CONTRAST) {
      probes.pixelIndices.push(bestIndex);
      probes.contrasts.push(bestContrast);
    }
  }
  return probes;
}

/**
 * Tries every whole-pixel shift on one axis. A probe supports a shift when its new value came
 * from there and its old value went there; either test alone passes on any plain background.
 */
function searchAxis(
  {previousLuma, currentLuma, pixelIndices, contrasts}: Probes,
  stride: number,
  maxShift: number,
): Candidate[] {
  const probeCount = Math.min(SEARCH_PROBE_COUNT, pixelIndices.length);
  const candidates: Candidate[] = [];
  for (let shift = -maxShift; shift <= maxShift; shift++) {
    const offset = shift * stride;
    let surplus = SEARCH_SLACK;
    for (let probe = 0; probe < probeCount && surplus >= 0; probe++) {
      const index = pixelIndices[probe];
      const arrivalError = currentLuma[index] - previousLuma[index - offset];
      const departureError = previousLuma[index] - currentLuma[index + offset];
      const squaredError =
        arrivalError * arrivalError + departureError * departureError;
      const squaredContrast = contrasts[probe] * contrasts[probe];
      // Outside the frame the error is NaN, which fails this comparison.
      surplus +=
        squaredError < MAX_SQUARED_ERROR_RATIO * squaredContrast
          ? 1 - MIN_SUPPORT
          : -MIN_SUPPORT;
    }
    if (surplus >= 0) {
      candidates.push({
        stride,
        shift,
        support: MIN_SUPPORT + (surplus - SEARCH_SLACK) / probeCount,
      });
    }
  }
  return candidates;
}

/** Applies the test of `searchAxis` to every probe, for a fractional `shift`. `fit` also rewards a small error. */
function measureShift(
  {previousLuma, currentLuma, pixelIndices, contrasts}: Probes,
  stride: number,
  shift: number,
): Candidate & {fit: number} {
  const nearOffset = Math.floor(shift) * stride;
  const farOffset = nearOffset + stride;
  const farWeight = shift - Math.floor(shift);
  const nearWeight = 1 - farWeight;
  let matchCount = 0;
  let fit = 0;
  for (let probe = 0; probe < pixelIndices.length; probe++) {
    const index = pixelIndices[probe];
    const arrivalError =
      currentLuma[index] -
      nearWeight * previousLuma[index - nearOffset] -
      farWeight * previousLuma[index - farOffset];
    const departureError =
      previousLuma[index] -
      nearWeight * currentLuma[index + nearOffset] -
      farWeight * currentLuma[index + farOffset];
    const squaredError =
      arrivalError * arrivalError + departureError * departureError;
    const margin =
      MAX_SQUARED_ERROR_RATIO -
      squaredError / (contrasts[probe] * contrasts[probe]);
    if (margin > 0) {
      matchCount++;
      fit += margin;
    }
  }
  return {stride, shift, support: matchCount / pixelIndices.length, fit};
}

function compareSupport(first: Candidate, second: Candidate): number {
  return second.support - first.support;
}

function selectDistinctCandidates(candidates: Candidate[]): Candidate[] {
  const selected: Candidate[] = [];
  for (const candidate of [...candidates].sort(compareSupport)) {
    const isDistinct = selected.every(
      ({stride, shift}) =>
        stride !== candidate.stride || Math.abs(shift - candidate.shift) > 1,
    );
    if (isDistinct && selected.length < MAX_CANDIDATE_COUNT) {
      selected.push(candidate);
    }
  }
  return selected;
}

function refineCandidate(
  probes: Probes,
  {stride, shift}: Candidate,
): Candidate {
  return SUBPIXEL_OFFSETS.map(offset =>
    measureShift(probes, stride, shift + offset),
  ).reduce((best, candidate) => (candidate.fit > best.fit ? candidate : best));
}

/** Returns the vertical and horizontal translations that explain the change, by descending `support`. */
export function estimateMotions(
  previous: Frame,
  current: Frame,
  grid: CellGrid,
): Motion[] {
  const probes = selectProbes(previous, current, grid);
  if (probes.contrasts.length < MIN_PROBE_COUNT) {
    return [];
  }
  const {width, height} = grid;
  const candidates = [
    ...selectDistinctCandidates([
      ...searchAxis(probes, width, Math.floor(height / 2)),
      ...searchAxis(probes, 1, Math.floor(width / 2)),
    ]),
    // A shift below one pixel matches no whole-pixel shift.
    {stride: width, shift: 0, support: 0},
    {stride: 1, shift: 0, support: 0},
  ];
  return selectDistinctCandidates(
    candidates.map(candidate => refineCandidate(probes, candidate)),
  )
    .filter(({support}) => support >= MIN_SUPPORT)
    .map(({stride, shift, support}) =>
      stride === 1 ? {dx: shift, dy: 0, support} : {dx: 0, dy: shift, support},
    );
}
