import {countBy, groupBy, sortBy} from 'es-toolkit';
import {FULL_FRAME_RECT, type Mask, type TimedRect} from '../../../models';
import type {ProjectJob} from '../../jobs/projectJob';
import {createId} from '../../storage/createId';
import {
  expandRect,
  getArea,
  intersectRects,
  unionRects,
} from '../../video/rects';
import {containsTime} from '../../video/timeRanges';
import {getPreviewText} from '../detection';
import {compactTrack} from '../tracking/compactTrack';
import type {Appearance} from '../tracking/tracker';
import type {Sighting} from './findSightings';
import {areVariants} from './valueVariants';

/** Keeps grouping linear: a reading is compared with this many of the latest distinct values. */
const COMPARED_VALUE_COUNT = 100;

/** Returns the most frequent reading of the whole value. The others are cut or half typed. */
function selectBestSighting(sightings: Sighting[]): Sighting {
  const countsByKey = countBy(sightings, sighting => sighting.valueKey);
  const longest = sightings.reduce((best, sighting) =>
    sighting.valueKey.length > best.valueKey.length ? sighting : best,
  );
  return sightings.reduce(
    (best, sighting) =>
      countsByKey[sighting.valueKey] > countsByKey[best.valueKey] &&
      areVariants(sighting, longest)
        ? sighting
        : best,
    longest,
  );
}

/** `groupSighting` names the value for all of its appearances. */
async function createMask(
  job: ProjectJob,
  sighting: Sighting,
  groupSighting: Sighting,
  entries: TimedRect[],
): Promise<Mask> {
  const {patternType, rects, margin} = sighting;
  return {
    ...(await compactTrack(job, entries)),
    id: createId(),
    projectId: job.project.id,
    origin: 'auto',
    patternType,
    rect: intersectRects(
      expandRect(rects.reduce(unionRects), margin.x, margin.y),
      FULL_FRAME_RECT,
    ),
    referenceMs: sighting.atMs,
    keyboardTrack: [],
    state: 'suggested',
    style: 'blur',
    isEdited: false,
    matchedText: sighting.matchedText,
    previewText: getPreviewText(patternType, groupSighting.value),
    valueKey: groupSighting.valueKey,
  };
}

function startsUnderMask(mask: Mask, earlierMask: Mask): boolean {
  const [entries, earlierEntries] = [mask, earlierMask].map(({track}) =>
    track.filter(entry => containsTime(entry, mask.startMs)),
  );
  return entries.some(entry =>
    earlierEntries.some(
      other => getArea(intersectRects(entry.rect, other.rect)) > 0,
    ),
  );
}

/** Joins the masks of one value that tracking lost and found again at the same position. */
async function joinInterruptedMasks(
  job: ProjectJob,
  masks: Mask[],
): Promise<Mask[]> {
  const joinedMasks: Mask[] = [];
  let openMasks: Mask[] = [];
  for (const mask of sortBy(masks, ['startMs'])) {
    openMasks = openMasks.filter(({endMs}) => endMs > mask.startMs);
    const earlierMask = openMasks.find(openMask =>
      startsUnderMask(mask, openMask),
    );
    if (earlierMask) {
      Object.assign(
        earlierMask,
        await compactTrack(job, [...earlierMask.track, ...mask.track]),
      );
    } else {
      openMasks.push(mask);
      joinedMasks.push(mask);
    }
    await job.yieldIfDue();
  }
  return joinedMasks;
}

/** Returns one suggestion per appearance, sorted by `startMs`. OCR variants share a `valueKey`. */
export async function buildMasks(
  job: ProjectJob,
  appearances: Appearance<Sighting>[],
): Promise<Mask[]> {
  const groupSightingsByKey = new Map<string, Sighting>();
  const groupSightings: Sighting[] = [];
  const masks: Mask[] = [];
  for (const {sightings, entries} of appearances) {
    const sighting = selectBestSighting(sightings);
    const groupSighting =
      groupSightingsByKey.get(sighting.valueKey) ??
      groupSightings
        .slice(-COMPARED_VALUE_COUNT)
        .find(other => areVariants(other, sighting)) ??
      sighting;
    if (groupSighting === sighting) {
      groupSightings.push(sighting);
    }
    groupSightingsByKey.set(sighting.valueKey, groupSighting);
    masks.push(await createMask(job, sighting, groupSighting, entries));
  }
  const groups: Mask[][] = [];
  for (const valueMasks of Object.values(
    groupBy(masks, mask => mask.valueKey),
  )) {
    groups.push(await joinInterruptedMasks(job, valueMasks));
  }
  return groups.flat().sort((first, second) => first.startMs - second.startMs);
}
