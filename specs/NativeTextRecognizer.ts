import {TurboModuleRegistry, type TurboModule} from 'react-native';

export type NativeRect = {x: number; y: number; w: number; h: number};

export type NativeRecognizedLine = {
  text: string;
  rect: NativeRect;
  confidence: number;
  words: {text: string; rect: NativeRect}[];
};

/** Implements `TextRecognizer`. `requestJson` is a `TextRequest`. */
export interface Spec extends TurboModule {
  recognizeText(requestJson: string): Promise<NativeRecognizedLine[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeTextRecognizer');
