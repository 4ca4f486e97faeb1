import {maxBy, sumBy} from 'es-toolkit';
import type {Frame} from '../../interfaces';
import type {ProjectJob} from '../../jobs/projectJob';
import {getArea, intersectRects} from '../../video/rects';
import {
  findBestMatch,
  getDistance,
  predictPlacements,
  searchPlacements,
  STRONG_SCORE,
  type ContentState,
} from './candidates';
import {compareTemplate, type Match} from './compareTemplate';
import {isPlainBox} from './isPlainBox';
import {EXACT_SCORE} from './searchTemplate';
import {getPlacedBox, type Placement} from './template';
import type {Transition} from './transition';

/** A part has fewer pixels than the whole, so it reaches a higher score by chance. */
export const PART_SCORE = 0.9;
/** The rounding of a prediction. */
const MAX_WEAK_OFFSET_PX = 0.5;
/** Separates a character, with a space and a caret, from a change of the whole value. */
const MAX_CHARACTER_CHANGE_PX = 16;

export type Location = {placement: Placement; isCertain: boolean};

function findBestPartMatch(
  {template, features}: ContentState,
  frame: Frame,
  placements: Placement[],
): Match | undefined {
  return maxBy(
    placements.flatMap(placement =>
      features.parts.map(part =>
        compareTemplate(template, frame, placement, part),
      ),
    ),
    ({score}) => score,
  );
}

/** Returns true when all but a character of the content is unchanged, as while it is typed or deleted. */
function isCharacterEdit(
  {template, placement}: ContentState,
  {changedRects}: Transition,
): boolean {
  const box = getPlacedBox(template, placement);
  const touchingRects = changedRects.filter(
    rect => getArea(intersectRects(rect, box)) > 0,
  );
  return sumBy(touchingRects, rect => rect.w) <= MAX_CHARACTER_CHANGE_PX;
}

/**
 * Returns where any part of the content is in `transition.to`. The frame's motion candidates
 * are tried first, and the costly search only when they fail. Content that `isLost` is not
 * searched, and only a clear match finds it again.
 */
export async function locateContent(
  job: ProjectJob,
  state: ContentState,
  transition: Transition,
  isLost: boolean,
): Promise<Location | undefined> {
  const predictions = predictPlacements(state, transition);
  const predictedMatch = await findBestMatch(
    job,
    state,
    transition,
    predictions,
  );
  if (predictedMatch && predictedMatch.score >= STRONG_SCORE) {
    return {placement: predictedMatch.placement, isCertain: true};
  }
  const partMatch = findBestPartMatch(
    state,
    transition.to,
    isLost ? [state.matchedPlacement] : predictions,
  );
  if (
    partMatch?.placement === state.matchedPlacement &&
    partMatch.score >= EXACT_SCORE
  ) {
    return {placement: partMatch.placement, isCertain: true};
  }
  if (isLost) {
    return undefined;
  }
  if (isCharacterEdit(state, transition)) {
    return isPlainBox(
      transition.to,
      getPlacedBox(state.template, state.placement),
    )
      ? undefined
      : {placement: state.placement, isCertain: true};
  }
  await job.yieldIfDue();
  const searchedPlacements = searchPlacements(state, transition.to);
  await job.yieldIfDue();
  const searchedMatch = await findBestMatch(
    job,
    state,
    transition,
    searchedPlacements,
  );
  if (searchedMatch && searchedMatch.score >= STRONG_SCORE) {
    return {placement: searchedMatch.placement, isCertain: true};
  }
  if (partMatch && partMatch.score >= PART_SCORE) {
    return {placement: partMatch.placement, isCertain: false};
  }
  // Refinement reaches a weak score on any paragraph, so a weak match counts only as predicted.
  return predictedMatch &&
    predictions.some(
      placement =>
        getDistance(placement, predictedMatch.placement) <= MAX_WEAK_OFFSET_PX,
    )
    ? {placement: predictedMatch.placement, isCertain: false}
    : undefined;
}
