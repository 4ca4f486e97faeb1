import type {Interaction, Point, Rect, ScrollDirection} from '../../models';
import {createId} from '../storage/createId';
import type {Action} from './action';
import {fromViewportRect} from './viewport';

function getDirection(offset: Point): ScrollDirection {
  if (offset.x !== 0) {
    return offset.x < 0 ? 'right' : 'left';
  }
  return offset.y < 0 ? 'down' : 'up';
}

/** Converts an action from viewport pixels to the stored record, in frame coordinates. */
export function toInteraction(action: Action, projectId: string): Interaction {
  const {kind, viewport, confidence, offset, isReturn} = action;
  const toFrameRect = (rect?: Rect): Rect | undefined =>
    rect && fromViewportRect(rect, viewport);
  const {x, y} = fromViewportRect({...action.point, w: 0, h: 0}, viewport);
  return {
    id: createId(),
    projectId,
    atMs: action.startMs,
    endMs: action.endMs,
    kind,
    x,
    y,
    confidence,
    targetRect: toFrameRect(action.targetRect),
    keyboardRect: toFrameRect(action.keyboardRect),
    typedRect: toFrameRect(action.typedRect),
    direction: offset && getDirection(offset),
    isReturn,
  };
}
