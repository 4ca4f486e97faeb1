import type {FileSharer, FileSystem} from '../../services/interfaces';
import {getFileName} from '../../services/storage/paths';

/** Sharing and saving both download the file. */
export function createDownloadSharer(fileSystem: FileSystem): FileSharer {
  async function downloadFile(path: string): Promise<boolean> {
    const response = await fetch(
      `data:application/octet-stream;base64,${await fileSystem.readBase64(
        path,
      )}`,
    );
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = getFileName(path);
    link.click();
    return true;
  }

  return {
    saveFile: downloadFile,
    async shareFiles(paths) {
      for (const path of paths) {
        await downloadFile(path);
      }
    },
  };
}
