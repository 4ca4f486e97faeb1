import {useSyncExternalStore} from 'react';
import type {
  Mask,
  Project,
  Settings,
  Step,
  TranscriptSegment,
} from '../../../models';
import type {Storage} from '../../../services/storage';
import {useServices} from './contexts';

/** Renders again when the selected value changes. `selectValue` must not create an object or an array. */
export function useStoredValue<Value>(
  selectValue: (storage: Storage) => Value,
): Value {
  const {storage} = useServices();
  return useSyncExternalStore(storage.subscribe, () => selectValue(storage));
}

export function useProjects(): Project[] {
  return useStoredValue(storage => storage.projects.listProjects());
}

export function useProject(projectId: string): Project | undefined {
  return useStoredValue(storage => storage.projects.findProject(projectId));
}

export function useSteps(projectId: string): Step[] {
  return useStoredValue(storage => storage.steps.listRecords(projectId));
}

export function useMasks(projectId: string): Mask[] {
  return useStoredValue(storage => storage.masks.listRecords(projectId));
}

export function useTranscriptSegments(projectId: string): TranscriptSegment[] {
  return useStoredValue(storage =>
    storage.transcriptSegments.listRecords(projectId),
  );
}

export function useSettings(): Settings {
  return useStoredValue(storage => storage.settings.getSettings());
}
