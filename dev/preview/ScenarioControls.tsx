import {capitalize, lowerCase} from 'es-toolkit';
import {useReducer, type ReactElement} from 'react';
import {
  createFakeState,
  FAKE_BEHAVIORS,
  FAKE_SERVICE_NAMES,
  type FakeBehavior,
  type FakeState,
} from '../fakes/fakeState';
import type {PreviewPlatform} from './previewPlatform';

const LOW_FREE_BYTES = 300e6;

export function ScenarioControls({
  preview,
}: {
  preview: PreviewPlatform;
}): ReactElement {
  const {state} = preview;
  const [, forceRender] = useReducer((count: number) => count + 1, 0);

  /** The app reads the device again when it returns to the foreground. */
  function reenterApp(): void {
    preview.setForeground(false);
    preview.setForeground(true);
  }

  function updateState(changes: Partial<FakeState>): void {
    Object.assign(state, changes);
    reenterApp();
    forceRender();
  }

  return (
    <>
      <label>
        Low storage
        <input
          type="checkbox"
          checked={state.freeBytes === LOW_FREE_BYTES}
          onChange={({target}) =>
            updateState({
              freeBytes: target.checked
                ? LOW_FREE_BYTES
                : createFakeState().freeBytes,
            })
          }
        />
      </label>
      <label>
        Microphone denied
        <input
          type="checkbox"
          checked={state.permissions.microphone === 'blocked'}
          onChange={({target}) =>
            updateState({
              permissions: {
                ...state.permissions,
                microphone: target.checked ? 'blocked' : 'granted',
              },
            })
          }
        />
      </label>
      <h2>Data</h2>
      <button onClick={preview.addSampleProjects}>Add sample projects</button>
      <button
        onClick={() => preview.addBroadcast({hasMic: true}).then(reenterApp)}>
        Add a pending broadcast
      </button>
      <button
        onClick={() =>
          preview.addBroadcast({hasSidecar: false}).then(reenterApp)
        }>
        Add an interrupted broadcast
      </button>
      <h2>Services</h2>
      {FAKE_SERVICE_NAMES.map(name => (
        <label key={name}>
          {capitalize(lowerCase(name))}
          <select
            value={state.behaviors[name] ?? 'normal'}
            onChange={({target}) =>
              updateState({
                behaviors: {
                  ...state.behaviors,
                  [name]: target.value as FakeBehavior,
                },
              })
            }>
            {FAKE_BEHAVIORS.map(behavior => (
              <option key={behavior}>{behavior}</option>
            ))}
          </select>
        </label>
      ))}
      {preview.missingPrograms.length > 0 && (
        <p>
          Running on canned fakes. Not on PATH:{' '}
          {preview.missingPrograms.join(', ')}.
        </p>
      )}
    </>
  );
}
