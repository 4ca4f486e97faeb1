import type {PlatformServices} from '../../services/interfaces';
import {
  createFakePlatform,
  type FakePlatform,
  type FakePlatformOptions,
} from '../fakes';
import {createDesktopFileSystem} from './fileSystem';
import {desktopFrameReader} from './frameReader';
import {desktopPdfWriter} from './pdfWriter';
import {desktopTextRecognizer} from './textRecognizer';
import {desktopVideoExporter} from './videoExporter';
import {desktopZipWriter} from './zipWriter';

export type DesktopAdapters = Pick<
  PlatformServices,
  | 'fileSystem'
  | 'frameReader'
  | 'textRecognizer'
  | 'videoExporter'
  | 'pdfWriter'
  | 'zipWriter'
>;

export function createDesktopAdapters(dataDirectory: string): DesktopAdapters {
  return {
    fileSystem: createDesktopFileSystem(dataDirectory),
    frameReader: desktopFrameReader,
    textRecognizer: desktopTextRecognizer,
    videoExporter: desktopVideoExporter,
    pdfWriter: desktopPdfWriter,
    zipWriter: desktopZipWriter,
  };
}

/** The desktop adapters, with fakes for the capabilities that a desktop lacks. */
export function createDesktopPlatform(
  dataDirectory: string,
  options: FakePlatformOptions = {},
): FakePlatform {
  return createFakePlatform({
    ...options,
    adapters: {...createDesktopAdapters(dataDirectory), ...options.adapters},
  });
}
