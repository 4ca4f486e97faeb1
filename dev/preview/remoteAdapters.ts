import type {Frame} from '../../services/interfaces';
import {getParentDirectory} from '../../services/storage/paths';
import type {DesktopAdapters} from '../desktop';
import type {CallBridge} from './bridgeClient';
import {FILES_ROUTE} from './bridgeProtocol';

/** The desktop adapters, called through the preview server. */
export function createRemoteAdapters(
  callBridge: CallBridge,
  dataDirectory: string,
): DesktopAdapters {
  const bindMethod =
    <Result>(method: string) =>
    (...args: unknown[]): Promise<Result> =>
      callBridge(method, args);

  return {
    fileSystem: {
      dataDirectory,
      getUri: path =>
        FILES_ROUTE +
        encodeURI(path.slice(getParentDirectory(dataDirectory).length)),
      exists: bindMethod('exists'),
      getFileSize: bindMethod('getFileSize'),
      listDirectory: bindMethod('listDirectory'),
      createDirectory: bindMethod('createDirectory'),
      readText: bindMethod('readText'),
      readBase64: bindMethod('readBase64'),
      writeText: bindMethod('writeText'),
      copyFile: bindMethod('copyFile'),
      movePath: bindMethod('movePath'),
      deletePath: bindMethod('deletePath'),
      computeSha256: bindMethod('computeSha256'),
      clearCaches: bindMethod('clearCaches'),
    },
    frameReader: {
      readMetadata: bindMethod('readMetadata'),
      async openStream(videoPath, range) {
        const streamId = await callBridge<string>('openStream', [
          videoPath,
          range,
        ]);
        return {
          async readBatch() {
            const frames = await callBridge<
              (Omit<Frame, 'luma'> & {luma: string})[]
            >('readBatch', [streamId]);
            return frames.map(frame => ({
              ...frame,
              luma: new TextEncoder().encode(frame.luma),
            }));
          },
          close: () => callBridge('closeStream', [streamId]),
        };
      },
    },
    textRecognizer: {recognizeText: bindMethod('recognizeText')},
    videoExporter: {
      renderVideo: (plan, options) =>
        callBridge('renderVideo', [plan], options),
      renderStillImage: bindMethod('renderStillImage'),
      remuxVideo: bindMethod('remuxVideo'),
    },
    pdfWriter: {writePdf: bindMethod('writePdf')},
    zipWriter: {writeZip: bindMethod('writeZip')},
  };
}
