import {randomUUID} from 'node:crypto';
import {resolve, sep} from 'node:path';
import {
  AppError,
  type RenderPlan,
  type StillImagePlan,
  type TimeRange,
} from '../../../models';
import type {
  FrameStream,
  PdfRequest,
  TaskOptions,
  TextRequest,
} from '../../../services/interfaces';
import {createDesktopAdapters} from '../../desktop';
import {listMissingPrograms} from '../../desktop/listMissingPrograms';
import {getSampleVideoPath, readSampleTranscript} from '../../samples';
import type {WorkspaceInfo} from '../bridgeProtocol';
import {readStoreEntries, writeStoreEntries} from './workspaceStore';

const NARRATED_SAMPLE_NAME = 'courier-chat-android-narrated';
const SILENT_SAMPLE_NAME = 'bank-account-ios';

const streamsById = new Map<string, FrameStream>();

/** A page that closes during processing leaves its decoder running. */
export async function closeAllStreams(): Promise<void> {
  await Promise.all([...streamsById.values()].map(stream => stream.close()));
  streamsById.clear();
}

/** Returns the methods that the browser may call. Each rejects a path outside `dataDirectory`. */
export function createBridgeMethods(
  dataDirectory: string,
  taskOptions: TaskOptions,
): Record<string, (...args: never[]) => unknown> {
  const {
    fileSystem,
    frameReader,
    textRecognizer,
    videoExporter,
    pdfWriter,
    zipWriter,
  } = createDesktopAdapters(dataDirectory);

  function confinePath(path: string): string {
    const resolvedPath = resolve(path);
    if (!(resolvedPath + sep).startsWith(dataDirectory + sep)) {
      throw new AppError(
        'input/invalid',
        `path must be inside ${dataDirectory}, received ${path}`,
      );
    }
    return resolvedPath;
  }

  const confineArguments =
    (method: (...paths: string[]) => unknown) =>
    (...paths: string[]): unknown =>
      method(...paths.map(confinePath));

  const confinePlan = <Plan extends RenderPlan | StillImagePlan>(
    plan: Plan,
  ): Plan => ({
    ...plan,
    sourcePath: confinePath(plan.sourcePath),
    outputPath: confinePath(plan.outputPath),
  });

  return {
    openWorkspace: (): WorkspaceInfo => ({
      dataDirectory,
      missingPrograms: listMissingPrograms(),
      storeEntries: readStoreEntries(dataDirectory),
      transcript: readSampleTranscript(NARRATED_SAMPLE_NAME),
    }),
    saveStore: (entries: [string, string][]) =>
      writeStoreEntries(dataDirectory, entries),
    writeRecording: (path: string, hasMic: boolean) =>
      fileSystem.copyFile(
        getSampleVideoPath(hasMic ? NARRATED_SAMPLE_NAME : SILENT_SAMPLE_NAME),
        confinePath(path),
      ),
    exists: confineArguments(fileSystem.exists),
    getFileSize: confineArguments(fileSystem.getFileSize),
    listDirectory: confineArguments(fileSystem.listDirectory),
    createDirectory: confineArguments(fileSystem.createDirectory),
    readText: confineArguments(fileSystem.readText),
    readBase64: confineArguments(fileSystem.readBase64),
    writeText: (path: string, text: string) =>
      fileSystem.writeText(confinePath(path), text),
    copyFile: confineArguments(fileSystem.copyFile),
    movePath: confineArguments(fileSystem.movePath),
    deletePath: confineArguments(fileSystem.deletePath),
    computeSha256: confineArguments(fileSystem.computeSha256),
    clearCaches: fileSystem.clearCaches,
    readMetadata: confineArguments(frameReader.readMetadata),
    async openStream(videoPath: string, range: TimeRange) {
      const streamId = randomUUID();
      streamsById.set(
        streamId,
        await frameReader.openStream(confinePath(videoPath), range),
      );
      return streamId;
    },
    async readBatch(streamId: string) {
      const frames = await streamsById.get(streamId)?.readBatch();
      return frames?.map(frame => ({
        ...frame,
        luma: new TextDecoder().decode(frame.luma),
      }));
    },
    async closeStream(streamId: string) {
      await streamsById.get(streamId)?.close();
      streamsById.delete(streamId);
    },
    recognizeText: (request: TextRequest) =>
      textRecognizer.recognizeText({
        ...request,
        videoPath: confinePath(request.videoPath),
      }),
    renderVideo: (plan: RenderPlan) =>
      videoExporter.renderVideo(confinePlan(plan), taskOptions),
    renderStillImage: (plan: StillImagePlan) =>
      videoExporter.renderStillImage(confinePlan(plan)),
    remuxVideo: confineArguments(videoExporter.remuxVideo),
    writePdf: (request: PdfRequest) =>
      pdfWriter.writePdf({
        ...request,
        outputPath: confinePath(request.outputPath),
      }),
    writeZip: confineArguments(zipWriter.writeZip),
  };
}
