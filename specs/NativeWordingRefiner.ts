import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Implements `WordingRefiner`. */
export interface Spec extends TurboModule {
  isEligible(language: string): Promise<boolean>;
  /** Android's rewriting model accepts no prompt and ignores `instructions`. */
  refineText(
    text: string,
    language: string,
    instructions: string,
  ): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWordingRefiner');
