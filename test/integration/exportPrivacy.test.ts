import {
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {basename, dirname, extname, join} from 'node:path';
import {unzipSync} from 'fflate';
import {createDesktopAdapters, createDesktopPlatform} from '../../dev/desktop';
import {importVideo} from '../../dev/desktop/importVideo';
import {getSampleVideoPath, readSampleTranscript} from '../../dev/samples';
import {exportFormatSchema, type ExportFormat} from '../../models';
import {startServices, type AppServices} from '../../services';
import {createTemporaryDirectory} from '../support/desktop';
import {setUpExports} from '../support/exports';
import {
  measurePeakLevel,
  probeMedia,
  readPdfPageTexts,
  runCommand,
  runFfmpeg,
} from '../support/media';
import {createStep, createTranscriptSegment} from '../support/records';

const SAMPLE_NAME = 'courier-chat-android-narrated';

/** From 1.5 s to 5 s of the sample, a chat slides in and scrolls past these values. */
const SCREEN_VALUES = [
  '(617) 555-0119',
  '617.555.0171',
  'rita.cole@example.com',
];

/** Exporting every format renders four videos. */
const EXPORT_TIMEOUT_MS = 600000;

const EMBEDDED_IMAGE = /data:image\/jpeg;base64,([^"]+)/g;

/** Returns the text of the files that `writeFiles` puts into a new directory. */
function readDerivedFiles(writeFiles: (directory: string) => void) {
  const directory = createTemporaryDirectory();
  writeFiles(directory);
  return readAllText(directory);
}

const READERS_BY_EXTENSION: Record<string, (path: string) => string[]> = {
  '.png': path => [
    runCommand('tesseract', [path, 'stdout', '--psm', '11']).toString(),
  ],
  '.jpg': path => READERS_BY_EXTENSION['.png'](path),
  '.md': path => [readFileSync(path, 'utf8')],
  '.json': path => [readFileSync(path, 'utf8')],
  '.html': path => [
    readFileSync(path, 'utf8').replace(EMBEDDED_IMAGE, ''),
    readDerivedFiles(directory => {
      for (const match of readFileSync(path, 'utf8').matchAll(EMBEDDED_IMAGE)) {
        writeFileSync(
          join(directory, `${match.index}.jpg`),
          match[1],
          'base64',
        );
      }
    }),
  ],
  '.pdf': path => [
    runCommand('pdfinfo', [path]).toString(),
    ...readPdfPageTexts(path),
    readDerivedFiles(directory =>
      runCommand('pdftoppm', [
        '-r',
        '130',
        '-jpeg',
        path,
        join(directory, 'page'),
      ]),
    ),
  ],
  '.mp4': path => [
    JSON.stringify(probeMedia(path)),
    // One frame each from the transition, the pause and the scroll.
    readDerivedFiles(directory =>
      runFfmpeg(
        ['-i', path, '-vf', "select='eq(n,19)+eq(n,40)+eq(n,80)'"],
        ['-fps_mode', 'passthrough', join(directory, '%d.png')],
      ),
    ),
  ],
  '.zip': path => [
    readDerivedFiles(directory => {
      for (const [name, bytes] of Object.entries(
        unzipSync(readFileSync(path)),
      )) {
        mkdirSync(dirname(join(directory, name)), {recursive: true});
        writeFileSync(join(directory, name), bytes);
      }
    }),
  ],
};

/** Returns all that a recipient can read at `path`: names, text, metadata and recognized pictures. */
function readAllText(path: string): string {
  const texts = statSync(path).isDirectory()
    ? readdirSync(path).map(name => readAllText(join(path, name)))
    : READERS_BY_EXTENSION[extname(path)](path);
  return [basename(path), ...texts].join('\n');
}

function findScreenValues(path: string) {
  const removePunctuation = (text: string) =>
    text.toLowerCase().replace(/[^a-z0-9]/g, '');
  const text = removePunctuation(readAllText(path));
  return SCREEN_VALUES.filter(value => text.includes(removePunctuation(value)));
}

describe('a processed recording with every suggestion accepted', () => {
  let services: AppServices;
  let projectId: string;

  beforeAll(async () => {
    const clipPath = join(createTemporaryDirectory(), 'clip.mp4');
    runFfmpeg(
      ['-ss', '1.5', '-t', '3.5', '-i', getSampleVideoPath(SAMPLE_NAME)],
      ['-preset', 'superfast', '-crf', '18', clipPath],
    );
    const transcript = [
      {startMs: 500, endMs: 2000, text: `Call ${SCREEN_VALUES[0]}.`},
    ];
    const {platform} = createDesktopPlatform(createTemporaryDirectory(), {
      state: {transcript},
    });
    services = await startServices(platform);
    projectId = await importVideo(services, clipPath, {hasMic: true});
    services.privacy.acceptAllSuggestions(projectId);

    const typedText = `Ask ${SCREEN_VALUES.join(' or ')}`;
    services.projects.renameProject(projectId, typedText);
    services.projects.setProblemReport(projectId, {
      actualBehavior: typedText,
      expectedBehavior: typedText,
    });
    // The highlight is on the message with the first number, so the close-up and the focus crop show it.
    const focusRect = {x: 0.04, y: 0.7, w: 0.75, h: 0.07};
    services.storage.steps.saveRecords(projectId, [
      createStep({
        projectId,
        atMs: 1300,
        title: typedText,
        instruction: typedText,
        focusRect,
        locked: true,
      }),
    ]);
  });

  async function exportEveryFormat(isMaskingEnabled: boolean) {
    const records = await services.exports.startExport({
      projectId,
      formats: exportFormatSchema.options,
      isMaskingEnabled,
      isSoundIncluded: true,
      isUnreviewedConfirmed: false,
    });
    expect(records.filter(record => record.status !== 'done')).toEqual([]);
    return new Map(
      records.map(({format, path}) => [
        format,
        services.storage.files.resolvePath(path),
      ]),
    );
  }

  describe('with masks on', () => {
    let pathsByFormat: Map<ExportFormat, string>;

    beforeAll(async () => {
      pathsByFormat = await exportEveryFormat(true);
    }, EXPORT_TIMEOUT_MS);

    it.each(exportFormatSchema.options)('shows no value in %s', format => {
      expect(findScreenValues(pathsByFormat.get(format))).toEqual([]);
    });
  });

  describe('with masks off', () => {
    let pathsByFormat: Map<ExportFormat, string>;

    beforeAll(async () => {
      pathsByFormat = await exportEveryFormat(false);
    }, EXPORT_TIMEOUT_MS);

    it.each(exportFormatSchema.options)('shows the number in %s', format => {
      expect(findScreenValues(pathsByFormat.get(format))).toContain(
        SCREEN_VALUES[0],
      );
    });
  });
});

describe('a narrated export with masks on', () => {
  const trimRange = {startMs: 14000, endMs: 24000};
  const segments = readSampleTranscript(SAMPLE_NAME).map(
    createTranscriptSegment,
  );
  let exportPath: string;

  beforeAll(async () => {
    const {exportFormats, storage, videoPath} = await setUpExports(
      {
        project: {width: 78, height: 168, durationMs: 27000, trimRange},
        segments,
      },
      {adapters: createDesktopAdapters(createTemporaryDirectory())},
    );
    // The sample's sound over a small, static picture, which renders quickly.
    runFfmpeg(
      [
        '-f',
        'lavfi',
        '-i',
        'color=white:78x168:d=27',
        '-i',
        getSampleVideoPath(SAMPLE_NAME),
      ],
      ['-map', '0:v', '-map', '1:a', '-c:a', 'copy', videoPath],
    );
    const [{path}] = await exportFormats(['mp4Square']);
    exportPath = storage.files.resolvePath(path);
  });

  function measureSegmentLevel(words: string) {
    const {startMs, endMs} = segments.find(segment =>
      segment.text.includes(words),
    );
    return measurePeakLevel(
      exportPath,
      startMs - trimRange.startMs,
      endMs - trimRange.startMs,
    );
  }

  it('is silent while the number is spoken', () => {
    expect(measureSegmentLevel('617-555-0164')).toBeLessThan(0.001);
  });

  it.each(['go to your profile', 'Turn on text updates'])(
    'keeps “%s” audible',
    words => {
      expect(measureSegmentLevel(words)).toBeGreaterThan(0.1);
    },
  );
});
