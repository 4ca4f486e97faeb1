import {sortBy, sumBy, uniqBy} from 'es-toolkit';
import {
  AppError,
  isDirectoryFormat,
  toAppError,
  type ExportRecord,
} from '../../models';
import type {FileEntry} from '../interfaces';
import {createSingleFlight} from '../jobs/singleFlight';
import type {ServiceContext} from '../serviceContext';
import {getExportDirectory, getFileName} from '../storage/paths';
import {isUnfinished, type ExportRecords} from './queue/exportRecords';

/** Operations on past exports. A repeated call while the first is in flight joins it. */
export type ExportFiles = {
  /** Marks each done export that has lost a file as failed with `export/file-missing`. */
  detectMissingFiles(projectId: string): Promise<void>;
  /** Opens one share sheet for all files of the exports. Rejects with `export/file-missing` or `share/failed`. */
  shareExports(projectId: string, exportIds: string[]): Promise<void>;
  /** Saves a directory format as one ZIP. Returns false when the user cancels; rejects like `shareExports`. */
  saveExport(projectId: string, exportId: string): Promise<boolean>;
  /** Deletes the files and the record. Does nothing for an export that is unknown, queued or running. */
  deleteExport(projectId: string, exportId: string): Promise<void>;
};

function hasAllFiles(
  {format, sizeBytes}: ExportRecord,
  entries: FileEntry[],
): boolean {
  return isDirectoryFormat(format)
    ? sumBy(entries, entry => entry.sizeBytes) >= sizeBytes
    : entries.length > 0;
}

function throwShareError(error: unknown): never {
  throw toAppError(error, 'share/failed');
}

export function createExportFiles(
  {platform: {fileSharer, zipWriter}, storage: {files}}: ServiceContext,
  records: ExportRecords,
): ExportFiles {
  const runShareOnce = createSingleFlight<void>();
  const runSaveOnce = createSingleFlight<boolean>();

  /** Returns the export's files by name. When one is missing, it fails the export and rejects. */
  async function requireFiles(record: ExportRecord): Promise<FileEntry[]> {
    const {projectId, id, status} = record;
    const entries = await files.listFiles(getExportDirectory(projectId, id));
    if (status === 'done' && hasAllFiles(record, entries)) {
      return sortBy(entries, ['name']);
    }
    const error = new AppError(
      'export/file-missing',
      `export ${id} lacks a file`,
    );
    if (status === 'done') {
      records.markFailed(projectId, [id], error);
    }
    throw error;
  }

  async function saveRecord(record: ExportRecord): Promise<boolean> {
    await requireFiles(record);
    const path = files.resolvePath(record.path);
    if (!isDirectoryFormat(record.format)) {
      return fileSharer.saveFile(path);
    }
    return files.withTemporaryDirectory(async directory => {
      const archivePath = `${directory}/${getFileName(path)}.zip`;
      await zipWriter.writeZip(path, archivePath);
      return fileSharer.saveFile(archivePath);
    });
  }

  return {
    async detectMissingFiles(projectId) {
      const doneRecords = records
        .listRecords(projectId)
        .filter(({status}) => status === 'done');
      await Promise.allSettled(doneRecords.map(requireFiles));
    },
    shareExports: (projectId, exportIds) =>
      runShareOnce(exportIds.join(), async () => {
        const entryLists = await Promise.all(
          exportIds.map(exportId =>
            requireFiles(records.getRecord(projectId, exportId)),
          ),
        );
        // Markdown and screenshots that were exported together hold the same images.
        const entries = uniqBy(
          entryLists.flat(),
          ({name, sizeBytes}) => `${name}/${sizeBytes}`,
        );
        await fileSharer.shareFiles(entries.map(entry => entry.path));
      }).catch(throwShareError),
    saveExport: (projectId, exportId) =>
      runSaveOnce(exportId, async () =>
        saveRecord(records.getRecord(projectId, exportId)),
      ).catch(throwShareError),
    async deleteExport(projectId, exportId) {
      const record = records
        .listRecords(projectId)
        .find(({id}) => id === exportId);
      if (record && !isUnfinished(record)) {
        // In this order, a kill leaves a row with a missing file and never a file without a row.
        await files.deletePath(getExportDirectory(projectId, exportId));
        records.removeRecords(projectId, [exportId]);
      }
    },
  };
}
