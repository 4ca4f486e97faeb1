import type {Rect, Size} from '../../../models';
import type {ProgressListener} from '../../interfaces';
import type {ProjectJob} from '../../jobs/projectJob';
import type {ExportSource} from '../content/exportSource';
import type {GuideStep} from '../content/guideContent';
import {getScreenshotFileName} from '../fileNames';
import {
  planDocumentImages,
  planScreenshot,
  type ImagePlan,
} from './stillImagePlans';

export type EmbeddedImage = Size & {dataUri: string};

/** `controlRect` is normalized to the image. */
export type ZoomImage = EmbeddedImage & {controlRect: Rect};

export type IllustratedStep = GuideStep & {
  screen: EmbeddedImage;
  zoom?: ZoomImage;
};

export type Screenshot = Size & {
  step: GuideStep;
  fileName: string;
  path: string;
};

async function mapSteps<Result>(
  job: ProjectJob,
  steps: GuideStep[],
  onProgress: ProgressListener,
  renderStep: (step: GuideStep) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const step of steps) {
    await job.yieldIfDue();
    results.push(await renderStep(step));
    onProgress(results.length / steps.length);
  }
  return results;
}

/** Renders the images that the HTML guide and the PDF manual embed. */
export function illustrateSteps(
  job: ProjectJob,
  source: ExportSource,
  onProgress: ProgressListener,
): Promise<IllustratedStep[]> {
  const {videoExporter, fileSystem} = job.platform;
  return job.storage.files.withTemporaryDirectory(directory => {
    const outputPath = `${directory}/image.jpg`;

    async function renderEmbeddedImage(
      plan: ImagePlan,
    ): Promise<EmbeddedImage> {
      const size = await videoExporter.renderStillImage({...plan, outputPath});
      const base64 = await fileSystem.readBase64(outputPath);
      return {...size, dataUri: `data:image/${plan.format};base64,${base64}`};
    }

    return mapSteps(job, source.guide.steps, onProgress, async step => {
      const {screen, zoom} = planDocumentImages(source, step);
      return {
        ...step,
        screen: await renderEmbeddedImage(screen),
        zoom: zoom && {
          ...(await renderEmbeddedImage(zoom.plan)),
          controlRect: zoom.controlRect,
        },
      };
    });
  });
}

/** Writes one numbered file per step into `directory`. */
export function renderScreenshots(
  job: ProjectJob,
  source: ExportSource,
  directory: string,
  onProgress: ProgressListener,
): Promise<Screenshot[]> {
  const {steps} = source.guide;
  return mapSteps(job, steps, onProgress, async step => {
    const fileName = getScreenshotFileName(step, steps.length);
    const path = `${directory}/${fileName}`;
    const size = await job.platform.videoExporter.renderStillImage({
      ...planScreenshot(source, step),
      outputPath: path,
    });
    return {...size, step, fileName, path};
  });
}
