import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import {uniq} from 'es-toolkit';
import Share from 'react-native-share';
import {AppError, toAppError} from '../../models';
import type {FileSharer} from '../interfaces';
import {getFileName} from '../storage/paths';
import {awaitNative} from './callNative';
import {toFileUri} from './fileUri';

const MIME_TYPES_BY_EXTENSION: Record<string, string> = {
  html: 'text/html',
  jpg: 'image/jpeg',
  md: 'text/markdown',
  mp4: 'video/mp4',
  pdf: 'application/pdf',
  png: 'image/png',
  zip: 'application/zip',
};

function getMimeType(path: string): string {
  return MIME_TYPES_BY_EXTENSION[path.slice(path.lastIndexOf('.') + 1)];
}

export const fileSharer: FileSharer = {
  async shareFiles(paths) {
    const mimeTypes = uniq(paths.map(getMimeType));
    const urls = paths.map(toFileUri);
    await awaitNative(
      Share.open({
        // With `urls`, Android lists only the apps that accept several files at once.
        ...(urls.length === 1 ? {url: urls[0]} : {urls}),
        type: mimeTypes.length === 1 ? mimeTypes[0] : '*/*',
        failOnCancel: false,
      }),
      'share/failed',
    );
  },
  async saveFile(path) {
    try {
      const [{error}] = await saveDocuments({
        sourceUris: [toFileUri(path)],
        fileName: getFileName(path),
        mimeType: getMimeType(path),
        // Without `copy`, iOS moves the export out of the app.
        copy: true,
      });
      if (error) {
        throw new AppError('share/failed', error);
      }
      return true;
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return false;
      }
      throw toAppError(error, 'share/failed');
    }
  },
};
