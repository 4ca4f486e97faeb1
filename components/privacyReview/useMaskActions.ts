import {useTranslation} from 'react-i18next';
import type {Mask, MaskState, MaskStyle, Rect, TimeRange} from '../../models';
import {useAction, useServices, useSnackbar} from '../generic';

/** A failed write appears in the snackbar. */
export type MaskActions = {
  acceptAllSuggestions(): void;
  setGroupState(valueKey: string, state: MaskState): void;
  setMaskState(mask: Mask, state: MaskState): void;
  /** Offers to restyle the value's other appearances. */
  setMaskStyle(mask: Mask, style: MaskStyle): void;
  setMaskRect(mask: Mask, timeMs: number, rect: Rect): void;
  setMaskRange(mask: Mask, range: TimeRange): void;
  /** Offers Undo for a shorter range: a scrub can grab a handle by accident and expose the value. */
  dragMaskRange(mask: Mask, range: TimeRange): void;
  /** Offers Undo. */
  deleteMask(mask: Mask): void;
};

export function useMaskActions(projectId: string): MaskActions {
  const {t} = useTranslation();
  const {privacy, platform, storage} = useServices();
  const {showMessage, showUndo} = useSnackbar();
  const [runEdit] = useAction((edit: () => void) => edit());

  function runDecision(decide: () => void): void {
    platform.haptics.playEffect('selection');
    runEdit(decide);
  }

  return {
    acceptAllSuggestions: () =>
      runDecision(() => privacy.acceptAllSuggestions(projectId)),
    setGroupState: (valueKey, state) =>
      runDecision(() => privacy.setGroupState(projectId, valueKey, state)),
    setMaskState: ({id}, state) =>
      runDecision(() => privacy.setMaskState(projectId, id, state)),
    setMaskStyle: ({id, valueKey}, style) =>
      runEdit(() => {
        privacy.setMaskStyle(projectId, id, style);
        const hasOtherStyle = storage.masks
          .listRecords(projectId)
          .some(mask => mask.valueKey === valueKey && mask.style !== style);
        if (hasOtherStyle) {
          showMessage(t('privacyReview.styleChanged'), {
            label: t('privacyReview.applyToAll'),
            onPress: () =>
              runEdit(() => privacy.setGroupStyle(projectId, valueKey, style)),
          });
        }
      }),
    setMaskRect: ({id}, timeMs, rect) =>
      runEdit(() => privacy.setMaskRect(projectId, id, timeMs, rect)),
    setMaskRange: ({id}, range) =>
      runEdit(() => privacy.setMaskRange(projectId, id, range)),
    dragMaskRange: ({id, startMs, endMs}, range) =>
      runEdit(() => {
        privacy.setMaskRange(projectId, id, range);
        if (range.startMs > startMs || range.endMs < endMs) {
          showUndo(t('privacyReview.maskShortened'), () =>
            runEdit(() =>
              privacy.setMaskRange(projectId, id, {startMs, endMs}),
            ),
          );
        }
      }),
    deleteMask: ({id}) =>
      runEdit(() => {
        const deletedMask = privacy.deleteMask(projectId, id);
        if (deletedMask) {
          showUndo(t('privacyReview.regionDeleted'), () =>
            runEdit(() => privacy.restoreMask(deletedMask)),
          );
        }
      }),
  };
}
