import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useStore, type StoreApi} from 'zustand';
import type {JobKind} from '../../../services/jobs/jobRunner';
import type {ProcessingProgress} from '../../../services/processing/progress';
import {useServices} from './contexts';

/** Mirrors the entry `id` of a service's progress store into the query `[queryName, id]`. */
export function useProgressQuery<Progress>(
  queryName: string,
  store: StoreApi<Record<string, Progress | undefined>>,
  id: string,
): Progress | undefined {
  const queryClient = useQueryClient();
  // The wrapper object exists because query data cannot be undefined.
  const {data} = useQuery({
    queryKey: [queryName, id],
    queryFn: skipToken,
    initialData: {progress: store.getState()[id]},
    gcTime: 0,
  });

  useEffect(() => {
    function publishProgress(): void {
      queryClient.setQueryData([queryName, id], {
        progress: store.getState()[id],
      });
    }
    publishProgress();
    return store.subscribe((state, previousState) => {
      if (state[id] !== previousState[id]) {
        publishProgress();
      }
    });
  }, [queryClient, queryName, store, id]);

  return data?.progress;
}

/** Undefined while the project is queued or not processing. */
export function useProcessingProgress(
  projectId: string,
): ProcessingProgress | undefined {
  return useProgressQuery(
    'processingProgress',
    useServices().processing.progress,
    projectId,
  );
}

export function useIsJobRunning(projectId: string, kind: JobKind): boolean {
  return useStore(useServices().jobs.activeJobs, jobs =>
    jobs.some(job => job.projectId === projectId && job.kind === kind),
  );
}

/** True while an in-app recording runs or is being saved. */
export function useIsRecording(): boolean {
  return useStore(
    useServices().recording.state,
    ({phase}) => phase === 'recording' || phase === 'stopping',
  );
}
