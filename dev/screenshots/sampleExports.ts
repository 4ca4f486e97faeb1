import type {ExportRecord} from '../../models';
import {getPrivacyFingerprint} from '../../services/export/privacyFingerprint';
import {createId} from '../../services/storage/createId';
import {getExportDirectory} from '../../services/storage/paths';
import type {AppSetup} from '../browser';
import {createProjectSetup} from './sampleProject';

const EXPORT_INTERVAL_MS = 7 * 60 * 1000;

/** Newest first. */
const SAMPLE_EXPORTS: Partial<ExportRecord>[] = [
  {format: 'zip', sizeBytes: 14.2e6},
  {format: 'mp4Square', status: 'failed', errorCode: 'export/storage-full'},
  {format: 'pdf', sizeBytes: 1.3e6, privacyFingerprint: 'outdated'},
  {format: 'mp4Landscape', sizeBytes: 9.8e6, masksApplied: false},
  {format: 'markdown', sizeBytes: 840e3},
  {format: 'html', status: 'failed', errorCode: 'export/file-missing'},
];

/** A reviewed project with one past export in each state. `prepareMoreData` runs afterwards. */
export function createPastExportsSetup(
  prepareMoreData?: AppSetup['prepareData'],
): AppSetup {
  return createProjectSetup({}, async workspace => {
    const {storage, privacy, platform} = workspace.services;
    const [projectId] = workspace.projectIds;
    privacy.acceptAllSuggestions(projectId);
    const records = SAMPLE_EXPORTS.map((changes, index): ExportRecord => {
      const id = createId();
      return {
        id,
        projectId,
        format: 'zip',
        path: `${getExportDirectory(projectId, id)}/sample`,
        sizeBytes: 0,
        masksApplied: true,
        isSoundIncluded: true,
        privacyFingerprint: getPrivacyFingerprint(
          storage.masks.listRecords(projectId),
          [],
        ),
        createdAt: new Date(
          Date.now() - index * EXPORT_INTERVAL_MS,
        ).toISOString(),
        status: 'done',
        ...changes,
      };
    });
    for (const {id, path, sizeBytes} of records.filter(
      ({status}) => status === 'done',
    )) {
      await platform.fileSystem.createDirectory(
        storage.files.resolvePath(getExportDirectory(projectId, id)),
      );
      await platform.fileSystem.writeText(
        storage.files.resolvePath(path),
        ' '.repeat(sizeBytes),
      );
    }
    storage.exports.saveRecords(projectId, records);
    return prepareMoreData?.(workspace);
  });
}
