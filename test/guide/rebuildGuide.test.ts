import {noop} from 'es-toolkit';
import {MAX_STEP_INSTRUCTION_LENGTH, type Step} from '../../models';
import {replaceUnlockedSteps} from '../../services/guide/build/lockedSteps';
import {rebuildGuide} from '../../services/guide/build/rebuildGuide';
import {
  createStep,
  createTranscriptSegment,
  PROJECT_ID,
} from '../support/records';
import {startWithReadyProject} from '../support/services';
import {buildGuide, createTitle} from './buildGuide';

const TAP = {targetRect: {x: 0.25, y: 0.5, w: 0.5, h: 0.125}};
const TWO_TAPS = {
  screens: [
    [createTitle('Account')],
    [createTitle('Billing')],
    [createTitle('Invoices')],
  ],
  interactions: [TAP, TAP],
};

it('turns the canned recording into four taps and the result', async () => {
  const {services, projectId} = await startWithReadyProject();

  expect(
    services.storage.steps.listRecords(projectId).map(step => step.title),
  ).toEqual([
    'Tap “Billing”',
    'Tap “Payment method”',
    'Tap “Default card”',
    'Tap “Save”',
    'Check the result',
  ]);
});

describe('screenshots', () => {
  it('shows the frame before the press of a tap, with the control highlighted', async () => {
    const {steps} = await buildGuide(TWO_TAPS);

    expect(steps[0]).toMatchObject({
      atMs: 3000,
      screenshotAtMs: 2966,
      focusRect: TAP.targetRect,
    });
  });

  it('shows the frame after the last key of a text entry', async () => {
    const {steps} = await buildGuide({
      screens: [[], []],
      interactions: [{kind: 'textEntry', endMs: 5000}],
    });

    expect(steps[0].screenshotAtMs).toBe(5000);
  });

  it.each([
    [20, 0],
    [400, 366],
  ])(
    'makes one step of a static video of %i ms',
    async (durationMs, screenshotAtMs) => {
      const {steps} = await buildGuide({screens: [], project: {durationMs}});

      expect(steps).toMatchObject([
        {title: 'Review the screen', screenshotAtMs},
      ]);
    },
  );
});

describe('narration', () => {
  async function getInstructions(
    ...segments: Parameters<typeof createTranscriptSegment>[0][]
  ) {
    const {steps} = await buildGuide({
      ...TWO_TAPS,
      segments: segments.map(createTranscriptSegment),
    });
    return steps.map(step => step.instruction);
  }

  it('becomes the cleaned instruction of the step that it announces', async () => {
    const instructions = await getInstructions({
      startMs: 3600,
      endMs: 5000,
      text: 'um so we open the invoices',
    });

    expect(instructions[1]).toBe('Open the invoices.');
  });

  it('spreads the sentences of one segment over their steps', async () => {
    const instructions = await getInstructions({
      startMs: 1000,
      endMs: 6200,
      text: 'Open the billing page. Open the last invoice.',
    });

    expect(instructions.slice(0, 2)).toEqual([
      'Open the billing page.',
      'Open the last invoice.',
    ]);
  });

  it('leaves the generated instruction when only filler words are spoken', async () => {
    const [instruction] = await getInstructions({text: 'um'});

    expect(instruction).toContain('On the “Account” screen');
  });

  it('is cut to the length limit', async () => {
    const [instruction] = await getInstructions({
      text: 'read this text '.repeat(100),
    });

    expect(instruction.length).toBeLessThanOrEqual(MAX_STEP_INSTRUCTION_LENGTH);
    expect(instruction).toMatch(/^Read this text.*…$/);
  });

  it('redacts a spoken value in redactedInstruction', async () => {
    const segment = createTranscriptSegment({
      text: 'Call 617-555-0164.',
      redactedText: 'Call [redacted].',
    });

    const {steps} = await buildGuide({...TWO_TAPS, segments: [segment]});

    expect(steps[0]).toMatchObject({
      instruction: segment.text,
      redactedInstruction: segment.redactedText,
    });
  });

  it('keeps no part of a value that is spoken across two steps', async () => {
    const instructions = await getInstructions(
      {text: 'Call 617', redactedText: 'Call [redacted]'},
      {
        startMs: 4000,
        endMs: 5000,
        text: '555 0164 for help',
        redactedText: '[redacted] for help',
      },
    );

    expect(instructions[0]).toBe('Call [redacted].');
  });
});

