import {noop} from 'es-toolkit';
import type {
  Interaction,
  Mask,
  Project,
  RecognizedLine,
  TranscriptSegment,
} from '../../models';
import {rebuildGuide} from '../../services/guide/build/rebuildGuide';
import {unionRects} from '../../services/video/rects';
import {createTestContext} from '../support/jobs';
import {createInteraction, PROJECT_ID} from '../support/records';

const CHARACTER_WIDTH = 0.02;
const SCREEN_DURATION_MS = 3000;

export function createLine(
  text: string,
  x: number,
  y: number,
  {confidence = 0.95, scale = 1} = {},
): RecognizedLine {
  const words = [...text.matchAll(/\S+/g)].map(match => ({
    text: match[0],
    rect: {
      x: x + match.index * CHARACTER_WIDTH * scale,
      y,
      w: match[0].length * CHARACTER_WIDTH * scale,
      h: 0.018 * scale,
    },
  }));
  return {
    text: words.map(word => word.text).join(' '),
    rect: words.map(word => word.rect).reduce(unionRects),
    confidence,
    words,
  };
}

export function createTitle(text: string) {
  return createLine(text, 0.5 - (text.length * CHARACTER_WIDTH) / 2, 0.07);
}

type Recording = {
  /** Each is shown for 3 s. */
  screens: RecognizedLine[][];
  /** Each starts when the screen with its index ends. */
  interactions?: Partial<Interaction>[];
  project?: Partial<Project>;
  masks?: Mask[];
  segments?: TranscriptSegment[];
};

/** Stores the analysis of `recording` and builds its guide. */
export async function buildGuide({
  screens,
  interactions = [],
  project,
  masks = [],
  segments = [],
}: Recording) {
  const context = await createTestContext({
    durationMs: screens.length * SCREEN_DURATION_MS,
    ...project,
  });
  const {storage, job} = context;
  storage.interactions.saveRecords(
    PROJECT_ID,
    interactions.map((fields, index) =>
      createInteraction({atMs: (index + 1) * SCREEN_DURATION_MS, ...fields}),
    ),
  );
  storage.masks.saveRecords(PROJECT_ID, masks);
  storage.transcriptSegments.saveRecords(PROJECT_ID, segments);
  await storage.textSamples.writeSamples(
    PROJECT_ID,
    screens.map((lines, index) => ({
      lines,
      startMs: index * SCREEN_DURATION_MS,
      atMs: index * SCREEN_DURATION_MS + 1000,
      endMs: (index + 1) * SCREEN_DURATION_MS,
    })),
  );
  await rebuildGuide(job, noop);
  return {
    ...context,
    steps: storage.steps.listRecords(PROJECT_ID),
    projectTitle: storage.projects.getProject(PROJECT_ID).title,
  };
}
