import {act, screen} from '@testing-library/react-native';
import type {ExportRequest} from '../../services/export/exportReview';
import {createStep, PROJECT_ID} from '../support/records';
import {pressButton} from '../support/renderApp';
import {
  renderStoredProject,
  type StoredProjectOptions,
} from '../support/renderStoredProject';

export const EXPORT_BUTTON_NAME = /^Export \d files?$/;

/** Opens Export for a stored project that has one step and no mask. */
export async function renderExport(options?: StoredProjectOptions) {
  const app = await renderStoredProject({steps: [createStep()], ...options});
  const {services, fakes, waitUntilIdle} = app;
  await pressButton('Export');
  await waitUntilIdle();

  async function pressAndWait(name: string | RegExp) {
    await pressButton(name);
    await waitUntilIdle();
  }

  return {
    ...app,
    /** Presses a button and waits for the export that it starts, if any. */
    pressAndWait,
    listExports: () => services.exports.listExports(PROJECT_ID),
    /** Adds a past export without the screen's reaction to a completed one. */
    async addPastExport(request?: Partial<ExportRequest>) {
      act(() => fakes.setForeground(false));
      const [record] = await act(() =>
        services.exports.startExport({
          projectId: PROJECT_ID,
          formats: ['mp4Square'],
          isMaskingEnabled: true,
          isSoundIncluded: true,
          isUnreviewedConfirmed: true,
          ...request,
        }),
      );
      await act(async () => fakes.setForeground(true));
      return {...record, path: services.storage.files.resolvePath(record.path)};
    },
    /** Resolves while the video renders, with a function that lets it end. */
    async startSlowExport() {
      fakes.state.behaviors.videoExporter = 'slow';
      fakes.state.slowDelayMs = Infinity;
      await pressButton(EXPORT_BUTTON_NAME);
      await screen.findByText('Exporting…');
      return async () => {
        fakes.state.behaviors.videoExporter = 'normal';
        await waitUntilIdle();
      };
    },
  };
}
