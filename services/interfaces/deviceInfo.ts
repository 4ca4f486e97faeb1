/** Holds no device name and no identifier. */
export type DeviceDescription = {
  appVersion: string;
  model: string;
  osName: string;
  osVersion: string;
};

export interface DeviceInfo {
  getDescription(): DeviceDescription;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** ISO 3166-1 alpha-2. */
  getRegionCode(): string;
  getFreeBytes(): Promise<number>;
  /** False on the iOS simulator, which records nothing. */
  canCaptureScreen(): Promise<boolean>;
}
