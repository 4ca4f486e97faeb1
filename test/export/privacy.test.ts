import {exportFormatSchema} from '../../models';
import {setUpExports} from '../support/exports';
import {
  createMask,
  createStep,
  createTranscriptSegment,
  PROJECT_ID,
} from '../support/records';

const SPOKEN_NUMBER = createTranscriptSegment({
  startMs: 4000,
  endMs: 6000,
  text: 'Call me on 617-555-0164.',
});

describe('masks', () => {
  const acceptedMask = createMask({state: 'accepted', style: 'solid'});
  const masks = [
    acceptedMask,
    createMask({state: 'rejected'}),
    createMask({state: 'suggested'}),
  ];

  async function listRenderedRegions(isMaskingEnabled: boolean) {
    const {exportFormats, fakes} = await setUpExports({masks});
    await exportFormats(exportFormatSchema.options, {
      isMaskingEnabled,
      isUnreviewedConfirmed: true,
    });
    const {renderPlans, stillImagePlans} = fakes.calls;
    return [...renderPlans, ...stillImagePlans].map(plan => plan.maskRegions);
  }

  it('draws the accepted ones in all four videos and three images', async () => {
    const {startMs, endMs, rect, style} = acceptedMask;

    expect(await listRenderedRegions(true)).toEqual(
      Array(7).fill([{startMs, endMs, rect, style}]),
    );
  });

  it('draws none when masking is off', async () => {
    expect(await listRenderedRegions(false)).toEqual(Array(7).fill([]));
  });
});

describe('sound', () => {
  it('mutes a spoken value', async () => {
    const {exportFormats, fakes} = await setUpExports({
      segments: [SPOKEN_NUMBER],
    });

    await exportFormats(['mp4Square']);

    const [mutedRange] = fakes.calls.renderPlans[0].mutedRanges;
    expect(mutedRange.startMs).toBeLessThanOrEqual(4000);
    expect(mutedRange.endMs).toBeGreaterThanOrEqual(6000);
  });

  it('mutes nothing when masking is off', async () => {
    const {exportFormats, fakes} = await setUpExports({
      segments: [SPOKEN_NUMBER],
    });

    await exportFormats(['mp4Square'], {isMaskingEnabled: false});

    expect(fakes.calls.renderPlans).toMatchObject([
      {isAudioIncluded: true, mutedRanges: []},
    ]);
  });

  it('is left out on request', async () => {
    const {exportFormats, fakes} = await setUpExports();

    await exportFormats(['zip'], {isSoundIncluded: false});

    expect(fakes.calls.renderPlans).toMatchObject([{isAudioIncluded: false}]);
  });
});

describe('text', () => {
  const content = {
    project: {
      title: 'Refund for maya@example.com',
      customTerms: ['Lindqvist'],
      problemReport: {
        actualBehavior: 'Lindqvist was charged twice.',
        expectedBehavior: 'One receipt to maya@example.com.',
      },
    },
    steps: [
      createStep({
        title: 'Tap “Lindqvist”',
        instruction: 'Enter 617-555-0164.',
      }),
    ],
    segments: [SPOKEN_NUMBER],
  };
  const sensitiveValue = /maya@|lindqvist|555-0164/i;

  it.each(['html', 'pdf', 'markdown'] as const)(
    'is redacted in %s even when masking is off',
    async format => {
      const {exportText} = await setUpExports(content);

      const text = await exportText(format, {isMaskingEnabled: false});

      expect(text).toContain('Enter [redacted].');
      expect(text).not.toMatch(sensitiveValue);
    },
  );

  it('is redacted where a term spans two instructions', async () => {
    const {exportText} = await setUpExports({
      project: {customTerms: ['Maria Lindqvist']},
      steps: [
        createStep({instruction: 'Search for Maria.'}),
        createStep({instruction: 'Lindqvist is the first result.'}),
      ],
    });

    expect(await exportText('markdown')).not.toMatch(/Maria|Lindqvist/);
  });

  it('is redacted in file names', async () => {
    const {exportFormats, listFileNames} = await setUpExports(content);

    await exportFormats(['pdf', 'screenshots']);

    expect(await listFileNames()).toEqual([
      '01-tap-redacted.png',
      'refund-for-redacted-manual.pdf',
    ]);
  });

  it('is redacted in the preview', async () => {
    const {service} = await setUpExports(content);

    const html = await service.buildPreviewHtml(PROJECT_ID);

    expect(html).toContain('Refund for [redacted]');
    expect(html).not.toMatch(sensitiveValue);
  });
});
