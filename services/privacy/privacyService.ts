import type {StoreApi} from 'zustand/vanilla';
import type {Mask, MaskState, MaskStyle, Rect, TimeRange} from '../../models';
import type {ServiceContext} from '../serviceContext';
import {adjustMaskRange} from './review/adjustMaskRange';
import {adjustMaskRect} from './review/adjustMaskRect';
import {
  createCustomTermOperations,
  type CustomTermOperations,
} from './review/customTerms';
import {
  createManualRegionOperations,
  type ManualRegionOperations,
} from './review/manualRegions';
import {createScanRunner, type ActiveScan} from './review/scanRunner';

/**
 * The operations of Privacy Review. Repeating one changes nothing more, and an unknown
 * `maskId` is ignored. A failed write throws and leaves the masks unchanged.
 */
export type PrivacyService = CustomTermOperations &
  ManualRegionOperations & {
    /** The running `addCustomTerm` and `setMaskFollowing` scans of all projects. */
    activeScans: StoreApi<ActiveScan[]>;
    /** The call that started the scan rejects with `job/cancelled`. */
    cancelScan(projectId: string, valueKey: string): void;
    /** Leaves rejected masks rejected. */
    acceptAllSuggestions(projectId: string): void;
    /** Decides every appearance of a value. `suggested` resets the decision. */
    setGroupState(projectId: string, valueKey: string, state: MaskState): void;
    setMaskState(projectId: string, maskId: string, state: MaskState): void;
    setGroupStyle(projectId: string, valueKey: string, style: MaskStyle): void;
    setMaskStyle(projectId: string, maskId: string, style: MaskStyle): void;
    /** `rect` replaces `getMaskBoundsAt(mask, timeMs)`; the whole track changes with it. */
    setMaskRect(
      projectId: string,
      maskId: string,
      timeMs: number,
      rect: Rect,
    ): void;
    /** Limits `range` to the recording and to at least one frame. Extending holds the nearest position. */
    setMaskRange(
      projectId: string,
      maskId: string,
      range: Partial<TimeRange>,
    ): void;
    /** Returns the mask for `restoreMask`, or undefined when it is already deleted. */
    deleteMask(projectId: string, maskId: string): Mask | undefined;
    restoreMask(mask: Mask): void;
  };

/** Selects the masks whose field has the given value. */
type MaskSelector = [field: 'id' | 'valueKey' | 'state', value: string];

export function createPrivacyService(context: ServiceContext): PrivacyService {
  const {storage} = context;
  const scanRunner = createScanRunner(context);

  /** Writes nothing when `updateMask` returns every selected mask unchanged. */
  function updateMasks(
    projectId: string,
    [field, value]: MaskSelector,
    updateMask: (mask: Mask) => Mask,
  ): void {
    const masks = storage.masks.listRecords(projectId);
    const updatedMasks = masks.map(mask =>
      mask[field] === value ? updateMask(mask) : mask,
    );
    if (updatedMasks.some((mask, index) => mask !== masks[index])) {
      storage.masks.saveRecords(projectId, updatedMasks);
    }
  }

  function setState(
    projectId: string,
    selector: MaskSelector,
    state: MaskState,
  ): void {
    updateMasks(projectId, selector, mask =>
      mask.state === state ? mask : {...mask, state},
    );
  }

  function setStyle(
    projectId: string,
    selector: MaskSelector,
    style: MaskStyle,
  ): void {
    updateMasks(projectId, selector, mask =>
      mask.style === style ? mask : {...mask, style},
    );
  }

  return {
    ...createCustomTermOperations(context, scanRunner),
    ...createManualRegionOperations(context, scanRunner),
    activeScans: scanRunner.activeScans,
    cancelScan: scanRunner.cancelScan,
    acceptAllSuggestions: projectId =>
      setState(projectId, ['state', 'suggested'], 'accepted'),
    setGroupState: (projectId, valueKey, state) =>
      setState(projectId, ['valueKey', valueKey], state),
    setMaskState: (projectId, maskId, state) =>
      setState(projectId, ['id', maskId], state),
    setGroupStyle: (projectId, valueKey, style) =>
      setStyle(projectId, ['valueKey', valueKey], style),
    setMaskStyle: (projectId, maskId, style) =>
      setStyle(projectId, ['id', maskId], style),
    setMaskRect: (projectId, maskId, timeMs, rect) =>
      updateMasks(projectId, ['id', maskId], mask =>
        adjustMaskRect(mask, timeMs, rect),
      ),
    setMaskRange(projectId, maskId, range) {
      const {durationMs} = storage.projects.getProject(projectId);
      updateMasks(projectId, ['id', maskId], mask =>
        adjustMaskRange(mask, range, durationMs),
      );
    },
    deleteMask(projectId, maskId) {
      const masks = storage.masks.listRecords(projectId);
      const deletedMask = masks.find(mask => mask.id === maskId);
      if (deletedMask) {
        storage.masks.saveRecords(
          projectId,
          masks.filter(mask => mask !== deletedMask),
        );
        scanRunner.cancelScan(projectId, deletedMask.valueKey);
      }
      return deletedMask;
    },
    restoreMask(mask) {
      const masks = storage.masks.listRecords(mask.projectId);
      if (!masks.some(({id}) => id === mask.id)) {
        storage.masks.saveRecords(mask.projectId, [...masks, mask]);
      }
    },
  };
}
