import type {ExportFormat} from '../../../models';
import {renderMarkdownReport} from '../documents/markdownReport';
import {REPORT_FILE_NAME} from '../fileNames';
import type {ExportRenderer} from './exportRenderer';
import {writeSupportPackage} from './supportPackage';

async function writeMarkdown(
  renderer: ExportRenderer,
  outputDirectory: string,
): Promise<void> {
  const {guide} = renderer.source;
  const {fileSystem, deviceInfo} = renderer.job.platform;
  const screenshots = await renderer.writeScreenshots(outputDirectory);
  await fileSystem.writeText(
    `${outputDirectory}/${REPORT_FILE_NAME}`,
    renderMarkdownReport(guide, screenshots, {
      imagePathPrefix: '',
      // A how-to guide has no reason to name the author's device.
      device: guide.problemReport && deviceInfo.getDescription(),
    }),
  );
}

/** Creates the file or the directory of `format` at `outputPath`. */
export async function writeFormat(
  renderer: ExportRenderer,
  format: ExportFormat,
  outputPath: string,
): Promise<void> {
  switch (format) {
    case 'html':
      return renderer.writeHtmlGuide(outputPath);
    case 'pdf':
      return renderer.writePdfManual(outputPath);
    case 'markdown':
      return writeMarkdown(renderer, outputPath);
    case 'screenshots':
      await renderer.writeScreenshots(outputPath);
      return;
    case 'zip':
      return writeSupportPackage(renderer, outputPath);
    default:
      return renderer.writeVideo(format, outputPath);
  }
}
