import type {RenderPlan, Size, StillImagePlan} from '../../models';
import type {TaskOptions} from './taskOptions';

/** The output's directory must exist. An existing output is replaced; a failure leaves none. */
export interface VideoExporter {
  renderVideo(plan: RenderPlan, options: TaskOptions): Promise<void>;
  /** Returns the pixel size of the written image. */
  renderStillImage(plan: StillImagePlan): Promise<Size>;
  /** Copies the readable samples of an unfinalized recording into a seekable MP4. */
  remuxVideo(sourcePath: string, outputPath: string): Promise<void>;
}
