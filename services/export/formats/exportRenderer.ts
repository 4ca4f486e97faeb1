import type {ProgressListener} from '../../interfaces';
import type {ProjectJob} from '../../jobs/projectJob';
import type {ExportSource} from '../content/exportSource';
import {renderHtmlGuide} from '../documents/htmlGuide';
import {renderManualHtml} from '../documents/manual/manualHtml';
import {getPaper} from '../documents/manual/paper';
import {
  illustrateSteps,
  renderScreenshots,
  type Screenshot,
} from '../images/renderStepImages';
import {buildRenderPlan} from '../video/buildRenderPlan';
import type {VideoLayoutName} from '../video/videoLayout';
import type {WorkItem, WorkTracker} from './workPlan';

/** Writes the parts that formats consist of. Images and the PDF are rendered once and then copied. */
export type ExportRenderer = {
  job: ProjectJob;
  source: ExportSource;
  writeVideo(layoutName: VideoLayoutName, outputPath: string): Promise<void>;
  writeHtmlGuide(outputPath: string): Promise<void>;
  writePdfManual(outputPath: string): Promise<void>;
  /** Creates `outputDirectory`. */
  writeScreenshots(outputDirectory: string): Promise<Screenshot[]>;
};

/** Unlike `once`, runs `task` again after a rejection. Calls must not overlap. */
function cacheSuccess<Result>(
  task: () => Promise<Result>,
): () => Promise<Result> {
  let result: Result | undefined;
  return async () => (result ??= await task());
}

/** `cacheDirectory` must exist for as long as the renderer is used. */
export function createExportRenderer(
  job: ProjectJob,
  source: ExportSource,
  cacheDirectory: string,
  tracker: WorkTracker,
): ExportRenderer {
  const {fileSystem, videoExporter, pdfWriter, deviceInfo} = job.platform;
  const trackItem =
    (item: WorkItem): ProgressListener =>
    fraction =>
      tracker.reportProgress(item, fraction);
  const getIllustratedSteps = cacheSuccess(() =>
    illustrateSteps(job, source, trackItem('documentImages')),
  );
  const getScreenshots = cacheSuccess(() =>
    renderScreenshots(job, source, cacheDirectory, trackItem('screenshots')),
  );
  const getPdfPath = cacheSuccess(async () => {
    const paper = getPaper(deviceInfo.getRegionCode());
    const outputPath = `${cacheDirectory}/manual.pdf`;
    const steps = await getIllustratedSteps();
    await job.yieldIfDue();
    await pdfWriter.writePdf({
      html: renderManualHtml(source.guide, steps, paper),
      outputPath,
      pageWidthPt: paper.widthPt,
      pageHeightPt: paper.heightPt,
    });
    tracker.reportProgress('pdf', 1);
    return outputPath;
  });

  return {
    job,
    source,
    writeVideo: (layoutName, outputPath) =>
      videoExporter.renderVideo(
        buildRenderPlan(source, layoutName, outputPath),
        {
          signal: job.signal,
          onProgress: trackItem(layoutName),
        },
      ),
    writeHtmlGuide: async outputPath =>
      fileSystem.writeText(
        outputPath,
        renderHtmlGuide(source.guide, await getIllustratedSteps()),
      ),
    writePdfManual: async outputPath =>
      fileSystem.copyFile(await getPdfPath(), outputPath),
    async writeScreenshots(outputDirectory) {
      const screenshots = await getScreenshots();
      await fileSystem.createDirectory(outputDirectory);
      for (const {path, fileName} of screenshots) {
        await fileSystem.copyFile(path, `${outputDirectory}/${fileName}`);
      }
      return screenshots;
    },
  };
}
