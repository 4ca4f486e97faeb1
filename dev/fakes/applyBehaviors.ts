import {delay} from 'es-toolkit';
import {AppError, type ErrorCode} from '../../models';
import type {PlatformServices, TaskOptions} from '../../services/interfaces';
import {throwIfAborted} from '../../services/jobs/cancellation';
import type {FakeServiceName, FakeState} from './fakeState';

const POLL_INTERVAL_MS = 25;

const ERROR_CODES_BY_SERVICE: Record<FakeServiceName, ErrorCode> = {
  captureService: 'capture/declined',
  broadcastInbox: 'inbox/unavailable',
  transcriber: 'transcription/failed',
  frameReader: 'video/unreadable',
  textRecognizer: 'recognition/failed',
  wordingRefiner: 'wording/failed',
  videoExporter: 'export/failed',
  pdfWriter: 'export/failed',
  zipWriter: 'export/failed',
  fileSharer: 'share/failed',
};

/** Wraps fakes and desktop adapters alike, so that each obeys `state.behaviors`. */
export function applyBehaviors(
  platform: PlatformServices,
  state: FakeState,
): PlatformServices {
  const {
    captureService,
    broadcastInbox,
    transcriber,
    frameReader,
    textRecognizer,
    wordingRefiner,
    videoExporter,
    pdfWriter,
    zipWriter,
    fileSharer,
  } = platform;
  const isUnavailable = (name: FakeServiceName): boolean =>
    state.behaviors[name] === 'unavailable';

  /** A slow call ends after `slowDelayMs`, or as soon as the behavior changes. */
  async function simulateBehavior(
    name: FakeServiceName,
    options?: TaskOptions,
  ): Promise<void> {
    for (
      let elapsedMs = 0;
      state.behaviors[name] === 'slow' && elapsedMs < state.slowDelayMs;
      elapsedMs += POLL_INTERVAL_MS
    ) {
      await delay(POLL_INTERVAL_MS);
      if (options) {
        throwIfAborted(options.signal);
        options.onProgress(elapsedMs / state.slowDelayMs);
      }
    }
    if (state.behaviors[name] === 'refusing' || isUnavailable(name)) {
      throw new AppError(
        ERROR_CODES_BY_SERVICE[name],
        `${name} is ${state.behaviors[name]}`,
      );
    }
  }

  function wrapMethod<Args extends unknown[], Result>(
    name: FakeServiceName,
    method: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return async (...args) => {
      await simulateBehavior(name);
      return method(...args);
    };
  }

  return {
    ...platform,
    captureService: {
      ...captureService,
      getAvailability: async () =>
        isUnavailable('captureService')
          ? 'restricted'
          : captureService.getAvailability(),
      startRecording: wrapMethod(
        'captureService',
        captureService.startRecording,
      ),
      startBroadcast: wrapMethod(
        'captureService',
        captureService.startBroadcast,
      ),
    },
    broadcastInbox: {
      ...broadcastInbox,
      async listEntries() {
        if (isUnavailable('broadcastInbox')) {
          await simulateBehavior('broadcastInbox');
        }
        return broadcastInbox.listEntries();
      },
      moveVideo: wrapMethod('broadcastInbox', broadcastInbox.moveVideo),
    },
    transcriber: {
      async transcribeVideo(videoPath, language, options) {
        if (isUnavailable('transcriber')) {
          return 'unsupported';
        }
        await simulateBehavior('transcriber', options);
        return transcriber.transcribeVideo(videoPath, language, options);
      },
    },
    frameReader: {
      ...frameReader,
      openStream: wrapMethod('frameReader', frameReader.openStream),
    },
    textRecognizer: {
      recognizeText: wrapMethod('textRecognizer', textRecognizer.recognizeText),
    },
    wordingRefiner: {
      isEligible: async language =>
        !isUnavailable('wordingRefiner') && wordingRefiner.isEligible(language),
      refine: wrapMethod('wordingRefiner', wordingRefiner.refine),
    },
    videoExporter: {
      ...videoExporter,
      async renderVideo(plan, options) {
        await simulateBehavior('videoExporter', options);
        return videoExporter.renderVideo(plan, options);
      },
    },
    pdfWriter: {writePdf: wrapMethod('pdfWriter', pdfWriter.writePdf)},
    zipWriter: {writeZip: wrapMethod('zipWriter', zipWriter.writeZip)},
    fileSharer: {
      shareFiles: wrapMethod('fileSharer', fileSharer.shareFiles),
      saveFile: wrapMethod('fileSharer', fileSharer.saveFile),
    },
  };
}
