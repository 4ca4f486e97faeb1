import {maxBy, sortBy, uniqBy} from 'es-toolkit';
import type {Point} from '../../../models';
import type {Frame} from '../../interfaces';
import type {ProjectJob} from '../../jobs/projectJob';
import {compareTemplate, type Match} from './compareTemplate';
import {EXACT_SCORE, refineMatch, searchAxis} from './searchTemplate';
import {
  shiftPlacement,
  zoomPlacement,
  type Placement,
  type Template,
} from './template';
import type {TemplateFeatures} from './templateFeatures';
import type {Transition} from './transition';

/** Separates the content, at any subpixel phase, from other text. */
export const STRONG_SCORE = 0.87;
/** Separates faded or blurred content at a plausible position from most other text. */
const WEAK_SCORE = 0.72;
/** Decides between similar rows of a list in favour of the one that moved with the list. */
const MAIN_SHIFT_BONUS = 0.1;
/** How much the subpixel phase changes the score of the same content. */
const PHASE_SCORE_RANGE = 0.08;
/** Separates the error of a prediction from a different position. */
const POSITION_TOLERANCE_PX = 2;
/** In pixels per update. Separates moving content from the rounding of a position. */
const MIN_SPEED = 0.75;
/** Separates the shift that a zoom about the frame's centre causes from a slide. */
const MAX_SHIFT_PER_ZOOM_LEVEL_PX = 3;
const REFINED_CANDIDATE_COUNT = 2;
/** Dialogs and fade-through transitions zoom by up to this many levels between two frames. */
const ZOOM_LEVEL_COUNTS = [-4, -3, -2, -1, 1, 2, 3, 4];
const HEADINGS: Point[] = [
  {x: 0, y: -1},
  {x: 0, y: 1},
  {x: -1, y: 0},
  {x: 1, y: 0},
];
const NO_SHIFT: Point = {x: 0, y: 0};

/** What is known about the content in `transition.from`. */
export type ContentState = {
  template: Template;
  features: TemplateFeatures;
  placement: Placement;
  /** The last placement at which the content matched. */
  matchedPlacement: Placement;
  /** The change of `placement` in the previous transition. */
  velocity: Placement;
};

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function isSliding({x, y, zoomLevel}: Placement): boolean {
  return (
    Math.hypot(x, y) >=
    MIN_SPEED + MAX_SHIFT_PER_ZOOM_LEVEL_PX * Math.abs(zoomLevel)
  );
}

/** The first prediction follows the main shift, when there is one. */
export function predictPlacements(
  {placement, velocity}: ContentState,
  {shifts}: Transition,
): Placement[] {
  return uniqBy(
    [
      ...shifts.map(shift => shiftPlacement(placement, shift)),
      placement,
      {
        ...shiftPlacement(placement, velocity),
        zoomLevel: placement.zoomLevel + velocity.zoomLevel,
      },
    ],
    ({x, y, zoomLevel}) =>
      `${Math.round(2 * x)} ${Math.round(2 * y)} ${zoomLevel}`,
  );
}

/** Moving content neither reverses nor turns at once; a match there is a similar row of a list. */
function isReachable(
  {placement, velocity}: ContentState,
  candidate: Point,
): boolean {
  const speed = Math.hypot(velocity.x, velocity.y);
  const distance = getDistance(placement, candidate);
  const progress =
    ((candidate.x - placement.x) * velocity.x +
      (candidate.y - placement.y) * velocity.y) /
    speed;
  return (
    !isSliding(velocity) || distance - progress <= 2 * POSITION_TOLERANCE_PX
  );
}

export function searchPlacements(
  {features, placement}: ContentState,
  frame: Frame,
): Placement[] {
  const frameCenter = {x: frame.width / 2, y: frame.height / 2};
  return [
    ...HEADINGS.flatMap(heading =>
      searchAxis(features.probes, frame, placement, heading),
    ),
    ...ZOOM_LEVEL_COUNTS.map(levelCount =>
      zoomPlacement(placement, levelCount, frameCenter),
    ),
  ];
}

/** Returns true when `match` is similar text that was already on screen beside the content. */
function isOtherContent(
  {template, placement}: ContentState,
  {from, shifts}: Transition,
  match: Match,
): boolean {
  return [NO_SHIFT, ...shifts.slice(0, 1)].some(({x, y}) => {
    const origin = shiftPlacement(match.placement, {x: -x, y: -y});
    return (
      getDistance(origin, placement) > POSITION_TOLERANCE_PX &&
      refineMatch(template, from, compareTemplate(template, from, origin))
        .score >
        match.score - PHASE_SCORE_RANGE
    );
  });
}

/** Refines the best of `placements`. Undefined when none reaches a weak score. */
export async function findBestMatch(
  job: ProjectJob,
  state: ContentState,
  transition: Transition,
  placements: Placement[],
): Promise<Match | undefined> {
  const {template} = state;
  const mainPlacement = shiftPlacement(
    state.placement,
    transition.shifts[0] ?? NO_SHIFT,
  );
  const followsMainShift = (match: Match): boolean =>
    getDistance(match.placement, mainPlacement) <= POSITION_TOLERANCE_PX;
  const getRank = (match: Match): number =>
    match.score + (followsMainShift(match) ? MAIN_SHIFT_BONUS : 0);
  const candidates = sortBy(
    placements
      .filter(
        placement =>
          getDistance(placement, mainPlacement) === 0 ||
          isReachable(state, placement),
      )
      .map(placement => compareTemplate(template, transition.to, placement)),
    [match => -getRank(match)],
  );
  const matches: Match[] = [];
  for (const candidate of candidates.slice(0, REFINED_CANDIDATE_COUNT)) {
    await job.yieldIfDue();
    const match = refineMatch(template, transition.to, candidate);
    const isPredicted =
      followsMainShift(match) ||
      (match.placement === state.placement && match.score >= EXACT_SCORE);
    if (
      match.score >= WEAK_SCORE &&
      (isPredicted || !isOtherContent(state, transition, match))
    ) {
      matches.push(match);
      if (isPredicted && match.score >= STRONG_SCORE) {
        break;
      }
    }
  }
  await job.yieldIfDue();
  return maxBy(matches, getRank);
}
