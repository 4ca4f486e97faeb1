import type {ProjectJob} from '../../jobs/projectJob';
import {renderMarkdownReport} from '../documents/markdownReport';
import {REPORT_FILE_NAME} from '../fileNames';
import type {ExportRenderer} from './exportRenderer';
import {createManifest, type ManifestFile} from './manifest';

const VIDEO_FILE_NAME = 'video.mp4';
const GUIDE_FILE_NAME = 'guide.html';
const MANUAL_FILE_NAME = 'manual.pdf';
const MANIFEST_FILE_NAME = 'manifest.json';
const SCREENSHOTS_DIRECTORY = 'screenshots';

async function describeFiles(
  {platform: {fileSystem}, yieldIfDue}: ProjectJob,
  directory: string,
  paths: string[],
): Promise<ManifestFile[]> {
  const files: ManifestFile[] = [];
  for (const path of paths) {
    files.push({
      path,
      sizeBytes: await fileSystem.getFileSize(`${directory}/${path}`),
      sha256: await fileSystem.computeSha256(`${directory}/${path}`),
    });
    await yieldIfDue();
  }
  return files;
}

async function writePackageFiles(
  renderer: ExportRenderer,
  directory: string,
): Promise<void> {
  const {job, source} = renderer;
  const {fileSystem, deviceInfo} = job.platform;
  const device = deviceInfo.getDescription();
  // The video takes longest, so a failure of any other part comes before it.
  await renderer.writeHtmlGuide(`${directory}/${GUIDE_FILE_NAME}`);
  await renderer.writePdfManual(`${directory}/${MANUAL_FILE_NAME}`);
  const screenshots = await renderer.writeScreenshots(
    `${directory}/${SCREENSHOTS_DIRECTORY}`,
  );
  const imagePathPrefix = `${SCREENSHOTS_DIRECTORY}/`;
  await fileSystem.writeText(
    `${directory}/${REPORT_FILE_NAME}`,
    renderMarkdownReport(source.guide, screenshots, {imagePathPrefix, device}),
  );
  await renderer.writeVideo('sourceAspect', `${directory}/${VIDEO_FILE_NAME}`);

  const screenshotPaths = screenshots.map(
    ({fileName}) => imagePathPrefix + fileName,
  );
  const files = await describeFiles(job, directory, [
    VIDEO_FILE_NAME,
    GUIDE_FILE_NAME,
    MANUAL_FILE_NAME,
    REPORT_FILE_NAME,
    ...screenshotPaths,
  ]);
  const manifest = createManifest(source, device, screenshotPaths, files);
  await fileSystem.writeText(
    `${directory}/${MANIFEST_FILE_NAME}`,
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
}

export function writeSupportPackage(
  renderer: ExportRenderer,
  outputPath: string,
): Promise<void> {
  const {storage, platform} = renderer.job;
  return storage.files.withTemporaryDirectory(async directory => {
    await writePackageFiles(renderer, directory);
    await platform.zipWriter.writeZip(directory, outputPath);
  });
}
