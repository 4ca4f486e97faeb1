import type {StoreApi} from 'zustand/vanilla';
import {createFakePlatform, type FakePlatformOptions} from '../../dev/fakes';
import {startServices, type AppServices} from '../../services';

export async function startTestServices(options?: FakePlatformOptions) {
  const fakes = createFakePlatform(options);
  return {fakes, services: await startServices(fakes.platform)};
}

/** Records in the app and returns the project id while processing still runs. */
export async function recordProject(services: AppServices) {
  await services.recording.startRecording();
  const state = services.recording.state.getState();
  if (state.phase !== 'recording') {
    throw new Error(`phase must be recording, received ${state.phase}`);
  }
  await services.recording.stopRecording();
  return state.projectId;
}

/** Starts the services with the canned, narrated recording processed. */
export async function startWithReadyProject(options?: FakePlatformOptions) {
  const {fakes, services} = await startTestServices(options);
  services.storage.settings.updateSettings({isMicrophoneEnabled: true});
  const projectId = await recordProject(services);
  await services.jobs.waitUntilIdle();
  return {fakes, services, projectId};
}

/** Resolves once the state of `store` satisfies `predicate`. */
export function waitUntil<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
) {
  return new Promise<void>(resolve => {
    const checkState = (state: State) => predicate(state) && resolve();
    store.subscribe(checkState);
    checkState(store.getState());
  });
}
