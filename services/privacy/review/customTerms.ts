import {partition} from 'es-toolkit';
import {AppError, MAX_CUSTOM_TERM_LENGTH, type Mask} from '../../../models';
import {throwIfAborted} from '../../jobs/cancellation';
import {createProjectJob, type ProjectJob} from '../../jobs/projectJob';
import type {ServiceContext} from '../../serviceContext';
import {getComparisonKey, getValueKey} from '../detection';
import {findTermMasks} from '../scan/findTermMasks';
import {mergeRescannedMasks} from './mergeRescannedMasks';
import type {ScanRunner} from './scanRunner';

export type CustomTermOperations = {
  /**
   * Finds every appearance of `term` and resolves with its accepted masks. A term without
   * appearances is stored too, for redaction. Rejects with `input/invalid` unless
   * `isValidCustomTerm(term)`. A failed or cancelled scan stores nothing.
   */
  addCustomTerm(projectId: string, term: string): Promise<Mask[]>;
  /** Removes the term and its masks, and cancels its scan. */
  removeCustomTerm(projectId: string, term: string): void;
};

function normalizeTerm(term: string): string {
  return term.trim().replace(/\s+/g, ' ');
}

/** A term needs a letter or a digit, and at most `MAX_CUSTOM_TERM_LENGTH` characters. */
export function isValidCustomTerm(term: string): boolean {
  return (
    getComparisonKey(term) !== '' &&
    normalizeTerm(term).length <= MAX_CUSTOM_TERM_LENGTH
  );
}

/** Returns the `valueKey` of the term's masks and of its scan. */
export function getTermValueKey(term: string): string {
  return getValueKey('customText', term);
}

export function createCustomTermOperations(
  {storage, jobs}: ServiceContext,
  scanRunner: ScanRunner,
): CustomTermOperations {
  /** Returns the masks with `valueKey`, and the others. */
  function partitionMasks(
    projectId: string,
    valueKey: string,
  ): [Mask[], Mask[]] {
    return partition(
      storage.masks.listRecords(projectId),
      mask => mask.valueKey === valueKey,
    );
  }

  /** The text samples are incomplete until processing ends. */
  async function waitForProcessing({
    project,
    signal,
  }: ProjectJob): Promise<void> {
    const completions = jobs.activeJobs
      .getState()
      .filter(job => job.projectId === project.id && job.kind === 'processing')
      .map(job => job.completion);
    await Promise.race([
      Promise.allSettled(completions),
      new Promise(resolve => signal.addEventListener('abort', resolve)),
    ]);
    throwIfAborted(signal);
  }

  /** Writes the term last, so that an interruption never leaves a stored term without its masks. */
  function saveTerm(projectId: string, term: string, masks: Mask[]): void {
    const valueKey = getTermValueKey(term);
    const [previousMasks, otherMasks] = partitionMasks(projectId, valueKey);
    storage.masks.saveRecords(projectId, [
      ...otherMasks,
      ...mergeRescannedMasks(previousMasks, masks),
    ]);
    const {customTerms} = storage.projects.getProject(projectId);
    if (!customTerms.map(getTermValueKey).includes(valueKey)) {
      storage.projects.updateProject(projectId, {
        customTerms: [...customTerms, term],
      });
    }
  }

  return {
    async addCustomTerm(projectId, typedTerm) {
      const term = normalizeTerm(typedTerm);
      if (!isValidCustomTerm(term)) {
        throw new AppError(
          'input/invalid',
          `term must have a letter or digit and at most ${MAX_CUSTOM_TERM_LENGTH} characters, received length ${term.length}`,
        );
      }
      const valueKey = getTermValueKey(term);
      await scanRunner.runScan({
        projectId,
        kind: 'term',
        valueKey,
        async computeResult(job, onProgress) {
          await waitForProcessing(job);
          const currentJob = createProjectJob(job, projectId, job.signal);
          return findTermMasks(currentJob, term, onProgress);
        },
        saveResult: masks => saveTerm(projectId, term, masks),
      });
      const [termMasks] = partitionMasks(projectId, valueKey);
      return termMasks;
    },
    removeCustomTerm(projectId, term) {
      const valueKey = getTermValueKey(term);
      scanRunner.cancelScan(projectId, valueKey);
      const {customTerms} = storage.projects.getProject(projectId);
      storage.projects.updateProject(projectId, {
        customTerms: customTerms.filter(
          storedTerm => getTermValueKey(storedTerm) !== valueKey,
        ),
      });
      const [, otherMasks] = partitionMasks(projectId, valueKey);
      storage.masks.saveRecords(projectId, otherMasks);
    },
  };
}
