import {useEffect} from 'react';
import {useOpenTab, useRootNavigation, useServices} from '../generic';

/** Opens the new project when an in-app recording ends, or Record, which explains a failure. */
export function useRecordingOutcomeRouting(): void {
  const {recording} = useServices();
  const navigation = useRootNavigation();
  const openTab = useOpenTab();

  useEffect(
    () =>
      recording.state.subscribe(state => {
        const outcome = state.phase === 'idle' ? state.outcome : undefined;
        if (outcome?.kind === 'saved') {
          navigation.navigate(
            'ProjectDetail',
            {projectId: outcome.projectId},
            {pop: true},
          );
        } else if (outcome?.kind === 'failed') {
          openTab('Record');
        }
      }),
    [recording, navigation, openTab],
  );
}
