import {chunk, memoize, sumBy} from 'es-toolkit';
import type {
  Mask,
  RecognizedLine,
  Rect,
  TextSample,
  TimedRect,
} from '../../../models';
import {getArea, intersectRects} from '../../video/rects';
import {
  areRangesOverlapping,
  containsTime,
  mergeRanges,
} from '../../video/timeRanges';
import {splitIntoRuns} from '../detection/textRanges';
import {getMaskRegions} from '../review/maskRegions';

/** Share of a word's area that separates a hidden word from one that a mask's margin touches. */
const MIN_COVERED_AREA_SHARE = 0.5;

/** Share of a sample's duration that separates hidden text from text that a mask's padding passes over. */
const MIN_COVERED_TIME_SHARE = 0.75;

/** Samples that share one pass over the regions. */
const SAMPLE_BATCH_SIZE = 32;

export type CoveredText = {
  /** Runs of words under masks that the user drew or edited. */
  userPhrases: Set<string>;
  /** Runs of words under the other masks, from lines that no sample shows uncovered. */
  detectedPhrases: Set<string>;
  /** Lines that are readable in some sample, and that the user covered in none. */
  readableLines: Set<string>;
};

type CoveringRegion = TimedRect & {isUserDefined: boolean};

/** The keys of a covered keyboard are not screen content. */
function listRegions(mask: Mask): CoveringRegion[] {
  const isUserDefined = mask.patternType === 'manual' || mask.isEdited;
  return getMaskRegions({...mask, keyboardTrack: []}).map(region => ({
    ...region,
    isUserDefined,
  }));
}

function coversRect(region: TimedRect, rect: Rect): boolean {
  return (
    getArea(intersectRects(region.rect, rect)) >
    MIN_COVERED_AREA_SHARE * getArea(rect)
  );
}

function coversSample(regions: TimedRect[], sample: TextSample): boolean {
  const coveredMs = sumBy(
    mergeRanges(regions),
    range =>
      Math.min(range.endMs, sample.endMs) -
      Math.max(range.startMs, sample.startMs),
  );
  return (
    regions.length > 0 &&
    coveredMs >= MIN_COVERED_TIME_SHARE * (sample.endMs - sample.startMs)
  );
}

/** Returns each run of consecutive words of `line` that are covered. */
function listPhrases(
  line: RecognizedLine,
  isCovered: (rect: Rect) => boolean,
): string[] {
  const words = line.words.map(({text, rect}) => ({
    text,
    isCovered: isCovered(rect),
  }));
  return splitIntoRuns(
    words,
    (run, word) => run[0].isCovered === word.isCovered,
  )
    .filter(run => run[0].isCovered)
    .map(run => run.map(word => word.text).join(' '));
}

/** Returns the recognized text that `masks` hide. */
export async function findCoveredText(
  masks: Mask[],
  samples: TextSample[],
  yieldIfDue?: () => Promise<void>,
): Promise<CoveredText> {
  const listRegionsOnce = memoize(listRegions);
  const userPhrases = new Set<string>();
  const userCoveredLines = new Set<string>();
  const readableLines = new Set<string>();
  const detectedPhrasesByLine = new Map<string, string[]>();

  function readLine(
    line: RecognizedLine,
    sample: TextSample,
    sampleRegions: CoveringRegion[],
  ): void {
    const {y, h} = line.rect;
    const regions = sampleRegions.filter(
      ({rect}) => rect.y < y + h && y < rect.y + rect.h,
    );
    if (regions.length === 0) {
      readableLines.add(line.text);
      return;
    }
    for (const phrase of listPhrases(line, rect =>
      regions.some(region => region.isUserDefined && coversRect(region, rect)),
    )) {
      userPhrases.add(phrase);
      userCoveredLines.add(line.text);
    }
    if (readableLines.has(line.text)) {
      return;
    }
    // A mask sweeps over its neighbours during a scroll, so the least covered sample of a line counts.
    const phrases = listPhrases(line, rect =>
      coversSample(
        regions.filter(region => coversRect(region, rect)),
        sample,
      ),
    );
    const previousPhrases = detectedPhrasesByLine.get(line.text);
    if (phrases.length === 0) {
      readableLines.add(line.text);
    } else if (
      !previousPhrases ||
      phrases.join().length < previousPhrases.join().length
    ) {
      detectedPhrasesByLine.set(line.text, phrases);
    }
  }

  for (const batch of chunk(samples, SAMPLE_BATCH_SIZE)) {
    const batchRange = {
      startMs: Math.min(...batch.map(sample => sample.startMs)),
      endMs: Math.max(...batch.map(sample => sample.endMs)) + 1,
    };
    const batchRegions = masks
      .filter(mask => areRangesOverlapping(mask, batchRange))
      .flatMap(mask => listRegionsOnce(mask))
      .filter(region => areRangesOverlapping(region, batchRange));
    for (const sample of batch) {
      const sampleRegions = batchRegions.filter(
        region =>
          areRangesOverlapping(region, sample) ||
          containsTime(region, sample.atMs),
      );
      sample.lines.forEach(line => readLine(line, sample, sampleRegions));
      await yieldIfDue?.();
    }
  }

  const detectedPhrases = new Set(
    [...detectedPhrasesByLine].flatMap(([lineText, phrases]) =>
      readableLines.has(lineText) ? [] : phrases,
    ),
  );
  userCoveredLines.forEach(lineText => readableLines.delete(lineText));
  return {userPhrases, detectedPhrases, readableLines};
}
