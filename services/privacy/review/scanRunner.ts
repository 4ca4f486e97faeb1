import {createStore, type StoreApi} from 'zustand/vanilla';
import type {ProgressListener} from '../../interfaces';
import {throwIfAborted} from '../../jobs/cancellation';
import {MIN_PROGRESS_STEP} from '../../jobs/progressStep';
import type {ProjectJob} from '../../jobs/projectJob';
import {runResumable} from '../../jobs/runResumable';
import type {ServiceContext} from '../../serviceContext';

export type ActiveScan = {
  projectId: string;
  kind: 'term' | 'region';
  /** The `valueKey` of the masks that the scan creates or changes. */
  valueKey: string;
  /** 0–1. */
  fraction: number;
};

type ScanRequest<Result> = Omit<ActiveScan, 'fraction'> & {
  computeResult(job: ProjectJob, onProgress: ProgressListener): Promise<Result>;
  /** Runs inside the job, and never after cancellation. */
  saveResult(result: Result): void;
};

export type ScanRunner = {
  activeScans: StoreApi<ActiveScan[]>;
  /** A request for a `valueKey` that is being scanned joins that scan. */
  runScan<Result>(request: ScanRequest<Result>): Promise<void>;
  cancelScan(projectId: string, valueKey: string): void;
};

type ScanEntry = {scan: ActiveScan; completion: Promise<void>};

export function createScanRunner({platform, jobs}: ServiceContext): ScanRunner {
  const activeScans = createStore<ActiveScan[]>(() => []);
  const entries = new Set<ScanEntry>();

  function publishScans(): void {
    activeScans.setState(
      [...entries].map(entry => entry.scan),
      true,
    );
  }

  function findEntry(
    projectId: string,
    valueKey: string,
  ): ScanEntry | undefined {
    return [...entries].find(
      ({scan}) => scan.projectId === projectId && scan.valueKey === valueKey,
    );
  }

  function deleteEntry(entry: ScanEntry): void {
    entries.delete(entry);
    publishScans();
  }

  function reportProgress(entry: ScanEntry, fraction: number): void {
    if (Math.abs(fraction - entry.scan.fraction) >= MIN_PROGRESS_STEP) {
      entry.scan = {...entry.scan, fraction};
      publishScans();
    }
  }

  return {
    activeScans,
    async runScan({computeResult, saveResult, ...scan}) {
      const entry: ScanEntry = findEntry(scan.projectId, scan.valueKey) ?? {
        scan: {...scan, fraction: 0},
        completion: jobs.runJob(scan.projectId, 'scan', async job => {
          const result = await runResumable(
            platform.appLifecycle,
            job.signal,
            () =>
              computeResult(job, fraction => reportProgress(entry, fraction)),
          );
          throwIfAborted(job.signal);
          saveResult(result);
        }),
      };
      entries.add(entry);
      publishScans();
      await entry.completion.finally(() => deleteEntry(entry));
    },
    cancelScan(projectId, valueKey) {
      const entry = findEntry(projectId, valueKey);
      if (entry) {
        jobs.activeJobs
          .getState()
          .find(job => job.completion === entry.completion)
          ?.controller.abort();
        deleteEntry(entry);
      }
    },
  };
}
