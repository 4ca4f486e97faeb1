import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Directories and process lifetime. */
export interface Spec extends TurboModule {
  /** The directory exists and is excluded from backups. Exports are in its `exports` subdirectory. */
  getDataDirectory(): string;
  /** The directory exists and is excluded from backups. Null when the App Group is unavailable. */
  getInboxDirectory(): string | null;
  /** Implements `AppLifecycle.setWorkActive`. */
  setWorkActive(isActive: boolean): void;
  /** Resolves immediately; the round trip lets queued JavaScript events run. */
  yieldToEventLoop(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAppHost');
