import {CANNED_METADATA} from '../../dev/fakes/cannedRecording';
import type {
  Interaction,
  Mask,
  Project,
  Step,
  TranscriptSegment,
} from '../../models';
import {createProjectRecord} from '../../services/projects/createProjectRecord';
import {createId} from '../../services/storage/createId';

export const PROJECT_ID = 'project1';

export function createProject(overrides: Partial<Project> = {}): Project {
  return createProjectRecord({
    id: PROJECT_ID,
    title: 'Change your payment card',
    source: 'inApp',
    status: 'ready',
    language: 'en-US',
    hasMic: false,
    ...CANNED_METADATA,
    ...overrides,
  });
}

export function createStep(overrides: Partial<Step> = {}): Step {
  const {atMs = 1000, instruction = 'On the Account screen, tap “Billing”.'} =
    overrides;
  return {
    id: createId(),
    projectId: PROJECT_ID,
    order: 0,
    title: 'Tap “Billing”',
    instruction,
    redactedInstruction: instruction,
    atMs,
    screenshotAtMs: atMs,
    screenshotPath: `projects/${PROJECT_ID}/images/screenshot-${atMs}.jpg`,
    focusRect: {x: 0.04, y: 0.39, w: 0.92, h: 0.07},
    locked: false,
    mergedFrom: [],
    actionTimesMs: [atMs],
    ...overrides,
  };
}

export function createMask(overrides: Partial<Mask> = {}): Mask {
  return {
    id: createId(),
    projectId: PROJECT_ID,
    origin: 'auto',
    patternType: 'email',
    rect: {x: 0.08, y: 0.2, w: 0.42, h: 0.03},
    startMs: 0,
    endMs: 3250,
    referenceMs: overrides.startMs ?? 0,
    track: [],
    keyboardTrack: [],
    state: 'suggested',
    style: 'blur',
    isEdited: false,
    matchedText: 'maya@example.com',
    previewText: 'ma•••@•••.com',
    valueKey: 'email:maya@example.com',
    ...overrides,
  };
}

export function createInteraction(
  overrides: Partial<Interaction> = {},
): Interaction {
  const {atMs = 1000} = overrides;
  return {
    id: createId(),
    projectId: PROJECT_ID,
    atMs,
    endMs: atMs + 400,
    kind: 'tap',
    x: 0.5,
    y: 0.5,
    confidence: 0.9,
    ...overrides,
  };
}

export function createTranscriptSegment(
  overrides: Partial<TranscriptSegment> = {},
): TranscriptSegment {
  const {text = 'Open the billing page.'} = overrides;
  return {
    id: createId(),
    projectId: PROJECT_ID,
    startMs: 0,
    endMs: 2000,
    text,
    redactedText: text,
    ...overrides,
  };
}
