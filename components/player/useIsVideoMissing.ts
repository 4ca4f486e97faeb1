import {useQuery} from '@tanstack/react-query';
import type {Project} from '../../models';
import {useServices} from '../generic';

/** False while the check runs, and while capture or import has not written the file yet. */
export function useIsVideoMissing({id, status, videoPath}: Project): boolean {
  const {projects} = useServices();
  const {data: isAvailable} = useQuery({
    queryKey: ['videoAvailability', id, videoPath, status],
    queryFn: () => projects.isVideoAvailable(id),
    enabled: status !== 'recording' && status !== 'importing',
    gcTime: 0,
  });
  return isAvailable === false;
}
