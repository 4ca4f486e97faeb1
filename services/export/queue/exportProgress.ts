import type {StoreApi} from 'zustand/vanilla';
import type {ProgressListener} from '../../interfaces';
import {MIN_PROGRESS_STEP} from '../../jobs/progressStep';

/** One request that is queued or running. Its records tell which format is being written. */
export type ExportProgress = {
  projectId: string;
  exportIds: string[];
  /** 0–1 over all of the request's formats. Never decreases. */
  fraction: number;
};

/** In queue order. */
export type ExportProgressStore = StoreApi<ExportProgress[]>;

export function addProgressEntry(
  store: ExportProgressStore,
  projectId: string,
  exportIds: string[],
): {onProgress: ProgressListener; removeEntry(): void} {
  const isOwnEntry = (entry: ExportProgress): boolean =>
    entry.exportIds === exportIds;
  let reportedFraction = 0;
  store.setState(
    entries => [...entries, {projectId, exportIds, fraction: 0}],
    true,
  );
  return {
    onProgress(fraction) {
      if (fraction === 1 || fraction - reportedFraction >= MIN_PROGRESS_STEP) {
        reportedFraction = fraction;
        store.setState(
          entries =>
            entries.map(entry =>
              isOwnEntry(entry) ? {...entry, fraction} : entry,
            ),
          true,
        );
      }
    },
    removeEntry: () =>
      store.setState(
        entries => entries.filter(entry => !isOwnEntry(entry)),
        true,
      ),
  };
}
