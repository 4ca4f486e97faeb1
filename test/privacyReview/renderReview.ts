import {pressButton} from '../support/renderApp';
import {
  renderStoredProject,
  type StoredProjectOptions,
} from '../support/renderStoredProject';

export async function renderReview(options?: StoredProjectOptions) {
  const app = await renderStoredProject(options);
  await pressButton(/Privacy review/);
  await app.waitUntilIdle();
  return app;
}
