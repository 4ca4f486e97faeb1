import {generatePDF} from 'react-native-html-to-pdf';
import {lightColors} from '../../stylesheets/tokens';
import type {FileSystem, PdfWriter} from '../interfaces';
import {createId} from '../storage/createId';
import {awaitNative} from './callNative';

export function createPdfWriter(fileSystem: FileSystem): PdfWriter {
  return {
    async writePdf({html, outputPath, pageWidthPt, pageHeightPt}) {
      // The library's `directory` option is external storage on Android, so it writes to the cache.
      const {filePath} = await awaitNative(
        generatePDF({
          html,
          fileName: createId(),
          width: pageWidthPt,
          height: pageHeightPt,
          padding: 0,
          bgColor: lightColors.background,
          shouldPrintBackgrounds: true,
        }),
        'export/failed',
      );
      await fileSystem.movePath(filePath, outputPath);
    },
  };
}
