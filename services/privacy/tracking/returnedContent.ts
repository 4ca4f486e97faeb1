import {inRange, maxBy, range, windowed} from 'es-toolkit';
import type {Rect} from '../../../models';
import {CELL_SIZE_PX} from '../../frames/cellGrid';
import type {Frame} from '../../interfaces';
import {getCenter, toPixelRect, unionRects} from '../../video/rects';
import {compareTemplate, type Match} from './compareTemplate';
import type {FrameUpdate} from './frameUpdates';
import {PART_SCORE} from './locateContent';
import type {Placement} from './template';
import type {Trace} from './trace';
import {transposeFrame, transposeRect} from './transition';

/** The last updates of a scroll move less than a pixel, and can leave a clipped line unchanged. */
const MEASURED_UPDATE_COUNT = 8;
/** Separates a strip of a line that identifies it from one that matches other text by chance. */
const STRIP_ROW_COUNT = 3;
/** Separates the same content, even under a scrim, from other text that correlates with it. */
const CONTRAST_RANGE = {min: 0.4, max: 1.5};

/** Returns the normalized bounds of the last view that `updates` scroll across its lines. */
export function findScrollBounds(
  updates: FrameUpdate[],
  isSideways: boolean,
): Rect | undefined {
  const axis = isSideways ? 'dx' : 'dy';
  const rects = updates
    .filter(({motions}) => motions.length > 0 && motions[0][axis] !== 0)
    .slice(-MEASURED_UPDATE_COUNT)
    .flatMap(update => update.changedRects);
  return rects.length > 0 ? rects.reduce(unionRects) : undefined;
}

/** Returns each run of `STRIP_ROW_COUNT` template rows, from top to bottom. */
function listStrips({features}: Trace): Rect[] {
  return windowed(features.rows, STRIP_ROW_COUNT).map(rows =>
    rows.reduce(unionRects),
  );
}

/** Compares the strip that enters first, at each half pixel of the edge of `box` that the content left by. */
function compareAtEdge(
  trace: Trace,
  sampledPlacement: Placement,
  frame: Frame,
  box: Rect,
): Match[] {
  const {template, matchedPlacement} = trace;
  const isTopEdge = matchedPlacement.y < getCenter(box).y;
  const edgeY = isTopEdge ? box.y : box.y + box.h - CELL_SIZE_PX;
  const strip = listStrips(trace).at(isTopEdge ? -1 : 0);
  return range(2 * (template.box.h + CELL_SIZE_PX)).map(index => {
    const y = edgeY - template.box.h + index / 2;
    return compareTemplate(template, frame, {...sampledPlacement, y}, strip);
  });
}

/**
 * Returns where `frame` shows the content of an ended `trace` again, even if it is too clipped
 * for OCR: at `sampledPlacement`, or at an edge of `scrollBounds`.
 */
export function findReturnedPlacement(
  trace: Trace,
  sampledPlacement: Placement,
  frame: Frame,
  scrollBounds: Rect | undefined,
): Placement | undefined {
  const {isSideways} = trace.target;
  const uprightFrame = isSideways ? transposeFrame(frame) : frame;
  const matches = listStrips(trace).map(strip =>
    compareTemplate(trace.template, uprightFrame, sampledPlacement, strip),
  );
  if (scrollBounds) {
    const box = toPixelRect(
      isSideways ? transposeRect(scrollBounds) : scrollBounds,
      uprightFrame,
    );
    matches.push(...compareAtEdge(trace, sampledPlacement, uprightFrame, box));
  }
  return maxBy(
    matches.filter(
      ({score, contrast}) =>
        score >= PART_SCORE &&
        inRange(contrast, CONTRAST_RANGE.min, CONTRAST_RANGE.max),
    ),
    ({score}) => score,
  )?.placement;
}
