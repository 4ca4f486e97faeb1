import {
  FULL_FRAME_RECT,
  type FocusKeyframe,
  type Interaction,
  type Project,
  type Rect,
} from '../../../models';
import {createId} from '../../storage/createId';
import {expandRect, intersectRects, unionRects} from '../../video/rects';

/** The context kept around a touch point, as a fraction of the frame's short side. */
const POINT_MARGIN = 0.12;

/** The context kept around a control, in the same unit. */
const CONTROL_MARGIN = 0.03;

function getFocusRect(project: Project, interaction: Interaction): Rect {
  const {kind, x, y, targetRect} = interaction;
  if (kind === 'screenChange') {
    // The action that caused it left no visible trace, so it can be anywhere.
    return FULL_FRAME_RECT;
  }
  const shortSidePx = Math.min(project.width, project.height);
  const addMargin = (rect: Rect, margin: number): Rect =>
    expandRect(
      rect,
      (margin * shortSidePx) / project.width,
      (margin * shortSidePx) / project.height,
    );
  const pointRect = addMargin({x, y, w: 0, h: 0}, POINT_MARGIN);
  return intersectRects(
    targetRect
      ? unionRects(pointRect, addMargin(targetRect, CONTROL_MARGIN))
      : pointRect,
    FULL_FRAME_RECT,
  );
}

/** A field stays in focus while it is typed into. */
function getFocusTimesMs({kind, atMs, endMs}: Interaction): number[] {
  return kind === 'textEntry' ? [atMs, endMs] : [atMs];
}

/** Returns the areas that an exported video must show, sorted by `atMs`. */
export function buildFocusKeyframes(
  project: Project,
  interactions: Interaction[],
): FocusKeyframe[] {
  return interactions
    .flatMap(interaction =>
      getFocusTimesMs(interaction).map(atMs => ({
        id: createId(),
        projectId: project.id,
        atMs,
        rect: getFocusRect(project, interaction),
      })),
    )
    .sort((first, second) => first.atMs - second.atMs);
}
