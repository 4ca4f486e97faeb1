import {AppError} from '../../../models';
import type {ServiceContext} from '../../serviceContext';
import {EXPORTS_DIRECTORY, getExportDirectory} from '../../storage/paths';
import {isUnfinished, type ExportRecords} from './exportRecords';

/** They do not restart by themselves: the user's answers to the review prompts are not stored. */
async function failUnfinishedExports(
  {storage}: ServiceContext,
  records: ExportRecords,
): Promise<void> {
  for (const projectId of await records.listUnfinishedProjectIds()) {
    const exportIds = records
      .listRecords(projectId)
      .filter(isUnfinished)
      .map(({id}) => id);
    await Promise.allSettled(
      exportIds.map(exportId =>
        storage.files.deletePath(getExportDirectory(projectId, exportId)),
      ),
    );
    records.markFailed(
      projectId,
      exportIds,
      new AppError('job/interrupted', 'the process ended during the export'),
    );
  }
}

async function deleteOrphanDirectories({
  platform: {fileSystem},
  storage: {projects, files},
}: ServiceContext): Promise<void> {
  const entries = await fileSystem.listDirectory(
    files.resolvePath(EXPORTS_DIRECTORY),
  );
  for (const {name, path} of entries) {
    if (
      !projects.findProject(name) &&
      !projects.listCorruptProjectIds().includes(name)
    ) {
      await fileSystem.deletePath(path);
    }
  }
}

/** Never rejects: the next launch repeats whatever failed. */
export async function recoverExports(
  context: ServiceContext,
  records: ExportRecords,
): Promise<void> {
  await Promise.allSettled([
    failUnfinishedExports(context, records),
    deleteOrphanDirectories(context),
  ]);
}
