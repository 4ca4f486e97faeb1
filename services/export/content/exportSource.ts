import {
  getExportRange,
  hasHighlight,
  type Mask,
  type MaskRegion,
  type OrientationChange,
  type Size,
  type TimeRange,
} from '../../../models';
import type {ProjectJob} from '../../jobs/projectJob';
import {createProjectRedactor} from '../../privacy/redaction/projectRedactor';
import {getMaskRegions} from '../../privacy/review/maskRegions';
import type {Storage} from '../../storage';
import {areRangesOverlapping, containsTime} from '../../video/timeRanges';
import type {FocusTarget} from '../focus/buildCropKeyframes';
import {getPrivacyFingerprint} from '../privacyFingerprint';
import {buildGuideContent, type GuideContent} from './guideContent';

export type ExportOptions = {
  isMaskingEnabled: boolean;
  isSoundIncluded: boolean;
};

/** One trimmed and redacted snapshot of a project. Format writers read nothing else. */
export type ExportSource = {
  videoPath: string;
  frameSize: Size;
  orientationChanges: OrientationChange[];
  range: TimeRange;
  guide: GuideContent;
  focusTargets: FocusTarget[];
  isMaskingEnabled: boolean;
  appliedMasks: Mask[];
  hasSound: boolean;
  mutedRanges: TimeRange[];
  privacyFingerprint: string;
};

/** A highlight that the user placed is in focus too. */
function listFocusTargets(storage: Storage, projectId: string): FocusTarget[] {
  const stepTargets = storage.steps
    .listRecords(projectId)
    .filter(step => step.locked && hasHighlight(step))
    .map(step => ({atMs: step.screenshotAtMs, rect: step.focusRect}));
  return [...storage.focusKeyframes.listRecords(projectId), ...stepTargets];
}

/** Returns the regions to draw at any time in `range`. */
export function listMaskRegions(
  {appliedMasks}: ExportSource,
  range: TimeRange,
): MaskRegion[] {
  return appliedMasks
    .filter(mask => areRangesOverlapping(mask, range))
    .flatMap(getMaskRegions)
    .filter(region => areRangesOverlapping(region, range));
}

/** Reads the current records: `job.project` can predate a wait in the queue. */
export async function readExportSource(
  job: ProjectJob,
  {isMaskingEnabled, isSoundIncluded}: ExportOptions,
): Promise<ExportSource> {
  const {storage} = job;
  const project = storage.projects.getProject(job.project.id);
  const range = getExportRange(project);
  const masks = storage.masks.listRecords(project.id);
  const segments = storage.transcriptSegments.listRecords(project.id);
  const redactor = await createProjectRedactor(
    storage,
    project.id,
    job.yieldIfDue,
  );
  const hasSound = isSoundIncluded && project.hasAudio;
  const mutedRanges =
    isMaskingEnabled && hasSound ? await redactor.getMutedRanges(segments) : [];
  return {
    videoPath: storage.files.resolvePath(project.videoPath),
    frameSize: {width: project.width, height: project.height},
    orientationChanges: project.orientationChanges,
    range,
    guide: await buildGuideContent({...job, project}, redactor),
    focusTargets: listFocusTargets(storage, project.id).filter(target =>
      containsTime(range, target.atMs),
    ),
    isMaskingEnabled,
    appliedMasks: isMaskingEnabled
      ? masks.filter(mask => mask.state === 'accepted')
      : [],
    hasSound,
    mutedRanges: mutedRanges.filter(mutedRange =>
      areRangesOverlapping(mutedRange, range),
    ),
    privacyFingerprint: getPrivacyFingerprint(masks, project.customTerms),
  };
}
