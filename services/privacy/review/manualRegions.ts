import {isEqual} from 'es-toolkit';
import {AppError, type Mask, type Rect} from '../../../models';
import type {ProgressListener} from '../../interfaces';
import type {ProjectJob} from '../../jobs/projectJob';
import type {ServiceContext} from '../../serviceContext';
import {trackRegion} from '../tracking/trackRegion';
import {createManualMask} from './createManualMask';
import {getMaskSeekMs} from './maskRegions';
import type {ScanRunner} from './scanRunner';

export type ManualRegionOperations = {
  /** Adds an accepted mask, drawn at `timeMs`, that stays fixed for the whole recording. */
  addManualRegion(projectId: string, timeMs: number, rect: Rect): Mask;
  /**
   * `true` tracks the content under a manual mask and sets the range to the time for which
   * it shows. `false` fixes the mask at `rect` and cancels that scan. A mask follows its
   * content when `track` is not empty.
   */
  setMaskFollowing(
    projectId: string,
    maskId: string,
    isFollowing: boolean,
  ): Promise<void>;
};

export function createManualRegionOperations(
  {storage}: ServiceContext,
  scanRunner: ScanRunner,
): ManualRegionOperations {
  function findMask(projectId: string, maskId: string): Mask | undefined {
    return storage.masks.listRecords(projectId).find(({id}) => id === maskId);
  }

  /** Starts again when the user moves the mask during the scan. */
  async function trackMask(
    job: ProjectJob,
    mask: Mask,
    onProgress: ProgressListener,
  ): Promise<Partial<Mask>> {
    const region = {rect: mask.rect, referenceMs: getMaskSeekMs(mask)};
    const trackedFields = await trackRegion(job, region, onProgress);
    const currentMask = findMask(mask.projectId, mask.id) ?? mask;
    return isEqual(currentMask.rect, mask.rect)
      ? {...region, ...trackedFields}
      : trackMask(job, currentMask, onProgress);
  }

  return {
    addManualRegion(projectId, timeMs, rect) {
      const project = storage.projects.getProject(projectId);
      const newMask = createManualMask(project, timeMs, rect);
      const masks = storage.masks.listRecords(projectId);
      const duplicateMask = masks.find(mask =>
        isEqual(mask, {...newMask, id: mask.id, valueKey: mask.valueKey}),
      );
      if (duplicateMask) {
        return duplicateMask;
      }
      storage.masks.saveRecords(projectId, [...masks, newMask]);
      return newMask;
    },
    async setMaskFollowing(projectId, maskId, isFollowing) {
      const mask = findMask(projectId, maskId);
      if (!mask) {
        return;
      }
      if (mask.patternType !== 'manual') {
        throw new AppError(
          'input/invalid',
          `patternType must be manual, received ${mask.patternType}`,
        );
      }
      if (!isFollowing) {
        scanRunner.cancelScan(projectId, mask.valueKey);
        storage.masks.updateRecord(projectId, maskId, {track: []});
      } else if (mask.track.length === 0) {
        await scanRunner.runScan({
          projectId,
          kind: 'region',
          valueKey: mask.valueKey,
          computeResult: (job, onProgress) => trackMask(job, mask, onProgress),
          saveResult: changes =>
            storage.masks.updateRecord(projectId, maskId, changes),
        });
      }
    },
  };
}
