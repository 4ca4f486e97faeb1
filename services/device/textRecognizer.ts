import NativeTextRecognizer from '../../specs/NativeTextRecognizer';
import type {TextRecognizer} from '../interfaces';
import {awaitNative} from './callNative';

export const textRecognizer: TextRecognizer = {
  recognizeText: request =>
    awaitNative(
      NativeTextRecognizer.recognizeText(JSON.stringify(request)),
      'recognition/failed',
    ),
};
