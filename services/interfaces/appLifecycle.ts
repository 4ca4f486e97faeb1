import type {Unsubscribe} from './taskOptions';

export interface AppLifecycle {
  isForeground(): boolean;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** While true, the screen stays awake and Android runs a foreground service. Idempotent. */
  setWorkActive(isActive: boolean): void;
  /** Resolves in a later event loop turn, also while Android pauses JavaScript timers. */
  yieldToEventLoop(): Promise<void>;
}
