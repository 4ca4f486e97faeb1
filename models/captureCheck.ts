export type CaptureCheckKey =
  | 'device'
  | 'storage'
  | 'micPermission'
  | 'photoPermission'
  | 'replayKit';

/** The action that resolves a `warn` or `fail` result. */
export type CaptureRemedy =
  | 'requestMicrophone'
  | 'openSystemSettings'
  | 'manageStorage'
  | 'checkAgain';

export type CaptureCheck = {
  key: CaptureCheckKey;
  result: 'pass' | 'warn' | 'fail';
  /** Translated into the interface language. */
  message: string;
  remedy?: CaptureRemedy;
};
