import {clamp} from 'es-toolkit';
import type {Mask, Project, Rect} from '../../../models';
import {createId} from '../../storage/createId';
import {snapToFrame} from '../../video/clock';
import {validateMaskRect} from './adjustMaskRect';

/** Returns an accepted, fixed mask. It spans the recording, since its content may show at any time. */
export function createManualMask(
  project: Project,
  timeMs: number,
  rect: Rect,
): Mask {
  validateMaskRect(rect);
  const id = createId();
  return {
    id,
    projectId: project.id,
    origin: 'manual',
    patternType: 'manual',
    rect,
    startMs: 0,
    endMs: project.durationMs,
    referenceMs: snapToFrame(clamp(timeMs, 0, project.durationMs - 1)),
    track: [],
    keyboardTrack: [],
    state: 'accepted',
    style: 'blur',
    isEdited: false,
    matchedText: '',
    previewText: '',
    valueKey: `manual:${id}`,
  };
}
