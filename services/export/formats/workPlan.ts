import {sumBy, uniq} from 'es-toolkit';
import type {ExportFormat} from '../../../models';
import type {ProgressListener} from '../../interfaces';
import type {GuideContent} from '../content/guideContent';
import type {VideoLayoutName} from '../video/videoLayout';

/** A unit of slow work. Formats that are exported together share each one. */
export type WorkItem =
  | VideoLayoutName
  | 'documentImages'
  | 'screenshots'
  | 'pdf'
  | 'archive';

const WORK_ITEMS_BY_FORMAT: Record<ExportFormat, WorkItem[]> = {
  mp4Landscape: ['mp4Landscape'],
  mp4Portrait: ['mp4Portrait'],
  mp4Square: ['mp4Square'],
  html: ['documentImages'],
  pdf: ['documentImages', 'pdf'],
  markdown: ['screenshots'],
  screenshots: ['screenshots'],
  zip: ['sourceAspect', 'documentImages', 'pdf', 'screenshots', 'archive'],
};

/** `cost` is relative to rendering one second of video. `sizeBytes` is a generous estimate. */
type WorkEstimate = {cost: number; sizeBytes: number};

/** Each file exists twice while it is copied, archived or rewritten for fast start. */
const PEAK_SIZE_FACTOR = 2;

function estimateWork(
  item: WorkItem,
  {durationMs, steps}: GuideContent,
): WorkEstimate {
  const secondCount = durationMs / 1000;
  switch (item) {
    case 'documentImages':
      return {cost: 0.6 * steps.length, sizeBytes: 0.3e6 * steps.length};
    case 'screenshots':
      return {cost: 0.5 * steps.length, sizeBytes: 2e6 * steps.length};
    case 'pdf':
      return {cost: 2 + 0.1 * steps.length, sizeBytes: 0.5e6 * steps.length};
    case 'archive':
      return {cost: 0.03 * (secondCount + steps.length), sizeBytes: 0};
    default:
      return {cost: secondCount, sizeBytes: 0.75e6 * secondCount};
  }
}

/** Returns the most storage that exporting `format` takes at any moment. */
export function estimatePeakBytes(
  format: ExportFormat,
  guide: GuideContent,
): number {
  return (
    PEAK_SIZE_FACTOR *
    sumBy(
      WORK_ITEMS_BY_FORMAT[format],
      item => estimateWork(item, guide).sizeBytes,
    )
  );
}

export type WorkTracker = {
  reportProgress(item: WorkItem, fraction: number): void;
  /** Counts the format's work as finished, also after a failure. */
  finishFormat(format: ExportFormat): void;
};

/** Reports one fraction for all of `formats`. It never decreases, even when an item restarts. */
export function createWorkTracker(
  formats: ExportFormat[],
  guide: GuideContent,
  onProgress: ProgressListener,
): WorkTracker {
  const items = uniq(formats.flatMap(format => WORK_ITEMS_BY_FORMAT[format]));
  const fractionsByItem = new Map<WorkItem, number>();
  const getFraction = (item: WorkItem): number =>
    fractionsByItem.get(item) ?? 0;
  const getCost = (item: WorkItem): number => estimateWork(item, guide).cost;

  function reportProgress(changedItem: WorkItem, fraction: number): void {
    fractionsByItem.set(
      changedItem,
      Math.max(fraction, getFraction(changedItem)),
    );
    onProgress(
      sumBy(items, item => getCost(item) * getFraction(item)) /
        sumBy(items, getCost),
    );
  }

  return {
    reportProgress,
    finishFormat: format =>
      WORK_ITEMS_BY_FORMAT[format].forEach(item => reportProgress(item, 1)),
  };
}
