import type {LanguageTag} from '../../models';

export interface WordingRefiner {
  /** True when the system's on-device model is installed and supports `language`. */
  isEligible(language: LanguageTag): Promise<boolean>;
  /** Rejects with `wording/failed` when the model refuses. */
  refine(text: string, language: LanguageTag): Promise<string>;
}
