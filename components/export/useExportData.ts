import {useFocusEffect} from '@react-navigation/native';
import {sortBy} from 'es-toolkit';
import {useCallback, useMemo, useSyncExternalStore} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {ExportRecord} from '../../models';
import type {ExportReview} from '../../services/export/exportReview';
import type {ExportProgress} from '../../services/export/queue/exportProgress';
import {useProgressQuery, useServices} from '../generic';

export function useExportReview(projectId: string): ExportReview {
  const {subscribe, getReview} = useServices().exports;
  const getStableReview = useShallow(getReview);
  return useSyncExternalStore(subscribe, () => getStableReview(projectId));
}

/** Newest first. Their files are checked whenever the screen gains focus. */
export function usePastExports(projectId: string): ExportRecord[] {
  const {subscribe, listExports, detectMissingFiles} = useServices().exports;
  const records = useSyncExternalStore(subscribe, () => listExports(projectId));

  useFocusEffect(
    useCallback(() => {
      detectMissingFiles(projectId);
    }, [detectMissingFiles, projectId]),
  );

  return useMemo(() => sortBy(records, ['createdAt']).reverse(), [records]);
}

export function useIsOutdated(record: ExportRecord): boolean {
  const {subscribe, isOutdated} = useServices().exports;
  return useSyncExternalStore(subscribe, () => isOutdated(record));
}

function findProjectProgress(
  entries: ExportProgress[],
  projectId: string,
): ExportProgress | undefined {
  return entries.find(entry => entry.projectId === projectId);
}

/** Undefined unless the project has a queued or running request. */
export function useExportProgress(
  projectId: string,
): ExportProgress | undefined {
  return useProgressQuery(
    'exportProgress',
    useServices().exports.progress,
    projectId,
    findProjectProgress,
  );
}
