import {FULL_FRAME_RECT} from '../../models';
import type {FileSystem, PlatformServices} from '../../services/interfaces';
import {
  containsPoint,
  getCenter,
  toPixelRect,
} from '../../services/video/rects';
import {rotateSize} from '../../services/video/rotation';
import type {CallLog} from './callLog';
import {
  CANNED_METADATA,
  CANNED_SCREENS,
  getScreenIndex,
  getScreenLines,
} from './cannedRecording';
import type {FakeState} from './fakeState';
import {assertCannedVideo, createFakeFrameReader} from './frameReader';

type MediaServices = Pick<
  PlatformServices,
  | 'frameReader'
  | 'textRecognizer'
  | 'transcriber'
  | 'wordingRefiner'
  | 'videoExporter'
  | 'pdfWriter'
  | 'zipWriter'
>;

export type WriteScreenImage = (
  outputPath: string,
  screenIndex: number,
) => Promise<void>;

/** A fake PDF holds its HTML, and a fake ZIP holds the names of its top-level entries. */
export function createFakeMediaServices(
  state: FakeState,
  calls: CallLog,
  fileSystem: FileSystem,
  writeScreenImage: WriteScreenImage,
): MediaServices {
  async function copyVideo(
    sourcePath: string,
    outputPath: string,
  ): Promise<void> {
    await assertCannedVideo(fileSystem, sourcePath);
    await fileSystem.copyFile(sourcePath, outputPath);
  }

  return {
    frameReader: createFakeFrameReader(fileSystem),
    textRecognizer: {
      recognizeText: async ({atMs, region = FULL_FRAME_RECT}) =>
        getScreenLines(CANNED_SCREENS[getScreenIndex(atMs)]).filter(line =>
          containsPoint(region, getCenter(line.rect)),
        ),
    },
    transcriber: {transcribeVideo: async () => state.transcript},
    wordingRefiner: {
      isEligible: async () => true,
      refine: async text =>
        text.replace(/\bTap\b/g, 'Select').replace(/\btap\b/g, 'select'),
    },
    videoExporter: {
      async renderVideo(plan, {onProgress}) {
        calls.renderPlans.push(plan);
        await copyVideo(plan.sourcePath, plan.outputPath);
        onProgress(1);
      },
      async renderStillImage(plan) {
        calls.stillImagePlans.push(plan);
        await assertCannedVideo(fileSystem, plan.sourcePath);
        await writeScreenImage(plan.outputPath, getScreenIndex(plan.atMs));
        const crop = toPixelRect(
          plan.cropRect ?? FULL_FRAME_RECT,
          CANNED_METADATA,
        );
        const {width, height} = rotateSize(
          {width: crop.w, height: crop.h},
          plan.rotationDegrees,
        );
        const scale = Math.min(1, plan.maxWidthPx / width);
        return {
          width: Math.round(width * scale),
          height: Math.round(height * scale),
        };
      },
      remuxVideo: copyVideo,
    },
    pdfWriter: {
      writePdf: ({html, outputPath}) => fileSystem.writeText(outputPath, html),
    },
    zipWriter: {
      async writeZip(sourceDirectory, outputPath) {
        const entries = await fileSystem.listDirectory(sourceDirectory);
        await fileSystem.writeText(
          outputPath,
          entries
            .map(entry => entry.name)
            .sort()
            .join('\n'),
        );
      },
    },
  };
}
