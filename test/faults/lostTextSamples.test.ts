import {getTextSamplesPath} from '../../services/storage/paths';
import {startWithReadyProject} from '../support/services';

async function startWithLostSamples(damage: 'missing' | 'corrupt' = 'missing') {
  const {services, projectId, fakes} = await startWithReadyProject();
  const {fileSystem} = services.platform;
  const path = services.storage.files.resolvePath(
    getTextSamplesPath(projectId),
  );
  if (damage === 'missing') {
    await fileSystem.deletePath(path);
  } else {
    await fileSystem.writeText(
      path,
      (await fileSystem.readText(path)).slice(1),
    );
  }
  services.privacy.acceptAllSuggestions(projectId);
  const exportGuide = () =>
    services.exports.startExport({
      projectId,
      formats: ['html'],
      isMaskingEnabled: true,
      isSoundIncluded: true,
      isUnreviewedConfirmed: false,
    });
  return {services, projectId, fakes, exportGuide};
}

it.each(['missing', 'corrupt'] as const)(
  'fails an export when the samples are %s',
  async damage => {
    const {exportGuide} = await startWithLostSamples(damage);

    expect(await exportGuide()).toMatchObject([
      {status: 'failed', errorCode: 'recognition/failed'},
    ]);
  },
);

it('leaves the title out of the notification', async () => {
  const {exportGuide, fakes} = await startWithLostSamples();

  await exportGuide();

  expect(fakes.calls.notifications.at(-1)).toMatchObject({
    body: '',
    target: {screen: 'export'},
  });
});

it('rejects a custom term instead of finding no appearance', async () => {
  const {services, projectId} = await startWithLostSamples();

  await expect(
    services.privacy.addCustomTerm(projectId, 'Billing'),
  ).rejects.toMatchObject({code: 'recognition/failed'});
});

it('fails the project, so that it offers Retry', async () => {
  const {services, projectId, exportGuide} = await startWithLostSamples();

  await exportGuide();

  expect(services.storage.projects.getProject(projectId).status).toBe('failed');
});

it('exports again after Retry', async () => {
  const {services, projectId, exportGuide} = await startWithLostSamples();
  await exportGuide();

  await services.processing.startProcessing(projectId);

  expect(await exportGuide()).toMatchObject([{status: 'done'}]);
});
