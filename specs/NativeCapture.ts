import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativeCaptureResult = {
  path: string;
  hasMic: boolean;
  needsRemux?: boolean;
  /** A `StopReason`. */
  stopReason: string;
  orientationChanges: {atMs: number; rotationDegrees: number}[];
};

/** Implements `CaptureService`. `settingsJson` is a `CaptureSettings`. */
export interface Spec extends TurboModule {
  /** Resolves with a `CaptureAvailability`. */
  getAvailability(): Promise<string>;
  startRecording(outputPath: string, settingsJson: string): Promise<void>;
  stopRecording(): Promise<NativeCaptureResult>;
  startBroadcast(settingsJson: string): Promise<void>;
  readonly onRecordingEnd: CodegenTypes.EventEmitter<NativeCaptureResult>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeCapture');
