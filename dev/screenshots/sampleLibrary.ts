import type {AppSetup} from '../browser';

const HOUR_MS = 60 * 60 * 1000;

const PROJECTS = [
  {
    sampleName: 'courier-chat-android-narrated',
    title: 'Message your courier',
    ageMs: 0,
  },
  {
    sampleName: 'shop-checkout-android',
    title: 'Pay for an order',
    ageMs: 22.6 * HOUR_MS,
  },
  {
    sampleName: 'bank-account-ios',
    title: 'Find your account details',
    ageMs: 110.3 * HOUR_MS,
  },
];

/** Three processed projects of different ages. `prepareMoreData` runs after they are named. */
export function createLibrarySetup(
  prepareMoreData?: AppSetup['prepareData'],
): AppSetup {
  return {
    sampleNames: PROJECTS.map(project => project.sampleName),
    prepareData(workspace) {
      PROJECTS.forEach(({title, ageMs}, index) =>
        workspace.services.storage.projects.updateProject(
          workspace.projectIds[index],
          {
            title,
            isTitleEdited: true,
            createdAt: new Date(Date.now() - ageMs).toISOString(),
          },
        ),
      );
      workspace.services.privacy.acceptAllSuggestions(workspace.projectIds[2]);
      return prepareMoreData?.(workspace);
    },
  };
}
