export type PermissionName = 'microphone' | 'photos';

/** `requestable`: the system can still prompt. `blocked`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  /** Never prompts. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
