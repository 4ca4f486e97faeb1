import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useStore, type StoreApi} from 'zustand';
import type {JobKind} from '../../../services/jobs/jobRunner';
import type {ProcessingProgress} from '../../../services/processing/progress';
import {useServices} from './contexts';

/** Mirrors one item's progress in a service's store into the query `[queryName, id]`. */
export function useProgressQuery<State, Progress>(
  queryName: string,
  store: StoreApi<State>,
  id: string,
  selectProgress: (state: State, id: string) => Progress | undefined,
): Progress | undefined {
  const queryClient = useQueryClient();
  // The wrapper object exists because query data cannot be undefined.
  const {data} = useQuery({
    queryKey: [queryName, id],
    queryFn: skipToken,
    initialData: {progress: selectProgress(store.getState(), id)},
    gcTime: 0,
  });

  useEffect(() => {
    function publishProgress(state: State): void {
      queryClient.setQueryData([queryName, id], {
        progress: selectProgress(state, id),
      });
    }
    publishProgress(store.getState());
    return store.subscribe(publishProgress);
  }, [queryClient, queryName, store, id, selectProgress]);

  return data?.progress;
}

function selectProjectProgress(
  progressByProjectId: Record<string, ProcessingProgress | undefined>,
  projectId: string,
): ProcessingProgress | undefined {
  return progressByProjectId[projectId];
}

/** Undefined while the project is queued or not processing. */
export function useProcessingProgress(
  projectId: string,
): ProcessingProgress | undefined {
  return useProgressQuery(
    'processingProgress',
    useServices().processing.progress,
    projectId,
    selectProjectProgress,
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
