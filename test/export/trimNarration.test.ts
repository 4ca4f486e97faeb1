import {setUpExports} from '../support/exports';
import {createStep, createTranscriptSegment} from '../support/records';

const SEGMENTS = [
  createTranscriptSegment({
    startMs: 0,
    endMs: 2000,
    text: 'um, my boss hates this form',
  }),
  createTranscriptSegment({startMs: 2000, endMs: 2900, text: 'Billing.'}),
  createTranscriptSegment({
    startMs: 4000,
    endMs: 5000,
    text: 'Now tap Billing.',
  }),
];
const STEPS = [
  createStep({
    atMs: 5000,
    instruction: 'My boss hates this form. Billing. Tap Billing.',
  }),
];

it('removes narration that the trim cuts off from an instruction', async () => {
  const {exportText} = await setUpExports({
    project: {trimRange: {startMs: 3000, endMs: 9000}},
    steps: STEPS,
    segments: SEGMENTS,
  });

  expect(await exportText('html')).toContain('>Tap Billing.</p>');
});

it('keeps narration that lies inside the trim', async () => {
  const {exportText} = await setUpExports({
    project: {trimRange: {startMs: 0, endMs: 9000}},
    steps: STEPS,
    segments: SEGMENTS,
  });

  expect(await exportText('html')).toContain(STEPS[0].instruction);
});

it('leaves no part of a term that the trim cuts in two', async () => {
  const {exportText} = await setUpExports({
    project: {
      trimRange: {startMs: 3000, endMs: 9000},
      customTerms: ['Maria Lindqvist'],
    },
    steps: [
      createStep({
        atMs: 5000,
        instruction: 'Find Maria. Lindqvist comes first.',
      }),
    ],
    segments: [
      createTranscriptSegment({startMs: 0, endMs: 2900, text: 'Find Maria'}),
      createTranscriptSegment({
        startMs: 3000,
        endMs: 5000,
        text: 'Lindqvist comes first.',
      }),
    ],
  });

  expect(await exportText('markdown')).not.toContain('Lindqvist');
});
