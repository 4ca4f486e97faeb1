import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';
import {Workbench} from './Workbench';

/** Below this width the app fills the window; preview.css has the same breakpoint. */
const MIN_WORKBENCH_WIDTH_PX = 900;

// @gorhom/bottom-sheet calls this method, which react-native-web has only under its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

async function createAppElement(
  parameters: URLSearchParams,
): Promise<ReactElement> {
  const [{default: App}, {previewComponents}, {createPreviewPlatform}] =
    await Promise.all([
      import('../../App'),
      import('./components'),
      import('./previewPlatform'),
    ]);
  const preview = await createPreviewPlatform(
    parameters.get('workspace') ?? 'default',
    JSON.parse(parameters.get('state') ?? '{}'),
  );
  window.preview = preview;
  window.parent.dispatchEvent(new Event('previewready'));
  return <App platform={preview.platform} components={previewComponents} />;
}

async function renderPage(): Promise<void> {
  const parameters = new URLSearchParams(window.location.search);
  const isAppOnly =
    parameters.has('workspace') || window.innerWidth < MIN_WORKBENCH_WIDTH_PX;
  const root = createRoot(document.getElementById('root') as HTMLElement);
  root.render(isAppOnly ? await createAppElement(parameters) : <Workbench />);
}

renderPage();
