import type {Project} from '../../models';
import type {AppPage, AppSetup} from '../browser';

/** One processed, narrated project with `changes` applied. `prepareMoreData` runs afterwards. */
export function createProjectSetup(
  changes?: Partial<Project>,
  prepareMoreData?: AppSetup['prepareData'],
): AppSetup {
  return {
    sampleNames: ['courier-chat-android-narrated'],
    prepareData(workspace) {
      workspace.services.storage.projects.updateProject(
        workspace.projectIds[0],
        {
          title: 'Message your courier',
          isTitleEdited: true,
          ...changes,
        },
      );
      return prepareMoreData?.(workspace);
    },
  };
}

/** Resolves once every tile of the filmstrip has its image. */
export async function waitForFilmstrip({page}: AppPage): Promise<void> {
  const tiles = page.getByTestId('filmstrip-tile');
  await tiles.first().waitFor();
  await tiles
    .filter({hasNot: page.locator('img')})
    .first()
    .waitFor({state: 'detached', timeout: 120000});
}
