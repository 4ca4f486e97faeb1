import {AppError} from '../../models';
import NativeAppHost from '../../specs/NativeAppHost';
import {createDirectoryInbox} from '../capture/directoryInbox';
import type {PlatformServices} from '../interfaces';
import {appLifecycle} from './appLifecycle';
import {captureService} from './captureService';
import {deviceInfo} from './deviceInfo';
import {fileSharer} from './fileSharer';
import {createFileSystem} from './fileSystem';
import {frameReader} from './frameReader';
import {haptics} from './haptics';
import {createKeyValueStore} from './keyValueStore';
import {createNotifier} from './notifier';
import {createPdfWriter} from './pdfWriter';
import {permissions} from './permissions';
import {textRecognizer} from './textRecognizer';
import {transcriber} from './transcriber';
import {videoExporter} from './videoExporter';
import {wordingRefiner} from './wordingRefiner';
import {zipWriter} from './zipWriter';

function getInboxDirectory(): string {
  const directory = NativeAppHost.getInboxDirectory();
  if (!directory) {
    throw new AppError(
      'inbox/unavailable',
      'the App Group container is unavailable',
    );
  }
  return directory;
}

export function createDevicePlatform(): PlatformServices {
  const fileSystem = createFileSystem(NativeAppHost.getDataDirectory());
  return {
    appLifecycle,
    broadcastInbox: createDirectoryInbox(fileSystem, getInboxDirectory),
    captureService,
    deviceInfo,
    fileSharer,
    fileSystem,
    frameReader,
    haptics,
    keyValueStore: createKeyValueStore(),
    notifier: createNotifier(),
    pdfWriter: createPdfWriter(fileSystem),
    permissions,
    textRecognizer,
    transcriber,
    videoExporter,
    wordingRefiner,
    zipWriter,
  };
}
