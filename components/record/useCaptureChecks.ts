import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {CaptureCheck} from '../../models';
import {runCaptureChecks} from '../../services/capture/captureChecks';
import type {CaptureAvailability} from '../../services/interfaces';
import {useServices, useSettings} from '../generic';

/** Runs the checks on focus, on return to the foreground, and when narration or `availability` changes. */
export function useCaptureChecks(
  availability: CaptureAvailability | undefined,
): UseQueryResult<CaptureCheck[]> {
  const {platform} = useServices();
  const {isMicrophoneEnabled} = useSettings();
  return useQuery({
    queryKey: ['captureChecks', isMicrophoneEnabled, availability],
    queryFn: () => runCaptureChecks(platform, isMicrophoneEnabled),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
