import {maxBy} from 'es-toolkit';
import type {Point} from '../../../models';
import type {Frame} from '../../interfaces';
import {getCenter} from '../../video/rects';
import {compareTemplate, type Match} from './compareTemplate';
import {
  getPlacedBox,
  shiftPlacement,
  zoomPlacement,
  type Placement,
  type Template,
} from './template';
import type {Probe} from './templateFeatures';

/** Separates the right half pixel from its neighbours. */
export const EXACT_SCORE = 0.95;
/** Separates a placement near the content from one that no refinement brings there. */
const MIN_REFINABLE_SCORE = 0.25;
const MAX_REFINEMENT_COUNT = 8;
/** Separates a zoom from the gain in score that resampling alone can give. */
const MIN_ZOOM_GAIN = 0.015;
const HALF_PIXEL_SHIFTS: Point[] = [
  {x: 0, y: -0.5},
  {x: 0, y: 0.5},
  {x: -0.5, y: 0},
  {x: 0.5, y: 0},
];
/** A search drops a position once this many more probes disagree than agree. */
const MAX_PROBE_DEFICIT = 2;
const AXIS_CANDIDATE_COUNT = 3;

/** Climbs from `match` to the nearest maximum of the score, in position and then in zoom. */
export function refineMatch(
  template: Template,
  frame: Frame,
  match: Match,
): Match {
  let best = match;
  const findBetterMatch = (
    placements: Placement[],
    minGain = 0,
  ): Match | undefined =>
    maxBy(
      placements
        .map(placement => compareTemplate(template, frame, placement))
        .filter(({score}) => score > best.score + minGain),
      ({score}) => score,
    );
  for (
    let count = 0;
    count < MAX_REFINEMENT_COUNT &&
    best.score >= MIN_REFINABLE_SCORE &&
    best.score < EXACT_SCORE;
    count++
  ) {
    const {placement} = best;
    const center = getCenter(getPlacedBox(template, placement));
    const betterMatch =
      findBetterMatch(
        HALF_PIXEL_SHIFTS.map(shift => shiftPlacement(placement, shift)),
      ) ??
      findBetterMatch(
        [-1, 1].map(levelCount => zoomPlacement(placement, levelCount, center)),
        MIN_ZOOM_GAIN,
      );
    if (!betterMatch) {
      break;
    }
    best = betterMatch;
  }
  return best;
}

/**
 * Returns the placements from `origin` to the frame's edge, along the unit vector `heading`,
 * at which most `probes` find an edge of their own sign.
 */
export function searchAxis(
  probes: Probe[],
  {luma, width, height}: Frame,
  origin: Placement,
  heading: Point,
): Placement[] {
  const offsets = probes.map(
    ({x, y}) => (Math.round(origin.y) + y) * width + Math.round(origin.x) + x,
  );
  const signs = probes.map(({gradient}) => Math.sign(gradient));
  const stride = heading.y * width + heading.x;
  const maxDistance = heading.x === 0 ? height / 2 : width / 2;
  const candidates: {distance: number; surplus: number}[] = [];
  for (let distance = 1; distance <= maxDistance; distance++) {
    let surplus = 0;
    for (
      let probe = 0;
      probe < offsets.length && surplus >= -MAX_PROBE_DEFICIT;
      probe++
    ) {
      const index = offsets[probe] + distance * stride;
      // Outside the frame the product is NaN, which disagrees.
      surplus +=
        (luma[index + 2] +
          2 * (luma[index + 1] - luma[index - 1]) -
          luma[index - 2]) *
          signs[probe] >
        2
          ? 1
          : -1;
    }
    if (surplus > 0) {
      candidates.push({distance, surplus});
    }
  }
  return candidates
    .sort((first, second) => second.surplus - first.surplus)
    .slice(0, AXIS_CANDIDATE_COUNT)
    .map(({distance}) =>
      shiftPlacement(origin, {
        x: heading.x * distance,
        y: heading.y * distance,
      }),
    );
}
