import {cp, mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';
import {pick} from 'es-toolkit';
import {
  FULL_FRAME_RECT,
  type ExportFormat,
  type SpokenSegment,
} from '../../models';
import {startServices, type AppServices} from '../../services';
import type {TextRecognizer} from '../../services/interfaces';
import {createProjectRedactor} from '../../services/privacy/redaction/projectRedactor';
import {getMaskRegions} from '../../services/privacy/review/maskRegions';
import {getArea} from '../../services/video/rects';
import {createDesktopPlatform} from '../desktop';
import {importVideo} from '../desktop/importVideo';
import {desktopTextRecognizer} from '../desktop/textRecognizer';

export type AnalysisRequest = {
  videoPath: string;
  outputDirectory: string;
  transcript?: SpokenSegment[];
  title?: string;
  formats?: ExportFormat[];
};

export type AnalysisMetrics = {
  processingMs: number;
  ocrCallCount: number;
  ocrFrameCount: number;
};

type ExportEntry = {format: ExportFormat; path: string};

function createCountingRecognizer(metrics: AnalysisMetrics): TextRecognizer {
  return {
    recognizeText(request) {
      metrics.ocrCallCount++;
      metrics.ocrFrameCount += getArea(request.region ?? FULL_FRAME_RECT);
      return desktopTextRecognizer.recognizeText(request);
    },
  };
}

async function exportProject(
  services: AppServices,
  projectId: string,
  formats: ExportFormat[],
  outputDirectory: string,
): Promise<ExportEntry[]> {
  const records = await services.exports.startExport({
    projectId,
    formats,
    isMaskingEnabled: true,
    isSoundIncluded: true,
    isUnreviewedConfirmed: true,
  });
  const entries: ExportEntry[] = [];
  for (const {format, status, errorCode, path: storedPath} of records) {
    if (status !== 'done') {
      throw new Error(`export of format ${format} failed with ${errorCode}`);
    }
    const path = join(format, basename(storedPath));
    await cp(
      services.storage.files.resolvePath(storedPath),
      join(outputDirectory, path),
      {recursive: true},
    );
    entries.push({format, path});
  }
  return entries;
}

async function runAnalysis(
  request: AnalysisRequest,
  dataDirectory: string,
): Promise<AnalysisMetrics> {
  const {
    videoPath,
    outputDirectory,
    transcript = [],
    title,
    formats = [],
  } = request;
  const metrics: AnalysisMetrics = {
    processingMs: 0,
    ocrCallCount: 0,
    ocrFrameCount: 0,
  };
  const {platform} = createDesktopPlatform(dataDirectory, {
    state: {transcript},
    adapters: {textRecognizer: createCountingRecognizer(metrics)},
  });
  const services = await startServices(platform);
  const {storage} = services;

  const startMs = performance.now();
  const projectId = await importVideo(services, videoPath, {
    hasMic: transcript.length > 0,
  });
  metrics.processingMs = Math.round(performance.now() - startMs);
  const {status, errorCode, errorMessage} =
    storage.projects.getProject(projectId);
  if (errorCode === 'video/unreadable') {
    throw new Error(
      `${videoPath} is empty, truncated or not an MP4 or MOV video (${errorCode})`,
    );
  }
  if (status !== 'ready') {
    throw new Error(
      `cannot process ${videoPath} (${errorCode}): ${errorMessage}`,
    );
  }
  if (title !== undefined) {
    services.projects.renameProject(projectId, title);
  }

  services.privacy.acceptAllSuggestions(projectId);
  await mkdir(outputDirectory, {recursive: true});
  const redactor = await createProjectRedactor(storage, projectId);
  const analysis = {
    interactions: storage.interactions
      .listRecords(projectId)
      .map(interaction =>
        pick(interaction, ['atMs', 'kind', 'x', 'y', 'confidence']),
      ),
    steps: storage.steps.listRecords(projectId).map(step => ({
      atMs: step.atMs,
      title: redactor.redactText(step.title),
      instruction: redactor.redactText(step.instruction),
    })),
    masks: storage.masks.listRecords(projectId).map(mask => ({
      patternType: mask.patternType,
      regions: getMaskRegions(mask).map(region =>
        pick(region, ['startMs', 'endMs', 'rect']),
      ),
    })),
    exports:
      formats.length > 0
        ? await exportProject(services, projectId, formats, outputDirectory)
        : [],
    metrics,
  };
  await writeFile(
    join(outputDirectory, 'analysis.json'),
    JSON.stringify(analysis, null, 2),
  );
  return metrics;
}

/** Processes a copy of the video with the app's services, and writes `analysis.json` and the exports. */
export async function analyzeRecording(
  request: AnalysisRequest,
): Promise<AnalysisMetrics> {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'stepveil-'));
  try {
    return await runAnalysis(request, dataDirectory);
  } finally {
    await rm(dataDirectory, {recursive: true, force: true});
  }
}
