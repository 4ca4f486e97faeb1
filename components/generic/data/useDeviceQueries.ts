import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  CaptureAvailability,
  InboxListing,
} from '../../../services/interfaces';
import type {StorageUsage} from '../../../services/projects/projectService';
import {useServices} from './contexts';
import {useProjects} from './useRecords';

// Each query runs when its screen gains focus and when the app returns to the foreground.

/** A broadcast starts and ends in another process, which sends the open app no event. */
const BROADCAST_POLL_INTERVAL_MS = 1500;

export function useInbox(): UseQueryResult<InboxListing> {
  const {imports} = useServices();
  return useQuery({
    queryKey: ['inbox'],
    queryFn: () => imports.listInbox(),
    enabled: useIsFocused(),
    refetchInterval: query =>
      query.state.error ? false : BROADCAST_POLL_INTERVAL_MS,
  });
}

export function useCaptureAvailability(): CaptureAvailability | undefined {
  const {captureService} = useServices().platform;
  return useQuery({
    queryKey: ['captureAvailability'],
    queryFn: () => captureService.getAvailability(),
    enabled: useIsFocused(),
    refetchInterval: BROADCAST_POLL_INTERVAL_MS,
  }).data;
}

/** Also measures again when a project is added, finishes processing or is deleted. */
export function useStorageUsage(): UseQueryResult<StorageUsage> {
  const services = useServices();
  const projects = useProjects();
  const readyCount = projects.filter(({status}) => status === 'ready').length;
  return useQuery({
    queryKey: ['storageUsage', projects.length, readyCount],
    queryFn: () => services.projects.measureStorageUsage(),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
