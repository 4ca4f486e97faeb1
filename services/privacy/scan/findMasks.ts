import type {Mask, PatternType, TextSample} from '../../../models';
import type {ProjectJob} from '../../jobs/projectJob';
import {createId} from '../../storage/createId';
import {getPreviewText, getValueKey} from '../detection';

const TIME_PADDING_MS = 250;

type FindMatches = (
  text: string,
) => {
  patternType: Exclude<PatternType, 'manual'>;
  start: number;
  end: number;
}[];

export function findMasks(
  {project}: ProjectJob,
  samples: TextSample[],
  findMatches: FindMatches,
): Mask[] {
  const masks: Mask[] = [];
  for (const sample of samples) {
    const startMs = Math.max(0, sample.startMs - TIME_PADDING_MS);
    const endMs = Math.min(project.durationMs, sample.endMs + TIME_PADDING_MS);
    for (const {text, rect} of sample.lines) {
      for (const {patternType, start, end} of findMatches(text)) {
        const matchedText = text.slice(start, end);
        const valueKey = getValueKey(patternType, matchedText);
        const openMask = masks.find(
          mask =>
            mask.valueKey === valueKey &&
            mask.endMs >= startMs &&
            mask.rect.y === rect.y,
        );
        if (openMask) {
          openMask.endMs = endMs;
          continue;
        }
        masks.push({
          id: createId(),
          projectId: project.id,
          origin: 'auto',
          patternType,
          rect,
          startMs,
          endMs,
          referenceMs: sample.atMs,
          track: [],
          keyboardTrack: [],
          state: 'suggested',
          style: 'blur',
          isEdited: false,
          matchedText,
          previewText: getPreviewText(patternType, matchedText),
          valueKey,
        });
      }
    }
  }
  return masks;
}
