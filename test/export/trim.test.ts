import {trimTranscript} from '../../services/export/content/trimTranscript';
import {setUpExports} from '../support/exports';
import {createStep, createTranscriptSegment} from '../support/records';

const trimRange = {startMs: 3000, endMs: 9000};
const project = {trimRange};

it('renders only the trimmed range', async () => {
  const {exportFormats, fakes} = await setUpExports({project});

  await exportFormats(['mp4Portrait', 'zip']);

  expect(fakes.calls.renderPlans).toMatchObject([trimRange, trimRange]);
});

it('renumbers the remaining steps and counts time from the start', async () => {
  const {exportText} = await setUpExports({
    project,
    steps: [
      createStep({title: 'Before', atMs: 2999}),
      createStep({title: 'Inside', atMs: 5000}),
      createStep({title: 'After', atMs: 9000}),
    ],
  });

  expect((await exportText('markdown')).match(/^### .*/gm)).toEqual([
    '### 1. Inside · 0:02',
  ]);
});

it.each([
  {screenshotAtMs: 2900, expectedMs: 3000},
  {screenshotAtMs: 12000, expectedMs: 3100},
])(
  'does not picture the trimmed frame at $screenshotAtMs ms',
  async ({screenshotAtMs, expectedMs}) => {
    const {exportFormats, fakes} = await setUpExports({
      project,
      steps: [createStep({atMs: 3100, screenshotAtMs})],
    });

    await exportFormats(['screenshots']);

    expect(fakes.calls.stillImagePlans).toMatchObject([{atMs: expectedMs}]);
  },
);

it('redacts the remaining part of a value that the trim divides', async () => {
  const {exportText} = await setUpExports({
    project,
    steps: [createStep({atMs: 5000})],
    segments: [
      createTranscriptSegment({
        startMs: 1000,
        endMs: 3000,
        text: 'Call 617 555',
      }),
      createTranscriptSegment({
        startMs: 3000,
        endMs: 5000,
        text: '0164 tomorrow.',
      }),
    ],
  });

  expect((await exportText('markdown')).match(/^- .*/gm)).toEqual([
    '- **0:00** [redacted] tomorrow.',
  ]);
});

describe('a segment that the trim cuts', () => {
  const segment = {startMs: 1000, endMs: 5000, text: 'oops now open'};
  const words = [
    {startMs: 1000, endMs: 2000, text: 'oops'},
    {startMs: 3100, endMs: 3500, text: 'now'},
    {startMs: 4000, endMs: 5000, text: 'open'},
  ];

  it('keeps the words inside the range', () => {
    expect(
      trimTranscript([{...segment, words}], [segment.text], trimRange),
    ).toEqual([{atMs: 0, text: 'now open'}]);
  });

  it('is dropped without word times', () => {
    expect(trimTranscript([segment], [segment.text], trimRange)).toEqual([]);
  });

  it('is dropped when it holds a redacted value', () => {
    expect(
      trimTranscript([{...segment, words}], ['oops now [redacted]'], trimRange),
    ).toEqual([]);
  });
});
