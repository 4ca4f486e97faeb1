import {BEST_SPEED, zip} from 'react-native-zip-archive';
import type {ZipWriter} from '../interfaces';
import {awaitNative} from './callNative';

export const zipWriter: ZipWriter = {
  async writeZip(sourceDirectory, outputPath) {
    // Video and images, most of a package, are already compressed.
    await awaitNative(
      zip(sourceDirectory, outputPath, BEST_SPEED),
      'export/failed',
    );
  },
};
