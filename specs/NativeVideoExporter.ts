import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativeImageSize = {width: number; height: number};

export type NativeRenderProgress = {taskId: string; fraction: number};

/** Implements `VideoExporter`. */
export interface Spec extends TurboModule {
  /** `planJson` is a `RenderPlan`. */
  renderVideo(taskId: string, planJson: string): Promise<void>;
  /** `planJson` is a `StillImagePlan`. */
  renderStillImage(planJson: string): Promise<NativeImageSize>;
  remuxVideo(sourcePath: string, outputPath: string): Promise<void>;
  /** Makes the task reject with `job/cancelled`. Ignores an unknown `taskId`. */
  cancelTask(taskId: string): void;
  readonly onProgress: CodegenTypes.EventEmitter<NativeRenderProgress>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeVideoExporter');
