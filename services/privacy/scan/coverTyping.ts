import type {Interaction, Mask, Rect, TimedRect} from '../../../models';
import type {ProjectJob} from '../../jobs/projectJob';
import {getArea, intersectRects, unionRects} from '../../video/rects';
import {areRangesOverlapping} from '../../video/timeRanges';
import {compactTrack} from '../tracking/compactTrack';
import {TIME_PADDING_MS} from '../tracking/trace';

/** The shared area that separates a value in a field from one on the neighbouring line. */
const MIN_FIELD_OVERLAP_RATIO = 0.4;

/** Separates a value in the field from one that crosses it in a transition. */
const MIN_RESTING_MS = 80;
/** How long a key's highlight can show before or after its character. */
const KEY_HIGHLIGHT_MS = 150;

function isInField(rect: Rect, fieldRect: Rect): boolean {
  return (
    getArea(intersectRects(rect, fieldRect)) >
    MIN_FIELD_OVERLAP_RATIO * Math.min(getArea(rect), getArea(fieldRect))
  );
}

/**
 * Extends the mask of a typed value back to the first key, and covers the keyboard, whose
 * highlights spell the value. The first characters are too few to match by their pixels.
 */
async function coverTyping(
  job: ProjectJob,
  mask: Mask,
  textEntries: Interaction[],
): Promise<Mask> {
  const fieldEntries: TimedRect[] = [];
  const keyboardEntries: TimedRect[] = [];
  for (const {
    atMs,
    endMs,
    targetRect,
    typedRect = targetRect,
    keyboardRect,
  } of textEntries) {
    const range = {startMs: atMs, endMs};
    if (!typedRect || !areRangesOverlapping(mask, range)) {
      continue;
    }
    const firstEntry = mask.track.find(
      entry =>
        areRangesOverlapping(entry, range) &&
        entry.endMs - entry.startMs >= MIN_RESTING_MS &&
        isInField(entry.rect, typedRect),
    );
    if (firstEntry) {
      // Text that is centred, formatted or scrolled moves with each key, but stays in `typedRect`.
      fieldEntries.push({
        startMs: atMs - TIME_PADDING_MS,
        endMs,
        rect: unionRects(firstEntry.rect, typedRect),
      });
    }
    if (firstEntry && keyboardRect) {
      keyboardEntries.push({
        startMs: atMs - KEY_HIGHLIGHT_MS,
        endMs: endMs + KEY_HIGHLIGHT_MS,
        rect: keyboardRect,
      });
    }
  }
  if (fieldEntries.length === 0) {
    return mask;
  }
  return {
    ...mask,
    ...(await compactTrack(job, [...mask.track, ...fieldEntries])),
    keyboardTrack: (await compactTrack(job, keyboardEntries)).track,
  };
}

export async function coverTypedValues(
  job: ProjectJob,
  masks: Mask[],
  interactions: Interaction[],
): Promise<Mask[]> {
  const textEntries = interactions.filter(({kind}) => kind === 'textEntry');
  const coveredMasks: Mask[] = [];
  for (const mask of masks) {
    coveredMasks.push(await coverTyping(job, mask, textEntries));
    await job.yieldIfDue();
  }
  return coveredMasks;
}
