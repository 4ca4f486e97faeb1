import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Screen, useCaptureAvailability, useServices} from '../generic';
import {ActiveBroadcast, ActiveRecording} from './ActiveCapture';
import {RecordSetup} from './RecordSetup';

export function RecordScreen(): ReactElement {
  const recordingState = useStore(useServices().recording.state);
  const availability = useCaptureAvailability();
  if (
    recordingState.phase === 'recording' ||
    recordingState.phase === 'stopping'
  ) {
    return (
      <Screen>
        <ActiveRecording projectId={recordingState.projectId} />
      </Screen>
    );
  }
  if (availability === 'broadcasting') {
    return (
      <Screen>
        <ActiveBroadcast />
      </Screen>
    );
  }
  return <RecordSetup availability={availability} />;
}