describe('project title', () => {
  it('names the first screen and the last new one', async () => {
    expect((await buildGuide(TWO_TAPS)).projectTitle).toBe('Account: Invoices');
  });

  it('keeps a title that the user has set', async () => {
    expect(
      (
        await buildGuide({
          ...TWO_TAPS,
          project: {title: 'My guide', isTitleEdited: true},
        })
      ).projectTitle,
    ).toBe('My guide');
  });

  it('leaves out a screen title that is sensitive', async () => {
    const {projectTitle} = await buildGuide({
      screens: [[createTitle('Inbox')], [createTitle('maya@example.com')]],
      interactions: [TAP],
    });

    expect(projectTitle).toBe('Inbox');
  });
});

describe('Regenerate', () => {
  const createUnlocked = (atMs: number) => createStep({atMs, title: 'old'});
  const createLocked = (atMs: number, actionTimesMs = [atMs]) =>
    createStep({atMs, actionTimesMs, locked: true, title: 'locked'});

  it.each<[string, Step[], string]>([
    [
      'keeps an edited step and rebuilds the others',
      [createUnlocked(10), createLocked(20), createUnlocked(30)],
      'new 10, locked 20, new 30',
    ],
    [
      'does not repeat the actions of a merged step',
      [createLocked(10, [10, 20]), createUnlocked(30)],
      'locked 10, new 30',
    ],
    [
      'keeps a step that was moved to the start',
      [createLocked(30), createUnlocked(10), createUnlocked(20)],
      'locked 30, new 10, new 20',
    ],
    [
      'keeps a step that was moved to the end',
      [createUnlocked(20), createUnlocked(30), createLocked(10)],
      'new 20, new 30, locked 10',
    ],
    [
      'keeps the order among locked steps',
      [createUnlocked(10), createLocked(30), createLocked(20)],
      'new 10, locked 30, locked 20',
    ],
    [
      'restores deleted steps in time order',
      [createLocked(20)],
      'new 10, locked 20, new 30',
    ],
    [
      'keeps an added step',
      [createUnlocked(10), createLocked(15, []), createUnlocked(20)],
      'new 10, locked 15, new 20, new 30',
    ],
  ])('%s', (_, currentSteps, expected) => {
    const generatedSteps = [10, 20, 30].map(atMs =>
      createStep({atMs, title: 'new'}),
    );

    const steps = replaceUnlockedSteps(currentSteps, generatedSteps);

    expect(steps.map(step => `${step.title} ${step.atMs}`).join(', ')).toBe(
      expected,
    );
  });

  it('keeps an edit that is made while it runs', async () => {
    const {job, storage, steps} = await buildGuide(TWO_TAPS);

    await rebuildGuide(job, () =>
      storage.steps.updateRecord(PROJECT_ID, steps[1].id, {
        title: 'Edited',
        locked: true,
      }),
    );

    expect(
      storage.steps.listRecords(PROJECT_ID).map(step => step.title),
    ).toEqual([steps[0].title, 'Edited', steps[2].title]);
  });

  it('leaves the steps unchanged when a screenshot fails', async () => {
    const {job, storage, steps} = await buildGuide(TWO_TAPS);
    await storage.files.deletePath(steps[1].screenshotPath);
    await storage.files.deletePath(job.project.videoPath);

    await expect(rebuildGuide(job, noop)).rejects.toMatchObject({
      code: 'video/missing',
    });

    expect(storage.steps.listRecords(PROJECT_ID)).toBe(steps);
  });
});
