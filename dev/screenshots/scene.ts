import type {AppPage, AppSetup} from '../browser';
import type {VariantName} from '../browser/variants';

/** One state of the app. Each file in scenes/ exports its feature's states as `scenes`. */
export type Scene = AppSetup & {
  /** The screenshot's file name, without the extension. */
  name: string;
  /** Drives the app to the state and waits until the state is visible. */
  showState(app: AppPage): Promise<unknown>;
  /** Restricts a state that exists in some layouts only. */
  variantNames?: VariantName[];
  isConsoleErrorExpected?: boolean;
};
